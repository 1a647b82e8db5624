import { heightOf as boxHeight, rectAround } from './boxes';
import { mean, median } from './statistics';

// A piece is a run of `words` with its rect in the page's own frame. Gaps are in line heights.
const PIECE_GAP = 0.6;
// A gap must also stand out from the line's others, as a typewriter's spaces do not.
const STANDS_OUT = 1.25;
const CELL_GAP = 1.8;

export const heightOf = (piece) => piece.bottom - piece.top;

export const widthOf = (piece) => piece.right - piece.left;

export const middleOf = (piece) => (piece.top + piece.bottom) / 2;

export const spanOf = (pieces) => ({
  left: Math.min(...pieces.map((piece) => piece.left)),
  right: Math.max(...pieces.map((piece) => piece.right)),
});

export const textOf = (row) =>
  row.flatMap((piece) => piece.words.map((word) => word.text)).join(' ');

/** Whether a row has gaps too wide for spaces, as a table's has. */
export const hasCells = (row) =>
  row.some((piece, i) => i > 0 && piece.left - row[i - 1].right > CELL_GAP * heightOf(piece));

/** A line's pieces. It is cut at wide gaps, since the detector may have run it across a gutter. */
export function piecesOf(line, toPage) {
  const height = boxHeight(line.box);
  const rects = line.words.map((word) => rectAround(word.box.map(toPage)));
  const gaps = rects.slice(1).map((rect, index) => (rect.left - rects[index].right) / height);
  const usual = gaps.length > 0 ? median(gaps, (gap) => gap) : 0;
  const limit = Math.min(CELL_GAP, Math.max(PIECE_GAP, STANDS_OUT * usual));
  const runs = [];
  line.words.forEach((word, index) => {
    if (index === 0 || gaps[index - 1] > limit) runs.push([]);
    runs.at(-1).push(word);
  });
  return runs.map((words) => {
    const rect = rectAround(words.flatMap((word) => word.box).map(toPage));
    // A slanted line's own height is less than that of the rect around it.
    return {
      ...rect,
      words,
      top: middleOf(rect) - height / 2,
      bottom: middleOf(rect) + height / 2,
    };
  });
}

/** Pieces gathered into rows from left to right. */
export function rowsOf(pieces) {
  const isBeside = (a, b) =>
    Math.abs(middleOf(a) - middleOf(b)) < 0.5 * Math.min(heightOf(a), heightOf(b)) &&
    Math.min(a.right, b.right) - Math.max(a.left, b.left) < Math.max(heightOf(a), heightOf(b));
  const rows = [];
  for (const piece of [...pieces].sort((a, b) => a.left - b.left)) {
    const offset = (row) => Math.abs(middleOf(row.at(-1)) - middleOf(piece));
    const [row] = rows
      .filter((r) => isBeside(r.at(-1), piece))
      .sort((a, b) => offset(a) - offset(b));
    if (row) row.push(piece);
    else rows.push([piece]);
  }
  return rows.sort((a, b) => mean(a.map(middleOf)) - mean(b.map(middleOf)));
}
