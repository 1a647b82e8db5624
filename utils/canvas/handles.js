import { distance, distanceOutside, fromBox } from './geometry';
import { LAYER_TYPES } from './layerTypes';
import { toStage } from './viewport';

// Lengths here are stage points, so handles keep their size at any zoom.

const REACH = 22;
const INSIDE_REACH = 8;
const KNOB_GAP = 34;
const SMALLEST_FRAME = 28;
const ROOM_FOR_SIDE_HANDLE = 56;

const CORNERS = {
  'top-left': [-1, -1],
  'top-right': [1, -1],
  'bottom-left': [-1, 1],
  'bottom-right': [1, 1],
};
const SIDES = { left: [-1, 0], right: [1, 0], top: [0, -1], bottom: [0, 1] };

/** The frame around a selected layer, never so small that its handles hide the layer. */
export function frameOf(layer, view) {
  const [w, h] = [layer.w, layer.h].map((side) => Math.max(side * view.scale, SMALLEST_FRAME));
  const [x, y] = toStage(view, [layer.x + layer.w / 2, layer.y + layer.h / 2]);
  return { x: x - w / 2, y: y - h / 2, w, h, rotation: layer.rotation };
}

const isOnStage = ([x, y], { width, height }) =>
  Math.min(x, y, width - x, height - y) >= REACH * 0.7;

function knobPoint(frame, stage) {
  const places = [SIDES.bottom, SIDES.top, SIDES.right, SIDES.left].map(([sx, sy]) =>
    fromBox(frame, [sx * (frame.w / 2 + KNOB_GAP), sy * (frame.h / 2 + KNOB_GAP)]),
  );
  const inside = fromBox(frame, [0, frame.h / 2 - KNOB_GAP]);
  return places.find((point) => isOnStage(point, stage)) ?? inside;
}

/** Only layers that stretch have side handles, and a small frame leaves out those that would crowd. */
function handleNames({ type }, { w, h }) {
  const corners = Object.keys(CORNERS);
  if (!LAYER_TYPES[type].stretches) return corners;
  const isWide = w >= ROOM_FOR_SIDE_HANDLE;
  if (h >= ROOM_FOR_SIDE_HANDLE)
    return [...corners, 'left', 'right', ...(isWide ? ['top', 'bottom'] : [])];
  return ['top-left', 'right', ...(isWide && type !== 'text' ? ['bottom'] : [])];
}

/** `{ name, kind, direction, point }` for each handle. */
export function handlesOf(layer, view, stage) {
  const frame = frameOf(layer, view);
  const place = (kind, [name, direction]) => {
    const point = fromBox(frame, [(direction[0] * frame.w) / 2, (direction[1] * frame.h) / 2]);
    return { name, kind, direction, point };
  };
  const names = handleNames(layer, frame);
  const shown = (handles) => Object.entries(handles).filter(([name]) => names.includes(name));
  return [
    ...shown(CORNERS).map((corner) => place('corner', corner)),
    ...shown(SIDES).map((side) => place('side', side)),
    { name: 'turn', kind: 'turn', point: knobPoint(frame, stage) },
  ];
}

/** The handle under a touch. Inside the frame they reach less far, leaving room to drag the layer. */
export function handleAt(layer, view, stage, point) {
  const isInside = distanceOutside(frameOf(layer, view), point) < 0;
  return handlesOf(layer, view, stage)
    .map((handle) => ({ ...handle, gap: distance(handle.point, point) }))
    .filter(({ kind, gap }) => gap <= (isInside && kind !== 'turn' ? INSIDE_REACH : REACH))
    .sort((a, b) => a.gap - b.gap)[0];
}
