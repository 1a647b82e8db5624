import { KEY_BYTES, KEY_ITERATIONS, TAG_BYTES } from '../../constants/encryption';
import { joinBytes } from '../../utils/payloads/bytes';
import { loadCrypto } from './cryptoLibrary';

const ALGORITHM = 'aes-256-gcm';

export async function deriveKey(secret, salt) {
  const { pbkdf2 } = await loadCrypto();
  return new Promise((resolve, reject) =>
    pbkdf2(secret, salt, KEY_ITERATIONS, KEY_BYTES, 'sha256', (error, key) =>
      error ? reject(error) : resolve(key),
    ),
  );
}

/** The ciphertext followed by its tag. */
export async function seal(key, iv, plain) {
  const cipher = (await loadCrypto()).createCipheriv(ALGORITHM, key, iv);
  return joinBytes(cipher.update(plain), cipher.final(), cipher.getAuthTag());
}

/** Throws when the tag does not match. */
export async function unseal(key, iv, sealed) {
  const decipher = (await loadCrypto()).createDecipheriv(ALGORITHM, key, iv);
  decipher.setAuthTag(sealed.slice(-TAG_BYTES));
  return joinBytes(decipher.update(sealed.slice(0, -TAG_BYTES)), decipher.final());
}
