import { now } from '../utils/records/fields';
import { unusedName } from '../utils/unusedName';
import { signatures } from './signatures';

/** Saving again under the same `id`, after a failed write, makes no second copy. */
export async function keepSignature(strokes, id) {
  const others = signatures.all().filter((other) => other.id !== id);
  const name = unusedName(
    'Signature',
    others.map((other) => other.name),
  );
  signatures.put({ id, name, strokes, createdAt: now() });
  await signatures.flush();
}
