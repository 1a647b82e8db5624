import sharp from 'sharp';
import { flatJpeg } from '../support/samplePdfs';
import { expect, test } from './support/app';

test('a sideways photo with a GPS position is kept upright and without it', async ({ app }) => {
  const buffer = await sharp({
    create: { width: 400, height: 300, channels: 3, background: 'teal' },
  })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(buffer).metadata()).exif).toBeDefined();

  await app.open('/pdf');
  await app.tap('Images to PDF');
  await app.pick('Choose images', { name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await app.tap('Create PDF');
  const { bytes } = await app.download('Save to files');

  const embedded = bytes.subarray(
    bytes.indexOf('ffd8ff', 'hex'),
    bytes.lastIndexOf('ffd9', 'hex') + 2,
  );
  const { width, height, exif } = await sharp(embedded).metadata();
  expect({ width, height, exif }).toEqual({ width: 300, height: 400, exif: undefined });
});

test('a large photo is shrunk and encoded once, and a broken file beside it is named', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    window.encoded = [];
    for (const [{ prototype }, method] of [
      [HTMLCanvasElement, 'toBlob'],
      [OffscreenCanvas, 'convertToBlob'],
    ]) {
      const encode = prototype[method];
      prototype[method] = function (...given) {
        window.encoded.push([this.width, this.height]);
        return encode.apply(this, given);
      };
    }
  });
  const buffer = await flatJpeg(4000, 1000);

  await app.open('/pdf');
  await app.tap('Images to PDF');
  await app.pick('Choose images', [
    { name: 'wide.jpg', mimeType: 'image/jpeg', buffer },
    { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('nothing') },
  ]);
  await expect(app.text("“broken.jpg” can't be opened as a picture.")).toBeVisible();
  expect(await page.evaluate(() => window.encoded)).toEqual([[3000, 750]]);
});
