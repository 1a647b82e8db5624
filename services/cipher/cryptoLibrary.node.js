import crypto from 'node:crypto';

export const loadCrypto = async () => crypto;
