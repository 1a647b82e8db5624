import { transformPoint } from '../scene/matrix';

// Values become pieces of text, as in pageText.js.

const HIDDEN_FLAGS = 2 | 32;
const TICK = '☑';

function filledValue(annotation) {
  const { subtype, fieldType, fieldValue, options } = annotation;
  if (annotation.hidden || annotation.password || annotation.annotationFlags & HIDDEN_FLAGS)
    return '';
  if (subtype === 'FreeText') return annotation.contentsObj?.str;
  if (annotation.checkBox || annotation.radioButton) {
    const own = annotation.exportValue ?? annotation.buttonValue;
    return fieldValue === own && fieldValue !== 'Off' ? TICK : '';
  }
  if (fieldType !== 'Tx' && fieldType !== 'Ch') return '';
  const shown = (value) => options?.find((o) => o.exportValue === value)?.displayValue ?? value;
  return [fieldValue ?? []].flat().map(shown).join(', ');
}

function pieceOfAnnotation(annotation, viewport) {
  const text = filledValue(annotation)?.replace(/\r\n?/g, '\n').trim();
  if (!text) return [];
  const [left, bottom, right, top] = annotation.rect;
  const point = (x) => transformPoint(viewport.transform, [x, (bottom + top) / 2]);
  // The value starts at the field's left, and may fill little of it.
  const end = point(Math.min(right, left + text.length * Math.min(top - bottom, 12) * 0.5));
  return { text, start: point(left), end, size: top - bottom, isValue: true };
}

/** The index of the piece that `costOf` rates lowest, or -1 if it rates none. */
function cheapest(pieces, costOf) {
  let [best, lowest] = [-1, Infinity];
  pieces.forEach((piece, index) => {
    const cost = piece.text.trim() ? costOf(piece) : undefined;
    if (cost < lowest) [best, lowest] = [index, cost];
  });
  return best;
}

const isLevel = (a, b) => Math.abs(a.start[1] - b.start[1]) < Math.max(a.size, b.size) * 0.6;

/** A tick goes before the label to its right, a value after the label to its left. */
function insertBeside(pieces, value) {
  const isTick = value.text === TICK;
  const index = cheapest(pieces, (piece) => {
    if (!isLevel(piece, value) || piece.start[0] > value.start[0] !== isTick) return undefined;
    return Math.abs(value.start[0] - (isTick ? piece.start : piece.end)[0]);
  });
  if (index < 0) return false;
  const placed = { ...value, text: ` ${value.text} ` };
  if (!isTick) [placed.endsLine, pieces[index].endsLine] = [pieces[index].endsLine, false];
  pieces.splice(isTick ? index : index + 1, 0, placed);
  return true;
}

/** On a line of its own, after the whole of the nearest line above. */
function insertBelow(pieces, value) {
  const [x, y] = value.start;
  let index = cheapest(pieces, ({ start }) =>
    start[1] < y ? 4 * (y - start[1]) + Math.abs(x - start[0]) : undefined,
  );
  const above = pieces[index];
  if (above) {
    while (!pieces[index].endsLine && pieces[index + 1] && isLevel(above, pieces[index + 1]))
      index += 1;
    pieces[index].endsLine = true;
  }
  pieces.splice(index + 1, 0, { ...value, endsLine: true });
}

/** Adds the filled values among pdf.js's annotations to a page's pieces, each by its label. */
export function insertFormValues(pieces, annotations, viewport) {
  const values = annotations.flatMap((annotation) => pieceOfAnnotation(annotation, viewport));
  for (const value of values.sort((a, b) => a.start[0] - b.start[0])) {
    if (!insertBeside(pieces, value)) insertBelow(pieces, value);
  }
}
