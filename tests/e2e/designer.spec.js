import sharp from 'sharp';
import { expect, test } from './support/app';
import { measureDrag, openCrowdedDesign, watchLayerRenders } from './support/crowdedDesign';
import {
  addSticker,
  boxOf,
  drag,
  exportAs,
  finishCode,
  layerNames,
  middleOf,
  outwaitDoubleTap,
  readCodes,
  roughly,
  selectLayer,
  startBlank,
  typeText,
} from './support/designer';

const LINK = 'https://example.org/menu?table=7';

test('a template is edited, survives a restart and scans in all five formats', async ({
  app,
  page,
}) => {
  await app.open('/create');
  await app.tap('Template Gallery');
  await app.field('Search templates').fill('Pizza & Pasta');
  await app.tap('Pizza & Pasta, animated');
  await app.tap('Open in Designer');

  await selectLayer(app, 'Pizza & Pasta');
  await app.tap('Edit');
  await typeText(app, 'Café Łódź');
  await selectLayer(app, 'QR code');
  await app.tap('Edit');
  await finishCode(app, 'Web address', LINK);
  await app.tap('Done');

  await addSticker(app, 'croissant', 'Croissant');
  const added = await boxOf(page, 'selection');
  await drag(page, 'handle-bottom-right', [-30, -30]);
  const scaled = await boxOf(page, 'selection');
  expect(scaled).toEqual({
    ...added,
    x: roughly(added.x),
    y: roughly(added.y),
    width: roughly(added.width - 30),
    height: roughly(added.height - 30),
  });

  const canvas = await boxOf(page, 'canvas');
  await drag(page, 'selection', [canvas.x + 25 - scaled.x, canvas.y + 25 - scaled.y]);
  const moved = await boxOf(page, 'selection');
  expect(Math.abs(moved.x - canvas.x - 25)).toBeLessThan(7);
  await drag(page, 'handle-turn', [-45, -15]);
  const turned = await boxOf(page, 'selection');
  expect(turned.width).toBeGreaterThan(moved.width * 1.2);
  await app.tap('Order');
  await app.tap('Backward');
  expect((await layerNames(app, page))[1]).toBe('Croissant');

  await app.tap('Undo');
  await app.tap('Undo');
  await expect.poll(() => boxOf(page, 'selection')).toEqual(moved);
  await app.tap('Redo');
  await app.tap('Redo');
  await app.tap('Back');
  await app.tap('Back');
  await app.tab('Library');
  await app.option('Designs').click();
  await expect(app.button('Pizza & Pasta').locator('img')).toBeAttached();

  await app.open('/library');
  await app.option('Designs').click();
  await app.tap('Pizza & Pasta');
  const names = await layerNames(app, page);
  expect([names[1], names.includes('Café Łódź')]).toEqual(['Croissant', true]);
  await selectLayer(app, 'Croissant');
  await expect.poll(() => boxOf(page, 'selection')).toEqual(turned);
  await expect(app.button('Scan check: Scans')).toBeVisible();

  await app.tap('Export');
  for (const format of ['PNG', 'JPEG', 'PDF', 'SVG']) {
    expect(await readCodes(await exportAs(app, format))).toEqual([LINK]);
  }
  const frames = await readCodes(await exportAs(app, 'GIF'));
  expect(frames.length).toBeGreaterThan(1);
  expect(new Set(frames)).toEqual(new Set([LINK]));
});

test('a design with no code has a custom size, a cropped photo and a motion', async ({
  app,
  page,
}) => {
  await app.open('/designer');
  await app.field('Width (px)').fill('12');
  await app.tap('Create');
  await expect(app.text('Enter a whole number from 64 to 4096.')).toBeVisible();
  await app.field('Width (px)').fill('540');
  await outwaitDoubleTap();
  await app.tap('Create');

  const red = { width: 300, height: 300, channels: 3, background: '#FF0000' };
  const buffer = await sharp({ create: red })
    .extend({ right: 300, background: '#0000FF' })
    .png()
    .toBuffer();
  await app.tap('Photo');
  await app.pick('Image', { name: 'halves.png', mimeType: 'image/png', buffer });
  await app.tap('Crop');
  await app.field('Crop frame').hover({ position: { x: 16, y: 16 } });
  await page.mouse.down();
  const frame = await app.field('Crop frame').boundingBox();
  await page.mouse.move(frame.x + frame.width * 0.6, frame.y + 16, { steps: 3 });
  await page.mouse.up();
  await app.tap('Apply crop');
  await app.tap('Done');

  await outwaitDoubleTap();
  await app.tap('Text');
  await typeText(app, 'Добро пожаловать');
  await app.tap('Motion');
  await app.option('Bounce').click();
  const look = () => page.getByTestId('canvas').innerHTML();
  await app.tap('Pause');
  const atRest = await look();
  await app.tap('Play');
  await expect.poll(look).not.toBe(atRest);
  await app.tap('Pause');
  await expect.poll(look).toBe(atRest);
  await expect(page.getByLabel(/Scan check/)).toBeHidden();

  await app.tap('Export');
  const { data, info } = await sharp((await exportAs(app, 'PNG')).bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const colorAt = (share) => [
    ...data.subarray((512 * info.width + Math.round(share * 512)) * 3).subarray(0, 3),
  ];
  expect([info.width, info.height]).toEqual([512, 1024]);
  expect([0.05, 0.35, 0.65].map(colorAt)).toEqual([
    [255, 255, 255],
    [0, 0, 255],
    [0, 0, 255],
  ]);
  expect((await sharp((await exportAs(app, 'GIF')).bytes).metadata()).pages).toBe(20);
});

test('a covered code is caught, and a saved template is reused without its payload', async ({
  app,
  page,
}) => {
  await startBlank(app);
  await app.tap('Code');
  await app.tap('QR code');
  await finishCode(app, 'Web address', LINK);
  await expect(app.button('Scan check: Scans')).toBeVisible();
  await app.tap('Done');

  await app.tap('Shape');
  await app.tap('Heart');
  const [[x, y], [toX, toY]] = [await boxOf(page, 'selection'), await boxOf(page, 'canvas')].map(
    middleOf,
  );
  await drag(page, 'selection', [toX - x + 3, toY - y - 3], () =>
    expect(page.getByTestId('guide')).toHaveCount(2),
  );
  expect(middleOf(await boxOf(page, 'selection'))).toEqual([roughly(toX), roughly(toY)]);
  await expect(app.button('Scan check: May not scan')).toBeVisible();
  await app.tap('Order');
  await app.tap('To back');
  await expect(app.button('Scan check: Scans')).toBeVisible();

  await app.tap('More actions');
  await app.tap('Save as Template');
  await app.field('Name').fill('Table seven');
  await app.tap('Save');
  await expect(app.text('Saved to your templates')).toBeVisible();

  await app.open('/templates');
  await app.field('Search templates').fill('Table seven');
  await app.tap('Table seven');
  await app.tap('Open in Designer');
  expect(await layerNames(app, page)).toEqual(['QR code', 'Heart']);
  await app.tap('Export');
  await app.tap('Export anyway');
  expect(await readCodes(await exportAs(app, 'PNG'))).toEqual(['https://example.com']);
});

test('a barcode layer follows its rules, and a design is duplicated, deleted and brought back', async ({
  app,
}) => {
  await startBlank(app);
  await app.tap('Code');
  await app.tap('Barcode');
  await app.field('Value').fill('café');
  await expect(app.button('Done')).toBeDisabled();
  await finishCode(app, 'Value', 'Box-7');
  await expect(app.button('Scan check: Scans')).toBeVisible();
  await app.tap('Back');

  await app.tab('Library');
  await app.option('Designs').click();
  await app.tap('Duplicate Untitled');
  await app.button('Delete Untitled copy').dispatchEvent('click');
  await expect(app.button('Untitled copy')).toBeHidden();
  await app.tap('Undo');
  await app.tap('Untitled copy');
  await app.tap('Export');
  expect(await readCodes(await exportAs(app, 'SVG'))).toEqual(['Box-7']);
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('two fingers scale and twist a layer in one undo step, or zoom the canvas', async ({
    app,
    page,
    context,
  }) => {
    await startBlank(app);
    await app.tap('Shape');
    await app.tap('Arrow');
    await expect(app.heading('Add a shape')).toBeHidden();
    await page.getByTestId('handle-bottom-right').hover({ force: true });
    const before = await boxOf(page, 'selection');
    const [x, y] = middleOf(before);
    const session = await context.newCDPSession(page);
    const touch = (type, reach) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: reach
          ? [-1, 1].map((side, id) => ({ id, x: x + side * reach[0], y: y + side * reach[1] }))
          : [],
      });
    async function pinch(...reaches) {
      await touch('touchStart', [30, 0]);
      for (const reach of reaches) await touch('touchMove', reach);
      await touch('touchEnd');
    }

    await pinch([35, 35], [0, 60]);
    await expect
      .poll(() => boxOf(page, 'selection'))
      .toMatchObject({ width: roughly(before.height * 2), height: roughly(before.width * 2) });
    await app.tap('Undo');
    await expect.poll(() => boxOf(page, 'selection')).toEqual(before);

    await app.tap('Done');
    await pinch([60, 0], [90, 0]);
    await expect(app.text('300%')).toBeVisible();
    await app.tap('Show the whole canvas');
    await page.touchscreen.tap(x, y);
    await expect.poll(() => boxOf(page, 'selection')).toEqual(before);
  });
});

test('dragging one of 100 layers renders no other', async ({ app, page }) => {
  await page.addInitScript(watchLayerRenders);
  await openCrowdedDesign(page, 100);
  expect((await measureDrag(page)).rendered).toEqual(['code']);
  await expect(app.button('Undo')).toBeEnabled();
});
