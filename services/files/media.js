import { newId } from '../random';
import * as files from './files';
import { MEDIA_FOLDER, TEMP_FOLDER } from './locations';

export const newMediaPath = (extension) => `${MEDIA_FOLDER}/${newId()}.${extension}`;

/** A fresh path that ends in `fileName`, so that the share sheet shows that name. */
export const newTempPath = (fileName) => `${TEMP_FOLDER}/${newId()}/${fileName}`;

/** Keeps a picture or PDF and returns its path. It stays for as long as a record holds that path. */
export async function saveMedia(bytes, extension) {
  const path = newMediaPath(extension);
  await files.write(path, bytes);
  return path;
}

/** Writes bytes or text to a passing file, and returns `{ name, location }` for sharing or saving. */
export async function tempFile(name, data) {
  const location = newTempPath(name);
  await files.write(location, data);
  return { name, location };
}
