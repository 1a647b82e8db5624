import { translation } from '../scene/matrix';
import { groupNode, pathNode } from '../scene/nodes';

const MIN_STEP = 1;
const MARGIN = 4;

const round = (value) => Math.round(value * 10) / 10;

/** The stroke with one more point, unless the finger has barely moved. */
export function extendStroke(stroke, { x, y }) {
  const last = stroke.points[stroke.points.length - 1];
  if (last && Math.hypot(x - last[0], y - last[1]) < MIN_STEP) return stroke;
  return { ...stroke, points: [...stroke.points, [round(x), round(y)]] };
}

/** A smooth line: each point bends the curve between the midpoints on either side of it. */
export function strokeNode({ points, color, width }) {
  const [first, last] = [points[0], points[points.length - 1]];
  const curves = points.slice(1, -1).map(([x, y], index) => {
    const [nextX, nextY] = points[index + 2];
    return `Q${x} ${y} ${round((x + nextX) / 2)} ${round((y + nextY) / 2)}`;
  });
  // Not every renderer draws a line of no length as a dot.
  const end = points.length === 1 ? [round(first[0] + 0.1), first[1]] : last;
  const d = `M${first.join(' ')}${curves.join('')}L${end.join(' ')}`;
  return pathNode(d, { stroke: { color, width, cap: 'round', join: 'round' } });
}

/** The strokes on a transparent background, cropped to the ink. */
export function signatureScene(strokes) {
  const [low, high] = [
    [Infinity, Infinity],
    [-Infinity, -Infinity],
  ];
  for (const { points, width } of strokes) {
    for (const point of points) {
      point.forEach((value, axis) => {
        low[axis] = Math.min(low[axis], Math.floor(value - width / 2 - MARGIN));
        high[axis] = Math.max(high[axis], Math.ceil(value + width / 2 + MARGIN));
      });
    }
  }
  const ink = groupNode(strokes.map(strokeNode), { matrix: translation(-low[0], -low[1]) });
  return { width: high[0] - low[0], height: high[1] - low[1], nodes: [ink] };
}
