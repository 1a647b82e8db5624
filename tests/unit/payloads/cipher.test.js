import crypto from 'node:crypto';
import fc from 'fast-check';
import { sealedPlaceholder } from '../../../utils/payloads/sealed';

const keyOf = (passphrase, salt) => crypto.pbkdf2Sync(passphrase, salt, 100_000, 32, 'sha256');

function referenceEncrypt(text, passphrase) {
  const [salt, iv] = [crypto.randomBytes(16), crypto.randomBytes(12)];
  const cipher = crypto.createCipheriv('aes-256-gcm', keyOf(passphrase, salt), iv);
  const sealed = [cipher.update(text), cipher.final(), cipher.getAuthTag()];
  return `QE1:${Buffer.concat([salt, iv, ...sealed]).toString('base64')}`;
}

function referenceDecrypt(payload, passphrase) {
  const bytes = Buffer.from(payload.slice(4), 'base64');
  const key = keyOf(passphrase, bytes.subarray(0, 16));
  const decipher = crypto.createDecipheriv('aes-256-gcm', key, bytes.subarray(16, 28));
  decipher.setAuthTag(bytes.subarray(-16));
  return Buffer.concat([decipher.update(bytes.subarray(28, -16)), decipher.final()]).toString();
}

describe.each([
  ['the phone’s cipher', 'aesGcm.js'],
  ['the browser’s cipher', 'aesGcm.web.js'],
])('%s', (_, adapter) => {
  let encrypt;
  let decrypt;

  beforeAll(() => {
    jest.resetModules();
    jest.doMock('../../../services/cipher/aesGcm', () =>
      jest.requireActual(`../../../services/cipher/${adapter}`),
    );
    ({ encrypt, decrypt } = require('../../../services/cipher/cipher'));
  });

  test('agrees with node:crypto both ways', () =>
    fc.assert(
      fc.asyncProperty(
        fc.string({ unit: 'grapheme' }),
        fc.string({ minLength: 6 }),
        async (text, passphrase) => {
          expect(referenceDecrypt(await encrypt(text, passphrase), passphrase)).toBe(text);
          expect(await decrypt(referenceEncrypt(text, passphrase), passphrase)).toBe(text);
        },
      ),
      {
        numRuns: 8,
        examples: [
          ['', 'пароль 🍵'],
          ['\uFEFFЧай 茶', 'secret1'],
        ],
      },
    ));

  test('opens a payload made earlier', async () => {
    const payload =
      'QE1:AQEBAQEBAQEBAQEBAQEBAQICAgICAgICAgICAgvcLkMDjlbiQKE9XwCZOH7qRZX7tffCLfwxHWbNx9WoLGtm8Pu4Dw==';
    expect(await decrypt(`${payload}\n`, 'secret1')).toBe('https://example.com/vip');
  });

  test('uses a fresh salt and IV, and a placeholder is as long as the payload', async () => {
    const payloads = [await encrypt('Чай', 'secret1'), await encrypt('Чай', 'secret1')];
    const [first, second] = payloads.map((payload) => Buffer.from(payload.slice(4), 'base64'));
    expect(first.subarray(0, 16)).not.toEqual(second.subarray(0, 16));
    expect(first.subarray(16, 28)).not.toEqual(second.subarray(16, 28));
    expect(sealedPlaceholder('Чай')).toHaveLength(payloads[0].length);
  });

  test('normalises the passphrase but never trims it', async () => {
    const payload = await encrypt('text', 'cafe\u0301 1 ');
    expect(await decrypt(payload, 'caf\u00E9 1 ')).toBe('text');
    await expect(decrypt(payload, 'caf\u00E9 1')).rejects.toThrow(
      'Cannot decrypt – check passphrase',
    );
  });

  test('refuses a changed ciphertext', async () => {
    const bytes = Buffer.from((await encrypt('text', 'secret1')).slice(4), 'base64');
    bytes[29] ^= 1;
    await expect(decrypt(`QE1:${bytes.toString('base64')}`, 'secret1')).rejects.toMatchObject({
      code: 'wrong-passphrase',
    });
  });

  test.each(['12345', '🍵🍵🍵', 'e\u0301e\u0301e\u0301'])('refuses the passphrase %s', (short) =>
    expect(encrypt('text', short)).rejects.toThrow('needs at least 6 characters'),
  );

  test.each(['', 'not base64!', Buffer.alloc(43).toString('base64'), 'A'.repeat(61)])(
    'calls the body %j damaged',
    (body) => expect(decrypt(`QE1:${body}`, 'secret1')).rejects.toThrow('This code is damaged'),
  );
});
