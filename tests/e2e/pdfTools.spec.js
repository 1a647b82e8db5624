import { writeFileSync } from 'node:fs';
import sharp from 'sharp';
import * as programs from '../support/pdfPrograms';
import * as samples from '../support/samplePdfs';
import { expect, test } from './support/app';
import { drag, inkBox, isBlue, pdf, savedPdf, scribble } from './support/pdfTools';

const LINK = 'https://example.com/menu';

const jpeg = async (name, bytes) => ({ name, mimeType: 'image/jpeg', buffer: await bytes });

async function openTool(app, tool) {
  await app.open('/pdf');
  await app.tap(tool);
}

test('acceptance check 6: PDFs of 2 and 3 pages merge into 5 pages in the chosen order', async ({
  app,
}) => {
  await openTool(app, 'Merge');
  await app.pick('Choose PDFs', [
    await pdf('Two.pdf', samples.labelledPdf('Two', 2)),
    await pdf('Three.pdf', samples.labelledPdf('Three', 3)),
  ]);
  await app.tap('Move Three up');
  await app.tap('Merge PDFs');
  await expect(app.text(/^5 pages/)).toBeVisible();
  expect(programs.popplerText(await savedPdf(app))).toEqual([
    'Three page 1',
    'Three page 2',
    'Three page 3',
    'Two page 1',
    'Two page 2',
  ]);
});

test('acceptance check 7: a 5-page PDF split by "1-2,4" gives files of 2 pages and 1 page', async ({
  app,
  page,
}) => {
  await openTool(app, 'Split');
  await app.pick('Choose a PDF', await pdf('Report.pdf', samples.labelledPdf('Report', 5)));
  await app.field('Pages').fill('1-9');
  await expect(app.text('There is no page 9: this PDF has 5 pages')).toBeVisible();
  await expect(app.button('Split PDF')).toBeDisabled();
  await app.field('Pages').fill('1-2,4');
  await app.tap('Split PDF');

  const downloads = [];
  page.on('download', (download) => downloads.push(download));
  await app.tap('Save all to files');
  await expect
    .poll(() => downloads.map((file) => file.suggestedFilename()))
    .toEqual(['Report pages 1-2.pdf', 'Report page 4.pdf']);
  const paths = await Promise.all(downloads.map((download) => download.path()));
  paths.forEach(programs.qpdfCheck);
  expect(paths.map(programs.popplerText)).toEqual([
    ['Report page 1', 'Report page 2'],
    ['Report page 4'],
  ]);
});

test('acceptance check 11: a blue signature exports as SVG with blue strokes on a transparent background', async ({
  app,
  page,
}) => {
  await app.open('/more');
  await app.tap('Signatures');
  await expect(app.heading('No signatures yet')).toBeVisible();
  await app.tap('Draw a signature');
  await app.option('Red').click();
  await scribble(page);
  await app.tap('Undo');
  await app.option('Blue').click();
  await scribble(page);
  await app.tap('Clear');
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Undo');
  await app.tap('Save');
  await app.tap('Export Signature');

  for (const format of ['SVG', 'PNG']) {
    await app.option(format).click();
    const { name, bytes } = await app.download('Share');
    expect(name).toBe(`Signature.${format.toLowerCase()}`);
    const blue = await inkBox(bytes, isBlue);
    expect(blue.right - blue.left).toBeGreaterThan(0.9);
    const otherInk = await inkBox(bytes, (...pixel) => pixel[3] > 200 && !isBlue(...pixel));
    expect(otherInk.right).toBe(0);
  }
});

test('images become pages in the chosen order; the PDF is kept, renamed, reused and deleted', async ({
  app,
}) => {
  await openTool(app, 'Images to PDF');
  await app.pick('Choose images', [
    await jpeg('tall.jpg', samples.flatJpeg(300, 400, '#FF0000')),
    await jpeg('wide.jpg', samples.flatJpeg(400, 300, '#0000FF')),
  ]);
  await app.tap('Move Page 2 up');
  await app.option('Letter').click();
  await app.tap('Create PDF');
  expect(programs.popplerSizes(await savedPdf(app))).toEqual([
    [792, 612],
    [612, 792],
  ]);
  await app.tap('Rename');
  await app.field('Name').fill('Holiday');
  await app.tap('Save');
  await expect(app.text('Holiday')).toBeVisible();
  await app.download('Share');

  await app.open('/pdf');
  await app.option('Saved PDFs').click();
  await app.tap('Holiday');
  await app.tap('PDF to Images');
  await app.field('Pages').fill('2');
  await app.option('JPEG').click();
  await app.tap('Convert');
  await expect(app.heading('1 image')).toBeVisible();
  const image = await app.download('Save to files');
  expect(image.name).toBe('Holiday page 2.jpg');
  expect(await sharp(image.bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1700,
    height: 2200,
  });
  expect((await sharp(image.bytes).stats()).dominant).toMatchObject({ r: 248, b: 8 });

  await app.tap('Close');
  await app.tap('Back');
  await app.tap('Delete');
  await expect(app.heading('No saved PDFs')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Holiday')).toBeVisible();
});

test('a saved code scans from a turned and cropped page, and from an image', async ({ app }) => {
  await app.open('/qr-editor');
  await app.field('Web address').fill(LINK);
  await app.tap('Save');
  await expect(app.text('Saved to the Library')).toBeVisible();

  await openTool(app, 'Add QR');
  await app.pick('Choose a PDF', await pdf('Turned.pdf', samples.turnedPdf()));
  await app.tap('Choose a code');
  await app.text(/example\.com\/menu/).click();
  await app.tap('Page 1 of 4');
  await app.field('Page').fill('4');
  await app.tap('Go');
  await app.tap('Position');
  await app.tap('Bottom right');
  await app.tap('Save PDF');
  const stamped = programs.popplerPicture(await savedPdf(app), 4);
  const corner = await sharp(stamped)
    .extract({ left: 550, top: 300, width: 350, height: 340 })
    .toBuffer();
  expect(programs.zbarText(corner)).toBe(LINK);

  await app.tap('Back');
  await app.tap('Add QR');
  await app.pick('Use an image', await jpeg('poster.jpg', samples.flatJpeg(900, 1200)));
  await app.tap('Choose a code');
  await app.text(/example\.com\/menu/).click();
  await app.tap('Export');
  expect(programs.zbarText((await app.download('Share')).bytes)).toBe(LINK);
});

test('a signature is drawn, moved, resized and saved as vectors', async ({ app, page }) => {
  await openTool(app, 'Sign');
  await app.pick('Choose a PDF', await pdf('Lease.pdf', samples.labelledPdf('Lease', 2)));
  await app.tap('Next page');
  await app.tap('Draw a signature');
  await app.option('Blue').click();
  await scribble(page);
  await app.tap('Save');
  await drag(page, 'Page to place it on', [
    [0.5, 0.5],
    [0.3, 0.75],
  ]);
  await drag(page, 'Page to place it on', [
    [0.43, 0.78],
    [0.8, 0.88],
  ]);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save PDF');

  const path = await savedPdf(app);
  expect(programs.popplerImages(path)).toEqual([]);
  expect((await inkBox(programs.popplerPicture(path, 1), isBlue)).right).toBe(0);
  const { left, top, right } = await inkBox(programs.popplerPicture(path, 2), isBlue);
  expect([left, top, right]).toEqual([0.16, 0.73, 0.82].map((share) => expect.closeTo(share, 1)));
});

test('text is extracted from a whole file with a scanned page, a range and a region', async ({
  app,
  page,
}) => {
  const result = () => page.getByRole('textbox').filter({ visible: true }).last();
  await openTool(app, 'Extract Text');
  await app.pick(
    'Choose a PDF',
    await pdf('Mixed.pdf', samples.halfScannedPdf(['Scanned letter', 'Second line'])),
  );
  await app.tap('Extract');
  await expect(result()).toHaveValue(/Typed page 1[^]*Scanned letter\s+Second line/, {
    timeout: 120_000,
  });

  await app.tap('Back');
  await app.option('Page range').click();
  await app.field('Pages').fill('1');
  await app.tap('Extract');
  await expect(result()).toHaveValue('Typed page 1');

  await app.tap('Back');
  await app.option('Region').click();
  await app.tap('Next page');
  await drag(page, 'Page to draw a region on', [
    [0.02, 0.125],
    [0.9, 0.22],
  ]);
  await app.tap('Extract');
  await expect(result()).toHaveValue('Second line', { timeout: 120_000 });
});

test('unreadable and protected files each get their message', async ({ app }, testInfo) => {
  const plain = testInfo.outputPath('plain.pdf');
  writeFileSync(plain, await samples.labelledPdf('Plain', 1));
  for (const [bytes, message] of [
    ['%PDF-1.7\n', "This PDF can't be opened"],
    [programs.qpdfEncrypted(plain, 'secret'), 'protected by a password'],
    [programs.qpdfEncrypted(plain, ''), 'locked against changes'],
  ]) {
    await openTool(app, 'Split');
    await app.pick('Choose a PDF', await pdf('File.pdf', bytes));
    await expect(app.text(message)).toBeVisible();
    await app.tap('OK');
    await expect(app.heading('No file chosen')).toBeVisible();
  }
});
