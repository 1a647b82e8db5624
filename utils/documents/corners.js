// A page's corners are four [x, y] points, clockwise on screen from the page's top left.

// A phone's main camera has a focal length of about 28 mm on a 43 mm diagonal.
const FOCAL_LENGTH_PER_DIAGONAL = 0.65;
const LEAST_SIDE_SHARE = 0.03;
const LEAST_CORNER_SINE = 0.17;

export const distance = (from, to) => Math.hypot(to[0] - from[0], to[1] - from[1]);

const turnAt = (before, corner, after) =>
  (corner[0] - before[0]) * (after[1] - corner[1]) -
  (corner[1] - before[1]) * (after[0] - corner[0]);

export const wholePhoto = ({ width, height }) => [
  [0, 0],
  [width, 0],
  [width, height],
  [0, height],
];

export const keepInside = ([x, y], { width, height }) => [
  Math.min(Math.max(x, 0), width),
  Math.min(Math.max(y, 0), height),
];

/** The same outline, for a page turned a quarter clockwise. */
export const turnClockwise = ([a, b, c, d]) => [d, a, b, c];

export const areaOf = ([a, b, c, d]) => (turnAt(a, b, c) + turnAt(c, d, a)) / 2;

/** Whether the outline can be flattened: convex, clockwise, and with no side or angle collapsed. */
export function isUsableOutline(corners, { width, height }) {
  const leastSide = LEAST_SIDE_SHARE * Math.min(width, height);
  return corners.every((corner, index) => {
    const [before, after] = [corners[(index + 3) % 4], corners[(index + 1) % 4]];
    const [sideIn, sideOut] = [distance(before, corner), distance(corner, after)];
    return (
      sideOut >= leastSide && turnAt(before, corner, after) > LEAST_CORNER_SINE * sideIn * sideOut
    );
  });
}

/** The page's corners with one moved, or unchanged if the outline would then cross or collapse. */
export function moveCorner(page, index, to) {
  const moved = page.corners.map((corner, at) => (at === index ? keepInside(to, page) : corner));
  return isUsableOutline(moved, page) ? moved : page.corners;
}

/** The outline, started at the corner that best keeps the top edge running as `like`'s does. */
export function orientLike(corners, [from, to]) {
  const agreement = ([a, b]) =>
    ((b[0] - a[0]) * (to[0] - from[0]) + (b[1] - a[1]) * (to[1] - from[1])) / distance(a, b);
  const turns = [0, 1, 2, 3].map((start) => [...corners.slice(start), ...corners.slice(0, start)]);
  return turns.reduce((best, turn) => (agreement(turn) > agreement(best) ? turn : best));
}

/** The projective 3 × 3 matrix, by rows, that takes the unit square to the outline. */
function fromUnitSquare([[x0, y0], [x1, y1], [x2, y2], [x3, y3]]) {
  const [skewX, skewY] = [x0 - x1 + x2 - x3, y0 - y1 + y2 - y3];
  const determinant = (x1 - x2) * (y3 - y2) - (x3 - x2) * (y1 - y2);
  const g = (skewX * (y3 - y2) - (x3 - x2) * skewY) / determinant;
  const h = ((x1 - x2) * skewY - skewX * (y1 - y2)) / determinant;
  return [
    [x1 - x0 + g * x1, x3 - x0 + h * x3, x0],
    [y1 - y0 + g * y1, y3 - y0 + h * y3, y0],
    [g, h, 1],
  ];
}

/** The 3 × 3 matrix, as nine numbers by rows, that takes the outline to a flat page of `size`. */
export function flatteningMatrix(corners, size) {
  const [[a, b, c], [d, e, f], [g, h, i]] = fromUnitSquare(corners);
  const determinant = a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
  const row = (scale, values) => values.map((value) => (value * scale) / determinant);
  return [
    ...row(size.width, [e * i - f * h, c * h - b * i, b * f - c * e]),
    ...row(size.height, [f * g - d * i, a * i - c * g, c * d - a * f]),
    ...row(1, [d * h - e * g, b * g - a * h, a * e - b * d]),
  ];
}

/**
 * The flat page's size in pixels. A tilted page looks shorter than it is, so its proportions come
 * from the two edge directions in space, as a typical phone camera would have seen them.
 */
export function flatSize({ corners, width, height }, maxSide) {
  const focalLength = FOCAL_LENGTH_PER_DIAGONAL * Math.hypot(width, height);
  const [xs, ys, zs] = fromUnitSquare(corners.map(([x, y]) => [x - width / 2, y - height / 2]));
  const [across, down] = [0, 1].map((axis) =>
    Math.hypot(xs[axis], ys[axis], zs[axis] * focalLength),
  );
  const [a, b, c, d] = corners;
  const scale = Math.min(
    Math.max(
      distance(a, b) / across,
      distance(d, c) / across,
      distance(a, d) / down,
      distance(b, c) / down,
    ),
    maxSide / Math.max(across, down),
  );
  const pixels = (length) => Math.max(1, Math.round(length * scale));
  return { width: pixels(across), height: pixels(down) };
}
