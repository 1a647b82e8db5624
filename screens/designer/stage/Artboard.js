import { memo, useMemo } from 'react';
import { backgroundNodes } from '../../../services/design/canvasScene';
import { chequers } from '../../../utils/scene/chequers';
import LayerView from './LayerView';
import PlacedDrawing from './PlacedDrawing';

// React pays for each sibling that it skips, so layers are skipped a bundle at a time.
const BUNDLE_SIZE = 40;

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

const Bundle = memo(
  function Bundle({ layers, frames, unit }) {
    return layers.map((layer) =>
      layer.hidden ? null : <LayerView key={layer.id} layer={layer} frames={frames} unit={unit} />,
    );
  },
  (a, b) =>
    a.unit === b.unit &&
    a.frames === b.frames &&
    a.layers.length === b.layers.length &&
    a.layers.every((layer, index) => layer === b.layers[index]),
);

/** The design, at `unit` points to a canvas pixel. */
export default memo(function Artboard({ canvas: { layers, frames, ...page }, unit }) {
  const bundles = Array.from({ length: Math.ceil(layers.length / BUNDLE_SIZE) }, (_, index) =>
    layers.slice(index * BUNDLE_SIZE, (index + 1) * BUNDLE_SIZE),
  );
  return (
    <>
      <Backdrop {...page} unit={unit} />
      {bundles.map((bundle, index) => (
        <Bundle key={index} layers={bundle} frames={frames} unit={unit} />
      ))}
    </>
  );
});
