import { fromByteArray, toByteArray } from 'base64-js';
import { z } from 'zod';
import {
  IV_BYTES,
  MIN_PASSPHRASE_LENGTH,
  SALT_BYTES,
  SEALED_PREFIX,
  TAG_BYTES,
} from '../../constants/encryption';
import { AppError } from '../AppError';
import { joinBytes, utf8Bytes } from './bytes';

// A sealed payload is `QE1:` + base64(salt ‖ iv ‖ ciphertext ‖ tag).

const OVERHEAD_BYTES = SALT_BYTES + IV_BYTES + TAG_BYTES;
const BASE64 = /^(?:[A-Za-z0-9+/]{4})*(?:[A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;

export const DAMAGED_MESSAGE = 'This code is damaged';

export const isSealed = (payload) => payload.startsWith(SEALED_PREFIX);

/** The rule for a new passphrase. Spaces count, and it is never trimmed. */
export const passphraseSchema = z
  .string()
  .refine(
    (passphrase) => [...passphrase.normalize('NFC')].length >= MIN_PASSPHRASE_LENGTH,
    `A passphrase needs at least ${MIN_PASSPHRASE_LENGTH} characters`,
  );

export const passphraseBytes = (passphrase) => utf8Bytes(passphrase.normalize('NFC'));

export const packSealed = (...parts) => SEALED_PREFIX + fromByteArray(joinBytes(...parts));

/** Random bytes as long as `text` would be once sealed: for previews and capacity checks. */
export const sealedPlaceholder = (text) =>
  packSealed(
    new Uint8Array(OVERHEAD_BYTES + utf8Bytes(text).length).map(() => Math.random() * 256),
  );

function sealedBytes(payload) {
  const body = payload.slice(SEALED_PREFIX.length).trim();
  const bytes = isSealed(payload) && BASE64.test(body) ? toByteArray(body) : [];
  return bytes.length >= OVERHEAD_BYTES ? bytes : undefined;
}

export const isDamaged = (payload) => !sealedBytes(payload);

/** `sealed` is the ciphertext with its tag. */
export function unpackSealed(payload) {
  const bytes = sealedBytes(payload);
  if (!bytes) throw new AppError('damaged', DAMAGED_MESSAGE);
  return {
    salt: bytes.slice(0, SALT_BYTES),
    iv: bytes.slice(SALT_BYTES, SALT_BYTES + IV_BYTES),
    sealed: bytes.slice(SALT_BYTES + IV_BYTES),
  };
}
