const LETTERS = {
  moveTo: 'M',
  lineTo: 'L',
  quadraticCurveTo: 'Q',
  bezierCurveTo: 'C',
  closePath: 'Z',
};

/** SVG path data for a shaped run whose baseline starts at (x, y), `size` units to the em. */
export function runPath({ face, glyphs }, { x, y, size }) {
  const scale = size / face.font.unitsPerEm;
  // About a thousandth of an em, whatever the size.
  const precision = 10 ** Math.max(0, Math.ceil(Math.log10(500 / size)));
  const round = (value) => Math.round(value * precision) / precision;
  let d = '';
  for (const placed of glyphs) {
    const [left, baseline] = [x + placed.x * size, y - placed.y * size];
    for (const { command, args } of placed.glyph.path.commands) {
      d += LETTERS[command];
      for (let i = 0; i < args.length; i += 2) {
        d += `${i > 0 ? ' ' : ''}${round(left + args[i] * scale)} ${round(baseline - args[i + 1] * scale)}`;
      }
    }
  }
  return d;
}
