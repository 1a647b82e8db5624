import { MAX_NAME_LENGTH } from '../constants/pdf';
import { prompt, showUndoToast } from './overlays';

// Renaming and deleting, for saved PDFs and signatures.

export async function renameRecord(collection, record) {
  const name = await prompt({
    title: 'Rename',
    label: 'Name',
    initial: record.name,
    maxLength: MAX_NAME_LENGTH,
    validate: (text) => (text.trim() ? undefined : 'Enter a name'),
  });
  if (name === null) return;
  collection.update(record.id, { name });
  await collection.flush();
}

export const deleteRecord = (collection, record) =>
  showUndoToast('Deleted', collection.remove(record.id), record.name);
