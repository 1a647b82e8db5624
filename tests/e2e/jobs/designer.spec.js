import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { expect, test } from '../support/app';
import {
  addSticker,
  exportAs,
  finishCode,
  layerNames,
  outwaitDoubleTap,
  readCodes,
  typeText,
} from '../support/designer';

const BRAND = '#7A1F3D';
const LINK = 'https://example.org/spring';

test('a designer builds an animated template in a picked colour, and reuses it', async ({
  app,
  page,
}) => {
  const swatch = { width: 60, height: 60, channels: 3, background: BRAND };
  const buffer = await sharp({ create: swatch }).png().toBuffer();
  await app.open('/more');
  await app.tap('Colour Picker');
  await app.pick('Pick an image', { name: 'brand.png', mimeType: 'image/png', buffer });
  await app.tap('Save to palette');
  await app.tap('Back');

  await app.tab('Create');
  await app.tap('Design');
  await app.tap('A4');
  await app.tap('Canvas');
  await app.option(BRAND).click();
  await app.tap('Code');
  await app.tap('QR code');
  await finishCode(app, 'Web address', 'https://example.org/draft');
  await app.button('Done').dblclick();
  await outwaitDoubleTap();
  await app.tap('Text');
  await typeText(app, 'Spring fair');
  await app.tap('Done');
  await addSticker(app, 'tulip', 'Tulip');
  await app.tap('Motion');
  await app.option('Swing').click();
  await expect(app.button('Scan check: Scans')).toBeVisible();

  await app.tap('More actions');
  await app.tap('Save as Template');
  await app.field('Name').fill('Fair poster');
  await app.tap('Save');
  await expect(app.text('Saved to your templates')).toBeVisible();
  await app.tap('Back');

  await app.tap('Template Gallery');
  await app.tap('Fair poster, animated');
  await app.tap('Open in Designer');
  expect(await layerNames(app, page)).toEqual(['Tulip', 'Spring fair', 'QR code']);
  await expect(app.button('Scan check: Sample code')).toBeVisible();
  await app.tap('Export');
  await app.tap('Edit the code');
  await finishCode(app, 'Web address', LINK);
  await app.tap('Export');

  const gif = await exportAs(app, 'GIF');
  const frames = await Promise.all(
    [0, 5].map((frame) => sharp(gif.bytes, { page: frame }).removeAlpha().raw().toBuffer()),
  );
  expect(`#${frames[1].toString('hex', 0, 3).toUpperCase()}`).toBe(BRAND);
  expect(frames[0].equals(frames[1])).toBe(false);
  expect(await readCodes(gif)).toEqual(Array(20).fill(LINK));

  const svg = await exportAs(app, 'SVG');
  expect(svg.bytes.toString()).toContain(`fill="${BRAND}"`);
  const drawn = execFileSync('rsvg-convert', [svg.path]);
  expect(await readCodes({ path: svg.path, bytes: drawn })).toEqual([LINK]);

  const pdf = await exportAs(app, 'PDF');
  expect(execFileSync('pdfinfo', [pdf.path]).toString()).toMatch(/Page size:.*\(A4\)/);
});
