import { deflate } from 'pako';
import { invert, scaleOf, transformPoint } from '../scene/matrix';
import { MITER_LIMIT, isGradient, needsLayer, rgbOf, splitAlpha } from '../scene/paint';
import { pathOperators, pdfNumbers } from './pdfOperators';
import { alphaShading, colorShading } from './pdfShading';

// `at` is where a node is drawn: { context, images, resources, corners }. `corners` are the
// scene's, in the current coordinates; forms and masks need them as their bounds.

/** Without a JIT, pdf-lib's usual compression takes most of an export's time and saves little. */
const QUICK = { level: 1, memLevel: 6 };

/** Shorter content is stored as it is: compressing it takes longer than writing it. */
const LEAST_COMPRESSED = 8192;

const CAPS = { butt: 0, round: 1, square: 2 };
const JOINS = { miter: 0, round: 1, bevel: 2 };

function resourceName({ resources }, kind, value) {
  resources[kind] ??= {};
  resources.count += 1;
  const name = `${kind[0]}${resources.count}`;
  resources[kind][name] = value;
  return `/${name}`;
}

function within(at, matrix) {
  if (!matrix) return at;
  const inverse = invert(matrix);
  return { ...at, corners: at.corners.map((corner) => transformPoint(inverse, corner)) };
}

const transform = (matrix) => (matrix ? `${pdfNumbers(matrix)} cm\n` : '');

const fade = (at, alpha) =>
  alpha < 1 ? `${resourceName(at, 'ExtGState', { ca: alpha, CA: alpha })} gs\n` : '';

/** Registers a form XObject whose content is `write(at)`, and returns its reference. */
function form(outer, write, entries) {
  const at = { ...outer, resources: { count: 0 } };
  const content = write(at);
  const { count, ...Resources } = at.resources;
  const [xs, ys] = [0, 1].map((axis) => at.corners.map((corner) => corner[axis]));
  const BBox = [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
  const dictionary = { Type: 'XObject', Subtype: 'Form', BBox, Resources, ...entries };
  const bytes = new TextEncoder().encode(content);
  return at.context.register(
    bytes.length < LEAST_COMPRESSED
      ? at.context.stream(bytes, dictionary)
      : at.context.stream(deflate(bytes, QUICK), { ...dictionary, Filter: 'FlateDecode' }),
  );
}

const shade = (at, shading) => `${resourceName(at, 'Shading', shading)} sh\n`;

function gradientMask(at, gradient) {
  const shading = alphaShading(gradient);
  if (!shading) return '';
  const Group = { S: 'Transparency', CS: 'DeviceGray' };
  const G = form(within(at, gradient.matrix), (inner) => shade(inner, shading), { Group });
  return `${resourceName(at, 'ExtGState', { SMask: { Type: 'Mask', S: 'Luminosity', G } })} gs\n`;
}

function fillPath(at, path, { fill, fillRule }, opacity) {
  const rule = fillRule === 'evenodd' ? '*' : '';
  if (!isGradient(fill)) {
    const color = `${pdfNumbers(rgbOf(fill))} rg\n`;
    return `q\n${fade(at, splitAlpha(fill).alpha * opacity)}${color}${path}f${rule}\nQ\n`;
  }
  const clip = `${path}W${rule} n\n`;
  const state = transform(fill.matrix) + fade(at, opacity) + gradientMask(at, fill);
  return `q\n${clip}${state}${shade(at, colorShading(fill))}Q\n`;
}

function strokePath(at, path, { color, width, cap = 'butt', join = 'miter' }, opacity) {
  const pen = `${pdfNumbers([width])} w ${CAPS[cap]} J ${JOINS[join]} j ${MITER_LIMIT} M\n`;
  const ink = `${fade(at, splitAlpha(color).alpha * opacity)}${pdfNumbers(rgbOf(color))} RG\n`;
  return `${ink}${pen}${path}S\n`;
}

const CONTENT = {
  path(at, node, opacity) {
    const path = pathOperators(node.d);
    if (!path) return '';
    const fill = node.fill ? fillPath(at, path, node, opacity) : '';
    return fill + (node.stroke?.width > 0 ? strokePath(at, path, node.stroke, opacity) : '');
  },
  image(at, { source, x, y, width, height }, opacity) {
    const name = resourceName(at, 'XObject', at.images.get(source));
    return `${fade(at, opacity)}${transform([width, 0, 0, -height, x, y + height])}${name} Do\n`;
  },
  group: (at, { children }) => nodesContent(at, children),
};

function layerContent(at, node) {
  const Group = { S: 'Transparency', I: true };
  const layer = form(at, (inner) => CONTENT[node.kind](inner, node, 1), { Group });
  return `${fade(at, node.opacity)}${resourceName(at, 'XObject', layer)} Do\n`;
}

function nodeContent(outer, node) {
  const { matrix, opacity = 1 } = node;
  if (opacity <= 0 || (matrix && scaleOf(matrix) === 0)) return '';
  const at = within(outer, matrix);
  const content = needsLayer(node) ? layerContent(at, node) : CONTENT[node.kind](at, node, opacity);
  return `q\n${transform(matrix)}${content}Q\n`;
}

const nodesContent = (at, nodes) => nodes.map((node) => nodeContent(at, node)).join('');

/**
 * Writes a scene into a pdf-lib context as a form XObject in the scene's own coordinates, cut at
 * its edges. `images` maps each image source to its embedded reference.
 */
export function sceneForm(context, { width, height, nodes }, images) {
  const corners = [
    [0, 0],
    [width, 0],
    [width, height],
    [0, height],
  ];
  return form({ context, images, corners }, (at) => nodesContent(at, nodes));
}
