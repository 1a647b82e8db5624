import sharp from 'sharp';
import { expect, test } from './support/app';
import { choiceIn, openEditor, previewOf } from './support/editors';

const HALVES = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="200">
  <rect width="400" height="200" fill="#1E90FF"/><rect width="100" height="200" fill="#7A1F3D"/></svg>`;

test('a colour is read from an image, kept, and offered in colour fields', async ({
  app,
  page,
}) => {
  await app.open('/more');
  await app.tap('Colour Picker');
  await expect(app.heading('Your palette is empty')).toBeVisible();
  const buffer = await sharp(Buffer.from(HALVES)).png().toBuffer();
  await app.pick('Pick an image', { name: 'halves.png', mimeType: 'image/png', buffer });
  await expect(app.text('#1E90FF')).toBeVisible();

  const { x, y, width } = await app.field('Picture to pick colours from').boundingBox();
  await page.mouse.click(x + 20, y + 20);
  await expect(app.text('122, 31, 61')).toBeVisible();
  await page.mouse.down();
  await page.mouse.move(x + width + 10, y + 60, { steps: 4 });
  await expect(app.text('30, 144, 255')).toBeVisible();
  await page.mouse.move(x + 30, y + 90, { steps: 4 });
  await page.mouse.up();
  await expect(app.text('#7A1F3D')).toBeVisible();

  await app.tap('Copy RGB');
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(clipboard).toBe('rgb(122, 31, 61)');
  await app.tap('Save to palette');
  await expect(app.text('Saved to the palette')).toBeVisible();

  await openEditor(app, 'QR code');
  await app.option('Style').click();
  await expect(choiceIn(page, 'Background', '#7A1F3D')).toBeVisible();
  await choiceIn(page, 'Foreground', '#7A1F3D').click();
  await expect(previewOf(app).locator('[fill="#7A1F3D"]')).toBeVisible();
});

test('a palette colour is mixed, named, deleted and brought back', async ({ app }) => {
  await app.open('/more');
  await app.tap('Colour Picker');
  await app.tap('Add a colour');
  await app.field('Hex colour').fill('#12');
  await expect(app.button('Add to palette')).toBeDisabled();
  await app.field('Shade').click({ position: { x: 200, y: 60 } });
  await expect(app.field('Hex colour')).toHaveValue(/^#[0-9A-F]{6}$/);
  const shade = await app.field('Hex colour').inputValue();
  await app.field('Hue').click({ position: { x: 60, y: 20 } });
  await expect(app.field('Hex colour')).not.toHaveValue(shade);
  await app.field('Hex colour').fill('0a6');
  await app.tap('Add to palette');

  await app.tap('Name #00AA66');
  await app.field('Name').fill('Brand green');
  await app.tap('Save');
  await app.tap('Delete Brand green');
  await expect(app.heading('Your palette is empty')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Copy Brand green')).toBeVisible();
});

test('any colour can be typed into a colour field', async ({ app, page }) => {
  await openEditor(app, 'Barcode');
  await choiceIn(page, 'Bar colour', 'Custom colour').click();
  await app.field('Hex colour').fill('123456');
  await app.tap('Done');
  await expect(choiceIn(page, 'Bar colour', 'Custom colour')).toBeChecked();
  await expect(previewOf(app).locator('[fill="#123456"]')).toBeVisible();
});
