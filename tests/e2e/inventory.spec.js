import { codePng } from '../support/codePictures';
import { expect, test } from './support/app';

const EAN = '4006381333931';

test('acceptance check 9: scanning an item with quantity 3 makes it 4', async ({ app }) => {
  await app.open('/more');
  await app.tap('Inventory');
  await expect(app.heading('No stock yet')).toBeVisible();
  await app.tap('Add item');
  await app.field('Name').fill('=Pens');
  await app.field('Barcode').fill(EAN);
  await app.field('Quantity').fill('3');
  await app.tap('Save');
  await expect(app.field('3 in stock')).toBeVisible();

  await app.showCamera(await codePng('ean13', EAN));
  await app.tap('Scan stock');
  await expect(app.field('4 in stock')).toBeVisible();
  await app.tap('Back');
  const csv = await app.download('Export CSV');
  expect(csv.bytes.toString()).toContain(`"${EAN}","EAN-13","'=Pens",4,`);
});

test('an unknown barcode starts at 1, and Undo takes it away', async ({ app }) => {
  await app.open('/inventory');
  await app.showCamera(await codePng('ean13', EAN));
  await app.tap('Scan stock');
  await expect(app.text('New item, quantity 1')).toBeVisible();
  await app.tap('Undo');
  await app.tap('Back');
  await expect(app.heading('No stock yet')).toBeVisible();
});

test('a QR code is not counted, and the camera says so', async ({ app }) => {
  await app.open('/inventory');
  await app.showCamera(await codePng('qr', 'https://example.com'));
  await app.tap('Scan stock');
  await expect(app.text("QR codes aren't counted")).toBeVisible();
  await app.tap('Back');
  await expect(app.heading('No stock yet')).toBeVisible();
});

test('an item added by hand is not hidden by the last search', async ({ app }) => {
  await app.open('/inventory');
  for (const name of ['Pens', 'Paper']) {
    await app.tap('New item');
    await app.field('Name').fill(name);
    await app.field('Barcode').fill(`${name}-1`);
    await app.tap('Save');
    await expect(app.button(name)).toBeVisible();
    await app.field('Search inventory').fill(name);
  }
});
