import { boxOf, rectAround } from './boxes';

const MIN_SCORE = 0.5 * 255;
const MIN_SIDE = 3;
// The detector marks a line's core, shrunk by a share of its area over its perimeter.
const GROWTH = 1.7;
// A stubbier shape than this says little about the direction of its text.
const MIN_ASPECT_FOR_ANGLE = 5;

/** The mask's connected shapes, each a list of runs `{ y, start, end }`. */
function shapesIn(mask, width) {
  const runs = [];
  const rootOf = (run) => {
    let root = run;
    while (root.parent) root = root.parent;
    if (root !== run) run.parent = root;
    return root;
  };
  let above = [];
  for (let y = 0; y * width < mask.length; y += 1) {
    // indexOf scans natively, where a loop over pixels would take seconds on a phone.
    const row = mask.subarray(y * width, (y + 1) * width);
    const current = [];
    for (let start = row.indexOf(1); start >= 0;) {
      const stop = row.indexOf(0, start);
      const run = { y, start, end: stop < 0 ? width : stop, parent: undefined };
      for (const other of above) {
        if (other.start > run.end || other.end < run.start) continue;
        if (rootOf(other) !== rootOf(run)) rootOf(run).parent = rootOf(other);
      }
      current.push(run);
      start = row.indexOf(1, run.end);
    }
    runs.push(...current);
    above = current;
  }
  const shapes = new Map();
  for (const run of runs) {
    const root = rootOf(run);
    if (shapes.has(root)) shapes.get(root).push(run);
    else shapes.set(root, [run]);
  }
  return [...shapes.values()];
}

/** The direction of a shape's long axis, from its second moments. */
function axisOf(runs) {
  let [area, sumX, sumY, sumXX, sumXY, sumYY] = [0, 0, 0, 0, 0, 0];
  for (const { y, start, end } of runs) {
    const length = end - start;
    const x = (start + end) / 2;
    area += length;
    sumX += length * x;
    sumY += length * y;
    sumXX += length * (x * x + (length * length) / 12);
    sumXY += length * x * y;
    sumYY += length * (y * y + 1 / 12);
  }
  const spread = sumXX - sumYY - (sumX * sumX - sumY * sumY) / area;
  return Math.atan2(2 * (sumXY - (sumX * sumY) / area), spread) / 2;
}

function scoreOf(runs, score, width) {
  let [total, count] = [0, 0];
  for (const { y, start, end } of runs) {
    for (let x = start; x < end; x += 8, count += 1) total += score[y * width + x];
  }
  return total / count;
}

function grownBox(runs) {
  const points = runs.flatMap(({ y, start, end }) => [
    [start + 0.5, y + 0.5],
    [end - 0.5, y + 0.5],
  ]);
  const sizeOf = (rect) => [rect.right - rect.left, rect.bottom - rect.top];
  const axis = axisOf(runs);
  const [length, thickness] = sizeOf(rectAround(points, axis));
  const angle = length >= MIN_ASPECT_FOR_ANGLE * thickness ? axis : 0;
  const rect = rectAround(points, angle);
  const [width, height] = sizeOf(rect);
  if (Math.min(width, height) < MIN_SIDE) return undefined;
  const by = (GROWTH * width * height) / (2 * (width + height));
  const { left, top, right, bottom } = rect;
  return boxOf({ left: left - by, top: top - by, right: right + by, bottom: bottom + by }, angle);
}

/** A box around each line of text that the detector marked, in the mask's pixels. */
export const textRegions = ({ mask, score }, width) =>
  shapesIn(mask, width)
    .filter((runs) => scoreOf(runs, score, width) >= MIN_SCORE)
    .map(grownBox)
    .filter(Boolean);
