// A box is four [x, y] corners in reading orientation: top left, top right, bottom right, bottom
// left. A rect is `{ left, top, right, bottom }` in a frame turned by some angle, in radians.

const distance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

export const widthOf = (box) => distance(box[0], box[1]);

export const heightOf = (box) => distance(box[0], box[3]);

export const angleOf = ([[x1, y1], [x2, y2]]) => Math.atan2(y2 - y1, x2 - x1);

/** The point at shares `u` along a box and `v` down it. */
export const pointIn = ([[x, y], [rightX, rightY], , [downX, downY]], u, v) => [
  x + (rightX - x) * u + (downX - x) * v,
  y + (rightY - y) * u + (downY - y) * v,
];

/** The part of a box between shares of its width and of its height. */
export const partOf = (box, left, right, top = 0, bottom = 1) => [
  pointIn(box, left, top),
  pointIn(box, right, top),
  pointIn(box, right, bottom),
  pointIn(box, left, bottom),
];

/** The same area, read after `quarters` clockwise quarter turns. */
export const turned = (box, quarters) => box.map((_, index) => box[(index + quarters) % 4]);

export function rectAround(points, angle = 0) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const rect = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const [x, y] of points) {
    const along = x * cos + y * sin;
    const down = y * cos - x * sin;
    if (along < rect.left) rect.left = along;
    if (along > rect.right) rect.right = along;
    if (down < rect.top) rect.top = down;
    if (down > rect.bottom) rect.bottom = down;
  }
  return rect;
}

export function boxOf({ left, top, right, bottom }, angle = 0) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const corner = (along, down) => [along * cos - down * sin, along * sin + down * cos];
  return [corner(left, top), corner(right, top), corner(right, bottom), corner(left, bottom)];
}

export const boxAround = (points, angle) => boxOf(rectAround(points, angle), angle);

/** How far a point lies outside a box. */
export function distanceToBox(point, box) {
  const { left, top, right, bottom } = rectAround(box, angleOf(box));
  const { left: x, top: y } = rectAround([point], angleOf(box));
  return Math.hypot(Math.max(left - x, 0, x - right), Math.max(top - y, 0, y - bottom));
}
