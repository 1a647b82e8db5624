import { IDENTITY, compose, scaling, translation } from './matrix';

// A scene is plain JSON that every output draws: { width, height, nodes }, with y growing downwards.
//
// A paint is '#RRGGBB', '#RRGGBBAA' or a gradient in the path's own coordinates:
//   { kind: 'linear', from: [x, y], to: [x, y], stops: [{ offset, color }], matrix? }
//   { kind: 'radial', center: [x, y], radius, stops, matrix? }

/**
 * `d` is SVG path data. `look` holds any of: `fill` (a paint), `fillRule` ('evenodd'),
 * `stroke` ({ color, width, cap?, join? }), `opacity`, and `isBackground`.
 */
export const pathNode = (d, look) => ({ kind: 'path', d, ...look });

/** `source` is a sandbox path or data URI of a PNG or JPEG, stretched to fill the box. */
export const imageNode = (source, { x = 0, y = 0, width, height }) => ({
  kind: 'image',
  source,
  x,
  y,
  width,
  height,
});

/**
 * `options` holds any of `matrix`, `opacity` and `code`. `code` marks a group that draws a QR code
 * or barcode: { format, text, width, height, moduleSize, style } in the group's own coordinates,
 * quiet zone included, with its corner at (0, 0).
 */
export const groupNode = (children, options) => ({ kind: 'group', children, ...options });

export const rectPath = (x, y, width, height) => `M${x} ${y}h${width}v${height}h${-width}z`;

/** The fill behind everything, which a transparent export leaves out. */
export const backgroundNode = (width, height, fill) =>
  pathNode(rectPath(0, 0, width, height), { fill, isBackground: true });

/** A two-colour gradient across a box. Angle 0 runs left to right, and 90 top to bottom. */
export function gradientAcross({ x = 0, y = 0, width, height }, { from, to, angle }) {
  const [dx, dy] = [Math.cos((angle * Math.PI) / 180), Math.sin((angle * Math.PI) / 180)];
  const reach = (Math.abs(dx) * width + Math.abs(dy) * height) / 2;
  const along = (distance) => [x + width / 2 + dx * distance, y + height / 2 + dy * distance];
  const stops = [
    { offset: 0, color: from },
    { offset: 1, color: to },
  ];
  return { kind: 'linear', from: along(-reach), to: along(reach), stops };
}

/** A scene as one node, as large as fits in the box and centred in it. */
export function fitScene(scene, { x = 0, y = 0, width, height }) {
  const scale = Math.min(width / scene.width, height / scene.height);
  const offset = translation(
    x + (width - scene.width * scale) / 2,
    y + (height - scene.height * scale) / 2,
  );
  return groupNode(scene.nodes, { matrix: compose(offset, scaling(scale)) });
}

/** Calls `visit(node, matrix)` on every node, with the matrix from its coordinates to the scene's. */
export function walkNodes(nodes, visit, parentMatrix = IDENTITY) {
  for (const node of nodes) {
    const matrix = node.matrix ? compose(parentMatrix, node.matrix) : parentMatrix;
    visit(node, matrix);
    if (node.children) walkNodes(node.children, visit, matrix);
  }
}

/** Every code in a scene, each with the `matrix` that places it. */
export function findCodes(scene) {
  const codes = [];
  walkNodes(scene.nodes, (node, matrix) => node.code && codes.push({ ...node.code, matrix }));
  return codes;
}
