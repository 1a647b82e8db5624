// The quick reader also reports how dark each column of a line is, which places words more exactly
// than the steps at which it names their letters.
const INKED = 0.35;

const columnWidth = ({ ink, start, end }) => (end - start) / ink.length;

function columnAt(reading, x) {
  const column = Math.round((x - reading.start) / columnWidth(reading));
  return Math.max(0, Math.min(reading.ink.length, column));
}

const placeOf = (reading, column) => reading.start + column * columnWidth(reading);

/** The widest stretch without ink between two places: `{ start, end }`, perhaps of no width. */
export function gapBetween(reading, from, to) {
  const middle = columnAt(reading, (from + to) / 2);
  let [start, end] = [middle, middle];
  let runStart = columnAt(reading, from);
  for (let column = runStart, last = columnAt(reading, to); column < last; column += 1) {
    if (reading.ink[column] > INKED) runStart = column + 1;
    else if (column + 1 - runStart > end - start) [start, end] = [runStart, column + 1];
  }
  return { start: placeOf(reading, start), end: placeOf(reading, end) };
}

/** A stretch without the blank paper at its two ends. */
export function inkedPart(reading, from, to) {
  let [start, end] = [columnAt(reading, from), columnAt(reading, to)];
  while (start < end && reading.ink[start] <= INKED) start += 1;
  while (end > start && reading.ink[end - 1] <= INKED) end -= 1;
  return start < end
    ? { start: placeOf(reading, start), end: placeOf(reading, end) }
    : { start: from, end: to };
}
