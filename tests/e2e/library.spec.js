import { codePng } from '../support/codePictures';
import { expect, test } from './support/app';
import { exportAs, readCodes } from './support/designer';

async function createQr({ app, page }, text) {
  await app.tab('Create');
  await app.tap('QR code');
  await app.option('Text').click();
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill(text);
  await app.tap('Save');
  await expect(app.heading('Library')).toBeVisible();
}

async function swipe(page, row, distance) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function openSettings(app) {
  await app.tab('More');
  await app.tap('Settings');
}

test('acceptance check 1: a fresh Library is empty and offers Create QR', async ({ app }) => {
  await app.open();
  await app.tab('Library');
  await expect(app.heading('Your Library is empty')).toBeVisible();
  await app.tap('Create QR');
  await expect(app.heading('QR Editor')).toBeVisible();
});

test('codes are searched, swiped to favourite or delete, and brought back', async ({
  app,
  page,
}) => {
  await app.open();
  await createQr({ app, page }, 'Café menu');
  await createQr({ app, page }, 'Opening hours');
  await app.field('Search').fill('cafe');
  await expect(app.button('Opening hours')).toBeHidden();
  await swipe(page, app.button('Café menu'), 100);
  await app.tap('Favourite Café menu');
  await expect(app.button('Unstar Café menu')).toBeVisible();
  await app.tap('Clear');

  await swipe(page, app.button('Opening hours'), -100);
  await app.tap('Delete Opening hours');
  await expect(app.button('Opening hours')).toBeHidden();
  await app.tap('Undo');
  await expect(app.button('Opening hours')).toBeVisible();
  await app.option('Favourites').click();
  await expect(app.button('Opening hours')).toBeHidden();
  await expect(app.button('Café menu')).toBeVisible();
});

test("a newly saved code is not hidden by the Library's old filter, search or shelf", async ({
  app,
  page,
}) => {
  await app.open();
  await createQr({ app, page }, 'Menu');
  await app.option('Favourites').click();
  await app.field('Search').fill('menu');
  await app.option('Notes').click();
  await createQr({ app, page }, 'Opening hours');
  await expect(app.button('Opening hours')).toBeVisible();
  await expect(app.option('All')).toBeChecked();
});

test('a newly saved code is in view, wherever the Library was scrolled to', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await app.open();
  for (const text of ['One', 'Two', 'Three']) await createQr({ app, page }, text);
  await app.button('One').hover();
  await page.mouse.wheel(0, 1000);
  await expect(app.heading('Library')).not.toBeInViewport();
  await createQr({ app, page }, 'Four');
  await expect(app.heading('Library')).toBeInViewport();
  await expect(app.button('Four')).toBeInViewport();
});

test('a code goes into a design that starts from a template', async ({ app, page }) => {
  await app.open();
  await createQr({ app, page }, 'Menu');
  await app.tap('Menu');
  await app.tap('Use in a design');
  await app.tap('Start from a template');
  await app.tap('Pizza & Pasta, animated');
  await app.tap('Export');
  expect(await readCodes(await exportAs(app, 'PNG'))).toEqual(['Menu']);
});

test('a draft invoice keeps a deleted code as it was last edited', async ({ app, page }) => {
  await app.open();
  await createQr({ app, page }, 'Old account');
  await app.tab('Create');
  await app.tap('Invoice');
  await app.field('Buyer name').fill('Sample Ltd');
  await app.field('Line 1 description').fill('Beans');
  await app.field('Line 1 unit price').fill('8');
  await app.tap('Add QR or barcode');
  await app.tap('Old account');
  await expect(app.button('Remove code')).toBeVisible();
  await app.tap('Save');

  await app.tab('Library');
  await app.tap('Old account');
  await app.tap('Edit');
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill('New account');
  await app.tap('Save');
  await app.tap('Delete');

  await app.tab('More');
  await app.tap('Invoices');
  await app.tap('Sample Ltd');
  await expect(app.text('Deleted code')).toBeVisible();
  await app.tap('Preview');
  expect(await readCodes(await app.download('Save PDF'))).toEqual(['New account']);
});

test("a code is filed and duplicated, and a deleted folder's codes are Unfiled", async ({
  app,
  page,
}) => {
  await app.open();
  await createQr({ app, page }, 'Menu');
  await app.tap('Menu');
  await app.tap('Folder, Unfiled');
  await app.tap('New folder');
  await app.field('Folder name').fill('Shop');
  await app.tap('Create');
  await expect(app.button('Folder, Shop')).toBeVisible();
  await app.tap('Duplicate');
  await expect(app.text('Duplicated')).toBeVisible();
  await app.tap('Back');
  await app.option('Shop').click();
  await expect(app.text('2 codes')).toBeVisible();

  await app.tap('Folders');
  await app.tap('Delete Shop');
  await app.tap('Back');
  await app.tap('Menu');
  await expect(app.button('Folder, Unfiled')).toBeVisible();
});

test('a backup brings back a cleared history, and a cut-off one changes nothing', async ({
  app,
}) => {
  const buffer = await codePng('qr', 'Shelf 9');
  await app.open();
  await app.pick('From image', { name: 'code.png', mimeType: 'image/png', buffer });
  await expect(app.heading('Scan Result')).toBeVisible({ timeout: 60_000 });
  await app.tap('Close');
  await openSettings(app);
  await app.option('Dark').click();
  const backup = await app.download('Back up everything');
  await app.option('Light').click();
  await app.tap('Clear history');
  await app.tap('Clear');
  await expect(app.text('History cleared')).toBeVisible();

  const cut = { name: backup.name, mimeType: 'text/plain', buffer: backup.bytes.subarray(0, -40) };
  await app.pick('Restore from a backup', cut);
  await expect(app.text('This backup is damaged')).toBeVisible();
  await app.tap('OK');
  await expect(app.option('Light')).toBeChecked();

  await app.pick('Restore from a backup', backup.path);
  await app.tap('Restore');
  await expect(app.text('Backup restored')).toBeVisible();
  await expect(app.option('Dark')).toBeChecked();
  await app.open('/library');
  await expect(app.button('Shelf 9')).toBeVisible();
});

test('Settings shows the version and the licences', async ({ app }) => {
  await app.open();
  await openSettings(app);
  await expect(app.toggle('Auto-open URLs')).not.toBeChecked();
  await expect(app.text(/^\d+\.\d+\.\d+$/)).toBeVisible();
  await app.tap('Licences');
  await app.tap('Inter');
  await expect(app.text('SIL Open Font License')).toBeVisible();
});
