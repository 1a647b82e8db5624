import * as files from '../files/files';
import { createFileStorage } from './fileStorage';

const damageListeners = new Set();

export const onStorageDamage = (listener) => damageListeners.add(listener);

export const storage = createFileStorage(files, {
  onDamage: (key, outcome) => damageListeners.forEach((listener) => listener(key, outcome)),
});
