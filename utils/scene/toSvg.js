import { isGradient, splitAlpha } from './paint';

const ESCAPES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

const written = (value) =>
  typeof value === 'number'
    ? String(Number(value.toPrecision(8)))
    : value.replace(/[&<>"]/g, (character) => ESCAPES[character]);

function element(name, attributes, content = '') {
  const list = Object.entries(attributes)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(([key, value]) => ` ${key}="${written(value)}"`)
    .join('');
  return content ? `<${name}${list}>${content}</${name}>` : `<${name}${list}/>`;
}

const transformOf = (matrix) => matrix && `matrix(${matrix.map(written).join(' ')})`;

const unlessOpaque = (alpha) => (alpha < 1 ? Number(alpha.toFixed(4)) : undefined);

function colorAttributes(colorKey, opacityKey, color) {
  const { hex, alpha } = splitAlpha(color);
  return { [colorKey]: hex, [opacityKey]: unlessOpaque(alpha) };
}

function gradientElement({ kind, from, to, center, radius, stops, matrix }, id) {
  const geometry =
    kind === 'linear'
      ? { x1: from[0], y1: from[1], x2: to[0], y2: to[1] }
      : { cx: center[0], cy: center[1], r: radius };
  const stopElements = stops.map(({ offset, color }) =>
    element('stop', { offset, ...colorAttributes('stop-color', 'stop-opacity', color) }),
  );
  return element(
    `${kind}Gradient`,
    { id, gradientUnits: 'userSpaceOnUse', ...geometry, gradientTransform: transformOf(matrix) },
    stopElements.join(''),
  );
}

function fillAttributes(fill, gradients) {
  if (!fill) return { fill: 'none' };
  if (!isGradient(fill)) return colorAttributes('fill', 'fill-opacity', fill);
  const id = `gradient${gradients.length + 1}`;
  gradients.push(gradientElement(fill, id));
  return { fill: `url(#${id})` };
}

const strokeAttributes = (stroke) =>
  stroke && {
    ...colorAttributes('stroke', 'stroke-opacity', stroke.color),
    'stroke-width': stroke.width,
    'stroke-linecap': stroke.cap,
    'stroke-linejoin': stroke.join,
  };

function nodeElement(node, gradients) {
  const common = { transform: transformOf(node.matrix), opacity: unlessOpaque(node.opacity) };
  if (node.kind === 'group') return element('g', common, nodeElements(node.children, gradients));
  if (node.kind === 'image') {
    const { x, y, width, height, source } = node;
    const box = { x, y, width, height, preserveAspectRatio: 'none' };
    return element('image', { ...common, ...box, 'xlink:href': source });
  }
  return element('path', {
    ...common,
    ...fillAttributes(node.fill, gradients),
    'fill-rule': node.fillRule,
    ...strokeAttributes(node.stroke),
    d: node.d,
  });
}

const nodeElements = (nodes, gradients) =>
  nodes.map((node) => nodeElement(node, gradients)).join('');

/**
 * A scene as an SVG document of plain paths, shown at `width` × `height` px. Image sources are
 * written as they are, so a file that must stand alone needs data URIs: see `sceneToSvg`.
 */
export function toSvg(scene, { width = scene.width, height = scene.height } = {}) {
  const gradients = [];
  const body = nodeElements(scene.nodes, gradients);
  const defs = gradients.length > 0 ? element('defs', {}, gradients.join('')) : '';
  const root = {
    xmlns: 'http://www.w3.org/2000/svg',
    'xmlns:xlink': 'http://www.w3.org/1999/xlink',
    width,
    height,
    viewBox: `0 0 ${written(scene.width)} ${written(scene.height)}`,
  };
  return `${element('svg', root, defs + body)}\n`;
}
