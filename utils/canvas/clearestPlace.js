import { boundsOf, distance } from './geometry';
import { LAYER_TYPES } from './layerTypes';

// Shares of the room that is left around a box, from the middle outwards.
const ACROSS = [0.5, 0.05, 0.95];
const DOWN = [0.5, 0.35, 0.65, 0.2, 0.8, 0.05, 0.95];

const MAX_OBSTACLES = 40;
const CODE_WEIGHT = 20;
const DISTANCE_WEIGHT = 0.3;

const isBackdrop = ({ type, locked, w, h }, { width, height }) =>
  !LAYER_TYPES[type].isCode && (locked || w * h > (width * height) / 2);

const shared = (low, high, otherLow, otherHigh) =>
  Math.max(0, Math.min(high, otherHigh) - Math.max(low, otherLow));

/** The centre for a new box: near the middle, over as little as it can be, and off any code. */
export function clearestPlace(canvas, { w, h }) {
  const { width, height } = canvas;
  const obstacles = canvas.layers
    .filter((layer) => !layer.hidden && !isBackdrop(layer, canvas))
    .map((layer) => ({ layer, weight: LAYER_TYPES[layer.type].isCode ? CODE_WEIGHT : 1 }))
    .sort((a, b) => b.weight - a.weight || b.layer.z - a.layer.z)
    .slice(0, MAX_OBSTACLES)
    .map(({ layer, weight }) => ({ ...boundsOf(layer), weight }));

  const places = ACROSS.flatMap((across) =>
    DOWN.map((down) => {
      const [x, y] = [(width - w) * across, (height - h) * down];
      const covered = obstacles.reduce(
        (sum, { left, top, right, bottom, weight }) =>
          sum + weight * shared(x, x + w, left, right) * shared(y, y + h, top, bottom),
        0,
      );
      const center = [x + w / 2, y + h / 2];
      const remoteness = distance(center, [width / 2, height / 2]) / Math.max(width, height);
      return { center, cost: covered / (w * h) + DISTANCE_WEIGHT * remoteness };
    }),
  );
  return places.sort((a, b) => a.cost - b.cost)[0].center;
}
