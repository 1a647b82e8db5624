import { fromByteArray } from 'base64-js';
import { BACKUP_CHUNK_BYTES } from '../../constants/backup';
import { headerLine, linesOfDocument } from '../../utils/backup/backupLines';
import { now } from '../../utils/records/fields';
import { checkpoint } from '../../utils/tasks';
import * as files from '../files/files';
import { newTempPath } from '../files/media';
import { mediaMentionedIn } from '../files/tidyFiles';
import { storage } from '../storage/storage';

const BUFFERED_CHARACTERS = 4_000_000;

function openLineWriter(path) {
  let pending = '';
  let count = 0;

  async function drain() {
    await files.append(path, pending);
    pending = '';
  }

  return {
    async add(line) {
      const text = JSON.stringify(line);
      pending += `${text}\n`;
      count += 1;
      if (pending.length > BUFFERED_CHARACTERS) await drain();
      return text;
    },
    async end() {
      await this.add({ type: 'end', lines: count + 1 });
      await drain();
    },
  };
}

async function addMedia(writer, path, task) {
  const size = await files.sizeOf(path);
  for (let offset = 0; offset < size; offset += BACKUP_CHUNK_BYTES) {
    await checkpoint(task);
    const base64 = fromByteArray(await files.readRange(path, offset, BACKUP_CHUNK_BYTES));
    await writer.add({ type: 'chunk', path, offset, size, base64 });
  }
}

/** Streams everything stored into one JSON Lines file, and returns it as `{ name, location }`. */
export async function writeBackup(task) {
  const createdAt = now();
  const name = `QR Code PDF Tool backup ${createdAt.slice(0, 10)}.jsonl`;
  const location = newTempPath(name);
  const writer = openLineWriter(location);
  const media = new Set();

  await writer.add(headerLine(createdAt));
  for (const key of await storage.list()) {
    await checkpoint(task, 0, 'Records');
    const value = await storage.get(key);
    // Both of its files were damaged, and have just been set aside.
    if (value === undefined) continue;
    for (const line of linesOfDocument(key, value)) {
      mediaMentionedIn(await writer.add(line)).forEach((path) => media.add(path));
    }
  }
  for (const [index, path] of [...media].entries()) {
    await checkpoint(task, index / media.size, `File ${index + 1} of ${media.size}`);
    if (await files.exists(path)) await addMedia(writer, path, task);
  }
  await writer.end();
  return { name, location };
}
