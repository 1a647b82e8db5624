import { execFileSync } from 'node:child_process';
import { createDecipheriv, pbkdf2Sync } from 'node:crypto';
import { expect, test } from '../support/app';
import {
  choiceIn,
  exportFile,
  openEditor,
  statusOf,
  storedText,
  zbarReads,
} from '../support/editors';

const NOTE = 'Safe behind the piano: 41-17-83 🎹';
const NEW_NOTE = 'Safe behind the piano: 09-62-55 🎹';
const PASSPHRASE = 'café otter lantern ';
const SECRETS = /piano|otter|guess/;

/** Opens a `QE1:` payload from the documented format alone. */
function opened(payload) {
  const bytes = Buffer.from(payload.slice('QE1:'.length), 'base64');
  const key = pbkdf2Sync(PASSPHRASE, bytes.subarray(0, 16), 100_000, 32, 'sha256');
  const decipher = createDecipheriv('aes-256-gcm', key, bytes.subarray(16, 28));
  decipher.setAuthTag(bytes.subarray(-16));
  return Buffer.concat([decipher.update(bytes.subarray(28, -16)), decipher.final()]).toString();
}

function printed({ path }) {
  execFileSync('pdftoppm', ['-png', '-singlefile', '-scale-to', '600', path, path]);
  return { path: `${path}.png` };
}

test('an enthusiast encrypts, exports, scans and re-edits a code, and no plaintext is kept', async ({
  app,
  page,
}) => {
  const logged = [];
  page.on('console', (message) => logged.push(message.text()));

  await test.step('a code that was saved in the clear is encrypted', async () => {
    await openEditor(app, 'QR code');
    await app.option('Text').click();
    await app.field('Text').fill(NOTE);
    await app.tap('Save');
    await app.tap(NOTE);
    await app.tap('Edit');
    await app.toggle('Encrypt').click();
    await expect(app.field('Passphrase')).toBeFocused();
    await app.field('Passphrase').fill(PASSPHRASE);
    await app.field('Repeat passphrase').fill(PASSPHRASE.trim());
    await app.tap('Save');
    await expect(statusOf(page)).toContainText('The two passphrases differ');
    await app.field('Repeat passphrase').fill(PASSPHRASE.normalize('NFD'));
    await expect(statusOf(page)).toContainText('stand-in');
  });

  const png = await exportFile(app, 'PNG');
  const sealed = zbarReads(png);
  expect([png.name, opened(sealed)]).toEqual(['Encrypted code.png', NOTE]);
  await app.tap('Save');

  await test.step('restyling needs no passphrase, and keeps the payload', async () => {
    await app.tap('Edit');
    await app.option('Style').click();
    await choiceIn(page, 'Foreground', 'Blue').click();
    expect(zbarReads(printed(await exportFile(app, 'PDF')))).toBe(sealed);
  });

  const resealed = await test.step('new content gets a new salt and IV', async () => {
    await app.option('Content').click();
    await app.field('Passphrase').fill('a wrong guess');
    await app.tap('Unlock');
    await expect(app.text('Cannot decrypt – check passphrase')).toBeVisible();
    await app.field('Passphrase').fill(PASSPHRASE);
    await app.field('Passphrase').press('Enter');
    await expect(app.field('Text')).toHaveValue(NOTE);
    await app.field('Text').fill(NEW_NOTE);
    const file = await exportFile(app, 'PNG');
    expect(zbarReads(file).slice(0, 24)).not.toBe(sealed.slice(0, 24));
    expect(opened(zbarReads(file))).toBe(NEW_NOTE);
    await app.tap('Save');
    await expect(app.heading('QR Editor')).toBeHidden();
    expect(await storedText(page)).toContain(zbarReads(file));
    expect(await storedText(page)).not.toMatch(SECRETS);
    return file;
  });

  await test.step('the picture is scanned and decrypted', async () => {
    await app.open();
    await app.pick('From image', resealed.path);
    await app.field('Passphrase').fill(PASSPHRASE);
    await app.tap('Decrypt');
    await expect(app.text(NEW_NOTE)).toBeVisible();
    await app.tap('Save to Library');
    await app.tap('Edit as new code');
    await expect(app.button('Unlock')).toBeVisible();
  });

  await test.step('nothing stored, logged or backed up gives it away', async () => {
    await app.open('/settings');
    const backup = (await app.download('Back up everything')).bytes.toString();
    expect(backup).toContain(zbarReads(resealed));
    expect([await storedText(page), backup, ...logged].join('\n')).not.toMatch(SECRETS);
  });
});
