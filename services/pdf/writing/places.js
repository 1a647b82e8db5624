import { PDFArray } from 'pdf-lib';
import { dictAt, dictOf, name, valueAt } from './objects';

/** Writes the place that a link names into the link, since two files can use the same names. */
export function resolveNamedLink(source, annotation) {
  const action = dictAt(annotation, 'A');
  const [holder, key] =
    valueAt(action, 'S') === name('GoTo') ? [action, 'D'] : [annotation, 'Dest'];
  const title = valueAt(holder, key)?.decodeText?.();
  if (title === undefined) return;
  const named = source.doc.context.lookup(source.namedPlaces.get(title));
  const place = dictOf(named) ? valueAt(dictOf(named), 'D') : named;
  if (place instanceof PDFArray) holder.set(name(key), place);
}
