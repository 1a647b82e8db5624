import { uriOf } from '../files/files';

// Chromium drops downloads that start more than ten to the second.
const DOWNLOAD_GAP_MS = 150;
// Safari reads a download only once the user has allowed it.
const READING_GRACE_MS = 60_000;

export const canSaveToPhotos = false;

export const canShareText = () => 'share' in navigator;

export const shareText = (text) =>
  navigator.share({ text }).catch((error) => {
    if (error.name !== 'AbortError') throw error;
  });

function download(name, url) {
  const link = document.createElement('a');
  link.href = url;
  link.download = name;
  link.click();
}

/** Desktop browsers have no share sheet for files, so sharing downloads. */
export const shareFile = async ({ name, location }) => download(name, await uriOf(location));

/** The text goes straight from memory. A data: URL would leave it in the list of downloads. */
export async function shareWithoutKeeping(name, text) {
  const url = URL.createObjectURL(new Blob([text]));
  download(name, url);
  setTimeout(() => URL.revokeObjectURL(url), READING_GRACE_MS);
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
