import { RECORDS_FOLDER } from '../storage/fileStorage';
import * as files from './files';
import { MEDIA_FOLDER, PASSING_FOLDERS } from './locations';

const MEDIA_PATH = new RegExp(`${MEDIA_FOLDER}/[\\w-]+\\.\\w+`, 'g');

export const mediaMentionedIn = (text) => text.match(MEDIA_PATH) ?? [];

/**
 * Clears passing files, and media that no stored file mentions. Copies and damaged files count as
 * mentions, and if one can't be read nothing is deleted. Run it before any screen can add media.
 */
export async function tidyFiles() {
  for (const folder of PASSING_FOLDERS) await files.removeFolder(folder);
  const unused = new Set((await files.list(MEDIA_FOLDER)).map((name) => `${MEDIA_FOLDER}/${name}`));
  for (const name of await files.list(RECORDS_FOLDER)) {
    if (unused.size === 0) return;
    const text = await files.readText(`${RECORDS_FOLDER}/${name}`);
    mediaMentionedIn(text).forEach((path) => unused.delete(path));
  }
  for (const path of unused) await files.remove(path);
}
