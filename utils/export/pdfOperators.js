import svgpath from 'svgpath';

/** PDF has no exponents, and JavaScript writes none for numbers rounded to six places. */
export const pdfNumbers = (numbers) => numbers.map((n) => Math.round(n * 1e6) / 1e6).join(' ');

const round = (n) => Math.round(n * 1e4) / 1e4;

const point = (x, y) => `${round(x)} ${round(y)} `;

// Each takes an absolute segment and the point where it starts. PDF has only cubic curves.
const OPERATORS = {
  M: (s) => `${point(s[1], s[2])}m\n`,
  L: (s) => `${point(s[1], s[2])}l\n`,
  H: (s, _x, y) => `${point(s[1], y)}l\n`,
  V: (s, x) => `${point(x, s[1])}l\n`,
  C: (s) => `${point(s[1], s[2])}${point(s[3], s[4])}${point(s[5], s[6])}c\n`,
  Q: (s, x, y) =>
    point((x + 2 * s[1]) / 3, (y + 2 * s[2]) / 3) +
    point((s[3] + 2 * s[1]) / 3, (s[4] + 2 * s[2]) / 3) +
    `${point(s[3], s[4])}c\n`,
  Z: () => 'h\n',
};

/** SVG path data as PDF path operators. */
export function pathOperators(d) {
  const path = svgpath(d);
  if (path.err) throw new Error(`Not SVG path data: ${path.err}`);
  let operators = '';
  path
    .abs()
    .unshort()
    .unarc()
    .iterate((segment, _index, x, y) => {
      operators += OPERATORS[segment[0]](segment, x, y);
    });
  return operators;
}
