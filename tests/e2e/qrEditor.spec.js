import sharp from 'sharp';
import { expect, test } from './support/app';
import {
  choiceIn,
  exportFile,
  openEditor,
  previewOf,
  statusOf,
  zbarReads,
} from './support/editors';

const LINK = 'https://example.com/menu';

async function startLink(app) {
  await openEditor(app, 'QR code');
  await app.field('Web address').fill('example.com/menu');
}

test('acceptance check 2: a red URL QR is saved, exported and scanned again', async ({
  app,
  page,
}) => {
  await startLink(app);
  await app.option('Style').click();
  await choiceIn(page, 'Foreground', 'Red').click();
  await expect(statusOf(page)).toContainText('Scans');
  await app.tap('Save');

  await expect(app.heading('Library')).toBeVisible();
  await app.tap(LINK);
  const png = await exportFile(app);
  const { channels } = await sharp(png.bytes).stats();
  expect(channels.slice(0, 3).map(({ min }) => min)).toEqual([0xe1, 0x1d, 0x2e]);

  await app.open('/');
  await app.pick('From image', png.path);
  await expect(app.heading('Scan Result')).toBeVisible();
  await expect(app.text(LINK)).toBeVisible();
});

test('each content type has a form whose code holds what was typed', async ({ app, page }) => {
  const forms = [
    ['Text', { Text: 'Чай 茶 🍵' }, 'Чай 茶 🍵'],
    ['Wi-Fi', { 'Network name': 'Shop;1', Password: 'pa:ss word' }, 'S:Shop\\;1;P:pa\\:ss word;'],
    ['Contact', { Name: 'Ada King', Phone: '555 0100', 'Phone 2': '555 0101' }, '555 0101'],
    ['Email', { To: 'ada@example.com', Subject: 'C++' }, 'ada@example.com?subject=C%2B%2B'],
    ['Phone', { 'Phone number': '+1 202 555 0100' }, 'tel:+12025550100'],
    ['SMS', { 'Phone number': '5550100', Message: '50% off' }, 'SMSTO:5550100:50% off'],
    ['Location', { Latitude: '-33,8568', Longitude: '151.2153' }, 'geo:-33.8568,151.2153'],
  ];
  await startLink(app);
  for (const [type, fields, payload] of forms) {
    await app.option(type).click();
    await app.tap('Save');
    await expect(statusOf(page)).toContainText('Not ready');
    for (const [label, text] of Object.entries(fields)) await app.field(label).fill(text);
    await expect(statusOf(page)).toContainText('Scans');
    expect(zbarReads(await exportFile(app))).toContain(payload);
  }
  await app.option('URL').click();
  await expect(app.field('Web address')).toHaveValue('example.com/menu');

  await app.tap('Back');
  await app.tap('Keep editing');
  await expect(statusOf(page)).toContainText(LINK);
});

test('every style option changes the code, and the scan check judges it', async ({ app, page }) => {
  await startLink(app);
  await app.option('Style').click();
  await expect(statusOf(page)).toContainText('Scans');

  async function restyle(change, verdict = 'Scans') {
    const before = await previewOf(app).innerHTML();
    await change();
    await expect.poll(() => previewOf(app).innerHTML()).not.toBe(before);
    await expect(statusOf(page)).toContainText(verdict);
  }
  const choose = (group, name, verdict) =>
    restyle(() => choiceIn(page, group, name).click(), verdict);
  const slide = (label, share, verdict) =>
    restyle(async () => {
      const { width } = await app.field(label).boundingBox();
      await app.field(label).click({ position: { x: width * share, y: 22 } });
    }, verdict);

  for (const shape of ['Rounded', 'Dot', 'Fluid', 'Leaf', 'Diamond', 'Columns', 'Rows', 'Square']) {
    await choose('Module shape', shape);
  }
  await choose('Eye shape', 'Leaf', 'leaf eyes');
  await choose('Eye shape', 'Circle', 'circle eyes');
  for (const shape of ['Square', 'Drop', 'Gem', 'Rounded']) await choose('Eye shape', shape);

  await choose('Foreground', 'Yellow', 'May not scan');
  await choose('Background', 'Black', 'light code on a dark background');
  await choose('Foreground', 'Navy', 'too little contrast');
  await choose('Background', 'Cream');
  await restyle(() => app.option('Gradient').click());
  await choose('Ready-made gradients', 'Dusk');
  await choose('End', 'Yellow', 'gradient’s end');
  await choose('End', 'Green');
  await choose('Start', 'Blue');
  await slide('Angle', 0.5);
  await restyle(() => app.toggle('Separate eye colour').click());
  await choose('Eye colour', 'Brown');
  await slide('Margin', 0.1, 'margin is under 4');
  await slide('Margin', 0.6);
  for (const level of ['H', 'Q', 'L']) await choose('Error correction', level);

  const logo = sharp({ create: { width: 120, height: 60, channels: 3, background: '#E11D2E' } });
  const file = { name: 'logo.png', mimeType: 'image/png', buffer: await logo.png().toBuffer() };
  await restyle(() => app.pick('Add a logo', file));
  await expect(app.option('H')).toBeChecked();
  expect(zbarReads(await exportFile(app))).toBe(LINK);
  await restyle(() => app.tap('Remove logo'));
  await expect(app.option('L')).toBeChecked();

  await restyle(() => app.toggle('Transparent background').click());
  expect((await sharp((await exportFile(app)).bytes).stats()).isOpaque).toBe(false);
});

test('an option that is switched on and off again is not a change', async ({ app }) => {
  await openEditor(app, 'QR code');
  await app.option('Style').click();
  await app.option('Gradient').click();
  await app.option('Solid').click();
  await app.tap('Back');
  await expect(app.heading('QR Editor')).toBeHidden();
});

test('text that is too long is refused, with the level that fits', async ({ app, page }) => {
  await openEditor(app, 'QR code');
  await app.option('Text').click();
  await app.field('Text').fill('x'.repeat(2500));
  await expect(statusOf(page)).toContainText('level M holds 2331');
  await expect(app.button('Save')).toBeDisabled();
  await app.tap('Use level L');
  await expect(statusOf(page)).toContainText('Scans');
  await expect(app.button('Save')).toBeEnabled();
});

test('a template holds the content through Export, Save and the Designer', async ({
  app,
  page,
}) => {
  await startLink(app);
  await app.option('Template').click();
  await page.getByRole('button', { name: /^Pizza & Pasta/ }).click();
  await expect(statusOf(page)).toContainText('Scans');
  const poster = await exportFile(app, 'PNG');
  const { width, height } = await sharp(poster.bytes).metadata();
  expect([zbarReads(poster), height > width]).toEqual([LINK, true]);
  await app.tap('Save');

  await app.tap(LINK);
  await app.tap('Edit');
  await app.option('Template').click();
  await expect(app.heading('Pizza & Pasta')).toBeVisible();
  await app.tap('Open in Designer');
  await expect(page).toHaveURL(/designer/);
  expect(zbarReads(await exportFile(app, 'PNG'))).toBe(LINK);
});
