import { expect, test } from './support/app';
import { choiceIn, exportFile, openEditor, previewOf, statusOf } from './support/editors';

async function chooseFormat(app, page, format) {
  await page.getByRole('button', { name: /^Format/ }).click();
  await app.option(format).click();
}

test('acceptance check 3: EAN-13 gains its check digit', async ({ app, page }) => {
  await openEditor(app, 'Barcode');
  await chooseFormat(app, page, 'EAN-13');
  await app.field('Value').fill('4006381333932');
  await expect(app.text('The check digit should be 1, not 2')).toBeVisible();
  await app.field('Value').fill('400638133393');
  await expect(statusOf(page)).toContainText('Scans');
  await expect(statusOf(page)).toContainText('4006381333931');

  await app.tap('Save');
  await expect(app.heading('Library')).toBeVisible();
  await expect(app.button('4006381333931')).toBeVisible();
});

test('acceptance check 4: lowercase Code 39 is refused', async ({ app, page }) => {
  await openEditor(app, 'Barcode');
  await chooseFormat(app, page, 'Code 39');
  await app.field('Value').fill('abc');
  await expect(page.getByRole('alert')).toContainText('Code 39 has no lowercase letters');
  await expect(app.button('Export')).toBeDisabled();
  await expect(app.button('Save')).toBeDisabled();

  await chooseFormat(app, page, 'Code 128');
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(app.button('Export')).toBeEnabled();
});

test('every format can be chosen, and scans', async ({ app, page }) => {
  const values = [
    ['EAN-8', '9638507', '96385074'],
    ['UPC-A', '0 36000-29145', '036000291452'],
    ['UPC-E', '0123456', '01234565'],
    ['Code 128', 'Box-2048'],
    ['Code 39', 'ASSET-42'],
    ['Code 93', 'Part 93'],
    ['ITF', '15400141288763'],
    ['Codabar', '40156', 'A40156A'],
    ['Data Matrix', 'Чай'],
    ['PDF417', '茶'],
    ['Aztec', 'Seat 14C'],
  ];
  await openEditor(app, 'Barcode');
  for (const [format, typed, encoded = typed] of values) {
    await chooseFormat(app, page, format);
    await app.field('Value').fill(typed);
    await expect(statusOf(page)).toContainText(new RegExp(`Scans${encoded}$`));
  }

  await app.field('Value').fill('é'.repeat(1500));
  await expect(page.getByRole('alert')).toContainText('Too long: 3000 bytes');
  await expect(app.button('Export')).toBeDisabled();
});

test('colours and printed text reach the export', async ({ app, page }) => {
  await openEditor(app, 'Barcode');
  await app.field('Value').fill('400638133393');
  await choiceIn(page, 'Bar colour', 'Navy').click();
  await choiceIn(page, 'Background', 'Cream').click();
  await expect(statusOf(page)).toContainText('Scans');
  const withText = (await exportFile(app, 'SVG')).bytes.toString();
  expect(withText).toMatch(/#FFF6DE[^]*#1E2A5A/i);

  await app.toggle('Show the value as text').click();
  await expect(previewOf(app)).toHaveAttribute('viewBox', '0 0 117 68');
  expect((await exportFile(app, 'SVG')).bytes.length).toBeLessThan(withText.length / 2);
});
