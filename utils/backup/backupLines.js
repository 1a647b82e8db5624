import { z } from 'zod';
import { BACKUP_FORMAT, BACKUP_VERSION } from '../../constants/backup';
import { AppError } from '../AppError';

// Keys and paths become file names, so they can name nothing outside the sandbox.
const key = z.string().regex(/^[\w-]+$/);
const mediaPath = z.string().regex(/^media\/[\w-]+\.\w+$/);

const lineSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('document'), key, value: z.unknown() }),
  z.object({ type: z.literal('record'), key, value: z.unknown() }),
  z.object({
    type: z.literal('chunk'),
    path: mediaPath,
    offset: z.number(),
    size: z.number(),
    base64: z.string(),
  }),
  z.object({ type: z.literal('end'), lines: z.number() }),
]);

export const foreignFile = () =>
  new AppError('not-a-backup', 'This is not a backup from this app. Nothing was changed.');

export const damagedFile = (cause) =>
  new AppError('damaged-backup', `This backup is damaged: ${cause}. Nothing was changed.`);

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export const headerLine = (createdAt) => ({
  format: BACKUP_FORMAT,
  version: BACKUP_VERSION,
  createdAt,
});

export function readHeader(text) {
  const header = parseJson(text);
  if (header?.format !== BACKUP_FORMAT) throw foreignFile();
  if (header.version > BACKUP_VERSION) {
    throw new AppError('newer-version', 'This backup is from a newer version: update the app.');
  }
  return header;
}

export function readLine(text, number) {
  const { success, data } = lineSchema.safeParse(parseJson(text));
  if (!success) throw damagedFile(`line ${number} is cut off or can't be read`);
  return data;
}

/** A stored document as lines: a collection's records each get their own. */
export function linesOfDocument(key, value) {
  if (!Array.isArray(value?.items)) return [{ type: 'document', key, value }];
  const records = value.items.map((record) => ({ type: 'record', key, value: record }));
  return [{ type: 'document', key, value: { ...value, items: [] } }, ...records];
}
