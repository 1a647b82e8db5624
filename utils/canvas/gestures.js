import { distance, distanceOutside, layerAt, midpoint, minus } from './geometry';
import { frameOf, handleAt } from './handles';
import { snapTargets, snapped } from './snapping';
import { draggedByCorner, draggedBySide, draggedRound, moved, pinched } from './transforms';
import { movedCamera, toCanvas, viewOf } from './viewport';

// Lengths here are stage points.
const FINGERTIP = 28;
const SNAP_REACH = 6;
const PINCH_REACH = 60;

function cameraGesture({ camera, canvas, stage }, from) {
  const middle = (points) => midpoint(points[0], points[points.length - 1]);
  return (to) => {
    const factor = from.length > 1 ? distance(...to) / Math.max(distance(...from), 1) : 1;
    const move = { factor, from: middle(from), to: middle(to) };
    return { camera: movedCamera(camera, canvas, stage, move) };
  };
}

function handleGesture(layer, { kind, direction }, from) {
  if (kind === 'turn') return ([to]) => ({ layer: draggedRound(layer, from, to), isTurning: true });
  const drag = kind === 'corner' ? draggedByCorner : draggedBySide;
  return ([to]) => ({ layer: drag(layer, direction, minus(to, from)), reflows: kind === 'side' });
}

function dragGesture(layer, canvas, view, from) {
  const targets = snapTargets(canvas, layer.id);
  return ([to]) => snapped(moved(layer, minus(to, from)), targets, SNAP_REACH / view.scale);
}

function layerGesture({ canvas, stage, selected }, view, points) {
  const from = points.map((point) => toCanvas(view, point));
  const held = selected && !selected.locked && !selected.hidden ? selected : undefined;
  const isWithin = (reach, point) => distanceOutside(frameOf(held, view), point) <= reach;

  if (points.length > 1) {
    const isOnLayer =
      held && [...points, midpoint(...points)].some((p) => isWithin(PINCH_REACH, p));
    return isOnLayer ? (to) => ({ layer: pinched(held, from, to), isTurning: true }) : undefined;
  }
  const handle = held && handleAt(held, view, stage, points[0]);
  if (handle) return handleGesture(held, handle, from[0]);
  // The selected layer is dragged even from under others, or it could never be moved out.
  const layer =
    held && isWithin(0, points[0]) ? held : layerAt(canvas.layers, from[0], FINGERTIP / view.scale);
  return layer && dragGesture(layer, canvas, view, from[0]);
}

/**
 * Decides what one or two fingers put down at `points` will do, given the editor's
 * `{ canvas, selected, camera, stage }`. Returns a function from where the fingers are now to
 * `{ camera }` or `{ layer, guides?, reflows?, isTurning? }`.
 */
export function beginGesture(editor, points) {
  const view = viewOf(editor.camera, editor.canvas, editor.stage);
  const follow = layerGesture(editor, view, points);
  if (!follow) return cameraGesture(editor, points);
  return (to) => follow(to.map((point) => toCanvas(view, point)));
}

/** The layer that a tap selects, if any. A tap on a handle keeps the selection. */
export function tappedLayer({ canvas, selected, camera, stage }, point) {
  const view = viewOf(camera, canvas, stage);
  const layer = layerAt(canvas.layers, toCanvas(view, point), FINGERTIP / view.scale);
  return layer ?? (selected && handleAt(selected, view, stage, point) ? selected : undefined);
}
