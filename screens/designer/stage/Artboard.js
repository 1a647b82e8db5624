import { memo, useMemo } from 'react';
import { backgroundNodes } from '../../../services/design/canvasScene';
import { chequers } from '../../../utils/scene/chequers';
import LayerView from './LayerView';
import PlacedDrawing from './PlacedDrawing';

const Backdrop = memo(function Backdrop({
  width,
  height,
  background,
  gradient,
  transparent,
  unit,
}) {
  const drawing = useMemo(() => {
    const nodes = transparent
      ? chequers({ width, height })
      : backgroundNodes({ width, height, background, gradient });
    return { w: width, h: height, nodes };
  }, [width, height, background, gradient, transparent]);
  const pose = { x: width / 2, y: height / 2, rotation: 0, scale: 1, opacity: 1 };
  return <PlacedDrawing drawing={drawing} box={drawing} pose={pose} unit={unit} />;
});

/** The design, at `unit` points to a canvas pixel. */
export default memo(function Artboard({ canvas: { layers, frames, ...page }, unit }) {
  return (
    <>
      <Backdrop {...page} unit={unit} />
      {layers.map((layer) =>
        layer.hidden ? null : (
          <LayerView key={layer.id} layer={layer} frames={frames} unit={unit} />
        ),
      )}
    </>
  );
});
