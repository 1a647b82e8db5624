import { TEXT_PART_LENGTH } from '../../constants/text';

const SLACK = TEXT_PART_LENGTH / 4;

/** Where the part that starts at `start` ends: after a line if one ends soon, or else after a word. */
function endOfPart(text, start) {
  const least = start + TEXT_PART_LENGTH;
  if (text.length <= least + SLACK) return text.length;
  const ahead = text.slice(least, least + SLACK);
  // Without either, any place will do that is not inside a surrogate pair.
  const found = [/\n/, /\s/, /[^\ud800-\udbff]/]
    .map((at) => ahead.search(at))
    .find((at) => at >= 0);
  return least + (found ?? 0) + 1;
}

/** A text as parts `{ start, end }` that a text field can hold. A short text is one part. */
export function partsOf(text) {
  const parts = [];
  do {
    const start = parts.at(-1)?.end ?? 0;
    parts.push({ start, end: endOfPart(text, start) });
  } while (parts.at(-1).end < text.length);
  return parts;
}

/** The edit `{ start, end, text }` that turns `before` into `after`. */
export function editBetween(before, after) {
  const shortest = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === after[head]) head += 1;
  while (
    tail < shortest - head &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  return { start: head, end: before.length - tail, text: after.slice(head, after.length - tail) };
}

export const applyEdit = (whole, { start, end, text }) =>
  whole.slice(0, start) + text + whole.slice(end);
