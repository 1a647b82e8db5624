import { execFileSync } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import sharp from 'sharp';
import { expect } from './app';

/** The app ignores a touch that follows a tap on the same spot too closely. */
export const outwaitDoubleTap = () => sleep(400);

export const middleOf = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
export const boxOf = (page, testId) => page.getByTestId(testId).boundingBox();
export const roughly = (value) => expect.closeTo(value, -0.6);

export async function drag(page, testId, [dx, dy], whileHeld) {
  await outwaitDoubleTap();
  const [x, y] = middleOf(await boxOf(page, testId));
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + dx, y + dy, { steps: 4 });
  await whileHeld?.();
  await page.mouse.up();
}

export async function selectLayer(app, name) {
  await outwaitDoubleTap();
  await app.tap('Layers');
  await app.option(name).click();
  await app.tap('Close panel');
}

export async function layerNames(app, page) {
  await outwaitDoubleTap();
  await app.tap('Layers');
  await page.getByRole('radio').first().waitFor();
  const names = await page
    .getByRole('radio')
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  await app.tap('Close panel');
  return names;
}

export async function typeText(app, text) {
  await app.field('Text').fill(text);
  await app.tap('Close panel');
}

export async function addSticker(app, search, name) {
  await app.tap('Sticker');
  await app.field('Search stickers').fill(search);
  await app.tap(name);
}

export async function finishCode(app, field, value) {
  await app.field(field).fill(value);
  await app.tap('Done');
  await expect(app.field(field)).toBeHidden();
}

export async function startBlank(app) {
  await app.open('/create');
  await app.tap('Design');
  await app.tap('Square');
}

export async function exportAs(app, format) {
  await app.option(format).click();
  await outwaitDoubleTap();
  return app.download('Save to files');
}

/** What zbar reads in an exported file, or in each frame of a GIF. */
export async function readCodes({ path, bytes }) {
  const read = (input) =>
    execFileSync('zbarimg', ['-q', '--raw', '--nodbus', '-'], { input }).toString().trim();
  if (path.endsWith('.pdf'))
    return [read(execFileSync('pdftoppm', ['-png', '-scale-to', '1024', path]))];
  const { pages = 1 } = await sharp(bytes).metadata();
  const frames = Array.from({ length: pages }, (_, page) =>
    sharp(bytes, { page }).png().toBuffer(),
  );
  return (await Promise.all(frames)).map(read);
}
