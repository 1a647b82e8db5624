import { PDFArray, PDFRef } from 'pdf-lib';
import { dictAt, dictOf, name, valueAt } from './objects';

function placeOf(source, destination) {
  const { context } = source.doc;
  const isNamed = !(destination instanceof PDFArray);
  const place = isNamed
    ? context.lookup(source.namedPlaces.get(destination.decodeText?.()))
    : destination;
  const array = dictOf(place) ? valueAt(dictOf(place), 'D') : place;
  return array instanceof PDFArray ? array : undefined;
}

/**
 * The page that a link within the file goes to, as `{ page }`; undefined for any other annotation.
 * A place given by name is written into the link, since two files can use the same names.
 */
export function resolveLink(source, annotation) {
  if (valueAt(annotation, 'Subtype') !== name('Link')) return undefined;
  const action = dictAt(annotation, 'A');
  const [holder, key] =
    valueAt(action, 'S') === name('GoTo') ? [action, 'D'] : [annotation, 'Dest'];
  const destination = valueAt(holder, key);
  if (!destination) return undefined;
  const place = placeOf(source, destination);
  if (!place) return { page: undefined };
  holder.set(name(key), place);
  const target = place.get(0);
  return { page: target instanceof PDFRef ? place.lookup(0) : undefined };
}
