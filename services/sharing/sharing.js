import { Directory } from 'expo-file-system';
import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { AppError } from '../../utils/AppError';
import { mimeTypeOf } from '../../utils/mimeTypes';
import { unusedName } from '../../utils/unusedName';
import * as files from '../files/files';
import { newTempPath, tempFile } from '../files/media';

const COPY_CHUNK_BYTES = 4 * 1024 * 1024;
const READING_GRACE_MS = 60_000;

export const canSaveToPhotos = true;

export const canShareText = () => true;

export const shareText = (message) => Share.share({ message });

/** Other apps show the name that the file has on disk. */
async function uriUnderName({ name, location }) {
  if (location.endsWith(`/${name}`)) return files.uriOf(location);
  const named = newTempPath(name);
  await files.copy(location, named);
  return files.uriOf(named);
}

export const shareFile = async (file) =>
  shareAsync(await uriUnderName(file), { mimeType: mimeTypeOf(file.name), dialogTitle: file.name });

/** Shares text as a file that is not to stay on the device. */
export async function shareWithoutKeeping(name, text) {
  const file = await tempFile(name, text);
  let isHandedOver = false;
  try {
    await shareFile(file);
    isHandedOver = true;
  } finally {
    // iOS answers once the chosen app has the file. Android answers when the user is back, and the
    // chosen app may still be reading it. Should the timer's removal fail, the next start clears it.
    if (isHandedOver && Platform.OS === 'android') {
      setTimeout(() => files.remove(file.location).catch(() => {}), READING_GRACE_MS);
    } else {
      await files.remove(file.location);
    }
  }
}

async function pickFolder() {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (/cancel/i.test(error.code)) return null;
    throw error;
  }
}

async function writeInto(target, location) {
  const size = await files.sizeOf(location);
  try {
    for (let offset = 0; offset < size; offset += COPY_CHUNK_BYTES) {
      const chunk = await files.readRange(location, offset, COPY_CHUNK_BYTES);
      await target.write(chunk, { append: offset > 0 });
    }
  } catch (error) {
    target.delete();
    throw error;
  }
}

/** Asks for a folder and writes the files there, replacing nothing. False if the user backed out. */
export async function saveToFiles(namedFiles) {
  const folder = await pickFolder();
  if (!folder) return false;
  const taken = new Set(folder.list().map((entry) => entry.name));
  for (const file of namedFiles) {
    const name = unusedName(file.name, taken);
    taken.add(name);
    await writeInto(folder.createFile(name, mimeTypeOf(name)), file.location);
  }
  return true;
}

export async function saveToPhotos(namedFiles) {
  const addOnly = true;
  if (!(await requestPermissionsAsync(addOnly, [])).granted) {
    throw new AppError('photos-denied', 'Allow this app to add to your photos, then try again.');
  }
  for (const file of namedFiles) await Asset.create(await uriUnderName(file));
}
