import { angleOf, boxAround } from './boxes';
import { hasCells, heightOf, middleOf, spanOf, textOf, widthOf } from './pieces';
import { mean, median } from './statistics';

// Lengths are in line heights.
const INDENT = 0.6;
const MIN_PROSE_WIDTH = 7;
const LIST_ITEM = /^([•·*–—-]|\(?\d{1,2}(?:\.\d{1,2})*[.)]|\(?[a-z]\))\s/;
const AMOUNT_OR_COLON = /(\d[.,]\d\d\s?\S{0,3}|:)$/;

/** A row of pieces as a single line, with its measures. */
function joined(pieces, angle) {
  const words = pieces.flatMap((piece) => piece.words);
  const boxes = words.map((word) => word.box);
  return {
    line: {
      text: textOf(pieces),
      box: boxAround(boxes.flat(), pieces.length > 1 ? angle : angleOf(boxes[0])),
      confidence: mean(words.map((word) => word.confidence)),
      words,
    },
    ...spanOf(pieces),
    middle: mean(pieces.map(middleOf)),
    height: median(pieces, heightOf, widthOf),
    hasCells: hasCells(pieces),
  };
}

/** Whether a row ended only because the next word did not fit before `margin`. */
function wrapsInto(row, next, margin) {
  const { text } = row.line;
  const charWidth = (row.right - row.left) / text.length;
  const goesOn = /^\p{Ll}/u.test(next.line.text);
  const room = margin - row.right;
  return (
    !row.hasCells &&
    !next.hasCells &&
    row.right - row.left > MIN_PROSE_WIDTH * row.height &&
    room < (next.line.words[0].text.length + 3) * charWidth &&
    // An address or a receipt's heading has hardly a word in lower case.
    (goesOn || text.match(/ \p{Ll}/gu)?.length >= 2) &&
    (!AMOUNT_OR_COLON.test(text) || goesOn) &&
    !LIST_ITEM.test(next.line.text) &&
    // What belongs to a list item is indented or goes on in mid-sentence.
    (!LIST_ITEM.test(text) || goesOn || next.left - row.left > INDENT * row.height)
  );
}

/** Splits rows where the space between them widens or the type changes size. */
function groupsOf(rows) {
  const pitches = rows.slice(1).map((row, index) => row.middle - rows[index].middle);
  const groups = [];
  rows.forEach((row, index) => {
    const above = rows[index - 1];
    const usual = Math.min(pitches[index - 2] ?? Infinity, pitches[index] ?? Infinity);
    const pitch = pitches[index - 1];
    const [small, large] = above ? [above.height, row.height].sort((a, b) => a - b) : [];
    const isApart = pitch > 2.2 * small || (pitch > 1.35 * usual && pitch > 1.2 * small);
    if (!above || isApart || large > 1.6 * small) groups.push([]);
    groups.at(-1).push(row);
  });
  return groups;
}

/** Rows of pieces as blocks. A line `wraps` when its paragraph goes on in the next. */
export function paragraphsOf(pieceRows, angle) {
  const blocks = [];
  for (const rows of groupsOf(pieceRows.map((pieces) => joined(pieces, angle)))) {
    blocks.push([]);
    rows.forEach((row, index) => {
      const next = rows[index + 1];
      // The margin is taken nearby, because a photographed page narrows with distance.
      const margin = Math.max(...rows.slice(Math.max(0, index - 3), index + 4).map((r) => r.right));
      const isIndented =
        next &&
        /[.!?:"”’»]$/.test(row.line.text) &&
        next.left - row.left > INDENT * row.height &&
        next.left - (rows[index + 2] ?? row).left > INDENT * row.height;
      const wraps = Boolean(next) && !isIndented && wrapsInto(row, next, margin);
      blocks.at(-1).push({ ...row.line, wraps });
      if (isIndented && rows[index - 1] && blocks.at(-1).at(-2)?.wraps) blocks.push([]);
    });
  }
  return blocks.map((lines) => ({
    box: boxAround(
      lines.flatMap((line) => line.box),
      angle,
    ),
    lines,
  }));
}
