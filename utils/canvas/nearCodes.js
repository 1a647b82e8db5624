import { boundsOf } from './geometry';
import { LAYER_TYPES } from './layerTypes';
import { poseAt } from './motions';

// The scan check also looks at a margin around each code.
const SURROUND = 1.5;

function boundsAt(layer, frame, frames, growth = 1) {
  const { x, y, rotation, scale } = poseAt(layer, frame, frames);
  const [w, h] = [layer.w * scale * growth, layer.h * scale * growth];
  return boundsOf({ x: x - w / 2, y: y - h / 2, w, h, rotation });
}

const overlap = (a, b) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** The codes that show at a frame, and the layers close enough to affect whether they scan. */
export function layersNearCodes({ layers, frames }, frame) {
  const shown = layers.filter((layer) => !layer.hidden);
  const areas = shown
    .filter((layer) => LAYER_TYPES[layer.type].isCode)
    .map((layer) => boundsAt(layer, frame, frames, SURROUND));
  return shown.filter((layer) => {
    const bounds = boundsAt(layer, frame, frames);
    return areas.some((area) => overlap(area, bounds));
  });
}
