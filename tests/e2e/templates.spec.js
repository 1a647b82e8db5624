import { execFileSync } from 'node:child_process';
import { expect, test } from './support/app';

const LINK = 'https://example.org/guest';

async function openGallery(app) {
  await app.open('/create');
  await app.tap('Template Gallery');
}

async function deleteOwnTemplate(app, name) {
  await openGallery(app);
  await app.option('My templates').click();
  await app.tap(name);
  await app.tap('Delete template');
}

async function startBlankDesign(app) {
  await app.open('/create');
  await app.tap('Design');
  await app.tap('Square');
}

async function exportedCode(app) {
  await app.tap('Export');
  const { path } = await app.download('Save to files');
  return execFileSync('zbarimg', ['-q', '--raw', '--nodbus', path]).toString().trim();
}

test('the gallery filters, plays a preview, and opens a template in the QR Editor', async ({
  app,
  page,
}) => {
  await openGallery(app);
  await app.option('Wi-Fi').click();
  await app.option('Static').click();
  await expect(app.button('Guest Wi-Fi')).toBeVisible();
  await expect(app.button('Free Wi-Fi, animated')).toBeHidden();
  await app.option('Animated').click();
  await expect(app.button('Guest Wi-Fi')).toBeHidden();

  await app.field('Search templates').fill('zebra');
  await app.tap('Show all templates');
  await app.tap('Free Wi-Fi, animated');
  const drawing = page.getByRole('img', { name: 'Preview of Free Wi-Fi' }).locator('svg');
  await drawing.locator('path').first().waitFor();
  const firstFrame = await drawing.innerHTML();
  await expect.poll(() => drawing.innerHTML()).not.toBe(firstFrame);

  await app.tap('Use in QR Editor');
  await app.field('Web address').fill(LINK);
  expect(await exportedCode(app)).toBe(LINK);
});

test('a poster has no code, so it opens only in the Designer', async ({ app }) => {
  await openGallery(app);
  await app.field('Search templates').fill('wet floor');
  await app.tap('Wet floor');
  await expect(app.button('Open in Designer')).toBeVisible();
  await expect(app.button('Use in QR Editor')).toBeHidden();
  await app.tap('Open in Designer');
  await app.tap('Layers');
  await expect(app.text('WET FLOOR')).toBeVisible();
});

test("the QR Editor's picker offers templates with a code, and keeps the content", async ({
  app,
}) => {
  await app.open('/create');
  await app.tap('QR code');
  await app.field('Web address').fill(LINK);
  await app.option('Template').click();
  await app.field('Search templates').fill('wet floor');
  await expect(app.heading('No templates match')).toBeVisible();
  await app.field('Search templates').fill('bakery');
  await app.tap('The Bakery');
  expect(await exportedCode(app)).toBe(LINK);
});

test("the user's own template is listed, and deleting it can be undone", async ({ app }) => {
  await openGallery(app);
  await app.option('My templates').click();
  await expect(app.heading('No templates of your own yet')).toBeVisible();
  await app.option('Wi-Fi').click();
  await app.tap('Guest Wi-Fi');
  await app.tap('Open in Designer');
  await app.tap('More actions');
  await app.tap('Save as Template');
  await app.field('Name').fill('Front desk');
  await app.tap('Save');
  await expect(app.text('Saved to your templates')).toBeVisible();

  await deleteOwnTemplate(app, 'Front desk');
  await expect(app.button('Front desk')).toBeHidden();
  await app.tap('Undo');
  await expect(app.button('Front desk')).toBeVisible();
  await app.tap('Front desk');
  await app.tap('Use in QR Editor');
  await app.field('Web address').fill(LINK);
  await app.tap('Save');
  await expect(app.text('Saved to the Library')).toBeVisible();

  await deleteOwnTemplate(app, 'Front desk');
  await expect(app.text('1 code in the Library will be shown and exported')).toBeVisible();
  await app.tap('Delete');
  await expect(app.button('Front desk')).toBeHidden();
});

test('stickers load a pack at a time, are found by tag, and are remembered', async ({
  app,
  page,
}) => {
  const packs = [];
  page.on('request', (request) =>
    packs.push(...(request.url().match(/(?<=stickers\/)[a-z-]+(?=\..*bin$)/) ?? [])),
  );
  await startBlankDesign(app);
  expect(packs).toEqual([]);

  await app.tap('Sticker');
  await expect(app.button('Grinning face').locator('svg')).toBeVisible();
  expect(packs).toEqual(['manifest', 'emoji-smileys']);
  await app.option('Icons').click();
  await expect(app.button('Basket icon').locator('svg')).toBeVisible();
  expect(packs.slice(2)).toEqual(['icon-shopping']);

  await app.field('Search stickers').fill('qqq');
  await expect(app.heading('No stickers match')).toBeVisible();
  await app.field('Search stickers').fill('coffee');
  await app.tap('Hot beverage');
  await expect(app.field('Search stickers')).toBeHidden();

  await app.tap('Back');
  await app.tap('Design');
  await app.tap('Square');
  await app.tap('Sticker');
  await expect(app.option('Recent')).toBeChecked();
  await expect(app.button('Hot beverage')).toBeVisible();
});
