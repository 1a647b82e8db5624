import { withoutExtension } from '../../utils/pdf/names';
import { checkpoint } from '../../utils/tasks';
import * as files from '../files/files';
import { newTempPath } from '../files/media';
import { newId } from '../random';
import { pageCount } from './pdfEngine';

/**
 * Opens what the file picker gave, as `{ sources, refused }`: one bad file does not cost the others.
 * A source is `{ id, name, location, pageCount }`, and a refusal `{ name, error }`.
 */
export async function openPicked(picked, { toChange }, task) {
  const [sources, refused] = [[], []];
  for (const [index, { name, location: uri }] of picked.entries()) {
    await checkpoint(task, index / picked.length, name);
    try {
      const pages = await pageCount(uri, { toChange });
      // The picker's copy moves to where the next start clears it.
      const location = newTempPath('picked.pdf');
      await files.move(uri, location);
      sources.push({ id: newId(), name: withoutExtension(name), location, pageCount: pages });
    } catch (error) {
      refused.push({ name, error });
      await files.remove(uri);
    }
  }
  return { sources, refused };
}

/** A PdfDoc as a source. It gets an id of its own, since one file can be merged twice. */
export const sourceOf = (doc) => ({
  id: newId(),
  docId: doc.id,
  name: doc.name,
  location: doc.fileUri,
  pageCount: doc.pageCount,
});
