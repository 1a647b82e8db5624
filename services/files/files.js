import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { PASSING_FOLDERS, dataUriBytes, isDataUri, isUri } from './locations';

const rootOf = (path) =>
  PASSING_FOLDERS.includes(path.split('/')[0]) ? Paths.cache : Paths.document;

// A path is joined part by part, so that a name holding '#', '?' or '%' stays a name.
const fileAt = (location) =>
  isUri(location) ? new File(location) : new File(rootOf(location), ...location.split('/'));

const folderAt = (path) => new Directory(rootOf(path), ...path.split('/'));

function withFolder(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const readText = (location) => fileAt(location).text();

export const readBytes = async (location) =>
  isDataUri(location) ? dataUriBytes(location) : fileAt(location).bytes();

/** Up to `length` bytes from `offset`, for files too large to hold in memory. */
export async function readRange(location, offset, length) {
  const handle = fileAt(location).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return await handle.readBytes(Math.min(length, handle.size - offset));
  } finally {
    handle.close();
  }
}

/** `data` is a string or a Uint8Array. */
export const write = async (path, data) => withFolder(fileAt(path)).write(data);

export const append = async (path, data) => withFolder(fileAt(path)).write(data, { append: true });

/** Not atomic: an existing target is deleted first. */
export const move = async (from, to) =>
  fileAt(from).move(withFolder(fileAt(to)), { overwrite: true });

export async function remove(location) {
  const file = fileAt(location);
  if (file.exists) file.delete();
}

export async function removeFolder(path) {
  const folder = folderAt(path);
  if (folder.exists) folder.delete();
}

/** The names of what a folder holds. */
export async function list(path) {
  const folder = folderAt(path);
  return folder.exists ? folder.list().map((entry) => entry.name) : [];
}

export const exists = async (path) => fileAt(path).exists;

export const sizeOf = async (location) => fileAt(location).size;

/** A URI that image views and native modules can open. It is not for storing. */
export const uriOf = async (location) => (isUri(location) ? location : fileAt(location).uri);

export const copy = async (from, to) =>
  fileAt(from).copy(withFolder(fileAt(to)), { overwrite: true });
