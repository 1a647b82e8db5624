/** An eye is 7 modules wide: a frame 1 thick, a gap, and a centre 3 wide. */
export const EYE_SIZE = 7;

const all = (radius) => [radius, radius, radius, radius];

/**
 * Corner radii run clockwise from the top left. Some scanners find an eye by its straight sides,
 * and miss frames rounded by more than 1.5 modules: those shapes are marked `isRisky`.
 */
export const EYE_SHAPES = {
  square: { label: 'Square', frame: all(0), center: all(0) },
  rounded: { label: 'Rounded', frame: all(1.5), center: all(0.75) },
  drop: { label: 'Drop', frame: [1.5, 1.5, 0, 1.5], center: [1, 1, 0, 1] },
  gem: { label: 'Gem', frame: [1.5, 0, 1.5, 0], center: [1, 0, 1, 0] },
  leaf: { label: 'Leaf', frame: [2.5, 0, 2.5, 0], center: [1.25, 0, 1.25, 0], isRisky: true },
  circle: { label: 'Circle', frame: all(3.5), center: all(1.5), isRisky: true },
};

const arc = (radius, sweep, dx, dy) =>
  radius ? `a${radius} ${radius} 0 0 ${sweep} ${dx * radius} ${dy * radius}` : '';

const roundedSquare = (x, y, side, [a, b, c, d]) =>
  `M${x + a} ${y}h${side - a - b}${arc(b, 1, 1, 1)}v${side - b - c}${arc(c, 1, -1, 1)}` +
  `h${c + d - side}${arc(d, 1, -1, -1)}v${d + a - side}${arc(a, 1, 1, -1)}z`;

// The same square drawn anticlockwise, which cuts a hole under either fill rule.
const roundedHole = (x, y, side, [a, b, c, d]) =>
  `M${x} ${y + a}v${side - a - d}${arc(d, 0, 1, 1)}h${side - d - c}${arc(c, 0, 1, -1)}` +
  `v${c + b - side}${arc(b, 0, -1, -1)}h${b + a - side}${arc(a, 0, -1, 1)}z`;

/** Path data for one eye. `quarterTurns` turns it clockwise, so that all three face the middle. */
export function eyePath(shape, x, y, quarterTurns = 0) {
  const turned = (radii) => radii.map((_, corner) => radii[(corner + 4 - quarterTurns) % 4]);
  const frame = turned(EYE_SHAPES[shape].frame);
  const gap = frame.map((radius) => Math.max(0, radius - 1));
  return (
    roundedSquare(x, y, EYE_SIZE, frame) +
    roundedHole(x + 1, y + 1, 5, gap) +
    roundedSquare(x + 2, y + 2, 3, turned(EYE_SHAPES[shape].center))
  );
}
