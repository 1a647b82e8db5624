import { DEFAULT_FRAMES } from '../constants/designer';
import { naturalHeight } from '../services/design/textLayer';
import { newId } from '../services/random';
import { motionSchema } from '../utils/canvas/canvasSchema';
import {
  findLayer,
  withLayerAdded,
  withLayerAt,
  withLayerChanged,
  withLayerCopied,
  withoutLayer,
} from '../utils/canvas/edits';
import { newLayer, reshaped } from '../utils/canvas/newLayers';
import { keptInReach, resized } from '../utils/canvas/transforms';
import { codeScene } from '../utils/codes/codeScene';
import { styleSchema } from '../utils/records/codeItem';
import { amendCanvas, editCanvas, selectLayer, useDesigner, useLiveCanvas } from './designer';

// The height handle that a text box grows by, so that its text stays where it is.
const GROWING_SIDE = { top: [0, 1], middle: [0, 0], bottom: [0, -1] };

async function followText(id) {
  const { canvas } = useDesigner.getState();
  const layer = findLayer(canvas, id);
  if (!layer?.props.autoHeight) return;
  const h = Math.min(await naturalHeight(layer), canvas.height);
  const isStale = (now) => now.props !== layer.props || now.w !== layer.w;
  amendCanvas((latest) =>
    withLayerChanged(latest, id, (now) =>
      isStale(now) || Math.abs(now.h - h) < 0.5
        ? now
        : resized(now, GROWING_SIDE[now.props.verticalAlign], { h }),
    ),
  );
}

/** Applies `change(layer)`. `step` is as in `editCanvas`. */
export function changeLayer(id, change, step) {
  editCanvas((canvas) => withLayerChanged(canvas, id, change), { step });
  // Text that cannot be measured cannot be drawn either, and the canvas shows that.
  return followText(id).catch(() => {});
}

// Changes to the same fields in a row, as from a slider or the keyboard, are one undo step.
const stepOf = (changes) => Object.keys(changes).join();

export const setFields = (id, changes) =>
  changeLayer(id, (layer) => ({ ...layer, ...changes }), stepOf(changes));

export const setProps = (id, changes) =>
  changeLayer(
    id,
    (layer) => ({ ...layer, props: { ...layer.props, ...changes } }),
    stepOf(changes),
  );

/** Ends a gesture: the layer takes its new place, as one undo step, and is selected. */
export function placeLayer(layer) {
  const { canvas } = useDesigner.getState();
  const grip = Math.min(canvas.width, canvas.height) / 20;
  selectLayer(layer.id);
  changeLayer(layer.id, ({ z }) => keptInReach({ ...layer, z }, canvas, grip));
}

export const setCanvasFields = (changes) =>
  editCanvas((canvas) => ({ ...canvas, ...changes }), { step: stepOf(changes) });

/** Adds a layer in front and selects it. `content` is as in `newLayer`. */
export function addLayer(content) {
  const id = newId();
  editCanvas((canvas) => withLayerAdded(canvas, newLayer(canvas, { id, ...content })), {
    select: id,
  });
}

/** What `newLayer` needs to place a code. */
export async function codeContent({ format, payload, style }) {
  const size = await codeScene({ format, payload, style });
  return { type: format === 'qr' ? 'qr' : 'barcode', format, payload, style, size };
}

/** Puts another code of the same kind in a layer, whose box takes the code's proportions. */
export async function replaceCode(id, code) {
  const { type, format, payload, style, size } = await codeContent(code);
  const props = { ...(type === 'barcode' && { format }), payload, style: styleSchema.parse(style) };
  await changeLayer(id, (layer) => reshaped({ ...layer, props }, size));
}

export function duplicateLayer(id) {
  const copyId = newId();
  editCanvas((canvas) => withLayerCopied(canvas, id, copyId), { select: copyId });
}

export const deleteLayer = (id) =>
  editCanvas((canvas) => withoutLayer(canvas, id), { select: null });

export const reorderLayer = (id, z) => editCanvas((canvas) => withLayerAt(canvas, id, z));

/** The first motion animates a static design, and taking away the last makes it static again. */
export function setMotion(id, wanted) {
  const motion = wanted && motionSchema.parse(wanted);
  function change(canvas) {
    const next = withLayerChanged(canvas, id, (layer) => ({ ...layer, motion }));
    if (!next.layers.some((layer) => layer.motion)) return { ...next, frames: 1 };
    return next.frames > 1 ? next : { ...next, frames: DEFAULT_FRAMES };
  }
  editCanvas(change, { step: 'motion' });
  setPlaying(Boolean(motion));
}

/** Pausing returns to the first frame, where layers sit in their frames and handles. */
export const setPlaying = (isPlaying) =>
  useLiveCanvas.setState(isPlaying ? { isPlaying } : { isPlaying, frame: 0 });
