const MOST = 6;

const colorsOf = ({ color, fill, stroke, outline, style }) => [
  color,
  fill,
  stroke?.color,
  outline?.color,
  style?.fg,
];

/** The colours that a design uses most, so that a change can match the rest of it. */
export function designColors({ background, layers }) {
  const uses = new Map();
  for (const color of [background, ...layers.flatMap(({ props }) => colorsOf(props))]) {
    if (color) uses.set(color.toUpperCase(), (uses.get(color.toUpperCase()) ?? 0) + 1);
  }
  return [...uses.keys()].sort((a, b) => uses.get(b) - uses.get(a)).slice(0, MOST);
}
