import { randomBytes } from 'node:crypto';
import fc from 'fast-check';
import * as files from '../../../services/files/files';
import { saveMedia } from '../../../services/files/media';
import { storage } from '../../../services/storage/storage';
import { makeBackup, openBackup, restoreBackup } from '../../../stores/backupActions';
import { saveCode } from '../../../stores/codeActions';
import { codes } from '../../../stores/codes';
import { flushCollections } from '../../../stores/savedCollections';
import { sellerProfile } from '../../../stores/sellerProfile';
import { freshStart } from '../../support/freshStart';

const FILE = 'picked/backup.jsonl';

async function everythingStored() {
  await flushCollections();
  const keys = (await storage.list()).sort();
  const documents = await Promise.all(keys.map(async (key) => [key, await storage.get(key)]));
  const names = (await files.list('media')).sort();
  const media = await Promise.all(
    names.map(async (name) => Buffer.from(await files.readBytes(`media/${name}`)).toString('hex')),
  );
  return { documents, names, media };
}

async function fillAndBackUp(logoBytes = 2000) {
  const logoUri = await saveMedia(randomBytes(logoBytes), 'png');
  saveCode({ format: 'qr', payload: 'Чай 茶 🍵\nsecond line\u2028', style: { logoUri } });
  saveCode({ format: 'ean13', payload: '4006381333931' });
  sellerProfile.set({ name: 'Corner Shop', nextInvoiceNo: 8 });
  await storage.put('canvas-1', { version: 1, canvas: { width: 10 } });
  return files.readText((await makeBackup()).location);
}

async function restoreFrom(text) {
  await files.write(FILE, text);
  await restoreBackup(await openBackup(FILE));
}

beforeEach(freshStart);
afterAll(flushCollections);

test('back up, wipe, restore gives the same records, files and counter', async () => {
  const backup = await fillAndBackUp(3_500_000);
  const before = await everythingStored();
  await freshStart();
  await restoreFrom(backup);
  expect(await everythingStored()).toEqual(before);
  expect(codes.all()).toHaveLength(2);
  expect(sellerProfile.get().nextInvoiceNo).toBe(8);
});

test('a backup saved again with a BOM, CRLF and blank lines restores the same', async () => {
  const backup = await fillAndBackUp();
  const before = await everythingStored();
  await freshStart();
  await restoreFrom(`\uFEFF${backup.replaceAll('\n', '\r\n')}\r\n\r\n`);
  expect(await everythingStored()).toEqual(before);
});

test('a design whose files are both damaged does not spoil the backup', async () => {
  saveCode({ format: 'qr', payload: 'kept' });
  await files.write('records/canvas-2.json', '{"version":1,"canv');
  const backup = await files.readText((await makeBackup()).location);
  await freshStart();
  await restoreFrom(backup);
  expect(codes.all()).toHaveLength(1);
  expect(await storage.list()).not.toContain('canvas-2');
});

test('a restore replaces newer records but never lowers the invoice counter', async () => {
  const backup = await fillAndBackUp();
  saveCode({ format: 'qr', payload: 'later' });
  sellerProfile.set({ name: 'Renamed', nextInvoiceNo: 20 });
  await restoreFrom(backup);
  expect(codes.all()).toHaveLength(2);
  expect(sellerProfile.get()).toMatchObject({ name: 'Corner Shop', nextInvoiceNo: 20 });
});

test('a backup cut off anywhere, or missing any line, is refused and nothing changes', async () => {
  const backup = (await fillAndBackUp()).trimEnd();
  saveCode({ format: 'qr', payload: 'later' });
  const before = await everythingStored();
  const lines = backup.split('\n');
  const cut = fc.nat(backup.length - 1).map((length) => backup.slice(0, length));
  const gapped = fc
    .nat(lines.length - 1)
    .map((gap) => lines.filter((_, i) => i !== gap).join('\n'));
  await fc.assert(
    fc.asyncProperty(fc.oneof(cut, gapped), (text) =>
      expect(restoreFrom(text)).rejects.toThrow('Nothing was changed'),
    ),
  );
  expect(await everythingStored()).toEqual(before);
});

test.each([
  ['a foreign file', () => '{"name":"other app"}\n', 'not a backup'],
  ['a newer backup', (text) => text.replace('"version":1', '"version":2'), 'newer version'],
  [
    'newer records',
    (text) =>
      text.replace('"key":"codes","value":{"version":1', '"key":"codes","value":{"version":9'),
    'newer version',
  ],
  [
    'a path outside media',
    (text) => text.replace('"path":"media/', '"path":"media/../../'),
    'damaged',
  ],
  [
    'a key outside records',
    (text) => text.replace('"key":"canvas-1"', '"key":"../canvas"'),
    'damaged',
  ],
])('%s is refused by name', async (_name, change, message) => {
  const backup = await fillAndBackUp();
  const before = await everythingStored();
  await expect(restoreFrom(change(backup))).rejects.toThrow(message);
  expect(await everythingStored()).toEqual(before);
});
