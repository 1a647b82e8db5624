import { DOUBTFUL_BELOW } from '../../constants/text';
import { linesWithEndings } from './plainText';
import { applyEdit } from './textParts';

const CONTEXT_LENGTH = 36;

// A draft is editable text that remembers where it came from. Its marks are ranges
// `{ start, end }` that move with each edit:
//   lines    a recognised `line` of the page at `pageIndex`
//   doubts   a `word` there that was read with little confidence, until it is edited or checked
//   joints   where a paragraph wrapped, with its `broken` and `joined` forms, until it is edited

function doubtsIn({ line, pageIndex, start, end }) {
  let offset = start;
  return line.words.flatMap((word) => {
    const mark = { word, pageIndex, start: offset, end: Math.min(end, offset + word.text.length) };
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
      const mark = { ...append(lineText), line, pageIndex };
      draft.lines.push(mark);
      draft.doubts.push(...doubtsIn(mark));
      const ending = append(joined);
      if (broken !== joined) draft.joints.push({ ...ending, broken, joined });
    }
  });
  return draft;
}

const shiftedBy = (by, mark) => ({ ...mark, start: mark.start + by, end: mark.end + by });

export function withEdit(draft, edit) {
  const { start: from, end: to } = edit;
  const growth = edit.text.length - (to - from);
  const moved = (place) => (place >= to ? place + growth : Math.min(place, from));
  const shifted = (mark) => (mark.start >= to ? shiftedBy(growth, mark) : mark);
  return {
    ...draft,
    text: applyEdit(draft.text, edit),
    lines: draft.lines.map((mark) => ({ ...mark, start: moved(mark.start), end: moved(mark.end) })),
    doubts: draft.doubts.filter(({ start, end }) => end < from || start > to).map(shifted),
    joints: draft.joints.filter(({ start, end }) => end <= from || start >= to).map(shifted),
  };
}

/** Settles a doubtful word as `text`. An empty text removes the word, and a space beside it. */
export function withChecked(draft, doubt, text) {
  let { start, end } = doubt;
  if (text === '' && draft.text[start - 1] === ' ') start -= 1;
  else if (text === '' && draft.text[end] === ' ') end += 1;
  const growth = text.length - (end - start);
  const doubts = draft.doubts
    .filter((mark) => mark !== doubt)
    .map((mark) => (mark.start >= end ? shiftedBy(growth, mark) : mark));
  return { ...withEdit(draft, { start, end, text }), doubts };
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

/** A marked `word`, with the few words `before` and `after` it on its line. */
export function wordsAround({ text }, { start, end }) {
  const before = text
    .slice(Math.max(0, start - CONTEXT_LENGTH), start)
    .split('\n')
    .at(-1);
  const [after] = text.slice(end, end + CONTEXT_LENGTH).split('\n');
  return {
    before: before.length < CONTEXT_LENGTH ? before : before.replace(/^\S*/, '…'),
    word: text.slice(start, end),
    after: after.length < CONTEXT_LENGTH ? after : after.replace(/\S*$/, '…'),
  };
}
