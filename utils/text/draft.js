import { DOUBTFUL_BELOW } from '../../constants/text';
import { linesWithEndings } from './plainText';

// A draft is editable text that remembers where it came from. Its marks are ranges
// `{ start, end }` that move with each edit:
//   lines    a recognised `line` of the page at `pageIndex`
//   doubts   a `word` that was read with little confidence, until it is edited
//   joints   where a paragraph wrapped, with its `broken` and `joined` forms, until it is edited

function doubtsIn(line, start, end) {
  let offset = start;
  return line.words.flatMap((word) => {
    const mark = { word, start: offset, end: Math.min(end, offset + word.text.length) };
    offset += word.text.length + 1;
    return word.confidence < DOUBTFUL_BELOW ? [mark] : [];
  });
}

/** Pages of `{ blocks }` or `{ text }` as one draft, with paragraphs joined. */
export function draftOf(pages) {
  const draft = { text: '', keepsLineBreaks: false, lines: [], doubts: [], joints: [] };
  const append = (text) => ({ start: draft.text.length, end: (draft.text += text).length });
  pages.forEach(({ blocks = [], text = '' }, pageIndex) => {
    if (draft.text && (blocks.length > 0 || text.trim())) append('\n\n');
    if (blocks.length === 0) append(text.trim());
    for (const { line, text: lineText, broken, joined } of linesWithEndings(blocks)) {
      const range = append(lineText);
      draft.lines.push({ ...range, line, pageIndex });
      draft.doubts.push(...doubtsIn(line, range.start, range.end));
      const ending = append(joined);
      if (broken !== joined) draft.joints.push({ ...ending, broken, joined });
    }
  });
  return draft;
}

/** The range of `before` that was replaced to give `after`. */
function changedRange(before, after) {
  const shortest = Math.min(before.length, after.length);
  let [head, tail] = [0, 0];
  while (head < shortest && before[head] === after[head]) head += 1;
  while (
    tail < shortest - head &&
    before[before.length - 1 - tail] === after[after.length - 1 - tail]
  ) {
    tail += 1;
  }
  return { from: head, to: before.length - tail };
}

export function withText(draft, text) {
  const { from, to } = changedRange(draft.text, text);
  const growth = text.length - draft.text.length;
  const moved = (place) => (place >= to ? place + growth : Math.min(place, from));
  const shifted = (mark) =>
    mark.start >= to ? { ...mark, start: mark.start + growth, end: mark.end + growth } : mark;
  return {
    ...draft,
    text,
    lines: draft.lines.map((mark) => ({ ...mark, start: moved(mark.start), end: moved(mark.end) })),
    doubts: draft.doubts.filter(({ start, end }) => end < from || start > to).map(shifted),
    joints: draft.joints.filter(({ start, end }) => end <= from || start >= to).map(shifted),
  };
}

/** Breaks or joins the paragraphs' lines, and keeps every edit. */
export function withLineBreaks(draft, keepsLineBreaks) {
  let text = '';
  let copied = 0;
  const joints = draft.joints.map((joint) => {
    text += draft.text.slice(copied, joint.start);
    copied = joint.end;
    const start = text.length;
    text += keepsLineBreaks ? joint.broken : joint.joined;
    return { ...joint, start, end: text.length };
  });
  text += draft.text.slice(copied);

  // Marks are in order, so one walk along the joints places them all.
  const placed = (marks) => {
    let passed = 0;
    const placeOf = (place, isStart) => {
      const isBefore = (joint) => joint && joint.end <= place && (isStart || joint.start < place);
      while (isBefore(draft.joints[passed])) passed += 1;
      return passed ? place + joints[passed - 1].end - draft.joints[passed - 1].end : place;
    };
    return marks.map((mark) => ({
      ...mark,
      start: placeOf(mark.start, true),
      end: placeOf(mark.end),
    }));
  };
  return {
    text,
    keepsLineBreaks,
    joints,
    lines: placed(draft.lines),
    doubts: placed(draft.doubts),
  };
}

/** The recognised line that a place in the text belongs to. */
export const lineAt = (draft, place) =>
  draft.lines.find(({ start, end }) => place >= start && place < end) ??
  draft.lines.find(({ end }) => place === end);

/** The first doubtful word from a place on, going round to the start. */
export const doubtFrom = (draft, place) =>
  draft.doubts.find(({ start }) => start >= place) ?? draft.doubts[0];
