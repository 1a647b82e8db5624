// Turns the small subset of SVG that the two icon sets use into scene nodes.
const { SaxesParser } = require('saxes');
const svgpath = require('svgpath');

function parseTree(body) {
  const open = [{ children: [] }];
  const byId = {};
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: [] };
    open.at(-1).children.push(element);
    open.push(element);
    if (attributes.id) byId[attributes.id] = element;
  });
  parser.on('closetag', () => open.pop());
  parser.write(`<g>${body}</g>`).close();
  return { root: open[0].children[0], byId };
}

const numbers = (attributes) =>
  Object.fromEntries(Object.entries(attributes).map(([name, value]) => [name, Number(value)]));

const ellipse = ({ cx, cy, rx, ry }) =>
  `M${cx - rx} ${cy}a${rx} ${ry} 0 0 1 ${rx * 2} 0a${rx} ${ry} 0 0 1 ${-rx * 2} 0z`;

function roundedRect({ x, y, width, height, rx }) {
  const [a, b] = [Math.min(rx, width / 2), Math.min(rx, height / 2)];
  const corner = (dx, dy) => `a${a} ${b} 0 0 1 ${dx} ${dy}`;
  const [across, down] = [width - 2 * a, height - 2 * b];
  return (
    `M${x + a} ${y}h${across}${corner(a, b)}v${down}${corner(-a, b)}` +
    `h${-across}${corner(-a, -b)}v${-down}${corner(a, -b)}z`
  );
}

const SHAPES = { ellipse, rect: roundedRect, circle: (c) => ellipse({ ...c, rx: c.r, ry: c.r }) };

function outlineOf({ name, attributes }) {
  if (name === 'path') return attributes.d;
  const shape = svgpath(SHAPES[name](numbers(attributes)));
  return shape
    .transform(attributes.transform ?? '')
    .round(3)
    .toString();
}

function hexColor(color, opacity) {
  // Icons take the colour that they are given when drawn.
  if (color === 'currentColor') return '#000000';
  const full = color.length === 4 ? color.replace(/\w/g, '$&$&') : color;
  const alpha = Math.round(opacity * 255).toString(16);
  return opacity === undefined ? full : full + alpha.padStart(2, '0');
}

function matrixOf(transform) {
  const axes = svgpath('M0 0L1 0L0 1').transform(transform).abs().toString();
  const [e, f, ax, ay, bx, by] = axes.match(/-?[\d.]+/g).map(Number);
  return [ax - e, ay - f, bx - e, by - f, e, f];
}

function paintOf(value, byId) {
  if (!value.startsWith('url(#')) return hexColor(value);
  const { name, attributes, children } = byId[value.slice(5, -1)];
  const { x1, y1, x2, y2, cx, cy, r } = numbers(attributes);
  const stops = children.map(({ attributes: stop }) => ({
    offset: Number(stop.offset ?? 0),
    color: hexColor(stop['stop-color'], stop['stop-opacity']),
  }));
  if (name === 'linearGradient') return { kind: 'linear', from: [x1, y1], to: [x2, y2], stops };
  const matrix = matrixOf(attributes.gradientTransform);
  return { kind: 'radial', center: [cx, cy], radius: r, stops, matrix };
}

// Clip paths in these sets only trim to the view box, and are left out with the rest of <defs>.
function flatten(element, inherited, byId) {
  if (element.name === 'defs') return [];
  const look = { ...inherited, ...element.attributes };
  if (element.name === 'use') return flatten(byId[look.href.slice(1)], look, byId);
  if (element.name === 'g') return element.children.flatMap((child) => flatten(child, look, byId));
  const stroke = look.stroke && {
    color: hexColor(look.stroke),
    width: Number(look['stroke-width'] ?? 1),
    cap: look['stroke-linecap'],
  };
  if (look.fill === 'none' && !stroke) return [];
  return {
    kind: 'path',
    d: outlineOf(element),
    fill: look.fill === 'none' ? undefined : paintOf(look.fill, byId),
    fillRule: look['fill-rule'],
    opacity: look.opacity && Number(look.opacity),
    stroke,
  };
}

function svgToNodes(body) {
  const { root, byId } = parseTree(body);
  return flatten(root, { fill: '#000000' }, byId);
}

module.exports = { svgToNodes };
