import { RECORDS_FOLDER } from '../storage/fileStorage';
import { storage } from '../storage/storage';
import * as files from './files';
import { MEDIA_FOLDER, PASSING_FOLDERS } from './locations';

const MEDIA_PATH = new RegExp(`${MEDIA_FOLDER}/[\\w-]+\\.\\w+`, 'g');

export const mediaMentionedIn = (text) => text.match(MEDIA_PATH) ?? [];

async function removeUnmentioned(paths) {
  const unused = new Set(paths);
  for (const name of await files.list(RECORDS_FOLDER)) {
    if (unused.size === 0) return;
    const text = await files.readText(`${RECORDS_FOLDER}/${name}`);
    mediaMentionedIn(text).forEach((path) => unused.delete(path));
  }
  for (const path of unused) await files.remove(path);
}

/**
 * Clears passing files; run it before any screen can add one. It resolves to `sweep()`, for when the
 * first screen is up, which deletes media that was there at the start and that no stored file
 * mentions. Copies and damaged files count as mentions, and if one can't be read nothing is deleted.
 */
export async function tidyFiles() {
  for (const folder of PASSING_FOLDERS) await files.removeFolder(folder);
  const media = (await files.list(MEDIA_FOLDER)).map((name) => `${MEDIA_FOLDER}/${name}`);
  // Writes wait, or a record deleted just now would lose its picture before its Undo.
  return () => storage.withWritesHeld(() => removeUnmentioned(media));
}
