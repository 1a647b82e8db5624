import { codePng } from '../../support/codePictures';
import { pagePhoto } from '../../support/pagePhotos';
import * as programs from '../../support/pdfPrograms';
import { expect, test } from '../support/app';
import { savedPdf } from '../support/pdfTools';

const COURSE = 'https://example.edu/biology/week-4';
const GROUP = 'example.org/study-group';
const PAGES = [
  ['Biology, week four', 'Plants turn light into sugar'],
  ['Questions for Friday', 'Why are leaves green?'],
];
const READING = { timeout: 120_000 };

async function photoOf(lines, index) {
  const content = lines
    .map(
      (line, row) =>
        `<text x="70" y="${200 + row * 200}" font-family="sans-serif" font-size="44">${line}</text>`,
    )
    .join('');
  const background = ['wood', 'tiles'][index];
  const { bytes } = await pagePhoto({ seed: 3 + index, background, content, shadow: 0.3 });
  return { name: `notes-${index}.jpg`, mimeType: 'image/jpeg', buffer: bytes };
}

test('a student scans a code, makes one, and turns photos of notes into a PDF and a note', async ({
  app,
  page,
}) => {
  await test.step("scans the code on the lecturer's slide", async () => {
    await app.showCamera(await codePng('qr', COURSE));
    await app.open();
    await expect(app.heading('Scan Result')).toBeVisible();
    await app.tap('Copy');
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(COURSE);
    await app.tap('Close');
  });

  await test.step('makes a code for the study group', async () => {
    await app.tab('Create');
    await app.tap('QR code');
    await app.field('Web address').fill(GROUP);
    await app.tap('Export');
    const { bytes } = await app.download('Save to files');
    expect(programs.zbarText(bytes)).toBe(`https://${GROUP}`);
  });

  await test.step('makes a searchable PDF of two pages, picked in the wrong order', async () => {
    await app.open('/pdf');
    await app.tap('Scan document');
    await app.pick('From photos', (await Promise.all(PAGES.map(photoOf))).reverse());
    await app.tap('Move page 2 up');
    await app.option('B&W').click();
    await app.tap('Export');
    await app.field('Name').fill('Biology 4');
    await app.tap('Create PDF');
    await app.button('Save to files').waitFor(READING);
    const path = await savedPdf(app);
    expect(programs.popplerText(path)).toEqual(PAGES.map((lines) => lines.join(' ')));
    expect(programs.popplerSizes(path)).toEqual(PAGES.map(() => [595, 842]));
  });

  await test.step('adds to the text and keeps it as a note', async () => {
    await app.tap('Back');
    await app.tap('Export');
    await app.option('Text').click();
    await app.tap('Recognise text');
    const text = app.field('Recognised text');
    await expect(text).toHaveValue(PAGES.flat().join('\n\n'), READING);
    await text.press('Control+End');
    await page.keyboard.type(' Ask about chlorophyll.');
    await app.tap('Save as note');
    await expect(app.text('Saved as a note')).toBeVisible();
  });

  await test.step('finds the note after a restart', async () => {
    await app.open('/library');
    await app.option('Notes').click();
    await page.getByPlaceholder(/search/i).fill('chlorophyll sugar');
    await app.tap('Biology, week four');
    await expect(app.field('Note text')).toHaveValue(/green\? Ask about chlorophyll\.$/);
  });
});
