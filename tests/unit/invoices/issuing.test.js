import { createMemoryFiles } from '../../support/memoryFiles';
import { SELLER, invoiceFields } from '../../support/sampleInvoices';

let files;

/** Starts the app's stores afresh on what `files` holds, as after a restart. */
async function start() {
  jest.clearAllTimers();
  jest.resetModules();
  files.stopAfter(Infinity);
  jest.doMock('../../../services/files/files', () => files);
  const { codes } = require('../../../stores/codes');
  const { invoices } = require('../../../stores/invoices');
  const { sellerProfile } = require('../../../stores/sellerProfile');
  await Promise.all([codes, invoices, sellerProfile].map(({ load }) => load()));
  const { saveCode } = require('../../../stores/codeActions');
  return { codes, invoices, sellerProfile, saveCode, ...require('../../../stores/invoiceActions') };
}

const codeText = ({ snapshot }) => snapshot.code.nodes.find((node) => node.code).code.text;

beforeEach(() => {
  jest.useFakeTimers();
  files = createMemoryFiles();
});

test('drafts have no number, and only issuing moves the counter', async () => {
  const app = await start();
  for (const id of ['a', 'b', 'c']) await app.saveDraft(id, invoiceFields());
  app.deleteDraft('c');
  expect(app.invoices.all().map(({ number }) => number)).toEqual(['', '']);
  expect(app.sellerProfile.get().nextInvoiceNo).toBe(1);
  expect((await app.issueInvoice('b')).number).toBe('00001');
  expect((await app.issueInvoice('a')).number).toBe('00002');
  expect(app.sellerProfile.get().nextInvoiceNo).toBe(3);
});

test('a double tap uses one number', async () => {
  const app = await start();
  for (const id of ['a', 'b']) await app.saveDraft(id, invoiceFields());
  const issued = await Promise.all(['a', 'a', 'b'].map(app.issueInvoice));
  expect(issued.map(({ number }) => number)).toEqual(['00001', '00001', '00002']);
});

test.each(Array.from({ length: 17 }, (_, step) => step))(
  'a stop after %i steps of issuing neither repeats nor skips a number',
  async (steps) => {
    const before = await start();
    for (const id of ['a', 'b']) await before.saveDraft(id, invoiceFields());
    files.stopAfter(steps);
    const shown = await before.issueInvoice('a').catch(() => null);
    await before.sellerProfile.flush().catch(() => {});
    expect(before.invoices.find('a').status).toBe(shown ? 'issued' : 'draft');

    const app = await start();
    if (shown) expect(app.invoices.find('a').number).toBe(shown.number);
    const numbers = [(await app.issueInvoice('b')).number, (await app.issueInvoice('a')).number];
    expect(numbers.sort()).toEqual(['00001', '00002']);
  },
);

test('an issued invoice can only be marked paid', async () => {
  const app = await start();
  await app.saveDraft('a', invoiceFields());
  await expect(app.setPaid('a', true)).rejects.toThrow('Issue this invoice');
  const issued = await app.issueInvoice('a');
  await expect(app.saveDraft('a', invoiceFields({ taxRate: 0 }))).rejects.toThrow(
    "can't be changed",
  );
  expect(() => app.deleteDraft('a')).toThrow("can't be changed or deleted");
  await app.setPaid('a', true);
  expect(app.invoices.find('a')).toEqual({ ...issued, status: 'paid' });
});

test("issuing freezes the seller, logo, totals and the code's picture", async () => {
  const app = await start();
  const seller = { ...SELLER, logoUri: 'media/logo.png' };
  app.sellerProfile.set(seller);
  const code = await app.saveCode({ format: 'qr', payload: 'first', style: {} });
  await app.saveDraft('a', invoiceFields({ codeItemId: code.id }));
  app.codes.update(code.id, { payload: 'at issue' });
  await app.issueInvoice('a');
  app.sellerProfile.set({ name: 'Renamed', logoUri: null });
  app.codes.update(code.id, { payload: 'later' });

  const invoice = await app.withCurrentCode(app.invoices.find('a'));
  expect(invoice.snapshot.seller).toEqual(seller);
  expect(invoice.snapshot.totals.total).toBe('28.05');
  expect(codeText(invoice)).toBe('at issue');
});

test("a draft's code outlives its CodeItem", async () => {
  const before = await start();
  const code = await before.saveCode({ format: 'qr', payload: 'pay me', style: {} });
  await before.saveDraft('a', invoiceFields({ codeItemId: code.id }));
  before.codes.remove(code.id);
  await before.codes.flush();
  expect(codeText(await (await start()).issueInvoice('a'))).toBe('pay me');
});
