import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import fs from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, resolve } from 'node:path';
import { dataUriBytes, isDataUri } from './locations';

// Scripts and tests get a throw-away sandbox. An absolute path stands for a picked file.
let sandbox;

function pathOf(location) {
  if (!sandbox) {
    sandbox = mkdtempSync(join(tmpdir(), 'qr-code-pdf-tool-'));
    process.on('exit', () => rmSync(sandbox, { recursive: true, force: true }));
  }
  return resolve(sandbox, location);
}

async function withFolder(path) {
  await fs.mkdir(dirname(pathOf(path)), { recursive: true });
  return pathOf(path);
}

export const readText = (location) => fs.readFile(pathOf(location), 'utf8');

export const readBytes = async (location) =>
  isDataUri(location)
    ? dataUriBytes(location)
    : new Uint8Array(await fs.readFile(pathOf(location)));

export async function readRange(location, offset, length) {
  const handle = await fs.open(pathOf(location));
  const { buffer, bytesRead } = await handle.read(new Uint8Array(length), 0, length, offset);
  await handle.close();
  return buffer.subarray(0, bytesRead);
}

export const write = async (path, data) => fs.writeFile(await withFolder(path), data);

export const append = async (path, data) => fs.appendFile(await withFolder(path), data);

export const move = async (from, to) => fs.rename(pathOf(from), await withFolder(to));

export const remove = (location) => fs.rm(pathOf(location), { force: true });

export const removeFolder = (path) => fs.rm(pathOf(path), { recursive: true, force: true });

export const exists = async (path) => existsSync(pathOf(path));

export const list = async (path) => ((await exists(path)) ? fs.readdir(pathOf(path)) : []);

export const sizeOf = async (location) => (await fs.stat(pathOf(location))).size;

export const uriOf = async (location) => (isDataUri(location) ? location : pathOf(location));

export const copy = async (from, to) => fs.copyFile(pathOf(from), await withFolder(to));
