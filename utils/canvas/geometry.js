import { rotation, transformPoint } from '../scene/matrix';

// Points are [x, y]. A box is a layer's { x, y, w, h, rotation }.

export const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

export const plus = ([x, y], [dx, dy]) => [x + dx, y + dy];
export const minus = ([x, y], [dx, dy]) => [x - dx, y - dy];
export const times = ([x, y], factor) => [x * factor, y * factor];
export const midpoint = (a, b) => times(plus(a, b), 0.5);
export const distance = (a, b) => Math.hypot(...minus(a, b));
export const turned = (point, degrees) => transformPoint(rotation(degrees), point);

/** The direction from `a` to `b`, in degrees clockwise from the x axis. */
export const bearing = (a, b) => (Math.atan2(b[1] - a[1], b[0] - a[0]) * 180) / Math.PI;

export const centerOf = ({ x, y, w, h }) => [x + w / 2, y + h / 2];

export const centeredAt = (box, [x, y]) => ({ ...box, x: x - box.w / 2, y: y - box.h / 2 });

/** A canvas point as seen from the box's centre, along the box's own axes. */
const toBox = (box, point) => turned(minus(point, centerOf(box)), -box.rotation);

export const fromBox = (box, offset) => plus(centerOf(box), turned(offset, box.rotation));

/** The upright rectangle around a turned box. */
export function boundsOf({ x, y, w, h, rotation: degrees }) {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.abs(Math.cos(radians)), Math.abs(Math.sin(radians))];
  const [width, height] = [w * cos + h * sin, w * sin + h * cos];
  const [left, top] = [x + (w - width) / 2, y + (h - height) / 2];
  return { left, top, right: left + width, bottom: top + height };
}

/** How far outside the box a point lies; negative inside. */
export function distanceOutside(box, point) {
  const [x, y] = toBox(box, point);
  return Math.max(Math.abs(x) - box.w / 2, Math.abs(y) - box.h / 2);
}

const isHollow = ({ type, props }) => type === 'shape' && !props.fill && !props.gradient;

/**
 * The layer that a touch picks: the nearest one under it. Layers thinner than a fingertip count as
 * that thick, and an empty frame gives way to whatever shows through it.
 */
export function layerAt(layers, point, fingertip) {
  const hits = layers.filter((layer) => {
    if (layer.hidden || layer.locked) return false;
    const [x, y] = toBox(layer, point).map(Math.abs);
    return x <= Math.max(layer.w, fingertip) / 2 && y <= Math.max(layer.h, fingertip) / 2;
  });
  const isSolidHere = (layer) => !isHollow(layer) || distanceOutside(layer, point) > -fingertip / 2;
  return hits.filter(isSolidHere).pop() ?? hits.pop();
}
