import { pageFrame } from './pageFrame';
import { paragraphsOf } from './paragraphs';
import { hasCells, heightOf, piecesOf, rowsOf, spanOf, textOf, widthOf } from './pieces';
import { median } from './statistics';

// Lengths are in line heights.
const MIN_GUTTER = 0.25;
const MIN_COLUMN_WIDTH = 5;
const MIN_TABLE_WIDTH = 12;
const SECTION_GAP = 2.5;
// Boxes are taller than their print, so those of neighbours overlap by up to this much.
const BOX_MARGIN = 0.25;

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
    (piece) => piece.left,
    (piece) => piece.right + MIN_GUTTER * heightOf(piece),
  );

const isWiderThan = (lineHeights, pieces) =>
  widthOf(spanOf(pieces)) > lineHeights * median(pieces, heightOf);

/** Prose fills its column with words; the cells of a table or a receipt do not. */
function isProse(strip) {
  if (!isWiderThan(MIN_COLUMN_WIDTH, strip)) return false;
  const width = widthOf(spanOf(strip));
  const isFull = (row) =>
    widthOf(spanOf(row)) > 0.7 * width &&
    !hasCells(row) &&
    textOf(row).match(/\p{L}{2,}/gu)?.length >= 3;
  const rows = rowsOf(strip);
  return rows.filter(isFull).length >= Math.max(2, rows.length * 0.4);
}

/** Unlike a list of items, running text has lines that start in mid-sentence. */
function runsOn(strip) {
  const rows = rowsOf(strip);
  return rows.filter((row) => /^\p{Ll}/u.test(textOf(row))).length >= Math.max(3, rows.length / 3);
}

/**
 * The columns that pieces stand in. Each strip of prose is one, and so is a wide table beside
 * running text. Anything else, such as list numbers and prices, stays with the prose next to it.
 */
function columnsOf(strips) {
  const parts = [];
  for (const strip of strips) {
    const isCells = !isProse(strip);
    if (isCells && parts.at(-1)?.isCells) parts.at(-1).pieces.push(...strip);
    else parts.push({ isCells, pieces: [...strip] });
  }
  const hasRunningText = parts.some((part) => !part.isCells && runsOn(part.pieces));
  const own = parts.filter(
    (part) => !part.isCells || (hasRunningText && isWiderThan(MIN_TABLE_WIDTH, part.pieces)),
  );
  if (own.length < 2) return [strips.flat()];
  parts.forEach((part, index) => {
    if (own.includes(part)) return;
    const [before, after] = [parts[index - 1], parts[index + 1]];
    const { left, right } = spanOf(part.pieces);
    const gapBefore = before ? left - spanOf(before.pieces).right : Infinity;
    const gapAfter = after ? spanOf(after.pieces).left - right : Infinity;
    (gapBefore <= gapAfter ? before : after).pieces.push(...part.pieces);
  });
  return own.map((part) => part.pieces);
}

const topOf = (pieces) => Math.min(...pieces.map((piece) => piece.top));
const bottomOf = (pieces) => Math.max(...pieces.map((piece) => piece.bottom));

/** Runs of bands that share a gutter, ended by a band that crosses it or by a wide clear space. */
function sectionsOf(pieces) {
  const sections = [];
  for (const band of bandsOf(pieces)) {
    const last = sections.at(-1);
    const isNear = last && topOf(band) - bottomOf(last) < SECTION_GAP * median(band, heightOf);
    if (isNear && stripsOf([...last, ...band]).length > 1) last.push(...band);
    else sections.push([...band]);
  }
  return sections;
}

/** Flows in reading order. A flow is pieces that are read row by row, from the top. */
function flowsOf(pieces) {
  const flows = [[]];
  for (const section of sectionsOf(pieces)) {
    const columns = columnsOf(stripsOf(section));
    if (columns.length > 1) flows.push(...columns.flatMap(flowsOf), []);
    else flows.at(-1).push(...section);
  }
  return flows.filter((flow) => flow.length > 0);
}

/** Recognised lines as blocks in reading order, for a page that reads in direction `angle`. */
export function arrangeBlocks(lines, angle) {
  const toPage = pageFrame(
    lines.map((line) => line.box),
    angle,
  );
  const pieces = lines.flatMap((line) => piecesOf(line, toPage));
  return flowsOf(pieces).flatMap((flow) => paragraphsOf(rowsOf(flow), angle));
}
