import { readFile } from 'node:fs/promises';

export const readAsset = async (path) => new Uint8Array(await readFile(path));
