import { execFileSync } from 'node:child_process';
import sharp from 'sharp';
import { cornerError, pagePhoto } from '../support/pagePhotos';
import { expect, test } from './support/app';

const LINES = [
  'Garden club minutes',
  'The spring market opens on Saturday',
  'Bring seeds and clean pots',
];
const CORNERS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'];

const photoOf = (lines, options) =>
  pagePhoto({
    content: lines
      .map(
        (line, row) =>
          `<text x="70" y="${200 + row * 330}" font-family="sans-serif" font-size="36">${line}</text>`,
      )
      .join(''),
    width: 1200,
    height: 1600,
    ...options,
  });

const asFile = ({ bytes }) => ({ name: 'page.jpg', mimeType: 'image/jpeg', buffer: bytes });

async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Where the four handles are, in the pixels of a photo `width` wide. */
async function handles(app, { width }) {
  const frame = await app.field('The photo').boundingBox();
  const centres = await Promise.all(CORNERS.map((name) => centreOf(app.field(`${name} corner`))));
  return centres.map(([x, y]) =>
    [x - frame.x, y - frame.y].map((at) => (at * width) / frame.width),
  );
}

test('a photo becomes a searchable PDF, through its corners and a filter', async ({
  app,
  page,
}) => {
  const photo = await photoOf(LINES, { seed: 3, background: 'wood', shadow: 0.4 });
  await app.open('/pdf');
  await app.tap('Scan document');
  await app.pick('From photos', asFile(photo));
  await app.tap('Adjust page 1');
  expect(cornerError(await handles(app, photo), photo)).toBeLessThan(0.03);

  const [x, y] = await centreOf(app.field('Top left corner'));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 30, { steps: 3 });
  await page.mouse.up();
  expect((await centreOf(app.field('Top left corner')))[0]).toBeCloseTo(x + 30, 0);
  await app.tap('Find edges');
  await expect.poll(async () => cornerError(await handles(app, photo), photo)).toBeLessThan(0.03);

  await app.option('Filter').click();
  await app.option('B&W').click();
  await app.tap('Done');
  await app.tap('Export');
  await app.field('Name').fill('Minutes');
  await app.tap('Create PDF');
  await app.button('Save to files').waitFor({ timeout: 120_000 });
  const { name, path } = await app.download('Save to files');
  expect(name).toBe('Minutes.pdf');
  const text = execFileSync('pdftotext', [path, '-']).toString().replace(/\s+/g, ' ');
  expect(text).toContain(LINES.join(' '));

  await app.open('/scan-document');
  await expect(app.text('Keep all four corners in view')).toBeVisible();
});

test('pages from the camera are reordered, rotated and deleted, and survive a restart', async ({
  app,
  page,
}) => {
  const sheet = sharp({ create: { width: 420, height: 594, channels: 3, background: '#fff' } });
  await app.showCamera(await sheet.png().toBuffer());
  await app.open('/scan-document');
  await app.tap('Take photo');
  await expect(app.button('Review 1 page')).toBeEnabled();
  await page.waitForTimeout(400);
  await app.tap('Take photo');
  await app.tap('Review 2 pages');
  await app.tap('Rotate page 2');
  await app.tap('Move page 2 up');
  await app.tap('Delete page 2');
  await expect(app.heading('1 page')).toBeVisible();
  await app.tap('Export');
  await expect(app.heading('Export scan')).toBeVisible();
  expect(await app.text('Page deleted').count()).toBe(0);
  await page.waitForTimeout(1000);

  await app.open('/scan-document');
  await expect(app.heading('1 page')).toBeVisible();
  await app.tap('Export');
  await app.option('Images').click();
  const { bytes } = await app.download('Save to files');
  const { width, height, format } = await sharp(bytes).metadata();
  expect(format).toBe('jpeg');
  expect(width / height).toBeCloseTo(594 / 420, 1);
  await expect(app.heading('Export scan')).toHaveCount(0);
});

test("a scan's text opens for editing", async ({ app }) => {
  await app.open('/scan-document');
  await app.pick('From photos', asFile(await photoOf([LINES[0]], { seed: 5, background: 'dark' })));
  await app.tap('Export');
  await app.option('Text').click();
  await app.tap('Recognise text');
  await expect(app.field('Recognised text')).toHaveValue(LINES[0], { timeout: 120_000 });
});

test.describe('without the camera', () => {
  test.use({ permissions: [] });

  test('the scanner explains, and offers photos', async ({ app }) => {
    await app.open('/scan-document');
    await expect(app.heading('Camera access is off')).toBeVisible();
    await expect(app.button('From photos')).toBeVisible();
  });
});
