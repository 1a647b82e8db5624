import * as clipboard from '../services/sharing/clipboard';
import * as sharing from '../services/sharing/sharing';
import { countOf } from '../utils/words';
import { showToast } from './overlays';
import { withPhotoAccess } from './photoAccess';

// Sending things out of the app, with the toast that confirms it. A file is `{ name, location }`;
// `tempFile` in services/files/media makes one from bytes or text.

const describe = (files) => (files.length === 1 ? files[0].name : countOf(files.length, 'file'));

export { canSaveToPhotos, shareFile } from '../services/sharing/sharing';

export async function shareText(text) {
  if (sharing.canShareText()) await sharing.shareText(text);
  else await copyText(text);
}

/** Like `saveToPhotos`, it resolves to true once the files are saved. */
export async function saveToFiles(files) {
  const isSaved = await sharing.saveToFiles(files);
  if (isSaved) showToast({ title: 'Saved', detail: describe(files) });
  return isSaved;
}

export const saveToPhotos = (files) =>
  withPhotoAccess(async () => {
    await sharing.saveToPhotos(files);
    showToast({ title: 'Saved to Photos', detail: describe(files) });
    return true;
  });

export async function copyText(text, title = 'Copied') {
  await clipboard.copyText(text);
  showToast(title);
}

export async function copyImage(pngBytes) {
  await clipboard.copyImage(pngBytes);
  showToast('Image copied');
}
