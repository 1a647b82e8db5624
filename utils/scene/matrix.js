// Affine matrices in SVG and PDF order: [a, b, c, d, e, f] maps (x, y) to (ax + cy + e, bx + dy + f).

export const IDENTITY = [1, 0, 0, 1, 0, 0];

export const translation = (x, y) => [1, 0, 0, 1, x, y];

export const scaling = (x, y = x) => [x, 0, 0, y, 0, 0];

/** Clockwise on screen, where y grows downwards. */
export function rotation(degrees) {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), 0, 0];
}

/** As in an SVG transform list, the last matrix is applied to a point first. */
export const compose = (...matrices) =>
  matrices.reduce((m, n) => [
    m[0] * n[0] + m[2] * n[1],
    m[1] * n[0] + m[3] * n[1],
    m[0] * n[2] + m[2] * n[3],
    m[1] * n[2] + m[3] * n[3],
    m[0] * n[4] + m[2] * n[5] + m[4],
    m[1] * n[4] + m[3] * n[5] + m[5],
  ]);

export function invert([a, b, c, d, e, f]) {
  const determinant = a * d - b * c;
  return [d, -b, -c, a, c * f - d * e, b * e - a * f].map((value) => value / determinant);
}

export const transformPoint = ([a, b, c, d, e, f], [x, y]) => [
  a * x + c * y + e,
  b * x + d * y + f,
];

/** How much the matrix enlarges lengths, on average. */
export const scaleOf = ([a, b, c, d]) => Math.sqrt(Math.abs(a * d - b * c));
