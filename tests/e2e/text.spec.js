const { printPage } = require('../support/printedPage');
const { test, expect } = require('./support/app');

const SIZE = { width: 640, height: 260 };
const NOTICE =
  'The harbour office opens at seven every morning, and the first ferry leaves twenty minutes later.';
const WAIT = { timeout: 90_000 };

const photoOf = async (name, items) => ({
  name,
  mimeType: 'image/png',
  buffer: await printPage(items, SIZE),
});

const notice = () =>
  photoOf('notice.png', [
    { text: NOTICE, left: 30, top: 30, width: 560 },
    { text: 'Book at www.example.com', left: 30, top: 200 },
  ]);

async function openRecognise(app) {
  await app.open();
  await app.tab('PDF');
  await app.tap('Recognise text');
  await expect(app.text('Printed Latin script')).toBeVisible();
}

const selectedText = (field) =>
  field.evaluate((input) => input.value.slice(input.selectionStart, input.selectionEnd));

test('photos are read, corrected and kept as a note that can be found, edited and deleted', async ({
  app,
  page,
}) => {
  await openRecognise(app);
  const second = await photoOf('menu.png', [{ text: 'Café crème 3,20 €', left: 30, top: 30 }]);
  await app.pick('Choose photos', [await notice(), second]);
  const text = app.field('Recognised text');
  await expect(text).toHaveValue(`${NOTICE}\n\nBook at www.example.com\n\nCafé crème 3,20 €`, WAIT);

  const picture = page.getByRole('img', { name: 'The picture, with a box on each line' }).first();
  const scale = (await picture.boundingBox()).width / SIZE.width;
  await picture.click({ position: { x: 150 * scale, y: 212 * scale } });
  expect(await selectedText(text)).toBe('Book at www.example.com');
  await page.keyboard.type('Pay the skipper');

  await app.toggle('Keep line breaks').click();
  await expect(text).toHaveValue(/^The harbour.*\n.*morning[^]*Pay the skipper/);
  await app.tap('Back');
  await app.tap('Keep editing');
  await app.tap('Save as note');
  await expect(app.text('Saved as a note')).toBeVisible();
  const saved = await text.inputValue();

  await app.open();
  await app.tab('Library');
  await app.option('Notes').click();
  await page.getByPlaceholder(/search/i).fill('skipper cafe');
  await app.tap(saved.split('\n')[0]);
  await expect(app.field('Note text')).toHaveValue(saved);
  await app.field('Note text').fill('Skipper and café');
  await app.tap('Save');
  await expect(app.button('Saved')).toBeDisabled();
  await app.tap('Back');

  await app.tap('Skipper and café');
  await app.tap('Delete note');
  await expect(app.text('No notes yet')).toBeVisible();
  await app.tap('Undo');
  await expect(app.button('Skipper and café')).toBeVisible();
});

test('a link in a photo from the camera becomes a QR code', async ({ app }) => {
  await openRecognise(app);
  await app.pick('Take photo', [await notice()]);
  await app.button('1 link').click(WAIT);
  await app.tap('Make QR code: www.example.com');
  await expect(app.field('Web address')).toHaveValue('https://www.example.com');
});

test('a cancelled reading can be tried again, and a blank picture has no text', async ({ app }) => {
  await openRecognise(app);
  await app.pick('Choose photos', await Promise.all([1, 2, 3].map((n) => photoOf(`${n}.png`, []))));
  await expect(app.text(/Page 1 of 3/)).toBeVisible();
  await app.tap('Cancel');
  await app.button('Try again').click(WAIT);
  await expect(app.heading('No text found')).toBeVisible(WAIT);
});
