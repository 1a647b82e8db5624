export const SEALED_PREFIX = 'QE1:';
export const SALT_BYTES = 16;
export const IV_BYTES = 12;
export const TAG_BYTES = 16;
export const KEY_BYTES = 32;
export const KEY_ITERATIONS = 100_000;
export const MIN_PASSPHRASE_LENGTH = 6;
