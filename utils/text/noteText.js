import { createSearch } from '../search';

const PREVIEW_LENGTH = 300;

/** `{ title, preview }`: a note's first line, and the start of the rest on one line. */
export function describeNote({ text }) {
  const [title, ...rest] = text.trimStart().slice(0, PREVIEW_LENGTH).split('\n');
  return {
    title: title.trim() || 'Empty note',
    preview: rest.join(' ').replace(/\s+/g, ' ').trim(),
  };
}

export const searchNotes = createSearch((note) => note.text);
