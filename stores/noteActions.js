import { newId } from '../services/random';
import { now } from '../utils/records/fields';
import { describeNote } from '../utils/text/noteText';
import { notes } from './notes';
import { showUndoToast } from './overlays';

export const newNote = ({ pages, sourceDocId }) => ({
  id: newId(),
  sourceDocId,
  pages: pages.map((page, index) => page.pageNumber ?? index + 1),
  text: '',
  createdAt: now(),
});

/** Resolves once the note is on disk. */
export async function saveNote(note, text) {
  notes.put({ ...note, text });
  await notes.flush();
}

export const deleteNote = (note) =>
  showUndoToast('Note deleted', notes.remove(note.id), describeNote(note).title);
