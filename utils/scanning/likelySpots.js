// Finds where RGBA pixels look most like a code: as much dark as light, closely interleaved.
// Print is mostly paper, and a plain edge has few changes, so both score lower.

const CELL = 24;
const LINE_SPACING = 6;
const FAINT_RANGE = 40;
const MIN_SCORE = 0.08;
const SHARE_OF_PEAK = 0.6;
const MARGIN_CELLS = 3;

/** From the green of a few rows and columns of the cell that starts at byte `start`. */
function cellScore(data, start, stride) {
  let [count, sum, change, darkest, lightest] = [0, 0, 0, 255, 0];
  const walk = (from, step) => {
    for (let at = from, end = from + CELL * step; at < end; at += step) {
      const value = data[at];
      const rise = data[at + step] - value;
      sum += value;
      change += rise < 0 ? -rise : rise;
      if (value < darkest) darkest = value;
      if (value > lightest) lightest = value;
    }
    count += CELL;
  };
  for (let line = LINE_SPACING / 2; line < CELL; line += LINE_SPACING) {
    walk(start + 1 + line * stride, 4);
    walk(start + 1 + line * 4, stride);
  }
  const range = lightest - darkest + FAINT_RANGE;
  const balance = Math.min(lightest - sum / count, sum / count - darkest) / range;
  return balance * Math.cbrt(change / count / range);
}

/** `{ column, row, score }` for each block of two by two cells, which is as good as its worst. */
function blocksOf({ width, height, data }) {
  const [columns, rows] = [width, height].map((length) => Math.floor((length - 1) / CELL));
  const cells = Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (__, column) =>
      cellScore(data, 4 * CELL * (row * width + column), 4 * width),
    ),
  );
  return cells.slice(1).map((lower, row) =>
    lower.slice(1).map((_, column) => {
      const upper = cells[row];
      const score = Math.min(upper[column], upper[column + 1], lower[column], lower[column + 1]);
      return { column, row, score };
    }),
  );
}

/** The box, in cells, around the blocks that adjoin `peak` and score nearly as well. */
function boxAroundPeak(blocks, peak) {
  const patch = new Set([peak]);
  const box = { left: peak.column, top: peak.row, right: peak.column, bottom: peak.row };
  for (const { column, row } of patch) {
    box.left = Math.min(box.left, column - MARGIN_CELLS);
    box.top = Math.min(box.top, row - MARGIN_CELLS);
    box.right = Math.max(box.right, column + 2 + MARGIN_CELLS);
    box.bottom = Math.max(box.bottom, row + 2 + MARGIN_CELLS);
    const beside = [-1, 1].flatMap((by) => [blocks[row][column + by], blocks[row + by]?.[column]]);
    for (const block of beside) if (block?.score >= SHARE_OF_PEAK * peak.score) patch.add(block);
  }
  return box;
}

/** Up to `count` boxes `{ left, top, right, bottom }`, best first. They may overhang the edges. */
export function likelySpots(pixels, count) {
  const blocks = blocksOf(pixels);
  const peaks = blocks.flat().filter(({ score }) => score >= MIN_SCORE);
  const boxes = [];
  for (const peak of peaks.sort((a, b) => b.score - a.score)) {
    if (boxes.length === count) break;
    const holdsPeak = ({ left, top, right, bottom }) =>
      peak.column >= left && peak.column < right && peak.row >= top && peak.row < bottom;
    if (!boxes.some(holdsPeak)) boxes.push(boxAroundPeak(blocks, peak));
  }
  return boxes.map(({ left, top, right, bottom }) => ({
    left: left * CELL,
    top: top * CELL,
    right: right * CELL,
    bottom: bottom * CELL,
  }));
}
