import { toByteArray } from 'base64-js';
import { MAX_BACKUP_LINE_BYTES } from '../../constants/backup';
import { damagedFile, foreignFile, readHeader, readLine } from '../../utils/backup/backupLines';
import { checkpoint } from '../../utils/tasks';
import * as files from '../files/files';
import { newTempPath } from '../files/media';

const READ_BYTES = 2 * 1024 * 1024;
const NEWLINE = 10;

/** Calls `onLine` with each line that is not blank, holding only a few megabytes at a time. */
async function eachLine(location, onLine, task) {
  const size = await files.sizeOf(location);
  let offset = 0;
  let window = READ_BYTES;
  while (offset < size) {
    await checkpoint(task, offset / size);
    const bytes = await files.readRange(location, offset, window);
    const length = offset + window >= size ? bytes.length : bytes.lastIndexOf(NEWLINE) + 1;
    if (length === 0) {
      if (window >= MAX_BACKUP_LINE_BYTES) throw foreignFile();
      window *= 2;
      continue;
    }
    for (const text of new TextDecoder().decode(bytes.subarray(0, length)).split('\n')) {
      if (text.trim() !== '') await onLine(text);
    }
    offset += length;
  }
}

async function stageChunk(media, { path, offset, size, base64 }) {
  if (!media.has(path)) media.set(path, { staged: newTempPath('media'), written: 0, size });
  const file = media.get(path);
  if (offset !== file.written || base64.length % 4 !== 0)
    throw damagedFile('part of a file is missing');
  const bytes = toByteArray(base64);
  await files.append(file.staged, bytes);
  file.written += bytes.length;
}

/**
 * Reads and checks a whole backup without changing anything. Resolves to `{ createdAt, documents,
 * media }`: Maps of key → stored value, and of media path → `{ staged }`, a passing copy.
 */
export async function readBackup(location, task) {
  const documents = new Map();
  const media = new Map();
  let header;
  let count = 0;
  let declaredCount;

  async function take(text) {
    count += 1;
    if (count === 1) {
      header = readHeader(text);
      return;
    }
    const line = readLine(text, count);
    if (line.type === 'document') documents.set(line.key, line.value);
    else if (line.type === 'chunk') await stageChunk(media, line);
    else if (line.type === 'end') declaredCount = line.lines;
    else if (Array.isArray(documents.get(line.key)?.items))
      documents.get(line.key).items.push(line.value);
    else throw damagedFile(`line ${count} is out of place`);
  }

  await eachLine(location, take, task);
  if (!header) throw foreignFile();
  if (declaredCount === undefined) throw damagedFile('it is cut off');
  if (declaredCount !== count) throw damagedFile(`it has ${count} lines, not ${declaredCount}`);
  if ([...media.values()].some(({ written, size }) => written !== size)) {
    throw damagedFile('part of a file is missing');
  }
  return { createdAt: header.createdAt, documents, media };
}
