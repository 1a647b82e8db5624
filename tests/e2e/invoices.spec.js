import { execFileSync } from 'node:child_process';
import QRCode from 'qrcode';
import { expect, test } from './support/app';

async function newInvoice(app) {
  await app.open('/create');
  await app.tap('Invoice');
}

async function issue(app) {
  await app.tap('Issue');
  await app.tap('Issue invoice');
}

test('acceptance check 8: the total is 28.05 and the first number is 00001', async ({ app }) => {
  await newInvoice(app);
  await app.tap('Add your details');
  await app.field('Business name').fill('Example Print Studio');
  const buffer = await QRCode.toBuffer('logo', { width: 120 });
  await app.pick('Add a logo', { name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(app.button('Remove logo')).toBeVisible();
  await app.tap('Save');
  await app.field('Buyer name').fill('Łódź Чай');
  await app.field('Line 1 description').fill('Menu cards');
  await app.field('Line 1 quantity').fill('2');
  await app.field('Line 1 unit price').fill('10.00');
  await app.tap('Add line');
  await app.field('Line 2 unit price').fill('5,50');
  await app.field('Tax rate (%)').fill('10');
  await expect(app.text('$28.05')).toBeVisible();

  await issue(app);
  await expect(app.heading('Invoice 00001')).toBeVisible();
  await expect(app.field('Buyer name')).toHaveCount(0);
  await app.tap('Mark as paid');
  const { name, path } = await app.download('Save PDF');
  expect(name).toBe('Invoice 00001 Łódź Чай.pdf');
  const text = execFileSync('pdftotext', [path, '-']).toString();
  for (const words of [
    'Example Print Studio',
    'Łódź Чай',
    'Menu cards',
    '$28.05',
    'Paid in full',
  ]) {
    expect(text).toContain(words);
  }
  expect(execFileSync('pdfimages', ['-list', path]).toString()).toMatch(/image +120 +120/);

  await app.open('/invoices');
  await expect(app.button('Łódź Чай')).toContainText(/00001Paid\$28\.05/);
  await app.tap('New invoice');
  await app.field('Line 1 unit price').fill('1');
  await issue(app);
  await expect(app.heading('Invoice 00002')).toBeVisible();
});

test('a doubtful price is asked about, and a draft is guarded, previewed and kept', async ({
  app,
}) => {
  await app.open('/invoices');
  await expect(app.heading('No invoices yet')).toBeVisible();
  await app.tap('New invoice');
  await app.field('Line 1 unit price').fill('1,250');
  await app.tap('Issue');
  await expect(app.text('Is “1,250” 1250 or 1.25?')).toBeVisible();
  await app.tap('Use 1250');
  await expect(app.text('$1,250.00')).toBeVisible();
  await app.field('Issue date').fill('2027-03-20');
  await expect(app.field('Due date')).toHaveValue('2027-04-03');

  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Preview');
  await expect(app.field('Invoice page 1').locator('path').first()).toBeVisible();
  await app.tap('Close');
  await app.tap('Save');
  await expect(app.text('$1,250.00 · Due 3 Apr 2027')).toBeVisible();

  await app.open('/invoices');
  await app.tap('Draft invoice');
  await expect(app.field('Line 1 unit price')).toHaveValue('1250.00');
  await app.tap('Delete draft');
  await expect(app.heading('No invoices yet')).toBeVisible();
});

test('a scanned code is printed on the invoice, and scans from it', async ({ app, page }) => {
  const reference = 'Pay to account 0042';
  await app.showCamera(await QRCode.toBuffer(reference, { width: 440 }));
  await app.open('/');
  await expect(app.text(reference)).toBeVisible();
  await page.waitForTimeout(1000);

  await newInvoice(app);
  await app.field('Line 1 unit price').fill('9');
  await app.tap('Add QR or barcode');
  await app.tap(reference);
  await expect(app.button('Remove code')).toBeVisible();
  await issue(app);
  const { path } = await app.download('Save PDF');
  execFileSync('pdftoppm', ['-r', '200', '-gray', '-singlefile', path, path]);
  const scanned = execFileSync('zbarimg', ['-q', '--raw', `${path}.pgm`], { stdio: 'pipe' });
  expect(scanned.toString().trim()).toBe(reference);
});

test("a new draft is not hidden by the list's old filter", async ({ app }) => {
  await app.open('/invoices');
  for (const buyer of ['Ada', 'Grace']) {
    await app.tap('New invoice');
    await app.field('Buyer name').fill(buyer);
    await app.field('Line 1 unit price').fill('5');
    await app.tap('Save');
    await expect(app.button(buyer)).toBeVisible();
    await app.option('Paid').click();
  }
});

test('unsaved text outlives the app, until it is saved or discarded', async ({ app, page }) => {
  const notice = app.text('Back where you left off');
  async function restartAndTap(name) {
    await page.waitForTimeout(1000);
    await app.open('/invoices');
    await app.tap(name);
    await expect(app.field('Buyer name')).toBeVisible();
  }

  await newInvoice(app);
  await app.field('Buyer name').fill('Corner Café');
  await app.tap('Add line');
  await app.field('Line 2 unit price').fill('1,250');
  await restartAndTap('New invoice');
  await expect(notice).toBeVisible();
  await expect(app.field('Buyer name')).toHaveValue('Corner Café');
  await expect(app.field('Line 2 unit price')).toHaveValue('1,250');
  await app.field('Line 1 unit price').fill('4');
  await app.field('Line 2 unit price').fill('5');
  await app.tap('Save');

  await restartAndTap('New invoice');
  await expect(app.field('Buyer name')).toHaveValue('');
  await app.field('Buyer name').fill('Nobody');
  await app.tap('Back');
  await app.tap('Discard');
  await restartAndTap('New invoice');
  await expect(app.field('Buyer name')).toHaveValue('');

  await restartAndTap('Corner Café');
  await expect(notice).toBeHidden();
  await app.field('Line 1 unit price').fill('40');
  await restartAndTap('Corner Café');
  await expect(app.field('Line 1 unit price')).toHaveValue('40');
  await app.tap('Discard these changes');
  await app.tap('Discard');
  await expect(app.field('Line 1 unit price')).toHaveValue('4.00');
  await restartAndTap('Corner Café');
  await expect(notice).toBeHidden();
});
