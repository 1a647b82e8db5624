import { execFileSync } from 'node:child_process';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { differenceOf, pixelsOnWhite } from '../support/pictures';
import { expect, test } from './support/app';
import { exportAs, readCodes } from './support/designer';
import { openEditor } from './support/editors';

const LINK = 'https://example.com/menu';
const LONG_LINK = `https://example.com/${'lorem-ipsum/'.repeat(100)}`;

async function openExportOf(app, link) {
  await openEditor(app, 'QR code');
  await app.field('Web address').fill(link);
  await app.tap('Export');
  await expect(app.heading('Export')).toBeVisible();
}

async function openAnimation(app) {
  await app.open('/create');
  await app.tap('Template Gallery');
  await app.field('Search templates').fill('free wi-fi');
  await app.tap('Free Wi-Fi, animated');
  await app.tap('Use in QR Editor');
  await app.field('Web address').fill(LINK);
  await app.tap('Export');
}

function countDownloads(page) {
  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  return downloads;
}

test('PNG and JPEG download at each size, and scan', async ({ app }) => {
  await openExportOf(app, LINK);
  await expect(app.text(/^Scans$/)).toBeVisible();
  await expect(app.option('GIF')).toBeDisabled();
  await expect(app.text('GIF is for animated designs')).toBeVisible();

  for (const format of ['PNG', 'JPEG']) {
    for (const size of [256, 1024, 4096]) {
      await app.option(String(size)).click();
      const file = await exportAs(app, format);
      const type = { format: format.toLowerCase(), width: size, height: size };
      expect(await sharp(file.bytes).metadata()).toMatchObject(type);
      const bytes = await sharp(file.bytes).resize(Math.min(size, 800)).toBuffer();
      expect(await readCodes({ ...file, bytes })).toEqual([LINK]);
    }
  }
});

test('a typed size, a transparent background and a name reach the file', async ({ app, page }) => {
  await openExportOf(app, LINK);
  await app.field('Long side').fill('5000');
  await expect(app.text('Enter a whole number from 256 to 4096 px.')).toBeVisible();
  await expect(app.button('Share')).toBeDisabled();

  await app.field('Long side').fill('777');
  await app.toggle('Transparent background').click();
  await app.field('File name').fill('../Меню: 2/3');
  const { name, bytes } = await app.download('Share');
  expect(name).toBe('Меню 2 3.png');
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height, info.channels, data[3]]).toEqual([777, 777, 4, 0]);

  await app.tap('Copy image');
  await expect(app.text('Image copied')).toBeVisible();
  const copiedWidth = await page.evaluate(async () => {
    const [item] = await navigator.clipboard.read();
    return (await createImageBitmap(await item.getType('image/png'))).width;
  });
  expect(copiedWidth).toBe(777);
});

test('the sheet starts from the default format, and prints a PDF at a size', async ({ app }) => {
  await app.open('/more');
  await app.tap('Settings');
  await app.option('PDF').click();
  await app.tap('Back');
  await app.tab('Create');
  await app.tap('QR code');
  await app.field('Web address').fill(LINK);
  await app.tap('Export');
  await expect(app.option('PDF')).toBeChecked();

  await app.option('Letter').click();
  await app.field('Printed size').fill('8');
  await expect(app.text('too fine to scan')).toBeVisible();
  await app.option('Inches').click();
  await app.field('Printed size').fill('3');
  await expect(app.text('3 × 3 in on Letter')).toBeVisible();
  const pdf = await app.download('Save to files');
  expect(execFileSync('pdfinfo', [pdf.path]).toString()).toMatch('612 x 792 pts');
  expect(execFileSync('pdfimages', ['-list', pdf.path]).toString()).not.toMatch(/ image +\d/);
  expect(await readCodes(pdf)).toEqual([LINK]);

  expect(await readCodes(await exportAs(app, 'SVG'))).toEqual([LINK]);
});

test('a failed scan check offers a size that works, or lets the user go on', async ({
  app,
  page,
}) => {
  const downloads = countDownloads(page);
  await openExportOf(app, LONG_LINK);
  await app.option('256').click();
  await app.tap('Share');
  await expect(page.getByRole('alertdialog')).toContainText('256 px is too small');
  expect(downloads).toEqual([]);
  expect((await sharp((await app.download('Export anyway')).bytes).metadata()).width).toBe(256);

  await app.field('Long side').fill('257');
  await app.tap('Save to files');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Use 1024 px' }).click();
  await expect(app.text(/^Scans$/)).toBeVisible();
  expect(await readCodes(await app.download('Share'))).toEqual([LONG_LINK]);
});

test('an animation exports as a looping GIF, and a long one can be cancelled', async ({
  app,
  page,
}) => {
  const downloads = countDownloads(page);
  await openAnimation(app);
  await expect(app.option('GIF')).toBeChecked();
  await app.option('4096').click();
  await expect(app.text(/takes about \d+/)).toBeVisible();
  await app.tap('Share');
  await expect(app.text(/Frame \d+ of/)).toBeVisible();
  await app.tap('Cancel');
  await expect(app.text(/Frame \d+ of/)).toBeHidden();

  await app.option('512').click();
  const gif = await app.download('Save to files');
  const { pages, loop, width, height } = await sharp(gif.bytes).metadata();
  expect([loop, Math.max(width, height)]).toEqual([0, 512]);
  expect(pages).toBeGreaterThan(1);
  expect(await readCodes(gif)).toEqual(Array(pages).fill(LINK));
  expect(downloads).toHaveLength(1);
});

test('a design’s PNG matches its preview', async ({ app, page }) => {
  await openAnimation(app);
  const { bytes } = await exportAs(app, 'PNG');
  const preview = page.getByRole('img', { name: 'Preview', exact: true }).locator('svg').last();
  const thumbnailOf = async (picture) =>
    pixelsOnWhite(await sharp(picture).resize(40, 50, { fit: 'fill' }).png().toBuffer());
  const difference = differenceOf(
    await thumbnailOf(await preview.screenshot()),
    await thumbnailOf(bytes),
  );
  expect(difference.mean).toBeLessThan(5);
});

test('codes chosen in the Library print as labels on a custom grid', async ({ app }) => {
  const links = [`${LINK}/1`, `${LINK}/2`];
  for (const link of links) {
    await openEditor(app, 'QR code');
    await app.field('Web address').fill(link);
    await app.tap('Save');
    await expect(app.text('Saved')).toBeVisible();
  }
  await app.open('/library');
  await app.tap('Select');
  await app.tap('Select all');
  await app.tap('Labels');

  await app.option('Custom').click();
  await app.field('Columns').fill('4');
  await expect(app.text('These columns need 261.5 mm, and the page has 210.')).toBeVisible();
  await app.field('Columns').fill('2');
  await app.field('Rows').fill('2');
  await app.field('Copies of each').fill('3');
  await expect(app.text('6 labels on 2 pages')).toBeVisible();

  const { path, bytes } = await app.download('Save to files');
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(2);
  const firstPage = execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '200', path]);
  const [read] = await readCodes({ path: 'page.png', bytes: firstPage });
  expect([...new Set(read.split('\n'))].sort()).toEqual(links);
});
