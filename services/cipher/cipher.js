import { IV_BYTES, SALT_BYTES } from '../../constants/encryption';
import { AppError } from '../../utils/AppError';
import { utf8Bytes, utf8Text } from '../../utils/payloads/bytes';
import {
  packSealed,
  passphraseBytes,
  passphraseSchema,
  unpackSealed,
} from '../../utils/payloads/sealed';
import { randomBytes } from '../random';
import { deriveKey, seal, unseal } from './aesGcm';

/** The `QE1:` payload of `text`, with a fresh salt and IV each time. */
export async function encrypt(text, passphrase) {
  const { error } = passphraseSchema.safeParse(passphrase);
  if (error) throw new AppError('short-passphrase', error.issues[0].message);
  const salt = randomBytes(SALT_BYTES);
  const iv = randomBytes(IV_BYTES);
  const key = await deriveKey(passphraseBytes(passphrase), salt);
  return packSealed(salt, iv, await seal(key, iv, utf8Bytes(text)));
}

/** Throws an AppError: `damaged` or `wrong-passphrase`. */
export async function decrypt(payload, passphrase) {
  const { salt, iv, sealed } = unpackSealed(payload);
  const key = await deriveKey(passphraseBytes(passphrase), salt);
  const plain = await unseal(key, iv, sealed).catch(() => {
    throw new AppError('wrong-passphrase', 'Cannot decrypt – check passphrase');
  });
  return utf8Text(plain);
}
