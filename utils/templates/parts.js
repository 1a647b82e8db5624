import { rotation as turn, transformPoint } from '../scene/matrix';

// What compositions are drawn with. A box is [x, y, width, height]; a spot is [x, y, size] about a
// centre. Options hold any of a layer's own fields, and the rest are its props.

export const SQUARE = [1080, 1080];
export const PORTRAIT = [1080, 1350];
export const STORY = [1080, 1920];
export const LANDSCAPE = [1500, 1000];
export const A4 = [1240, 1754];
export const CARD = [1050, 600];

export const LEFT = { align: 'left' };
export const TOP_LEFT = { align: 'left', verticalAlign: 'top' };
export const BOTTOM_LEFT = { align: 'left', verticalAlign: 'bottom' };

export const boxAt = ([x, y, size]) => [x - size / 2, y - size / 2, size, size];

export function layer(type, [x, y, w, h], { rotation, opacity, motion, locked, ...props }) {
  return { type, x, y, w, h, rotation, opacity, motion, locked, props };
}

/** Shapes are the backdrop, and are locked so that taps reach the words and the code. */
export const shape = (name, box, fill, options) =>
  layer('shape', box, { shape: name, fill, locked: true, ...options });

export const rect = (box, fill, options) => shape('rectangle', box, fill, options);

export const rounded = (box, radius, fill, options) =>
  shape('rounded', box, fill, { radius, ...options });

export const disc = (spot, fill, options) => shape('ellipse', boxAt(spot), fill, options);

export const star = (spot, points, depth, fill, options) =>
  shape('star', boxAt(spot), fill, { points, depth, ...options });

export const edge = (color, width) => ({ stroke: { color, width } });

export const moves = (type, phase = 0, amount = 1) => ({
  motion: { type, phase: phase % 1, amount },
});

export const sparkle = (spot, fill, phase) => star(spot, 4, 0.68, fill, moves('fade', phase));

export const repeat = (count, make) => Array.from({ length: count }, (_, index) => make(index));

/** Calls `make(x, y, index, degrees)` at even steps clockwise round a circle, from the top. */
export const around = ([x, y, diameter], count, make) =>
  repeat(count, (index) => {
    const degrees = (360 * index) / count;
    const [dx, dy] = transformPoint(turn(degrees), [0, -diameter / 2]);
    return make(x + dx, y + dy, index, degrees);
  });

export function dashes([x, y, w, h], count, fill) {
  const step = Math.max(w, h) / (count * 2 - 1);
  const dash = (at) => (w > h ? [x + at, y, step, h] : [x, y + at, w, step]);
  return repeat(count, (index) => shape('line', dash(index * step * 2), fill));
}

/** Turns layers together about a point. */
export const tilted = (degrees, [x, y], layers) =>
  layers.flat(Infinity).map((part) => {
    const offset = [part.x + part.w / 2 - x, part.y + part.h / 2 - y];
    const [dx, dy] = transformPoint(turn(degrees), offset);
    const rotation = (part.rotation ?? 0) + degrees;
    return { ...part, x: x + dx - part.w / 2, y: y + dy - part.h / 2, rotation };
  });
