import { PREVIEW_PIXELS, ZOOM } from '../../constants/designer';
import { clamp, minus, plus, times } from './geometry';

// A camera is { zoom, pan }: zoom 1 shows the whole canvas, and pan is the canvas centre's offset
// from the stage centre. A view is { scale, origin }, from canvas pixels to stage points.

export const WHOLE_CANVAS = { zoom: 1, pan: [0, 0] };

const MARGIN = 20;

const fitScale = (canvas, stage) =>
  Math.max(
    0.005,
    Math.min(
      (stage.width - 2 * MARGIN) / canvas.width,
      (stage.height - 2 * MARGIN) / canvas.height,
    ),
  );

/** The camera, held so that the canvas cannot be pushed out of sight. */
function held({ zoom, pan }, canvas, stage) {
  const scale = fitScale(canvas, stage) * zoom;
  const within = (offset, side, room) => {
    const slack = zoom > 1 ? Math.max(0, (side * scale - room) / 2) + 3 * MARGIN : 0;
    return clamp(offset, -slack, slack);
  };
  const [x, y] = pan;
  return {
    zoom,
    pan: [within(x, canvas.width, stage.width), within(y, canvas.height, stage.height)],
  };
}

export function viewOf(camera, canvas, stage) {
  const scale = fitScale(canvas, stage) * camera.zoom;
  const centered = [stage.width - canvas.width * scale, stage.height - canvas.height * scale];
  return { scale, origin: plus(times(centered, 0.5), held(camera, canvas, stage).pan) };
}

export const toCanvas = (view, point) => times(minus(point, view.origin), 1 / view.scale);

export const toStage = (view, point) => plus(view.origin, times(point, view.scale));

/** Zooms by `factor` while what was under the stage point `from` comes to lie under `to`. */
export function movedCamera(camera, canvas, stage, { factor = 1, from, to = from }) {
  const zoom = clamp(camera.zoom * factor, ZOOM.min, ZOOM.max);
  const middle = [stage.width / 2, stage.height / 2];
  const reach = times(minus(plus(middle, camera.pan), from ?? middle), zoom / camera.zoom);
  return held({ zoom, pan: minus(plus(to ?? middle, reach), middle) }, canvas, stage);
}

/**
 * The points per canvas pixel at which layers are drawn, before the view scales them. It moves in
 * octaves, so that zooming seldom redraws them, and drops when their bitmaps would be too large.
 */
export function drawingScale({ layers }, viewScale, pixelRatio) {
  const area = layers.reduce((sum, { w, h }) => sum + w * h, 1);
  const affordable = Math.sqrt(PREVIEW_PIXELS.total / area) / pixelRatio;
  return 2 ** Math.min(Math.ceil(Math.log2(viewScale * 0.9)), Math.floor(Math.log2(affordable)));
}
