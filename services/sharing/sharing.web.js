import { uriOf } from '../files/files';

// Chromium drops downloads that start more than ten to the second.
const DOWNLOAD_GAP_MS = 150;

export const canSaveToPhotos = false;

export const canShareText = () => 'share' in navigator;

export const shareText = (text) =>
  navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });

/** Desktop browsers have no share sheet for files, so sharing downloads. */
export async function shareFile({ name, location }) {
  const link = document.createElement('a');
  link.href = await uriOf(location);
  link.download = name;
  link.click();
}

export async function saveToFiles(namedFiles) {
  for (const [index, file] of namedFiles.entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_GAP_MS));
    await shareFile(file);
  }
  return true;
}

/** A browser has no photo library: a picture is saved like any file. */
export const saveToPhotos = saveToFiles;
