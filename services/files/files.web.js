import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { isUri } from './locations';

// The sandbox is one IndexedDB store of path → Blob.
const sandbox = createStore('qr-code-pdf-tool', 'files');
const objectUrls = new Map();

async function blobAt(location) {
  const blob = isUri(location)
    ? await (await fetch(location)).blob()
    : await get(location, sandbox);
  if (!blob) throw new Error(`No such file: ${location}`);
  return blob;
}

const bytesOf = async (blob) => new Uint8Array(await blob.arrayBuffer());

const pathsUnder = async (folder) =>
  (await keys(sandbox)).filter((path) => path.startsWith(`${folder}/`));

function forgetUrl(path) {
  URL.revokeObjectURL(objectUrls.get(path) ?? path);
  objectUrls.delete(path);
}

export const readText = async (location) => (await blobAt(location)).text();

export const readBytes = async (location) => bytesOf(await blobAt(location));

export const readRange = async (location, offset, length) =>
  bytesOf((await blobAt(location)).slice(offset, offset + length));

export async function write(path, data) {
  await set(path, new Blob([data]), sandbox);
  forgetUrl(path);
}

export const append = async (path, data) =>
  write(path, new Blob([(await get(path, sandbox)) ?? '', data]));

export async function move(from, to) {
  await write(to, await blobAt(from));
  await remove(from);
}

export async function remove(location) {
  await del(location, sandbox);
  forgetUrl(location);
}

export const removeFolder = async (path) => delMany(await pathsUnder(path), sandbox);

export async function list(path) {
  const names = (await pathsUnder(path)).map((entry) => entry.slice(path.length + 1).split('/')[0]);
  return [...new Set(names)];
}

export const exists = async (path) => (await get(path, sandbox)) !== undefined;

export const sizeOf = async (location) => (await blobAt(location)).size;

export async function uriOf(location) {
  if (isUri(location)) return location;
  if (!objectUrls.has(location)) {
    objectUrls.set(location, URL.createObjectURL(await blobAt(location)));
  }
  return objectUrls.get(location);
}

export const copy = async (from, to) => write(to, await blobAt(from));
