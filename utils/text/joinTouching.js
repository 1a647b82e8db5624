import { angleOf, boxAround, heightOf, pointIn, widthOf } from './boxes';

// In the height of the lower box.
const MAX_GAP = 0.2;
const MAX_OVERLAP = 1.5;
const MAX_STEP = 0.3;
const MAX_HEIGHT_RATIO = 1.5;

const measured = (box) => ({
  box,
  start: pointIn(box, 0, 0.5),
  end: pointIn(box, 1, 0.5),
  height: heightOf(box),
});

function touches(left, right) {
  const height = Math.min(left.height, right.height);
  const gap = (right.start[0] - left.end[0]) / height;
  return (
    gap < MAX_GAP &&
    gap > -MAX_OVERLAP &&
    Math.abs(right.start[1] - left.end[1]) < MAX_STEP * height &&
    Math.max(left.height, right.height) < MAX_HEIGHT_RATIO * height
  );
}

/** Whether a short box lies along the middle of a line, between its ends. */
function liesOn(line, { start, end, height }) {
  if (start[0] < line.start[0] || end[0] > line.end[0]) return false;
  const share = (start[0] - line.start[0]) / (line.end[0] - line.start[0]);
  const offset = Math.abs(pointIn(line.box, share, 0.5)[1] - start[1]);
  return offset < MAX_STEP * line.height && height < MAX_HEIGHT_RATIO * line.height;
}

/** Joins boxes that touch or lie on one another, or the letters they share would be read twice. */
export function joinTouching(boxes) {
  const lines = [];
  for (const next of boxes.map(measured).sort((a, b) => a.start[0] - b.start[0])) {
    if (lines.some((line) => liesOn(line, next))) continue;
    const index = lines.findIndex((line) => touches(line, next));
    if (index < 0) {
      lines.push(next);
    } else {
      const { box } = lines[index];
      const longer = widthOf(box) > widthOf(next.box) ? box : next.box;
      lines[index] = measured(boxAround([...box, ...next.box], angleOf(longer)));
    }
  }
  return lines.sort((a, b) => a.start[1] - b.start[1]).map((line) => line.box);
}
