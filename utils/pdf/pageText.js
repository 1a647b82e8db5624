import { compose } from '../scene/matrix';
import { insertFormValues } from './formValues';
import { regionIn } from './pageBoxes';

// A piece is { text, start, end, size, endsLine }: the line through the middle of its letters, in
// points from the viewed page's top left.

const PARAGRAPH_GAP = 1.8;
const MIDDLE_OF_LETTERS = 0.35;

function pieceOfItem({ str, transform, width, height, hasEOL, dir }, viewport, isVertical) {
  const [a, b, c, d, x, y] = compose(viewport.transform, transform);
  const [across, size] = [Math.hypot(a, b) || 1, Math.hypot(c, d) || 1];
  const start = isVertical ? [x, y] : [x + c * MIDDLE_OF_LETTERS, y + d * MIDDLE_OF_LETTERS];
  const reach = isVertical ? [-c * height, -d * height] : [a * width, b * width];
  const end = start.map((value, axis) => value + reach[axis] / (isVertical ? size : across));
  const [from, to] = dir === 'rtl' ? [end, start] : [start, end];
  return { text: str, start: from, end: to, size, endsLine: hasEOL };
}

/** The words whose middles are in the box. pdf.js places whole runs, so words are estimated. */
function wordsWithin(piece, box) {
  const { text, start, end } = piece;
  const isInside = (word, offset) => {
    const share = (offset + word.length / 2) / text.length;
    const [x, y] = [0, 1].map((axis) => start[axis] + (end[axis] - start[axis]) * share);
    return x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
  };
  const keep = (word, offset) => (isInside(word, offset) ? word : ' ');
  return { ...piece, text: text.replace(/[\u2e80-\u9fff]|[^\s\u2e80-\u9fff]+/g, keep) };
}

/** How far a point lies from the line that a piece sits on. */
function offLine({ start, end }, [x, y]) {
  const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
  return Math.abs(dx * (y - start[1]) - dy * (x - start[0])) / Math.hypot(dx, dy);
}

function joinPieces(pieces) {
  let text = '';
  let before;
  let hasEnded = false;
  for (const piece of pieces) {
    if (piece.text.trim()) {
      const gap = before ? offLine(before, piece.start) / Math.max(before.size, piece.size) : 0;
      if (gap > PARAGRAPH_GAP) text += '\n\n';
      else if (hasEnded || gap > 0.8) text += '\n';
      [before, hasEnded] = [piece, false];
    }
    text += piece.text;
    hasEnded ||= piece.endsLine;
  }
  const lines = text.replace(/\0/g, '').split('\n');
  return lines
    .map((line) => line.replace(/ +/g, ' ').trim())
    .join('\n')
    .trim();
}

/** pdf.js's text items and annotations as `{ text, hasTextLayer }`, within a region if given. */
export function pageText({ items, styles, annotations }, viewport, region) {
  let pieces = items.map((item) => pieceOfItem(item, viewport, styles[item.fontName]?.vertical));
  insertFormValues(pieces, annotations, viewport);
  if (region) pieces = pieces.map((piece) => wordsWithin(piece, regionIn(viewport, region)));
  const hasTextLayer = pieces.some((piece) => !piece.isValue && piece.text.trim() !== '');
  return { text: joinPieces(pieces), hasTextLayer };
}
