import { codePng, deskWith } from '../support/codePictures';
import { test, expect } from './support/app';
import { storedText } from './support/editors';

const LINK = 'https://example.com/menu?table=4';
const EAN = '4006381333931';

const asFile = async (png) => ({ name: 'picture.png', mimeType: 'image/png', buffer: await png });

async function scanImage(app, png) {
  await app.pick('From image', await asFile(png));
  await expect(app.heading('Scan Result')).toBeVisible({ timeout: 60_000 });
}

const clipboardOf = (page) => page.evaluate(() => navigator.clipboard.readText());

/** Links are noted instead of opened, so that nothing leaves the app's address. */
async function noteOpenedLinks(page) {
  await page.addInitScript(() => {
    window.openedLinks = [];
    window.open = (link) => window.openedLinks.push(link);
  });
  return () => page.evaluate(() => window.openedLinks);
}

async function severalCodes() {
  const desk = await deskWith(700, 1000, [
    { input: await codePng('qr', LINK, { scale: 4 }), left: 40, top: 40 },
    { input: await codePng('ean13', EAN, { scale: 4 }), left: 150, top: 520 },
  ]);
  return desk.png().toBuffer();
}

test('acceptance check 5: an encrypted QR refuses a wrong passphrase and opens with the right one', async ({
  app,
  page,
}) => {
  const secret = 'Locker 14, code 8801';
  await app.open('/create');
  await app.tap('QR code');
  await app.option('Text').click();
  await page.getByRole('textbox', { name: 'Text', exact: true }).fill(secret);
  await app.toggle('Encrypt').click();
  await app.field('Passphrase').fill('secret1');
  await app.field('Repeat passphrase').fill('secret1');
  await app.tap('Export');
  const exported = await app.download('Save to files');

  await app.open();
  await scanImage(app, exported.bytes);
  await expect(page.getByText(secret)).toHaveCount(0);
  await app.field('Passphrase').fill('wrong1');
  await app.tap('Decrypt');
  await expect(app.text('Cannot decrypt – check passphrase')).toBeVisible();
  await app.field('Passphrase').fill('secret1');
  await app.field('Passphrase').press('Enter');
  await expect(app.text(secret)).toBeVisible();

  await app.tap('Save to Library');
  await expect(app.text('Saved to the Library')).toBeVisible();
  const stored = await storedText(page);
  expect(stored).toContain('QE1:');
  expect(stored).not.toMatch(/Locker 14|secret1|wrong1/);

  await app.tap('Lock again');
  await expect(app.field('Passphrase')).toHaveValue('');
  await expect(page.getByText(secret)).toHaveCount(0);
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('acceptance check 10: the Scanner explains, and From image still works', async ({ app }) => {
    await app.open();
    await expect(app.heading('Camera access is off')).toBeVisible();
    await expect(app.text('The camera is used only to read codes')).toBeVisible();
    await expect(app.button('Open Settings')).toBeVisible();
    await scanImage(app, codePng('qr', LINK));
    await expect(app.text(LINK)).toBeVisible();
  });
});

test('a live scan opens its result once, frees the camera, and opens no link unasked', async ({
  app,
  page,
}) => {
  const openedLinks = await noteOpenedLinks(page);
  await app.showCamera(await codePng('qr', LINK));
  await app.open();
  await expect(app.heading('Scan Result')).toBeVisible();
  await expect(app.text(LINK)).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
  expect(await openedLinks()).toEqual([]);
  await app.tap('Open link');
  expect(await openedLinks()).toEqual([LINK]);
  await app.tap('Copy');
  await expect.poll(() => clipboardOf(page)).toBe(LINK);

  await app.tap('Close');
  await expect(app.text('Already scanned')).toBeVisible();
  await expect(app.heading('Scan Result')).toHaveCount(0);
});

test('the camera reads Code 39 as it is written, not as its extended form', async ({ app }) => {
  await app.showCamera(await codePng('code39', 'A+B/C', { scale: 2 }));
  await app.open();
  await expect(app.text('A+B/C')).toBeVisible();
});

test('keep scanning counts each code once, and lists and saves them', async ({ app, page }) => {
  await app.open();
  await app.toggle('Keep scanning').click();
  await app.tab('Create');
  await app.showCamera(await severalCodes(), { width: 700 });
  await app.tab('Scan');
  await expect(app.text('Already scanned')).toBeVisible();
  await app.tap('2 codes');
  await app.tap('Copy all');
  await expect.poll(async () => (await clipboardOf(page)).split('\n').sort()).toEqual([EAN, LINK]);
  await app.tap('Save all');
  await expect(app.text('Saved to the Library')).toBeVisible();
  await app.tap(EAN);
  await expect(app.button('Show in Library')).toBeVisible();
});

test('several codes in an image are boxed and listed for the user to choose', async ({ app }) => {
  await app.open();
  await app.pick('From image', await asFile(severalCodes()));
  await expect(app.heading('2 codes found')).toBeVisible({ timeout: 60_000 });
  const boxOf = (number) => app.button(`Code ${number} in the picture`).boundingBox();
  const [upper, lower] = [await boxOf(1), await boxOf(2)];
  expect(upper.y + upper.height).toBeLessThan(lower.y);

  await app.tap('Code 1 in the picture');
  await expect(app.button('Open link')).toBeVisible();
  await expect(app.button('Add to inventory')).toHaveCount(0);
  await app.tap('Close');
  await app.tap(EAN);
  await app.tap('Add to inventory');
  await expect(app.text('New item, quantity 1')).toBeVisible();
  await app.tap('Edit as new code');
  await expect(app.field('Value')).toHaveValue(EAN);
});

test('an image with no code says so, and a closer look finds a code that was too small', async ({
  app,
}) => {
  await app.open();
  await app.pick('From image', await asFile((await deskWith(300, 200, [])).png().toBuffer()));
  await expect(app.heading('No code found')).toBeVisible({ timeout: 60_000 });

  const desk = await deskWith(2400, 600, [
    { input: await codePng('qr', 'Large', { scale: 8 }), left: 40, top: 20 },
    { input: await codePng('qr', 'Tiny', { scale: 1 }), left: 2000, top: 300 },
  ]);
  await app.pick('Change image', await asFile(desk.png().toBuffer()));
  await expect(app.heading('Scan Result')).toBeVisible({ timeout: 60_000 });
  await app.tap('Look for more codes');
  await expect(app.heading('2 codes found')).toBeVisible({ timeout: 60_000 });
  await expect(app.button('Tiny')).toBeVisible();
});

test('with auto-open on, a plain link opens and a disguised one asks first', async ({
  app,
  page,
}) => {
  const openedLinks = await noteOpenedLinks(page);
  await app.open('/settings');
  await app.toggle('Auto-open URLs').click();
  await app.tap('Back');
  await scanImage(app, codePng('qr', LINK));
  expect(await openedLinks()).toEqual([LINK]);
  await app.tap('Close');

  const disguised = 'https://bank.example@example.com/login';
  await scanImage(app, codePng('qr', disguised));
  await expect(app.text('This link opens example.com.')).toBeVisible();
  await app.tap('Open link');
  await expect(app.text('Open this link?')).toBeVisible();
  expect(await openedLinks()).toEqual([LINK]);
  await app.tap('Open anyway');
  await expect.poll(openedLinks).toEqual([LINK, disguised]);
});

test('Wi-Fi hides its password, a contact saves as a card, and a damaged code says so', async ({
  app,
  page,
}) => {
  await app.open();
  await scanImage(app, codePng('qr', 'WIFI:T:WPA;S:Corner Cafe;P:flat\\;white;;'));
  await expect(page.getByText('white')).toHaveCount(0);
  await app.tap('Copy password');
  await expect.poll(() => clipboardOf(page)).toBe('flat;white');
  await app.tap('Show password');
  await expect(app.text('flat;white')).toBeVisible();
  await app.tap('Close');

  await scanImage(app, codePng('qr', 'MECARD:N:Sample,Eli;TEL:+12025550106;;'));
  const card = await app.download('Share contact card');
  expect(card.name).toBe('Eli Sample.vcf');
  expect(card.bytes.toString()).toContain('FN:Eli Sample\r\nTEL:+12025550106');
  await app.tap('Close');

  await scanImage(app, codePng('qr', 'QE1:AAAA'));
  await expect(app.text('This code is damaged')).toBeVisible();
  await expect(app.button('Decrypt')).toHaveCount(0);
});
