import { newId } from '../services/random';

// Content reaches an editor through memory, because an address ends up in a browser's history.
let seed;

/** Holds `{ format, payload }` for an editor, and returns the key to put in its address. */
export function seedEditor({ format, payload }) {
  seed = { key: newId(), code: { format, payload } };
  return seed.key;
}

export const seededCode = (key) => (key && key === seed?.key ? seed.code : undefined);
