import { execFileSync } from 'node:child_process';
import Papa from 'papaparse';
import sharp from 'sharp';
import { expect, test } from '../support/app';
import { choiceIn, exportFile } from '../support/editors';

const MENU = 'https://example.com/menu';
const BEANS = '4006381333931';

const run = (program, args, input) => execFileSync(program, args, { input, stdio: 'pipe' });
const zbarReads = (png) => run('zbarimg', ['-q', '--raw', '--nodbus', '-'], png).toString().trim();

async function logoFile() {
  const circle =
    '<svg width="96" height="96"><circle cx="48" cy="48" r="44" fill="#7A3E1D"/></svg>';
  const buffer = await sharp(Buffer.from(circle)).png().toBuffer();
  return { name: 'logo.png', mimeType: 'image/png', buffer };
}

async function makeCodes(app, page) {
  await app.tab('Create');
  await app.tap('QR code');
  await app.field('Web address').fill(MENU);
  await app.option('Style').click();
  await choiceIn(page, 'Foreground', 'Red').click();
  await app.pick('Add a logo', await logoFile());
  await expect(app.button('Remove logo')).toBeVisible();
  await app.tap('Save');

  await app.tab('Create');
  await app.tap('Barcode');
  await page.getByRole('button', { name: /^Format/ }).click();
  await app.option('EAN-13').click();
  await app.field('Value').fill(BEANS.slice(0, 12));
  await app.tap('Save');
}

async function fileThem(app, page) {
  await app.tap('Select');
  await app.tap('Select all');
  await app.tap('Move');
  await app.tap('New folder');
  await app.field('Folder name').fill('Counter');
  await app.tap('Create');
  await expect(app.text('2 codes moved to Counter')).toBeVisible();

  await app.tap('Select');
  const toast = page.getByRole('status').filter({ hasText: 'moved' });
  const toastEnd = () => toast.boundingBox().then(({ y, height }) => y + height);
  await expect.poll(toastEnd).toBeLessThan((await app.button('Labels').boundingBox()).y);
  await app.tap('Stop selecting');

  await app.tap('Folders');
  await app.tap('Counter');
  await expect(app.option('Counter')).toBeChecked();
  await expect(app.option('Counter')).toBeInViewport({ ratio: 0.9 });
}

async function countStock(app) {
  await app.tap(BEANS);
  await app.tap('Name, None');
  await app.field('Name').fill('House beans');
  await app.tap('Save');
  await app.showCamera((await exportFile(app)).path);
  await app.tap('Add to inventory');
  await app.tap('Back');

  await app.tab('More');
  await app.tap('Inventory');
  await app.tap('Scan stock');
  await expect(app.field('2 in stock')).toBeVisible();
  await app.tap('Back');
  const { bytes } = await app.download('Export CSV');
  expect(Papa.parse(bytes.toString(), { header: true, skipEmptyLines: true }).data).toMatchObject([
    { Barcode: BEANS, Format: 'EAN-13', Name: 'House beans', Quantity: '2' },
  ]);
  await app.tap('Back');
}

async function bill(app) {
  await app.tap('Invoices');
  await app.tap('Seller profile');
  await app.field('Business name').fill('Corner Roastery');
  await app.pick('Add a logo', await logoFile());
  await expect(app.button('Remove logo')).toBeVisible();
  await app.tap('Save');

  await app.tap('New invoice');
  await app.field('Buyer name').fill('Sample Coffee Ltd');
  await app.field('Line 1 description').fill('House beans');
  await app.field('Line 1 quantity').fill('12');
  await app.field('Line 1 unit price').fill('8,50');
  await app.field('Tax rate (%)').fill('20');
  await app.option('£ GBP').click();
  await app.tap('Add QR or barcode');
  await app.tap(MENU);
  await expect(app.button('Remove code')).toBeVisible();
  await app.tap('Issue');
  await app.tap('Issue invoice');
  await app.tap('Mark as paid');
  await expect(app.text('Marked as paid')).toBeVisible();
  await app.tap('Back');
  await app.tap('Back');
}

async function moveToANewPhone(app, page) {
  await app.tap('Settings');
  const backup = await app.download('Back up everything');
  await page.evaluate(() => void indexedDB.deleteDatabase('qr-code-pdf-tool'));
  await app.open('/settings');
  await expect(app.text('Your name, address and logo')).toBeVisible();
  await app.pick('Restore from a backup', backup.path);
  await app.tap('Restore');
  await expect(app.text('Backup restored')).toBeVisible();
}

test('a shop owner makes codes, counts stock, bills a customer and moves to a new phone', async ({
  app,
  page,
}) => {
  await app.open('/more');
  await makeCodes(app, page);
  await fileThem(app, page);
  await countStock(app);
  await bill(app);
  await moveToANewPhone(app, page);

  await app.open('/invoices');
  await app.tap('Sample Coffee Ltd');
  const { name, path } = await app.download('Save PDF');
  expect(name).toBe('Invoice 00001 Sample Coffee Ltd.pdf');
  const text = run('pdftotext', [path, '-']).toString();
  for (const words of ['Corner Roastery', 'House beans', '£122.40', 'Paid in full']) {
    expect(text).toContain(words);
  }
  expect(run('pdfimages', ['-list', path]).toString()).toMatch(/image +96 +96/);
  expect(zbarReads(run('pdftoppm', ['-png', '-r', '200', path]))).toBe(MENU);
});
