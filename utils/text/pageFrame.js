import { angleOf, heightOf, pointIn, widthOf } from './boxes';
import { sum } from './statistics';

// A shorter line says little about its own slant, and a steeper one is not part of the page's text.
const MIN_ASPECT = 8;
const MAX_SLOPE = 0.35;
const MIN_LINES = 3;
// In line heights. Lines that lie much closer together than this cannot show how the page fans out.
const SPREAD = 2;

/**
 * Gives `toPage([x, y])`, for a frame in which the lines in `boxes` are level. The page reads in
 * direction `angle`, but in a photo taken from one side its lines fan out, so their slope is fitted
 * as it changes down the page.
 */
export function pageFrame(boxes, angle) {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const upright = ([x, y]) => [x * cos + y * sin, y * cos - x * sin];
  const lines = boxes
    .filter((box) => widthOf(box) > MIN_ASPECT * heightOf(box))
    .map((box) => {
      const [x, y] = upright(pointIn(box, 0.5, 0.5));
      const slope = Math.tan(angleOf(box) - angle);
      return { x, y, slope, height: heightOf(box), weight: widthOf(box) };
    })
    .filter(({ slope }) => Math.abs(slope) < MAX_SLOPE);
  if (lines.length < MIN_LINES) return upright;

  const total = sum(lines.map((line) => line.weight));
  const mean = (valueOf) => sum(lines.map((line) => line.weight * valueOf(line))) / total;
  const [midX, midY, slope, height] = ['x', 'y', 'slope', 'height'].map((key) =>
    mean((line) => line[key]),
  );
  const fan =
    mean((line) => (line.y - midY) * (line.slope - slope)) /
    (mean((line) => (line.y - midY) ** 2) + (SPREAD * height) ** 2);
  return (point) => {
    const [x, y] = upright(point);
    return [x, (y - midY - slope * (x - midX)) / Math.max(0.5, 1 + fan * (x - midX))];
  };
}
