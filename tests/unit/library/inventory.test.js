import fc from 'fast-check';
import Papa from 'papaparse';
import { inventory } from '../../../stores/inventory';
import { changeQuantity, countScan } from '../../../stores/inventoryActions';
import { flushCollections } from '../../../stores/savedCollections';
import { inventoryCsv } from '../../../utils/inventory/inventoryCsv';
import { barcodeHint, itemFormSchema } from '../../../utils/inventory/itemForm';
import { freshStart } from '../../support/freshStart';

const count = (format, text) => countScan({ format, text });
const quantities = () => inventory.all().map((item) => item.quantity);
const item = (fields) => ({
  barcode: '1',
  format: 'code128',
  name: '',
  quantity: 1,
  updatedAt: 'now',
  ...fields,
});
const cellsOf = (csv) =>
  Papa.parse(csv, { delimiter: ',', newline: '\r\n', skipEmptyLines: true }).data;

beforeEach(freshStart);
afterAll(flushCollections);

test('one product is one item, as UPC-A, EAN-13 or UPC-E', () => {
  count('upca', '036000291452');
  count('ean13', '0036000291452');
  count('upca', '012345000065');
  count('upce', '01234565');
  expect(quantities()).toEqual([2, 2]);
});

test('leading zeros matter outside retail formats', () => {
  count('code128', '036000291452');
  count('code128', '0036000291452');
  expect(quantities()).toEqual([1, 1]);
});

test('undo takes back one count, and removes an item that the scan created', () => {
  count('code128', 'A');
  count('code128', 'A').undo();
  count('code128', 'B').undo();
  expect(inventory.all()).toMatchObject([{ barcode: 'A', quantity: 1 }]);
});

test('a quantity never goes below 0', () => {
  const { id } = count('code128', 'A').item;
  changeQuantity(id, -1);
  expect(changeQuantity(id, -1).quantity).toBe(0);
});

test('100 quick scans lose no count across a restart', async () => {
  for (let n = 0; n < 100; n += 1) count('code128', `item ${n % 50}`);
  await inventory.flush();
  await inventory.load();
  expect(quantities()).toEqual(Array(50).fill(2));
});

test('the form reads a barcode as people type it, and names what is wrong', () => {
  const schema = itemFormSchema({}, [
    item({ id: 'a', name: 'Tea', format: 'upca', barcode: '036000291452' }),
  ]);
  const typed = { name: ' Pen ', barcode: '4 006381-333931', quantity: ' 3 ', location: '' };
  const problemOf = (changes) => schema.safeParse({ ...typed, ...changes }).error.issues[0].message;
  expect(schema.parse(typed)).toEqual({
    name: 'Pen',
    barcode: '4006381333931',
    format: 'ean13',
    quantity: 3,
    location: '',
  });
  expect(problemOf({ barcode: '0036000291452' })).toBe('“Tea” already has this barcode.');
  expect(problemOf({ quantity: '1.5' })).toContain('whole number');
  expect(problemOf({ quantity: '-1' })).toContain('0 or more');
});

test('CSV has a BOM and CRLF, keeps zeros, and leaves formulas as text', () => {
  const csv = inventoryCsv([
    item({ barcode: '0012345678905', format: 'ean13', name: '=SUM(A1)', location: '@a\nb' }),
  ]);
  expect(csv).toBe(
    '\uFEFF"Barcode","Format","Name","Quantity","Location","Updated"\r\n' +
      `"0012345678905","EAN-13","'=SUM(A1)",1,"'@a\nb","now"\r\n`,
  );
});

test('any name comes back from the CSV, guarded only if it looks like a formula', () =>
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(...'a,";\r\n\t=+-@é茶 ') }), (name) => {
      const expected = /^[=+\-@\t\r]/.test(name) ? `'${name}` : name;
      expect(cellsOf(inventoryCsv([item({ name })]))[1][2]).toBe(expected);
    }),
  ));

test('a typed retail code with a wrong check digit is pointed out', () => {
  expect(barcodeHint('4006381333931', {})).toBe('EAN-13');
  expect(barcodeHint('4006381333932', {})).toMatch(/^Code 128\. If it is EAN-13.* end in 1\.$/);
  expect(barcodeHint('BOX-7', {})).toBe('Code 128');
  expect(barcodeHint('01234565', { format: 'upce', barcode: '01234565' })).toBe('UPC-E');
});

test("a new item takes its code's name, and a known one keeps its own", () => {
  countScan({ format: 'code128', text: 'A1', name: 'Beans' });
  const { item: counted } = countScan({ format: 'code128', text: 'A1', name: 'Other' });
  expect(counted).toMatchObject({ name: 'Beans', quantity: 2 });
});
