import { memo } from 'react';
import { useLiveCanvas } from '../../../stores/designer';
import { poseAt } from '../../../utils/canvas/motions';
import { useLayerDrawing } from '../useLayerDrawing';
import PlacedDrawing from './PlacedDrawing';

function VectorLayer({ drawn, ...placing }) {
  const drawing = useLayerDrawing(drawn);
  return drawing ? <PlacedDrawing drawing={drawing} {...placing} /> : null;
}

function LayerView({ layer, frames, unit }) {
  const gesture = useLiveCanvas((live) =>
    live.gesture?.layer.id === layer.id ? live.gesture : null,
  );
  const frame = useLiveCanvas((live) => (layer.motion ? live.frame : 0));
  const box = gesture?.layer ?? layer;
  // Only a side handle changes the drawing itself; other gestures move and scale the one there is.
  const drawn = gesture?.reflows ? box : layer;
  const placing = { box, unit, pose: poseAt(box, frame, frames) };
  if (layer.type === 'image') return <PlacedDrawing drawing={drawn} {...placing} />;
  return <VectorLayer drawn={drawn} {...placing} />;
}

// Adding, deleting or reordering renumbers `z` on other layers, which changes nothing about them.
const looksTheSame = (a, b) =>
  a === b || Object.keys(b).every((field) => field === 'z' || a[field] === b[field]);

export default memo(
  LayerView,
  (a, b) => a.unit === b.unit && a.frames === b.frames && looksTheSame(a.layer, b.layer),
);
