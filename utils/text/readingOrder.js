import { rectAround } from './boxes';
import { paragraphsOf } from './paragraphs';
import { mean, median } from './statistics';

// A piece is a recognised line with its rect in the page's own frame. Lengths below are in the
// heights of a typical line.
const MIN_GUTTER = 0.3;
const MIN_COLUMN_WIDTH = 5;
// Boxes are larger than their print, so those of neighbours overlap by up to this much.
const BOX_MARGIN = 0.25;

const heightOf = (piece) => piece.bottom - piece.top;
const widthOf = (piece) => piece.right - piece.left;

/** Groups of pieces that are parted by clear stretches along one axis, in order. */
function partedBy(pieces, startOf, endOf) {
  const groups = [];
  let reach = -Infinity;
  for (const piece of [...pieces].sort((a, b) => startOf(a) - startOf(b))) {
    if (startOf(piece) > reach) groups.push([]);
    groups.at(-1).push(piece);
    reach = Math.max(reach, endOf(piece));
  }
  return groups;
}

const bandsOf = (pieces) =>
  partedBy(
    pieces,
    (piece) => piece.top + BOX_MARGIN * heightOf(piece),
    (piece) => piece.bottom - BOX_MARGIN * heightOf(piece),
  );

const stripsOf = (pieces) =>
  partedBy(
    pieces,
    (piece) => piece.left + (BOX_MARGIN - MIN_GUTTER / 2) * heightOf(piece),
    (piece) => piece.right - (BOX_MARGIN - MIN_GUTTER / 2) * heightOf(piece),
  );

/** Running text fills its column with words; the cells of a table or a receipt do not. */
function isProse(strip) {
  const width = Math.max(...strip.map((p) => p.right)) - Math.min(...strip.map((p) => p.left));
  const isFull = ({ line, ...rect }) =>
    widthOf(rect) > 0.7 * width && (line.text.match(/\p{L}{2,}/gu) ?? []).length >= 3;
  const fullCount = strip.filter(isFull).length;
  return (
    width > MIN_COLUMN_WIDTH * median(strip, heightOf) &&
    fullCount >= 2 &&
    fullCount >= strip.length * 0.4
  );
}

/** The columns of prose that the pieces stand in; other strips stay with the column before them. */
function columnsOf(pieces) {
  const columns = [];
  let hasProse = false;
  for (const strip of stripsOf(pieces)) {
    const prose = isProse(strip);
    if (columns.length === 0 || (prose && hasProse)) columns.push([]);
    columns.at(-1).push(...strip);
    hasProse ||= prose;
  }
  return columns;
}

/** The longest run of bands from `start` that stands in columns, if there is one. */
function columnRunAt(bands, start) {
  let run;
  let pieces = [];
  for (let end = start; end < bands.length; end += 1) {
    pieces = [...pieces, ...bands[end]];
    if (stripsOf(pieces).length < 2) {
      if (end > start + 2 || run) break;
    } else {
      const columns = columnsOf(pieces);
      if (columns.length > 1) run = { columns, next: end + 1 };
    }
  }
  return run;
}

/** Flows in reading order. A flow is pieces that are read row by row, from the top. */
function flowsOf(pieces) {
  const bands = bandsOf(pieces);
  const flows = [[]];
  for (let index = 0; index < bands.length;) {
    const run = columnRunAt(bands, index);
    if (run) flows.push(...run.columns.flatMap(flowsOf), []);
    else flows.at(-1).push(...bands[index]);
    index = run?.next ?? index + 1;
  }
  return flows.filter((flow) => flow.length > 0);
}

/** A flow's pieces, gathered into rows from left to right. */
function rowsOf(flow) {
  const middleOf = (piece) => mean([piece.top, piece.bottom]);
  const isBeside = (a, b) =>
    Math.abs(middleOf(a) - middleOf(b)) < 0.5 * Math.min(heightOf(a), heightOf(b)) &&
    Math.min(a.right, b.right) - Math.max(a.left, b.left) < Math.max(heightOf(a), heightOf(b));
  const rows = [];
  for (const piece of [...flow].sort((a, b) => a.left - b.left)) {
    const offset = (row) => Math.abs(middleOf(row.at(-1)) - middleOf(piece));
    const [row] = rows
      .filter((r) => isBeside(r.at(-1), piece))
      .sort((a, b) => offset(a) - offset(b));
    if (row) row.push(piece);
    else rows.push([piece]);
  }
  return rows.sort((a, b) => mean(a.map(middleOf)) - mean(b.map(middleOf)));
}

/** Recognised lines as blocks in reading order, for a page that reads in direction `angle`. */
export function arrangeBlocks(lines, angle) {
  const pieces = lines.map((line) => {
    const { left, right, top, bottom } = rectAround(line.box, angle);
    // A slanted line's own height is less than that of the rect around it.
    const half = Math.hypot(line.box[3][0] - line.box[0][0], line.box[3][1] - line.box[0][1]) / 2;
    return { line, left, right, top: (top + bottom) / 2 - half, bottom: (top + bottom) / 2 + half };
  });
  return flowsOf(pieces).flatMap((flow) => paragraphsOf(rowsOf(flow), angle));
}
