import { memo, useMemo } from 'react';
import { backgroundNodes } from '../../../services/design/canvasScene';
import { backgroundNode, pathNode, rectPath } from '../../../utils/scene/nodes';
import LayerView from './LayerView';
import PlacedDrawing from './PlacedDrawing';

const CHECKERS_ACROSS = 24;

function checkerboard(width, height) {
  const side = Math.max(width, height) / CHECKERS_ACROSS;
  let d = '';
  for (let row = 0; row * side < height; row += 1) {
    for (let column = row % 2; column * side < width; column += 2) {
      d += rectPath(column * side, row * side, side, side);
    }
  }
  return [backgroundNode(width, height, '#FFFFFF'), pathNode(d, { fill: '#E2E2E6' })];
}

function Backdrop({ canvas: { width, height, background, gradient, transparent }, unit }) {
  const drawing = useMemo(() => {
    const nodes = transparent
      ? checkerboard(width, height)
      : backgroundNodes({ width, height, background, gradient });
    return { w: width, h: height, nodes };
  }, [width, height, background, gradient, transparent]);
  const pose = { x: width / 2, y: height / 2, rotation: 0, scale: 1, opacity: 1 };
  return <PlacedDrawing drawing={drawing} box={drawing} pose={pose} unit={unit} />;
}

/** The design, at `unit` points to a canvas pixel. */
export default memo(function Artboard({ canvas, unit }) {
  return (
    <>
      <Backdrop canvas={canvas} unit={unit} />
      {canvas.layers.map((layer) =>
        layer.hidden ? null : (
          <LayerView key={layer.id} layer={layer} frames={canvas.frames} unit={unit} />
        ),
      )}
    </>
  );
});
