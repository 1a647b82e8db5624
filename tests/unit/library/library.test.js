import fc from 'fast-check';
import {
  clearHistory,
  duplicateCode,
  keepScan,
  recordScan,
  saveCode,
} from '../../../stores/codeActions';
import { codes } from '../../../stores/codes';
import { createFolder, deleteFolder, moveCodes } from '../../../stores/folderActions';
import { folders } from '../../../stores/folders';
import { invoices } from '../../../stores/invoices';
import { flushCollections } from '../../../stores/savedCollections';
import { filtersWith, searchCodes, titleOf } from '../../../utils/library/filters';
import { folderNameProblem } from '../../../utils/library/names';
import { escapeValue } from '../../../utils/payloads/taggedFields';
import { createSearch } from '../../../utils/search';
import { freshStart } from '../../support/freshStart';

const scan = (text) => recordScan({ format: 'qr', text });
const payloadsOf = (items) => items.map((code) => code.payload);
const filtered = (id) => payloadsOf(codes.all().filter(filtersWith(folders.all())[id].keeps));
const found = (query) => payloadsOf(searchCodes(codes.all(), query));

function scanProtectedCodes() {
  keepScan(scan('saved').id);
  codes.update(scan('favourite').id, { favorite: true });
  moveCodes([scan('filed').id], createFolder('Shop').id);
  invoices.replace([{ id: 'invoice', codeItemId: scan('invoiced').id }]);
  saveCode({ format: 'qr', payload: 'created' });
  return ['created', 'invoiced', 'filed', 'favourite', 'saved'];
}

beforeEach(freshStart);
afterAll(flushCollections);

test('history keeps the latest 500 scans, and spares what is saved, favourite, filed or invoiced', () => {
  const spared = scanProtectedCodes();
  for (let n = 1; n <= 520; n += 1) scan(`scan ${n}`);
  const payloads = payloadsOf(codes.all());
  expect([payloads[0], payloads[499]]).toEqual(['scan 520', 'scan 21']);
  expect(payloads.slice(500)).toEqual(spared);
});

test('clearing history spares the same', () => {
  const spared = scanProtectedCodes();
  scan('passing');
  clearHistory();
  expect(payloadsOf(codes.all())).toEqual(spared);
});

test('deleting a folder leaves its codes Unfiled and safe from pruning, and can be undone', () => {
  createFolder('Other');
  const shop = createFolder('Shop');
  moveCodes([scan('menu').id], shop.id);
  const undo = deleteFolder(shop.id);
  clearHistory();
  expect(filtered('unfiled')).toEqual(['menu']);
  undo();
  expect([filtered(shop.id), filtered('unfiled')]).toEqual([['menu'], []]);
});

test('filters sort codes by kind and origin', () => {
  scan('scanned');
  saveCode({ format: 'ean8', payload: '96385074' });
  expect(['qr', 'barcode', 'history', 'saved'].map(filtered)).toEqual([
    ['scanned'],
    ['96385074'],
    ['scanned'],
    ['96385074'],
  ]);
});

test('search ignores case, accents and word order, and covers names and formats', () => {
  saveCode({ format: 'qr', payload: 'https://example.com/menu', name: 'Café table' });
  saveCode({ format: 'ean8', payload: '96385074' });
  expect(found(' MENU cafe ')).toEqual(['https://example.com/menu']);
  expect(found('ean-8')).toEqual(['96385074']);
  expect(found('menu tea')).toEqual([]);
});

test('Wi-Fi passwords and ciphertext are in no title and no search', () => {
  const secrets = [
    scan('WIFI:T:WPA;S:Corner;P:flatwhite42;;'),
    scan(`QE1:${'flatwhite42A'.repeat(5)}`),
  ];
  expect(secrets.map(titleOf).join()).not.toContain('flatwhite');
  expect(found('flatwhite')).toEqual([]);
  expect(found('corner')).toHaveLength(1);
});

test('a network is found by its name and never by its password, whatever they hold', () => {
  const awkward = fc.string({ unit: fc.constantFrom(...'S:;\\,P'), maxLength: 6 });
  fc.assert(
    fc.property(awkward, awkward, fc.boolean(), (inName, inPassword, isNameFirst) => {
      const fields = [`S:${escapeValue(`net${inName}`)}`, `P:${escapeValue(`${inPassword}hush`)}`];
      const payload = `WIFI:${(isNameFirst ? fields : fields.reverse()).join(';')};T:WPA;;`;
      const network = [{ format: 'qr', contentType: 'wifi', payload }];
      expect(searchCodes(network, `net${inName}`)).toHaveLength(1);
      expect(searchCodes(network, 'hush')).toHaveLength(0);
    }),
  );
});

test('straight and curly quotes find each other', () => {
  saveCode({ format: 'qr', payload: 'l’eau' });
  saveCode({ format: 'qr', payload: 'it\'s "new"' });
  expect(found("l'eau")).toEqual(['l’eau']);
  expect(found('it’s “new”')).toHaveLength(1);
});

test('a prepared search reads no record again', async () => {
  const textOf = jest.fn((record) => record.name);
  const search = createSearch(textOf);
  const records = Array.from({ length: 450 }, (_, n) => ({ name: `Shelf ${n}` }));
  await search.prepare(records, {});
  textOf.mockClear();
  expect(search(records, '449')).toEqual([{ name: 'Shelf 449' }]);
  expect(textOf).not.toHaveBeenCalled();
});

test('folders are listed by name', () => {
  for (const name of ['Écoles', 'Zoo', 'bakery']) createFolder(name);
  const labels = Object.values(filtersWith(folders.all())).map(({ label }) => label);
  expect(labels.slice(-4)).toEqual(['bakery', 'Écoles', 'Zoo', 'Unfiled']);
});

test('a duplicate keeps the payload and style under a new id', () => {
  const original = saveCode({ format: 'qr', payload: 'a', name: 'A', style: { fg: '#CC0000' } });
  const copy = duplicateCode(original);
  expect(copy).toMatchObject({ payload: 'a', name: 'A copy', style: original.style });
  expect(copy.id).not.toBe(original.id);
});

test('folder names are 1 to 40 characters and differ', () => {
  const problems = ['', 'x'.repeat(40), 'x'.repeat(41), 'shop'].map((name) =>
    folderNameProblem(name, [{ name: 'Shop' }]),
  );
  expect(problems).toEqual([
    'Enter a name.',
    undefined,
    expect.stringContaining('40'),
    expect.stringContaining('already'),
  ]);
});
