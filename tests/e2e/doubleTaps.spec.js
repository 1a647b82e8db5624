import { expect, test } from './support/app';
import { openEditor } from './support/editors';

const LINK = 'https://example.com/menu';

/** A finger's two taps are far enough apart for the next screen to come under it. */
async function doubleTap(page, control) {
  await control.hover();
  const { x, y, width, height } = await control.boundingBox();
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(150);
  await page.mouse.click(x + width / 2, y + height / 2);
}

test('the second tap of a double tap does not press what the first one opened', async ({
  app,
  page,
}) => {
  const downloads = [];
  page.on('download', (download) => downloads.push(download.suggestedFilename()));
  await openEditor(app, 'QR code');
  await app.field('Web address').fill(LINK);

  await test.step('Export lies where the next screen has Save to files', async () => {
    await doubleTap(page, app.button('Export'));
    await expect(app.text('Scans')).toBeVisible();
    await doubleTap(page, app.button('Close'));
    await expect(app.heading('QR Editor')).toBeVisible();
    await expect(app.heading('Discard changes?')).toBeHidden();
  });

  await test.step('Save lies over the tab bar', async () => {
    await doubleTap(page, app.button('Save'));
    await expect(app.text('1 code')).toBeVisible();
    await app.tap(LINK);
  });

  await test.step("a sheet's backdrop closes it", async () => {
    await doubleTap(page, app.button('Folder, Unfiled'));
    await expect(app.heading('Move to folder')).toBeVisible();
  });
  expect(downloads).toEqual([]);
});
