// Each shape is SVG path data that fills a box of `w` by `h`, with its corner at (0, 0).

const round = (value) => Math.round(value * 100) / 100;

/** A template tag for path data, which rounds the numbers. */
const path = (parts, ...values) =>
  parts.reduce((d, part, index) => d + round(values[index - 1]) + part);

const polygon = (points) => `M${points.map(([x, y]) => path`${x} ${y}`).join('L')}Z`;

/** A polygon whose corners are given as shares of the box. */
const corners =
  (...points) =>
  (w, h) =>
    polygon(points.map(([x, y]) => [x * w, y * h]));

const arc = (rx, ry, x, y) => path`A${rx} ${ry} 0 0 1 ${x} ${y}`;

/** `tail` is drawn into the bottom edge, from right to left. */
function roundedBox(w, h, radius, tail = '') {
  const r = Math.min(radius, w / 2, h / 2);
  const top = path`M${r} 0H${w - r}` + arc(r, r, w, r);
  const right = path`V${h - r}` + arc(r, r, w - r, h);
  const bottom = tail + path`H${r}` + arc(r, r, 0, h - r);
  return `${top}${right}${bottom}${path`V${r}`}${arc(r, r, r, 0)}Z`;
}

const ellipse = (w, h) =>
  `${path`M0 ${h / 2}`}${arc(w / 2, h / 2, w, h / 2)}${arc(w / 2, h / 2, 0, h / 2)}Z`;

function star(w, h, { points, depth }) {
  const tips = Array.from({ length: points * 2 }, (_, index) => {
    const angle = (index * Math.PI) / points;
    const reach = index % 2 === 0 ? 1 : 1 - depth;
    return [Math.sin(angle) * reach, -Math.cos(angle) * reach];
  });
  const right = Math.max(...tips.map(([x]) => x));
  const bottom = Math.max(...tips.map(([, y]) => y));
  return polygon(
    tips.map(([x, y]) => [((x + right) / (2 * right)) * w, ((y + 1) / (bottom + 1)) * h]),
  );
}

function bubble(w, h, { radius }) {
  const tail = Math.min(h * 0.2, w * 0.25);
  const body = h - tail;
  const r = Math.min(radius, body / 2, w * 0.3);
  const start = Math.max(r, w * 0.18);
  return roundedBox(w, body, r, path`H${start + tail * 1.2}L${start} ${h}V${body}`);
}

function arch(w, h) {
  const rise = Math.min(w / 2, h);
  return path`M0 ${h}V${rise}` + arc(w / 2, rise, w, rise) + path`V${h}Z`;
}

const heart = (w, h) =>
  path`M${w / 2} ${h}C${w * 0.2} ${h * 0.76} 0 ${h * 0.56} 0 ${h * 0.3}` +
  path`C0 ${h * 0.12} ${w * 0.12} 0 ${w * 0.27} 0C${w * 0.38} 0 ${w * 0.46} ${h * 0.07} ${w / 2} ${h * 0.17}` +
  path`C${w * 0.54} ${h * 0.07} ${w * 0.62} 0 ${w * 0.73} 0C${w * 0.88} 0 ${w} ${h * 0.12} ${w} ${h * 0.3}` +
  path`C${w} ${h * 0.56} ${w * 0.8} ${h * 0.76} ${w / 2} ${h}Z`;

/** `aspect` is the width over the height of a new shape; `options` names the props it reads. */
export const SHAPES = {
  rectangle: { label: 'Rectangle', outline: corners([0, 0], [1, 0], [1, 1], [0, 1]) },
  rounded: {
    label: 'Rounded',
    options: ['radius'],
    outline: (w, h, { radius }) => roundedBox(w, h, radius),
  },
  ellipse: { label: 'Ellipse', outline: ellipse },
  line: { label: 'Line', aspect: 40, outline: (w, h) => roundedBox(w, h, Infinity) },
  triangle: { label: 'Triangle', aspect: 1.15, outline: corners([0.5, 0], [1, 1], [0, 1]) },
  star: { label: 'Star', aspect: 1.05, options: ['points', 'depth'], outline: star },
  bubble: { label: 'Bubble', aspect: 1.4, options: ['radius'], outline: bubble },
  arch: { label: 'Arch', aspect: 0.8, outline: arch },
  heart: { label: 'Heart', aspect: 1.1, outline: heart },
  diamond: { label: 'Diamond', outline: corners([0.5, 0], [1, 0.5], [0.5, 1], [0, 0.5]) },
  hexagon: {
    label: 'Hexagon',
    aspect: 1.15,
    outline: corners([0.25, 0], [0.75, 0], [1, 0.5], [0.75, 1], [0.25, 1], [0, 0.5]),
  },
  arrow: {
    label: 'Arrow',
    aspect: 1.6,
    outline: corners([0, 0.3], [0.6, 0.3], [0.6, 0], [1, 0.5], [0.6, 1], [0.6, 0.7], [0, 0.7]),
  },
};
