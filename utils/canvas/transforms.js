import { MAX_LAYER_SIDE, MIN_LAYER_SIDE } from '../../constants/designer';
import {
  bearing,
  boundsOf,
  centerOf,
  centeredAt,
  clamp,
  distance,
  fromBox,
  midpoint,
  minus,
  plus,
  times,
  turned,
} from './geometry';
import { LAYER_TYPES } from './layerTypes';

// Each of these returns the layer as it is after a change of place, size or angle.

const ANGLE_STOP = 45;
const ANGLE_PULL = 4;
const THINNEST = 2;

export const moved = (layer, [dx, dy]) => ({ ...layer, x: layer.x + dx, y: layer.y + dy });

/** Scales about `anchor`, keeping the proportions. Font sizes, corners and strokes follow. */
export function scaled(layer, wanted, anchor = centerOf(layer)) {
  const longer = Math.max(layer.w, layer.h);
  const factor = clamp(wanted, MIN_LAYER_SIDE / longer, MAX_LAYER_SIDE / longer);
  const lengths = LAYER_TYPES[layer.type].scaleProps?.(layer.props, factor);
  const props = lengths ? { ...layer.props, ...lengths } : layer.props;
  const center = plus(anchor, times(minus(centerOf(layer), anchor), factor));
  return centeredAt({ ...layer, w: layer.w * factor, h: layer.h * factor, props }, center);
}

/** Gives the box a new size while the side or corner opposite `[sx, sy]` stays where it is. */
export function resized(layer, [sx, sy], { w = layer.w, h = layer.h }) {
  const center = fromBox(layer, [(sx * (w - layer.w)) / 2, (sy * (h - layer.h)) / 2]);
  return centeredAt({ ...layer, w, h }, center);
}

/** From -180 to 180, and drawn to the nearest multiple of 45° when close to it. */
function settledAngle(degrees) {
  const stop = Math.round(degrees / ANGLE_STOP) * ANGLE_STOP;
  const angle = Math.abs(degrees - stop) <= ANGLE_PULL ? stop : degrees;
  return 180 - ((((180 - angle) % 360) + 360) % 360);
}

/** Drags the corner `[sx, sy]` (each -1 or 1) by `delta`, away from the opposite corner. */
export function draggedByCorner(layer, [sx, sy], delta) {
  const [dx, dy] = turned(delta, -layer.rotation);
  const growth = (dx * sx * layer.w + dy * sy * layer.h) / (layer.w ** 2 + layer.h ** 2);
  return scaled(layer, 1 + growth, fromBox(layer, [(-sx * layer.w) / 2, (-sy * layer.h) / 2]));
}

/** Drags one side, `[±1, 0]` or `[0, ±1]`. A height set by hand stops following the text. */
export function draggedBySide(layer, [sx, sy], delta) {
  const [dx, dy] = turned(delta, -layer.rotation);
  const side = (length) => clamp(length, THINNEST, MAX_LAYER_SIDE);
  const next = resized(layer, [sx, sy], { w: side(layer.w + sx * dx), h: side(layer.h + sy * dy) });
  const fixesHeight = sy !== 0 && layer.props.autoHeight;
  return fixesHeight ? { ...next, props: { ...layer.props, autoHeight: false } } : next;
}

/** Turns the layer as far as a finger has gone round its centre. */
export function draggedRound(layer, from, to) {
  const turn = bearing(centerOf(layer), to) - bearing(centerOf(layer), from);
  return { ...layer, rotation: settledAngle(layer.rotation + turn) };
}

/** Follows two fingers, from the pair of points `from` to the pair `to`. */
export function pinched(layer, from, to) {
  const rotation = settledAngle(layer.rotation + bearing(...to) - bearing(...from));
  const next = scaled(layer, distance(...to) / Math.max(distance(...from), 1));
  const offset = times(minus(centerOf(layer), midpoint(...from)), next.w / layer.w);
  const center = plus(midpoint(...to), turned(offset, rotation - layer.rotation));
  return centeredAt({ ...next, rotation }, center);
}

const ALIGNMENTS = {
  left: (bounds) => [-bounds.left, 0],
  center: (bounds, { width }) => [(width - bounds.left - bounds.right) / 2, 0],
  right: (bounds, { width }) => [width - bounds.right, 0],
  top: (bounds) => [0, -bounds.top],
  middle: (bounds, { height }) => [0, (height - bounds.top - bounds.bottom) / 2],
  bottom: (bounds, { height }) => [0, height - bounds.bottom],
};

export const aligned = (layer, canvas, edge) =>
  moved(layer, ALIGNMENTS[edge](boundsOf(layer), canvas));

/** Brings back a layer that has left the canvas, until `grip` of it is there to take hold of. */
export function keptInReach(layer, { width, height }, grip) {
  const { left, top, right, bottom } = boundsOf(layer);
  const back = (low, high, size) => {
    const least = Math.min(grip, high - low);
    return Math.max(0, least - high) - Math.max(0, low - (size - least));
  };
  const shift = [back(left, right, width), back(top, bottom, height)];
  return shift.some(Boolean) ? moved(layer, shift) : layer;
}
