import { codePng } from '../support/codePictures';
import { printPage } from '../support/printedPage';
import { labelledPdf } from '../support/samplePdfs';
import { expect, test } from './support/app';
import { exportFile, openEditor } from './support/editors';

const pdfOf = async (name) => ({
  name: `${name}.pdf`,
  mimeType: 'application/pdf',
  buffer: Buffer.from(await labelledPdf(name, 2)),
});

// The `app` fixture blocks every other host, and fails the test on any attempt to reach one.
test('acceptance check 12: scanning, creating, merging and recognising need no network', async ({
  app,
  page,
}) => {
  await app.showCamera(await codePng('qr', 'Offline scan'));
  await app.open();
  await expect(app.text('Offline scan')).toBeVisible();
  await app.showCamera();

  await openEditor(app, 'QR code');
  await app.option('Text').click();
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill('Offline code');
  expect((await exportFile(app)).bytes.subarray(1, 4).toString()).toBe('PNG');
  await app.tap('Save');

  await app.tab('PDF');
  await app.tap('Merge');
  await app.pick('Choose PDFs', [await pdfOf('One'), await pdfOf('Two')]);
  await app.tap('Merge PDFs');
  await expect(app.text(/^4 pages/)).toBeVisible();

  await app.open('/pdf');
  await app.tap('Recognise text');
  const line = { text: 'The ferry leaves at seven', left: 30, top: 30 };
  const buffer = await printPage([line], { width: 640, height: 200 });
  await app.pick('Choose photos', { name: 'notice.png', mimeType: 'image/png', buffer });
  await expect(app.field('Recognised text')).toHaveValue(line.text, { timeout: 90_000 });
});
