import { boundsOf } from './geometry';
import { moved } from './transforms';

// In a crowded design nearly every position would line up with something.
const MAX_NEIGHBORS = 12;

function linesOf({ left, top, right, bottom }) {
  return { x: [(left + right) / 2, left, right], y: [(top + bottom) / 2, top, bottom] };
}

/** What a layer can line up with: the edges and middles of the canvas and of its larger layers. */
export function snapTargets(canvas, layerId) {
  const neighbors = canvas.layers
    .filter((layer) => layer.id !== layerId && !layer.hidden)
    .sort((a, b) => b.w * b.h - a.w * a.h)
    .slice(0, MAX_NEIGHBORS);
  const page = { left: 0, top: 0, right: canvas.width, bottom: canvas.height };
  const lines = [page, ...neighbors.map(boundsOf)].map(linesOf);
  return { x: lines.flatMap(({ x }) => x), y: lines.flatMap(({ y }) => y) };
}

function nearest(lines, targets, reach) {
  let best;
  for (const target of targets) {
    for (const line of lines) {
      const shift = target - line;
      const limit = best ? Math.abs(best.shift) - 0.01 : reach;
      if (Math.abs(shift) <= limit) best = { shift, target };
    }
  }
  return best;
}

/** The layer drawn onto targets within `reach`, and the `guides` `{ x?, y? }` that it lies on. */
export function snapped(layer, targets, reach) {
  const lines = linesOf(boundsOf(layer));
  const [x, y] = [nearest(lines.x, targets.x, reach), nearest(lines.y, targets.y, reach)];
  return {
    layer: moved(layer, [x?.shift ?? 0, y?.shift ?? 0]),
    guides: { x: x?.target, y: y?.target },
  };
}
