import { PDFArray, PDFNumber } from 'pdf-lib';
import { dictAt, dictOf, name, nameTreeEntries, valueAt } from './objects';

// A place is where a link or bookmark goes: an array of a page and how to show it.

/** The places that a file's links and bookmarks can go to by name. */
export function namedPlaces(catalog) {
  const entries = [
    ...(dictAt(catalog, 'Dests')?.entries() ?? []).map(([key, place]) => [key.decodeText(), place]),
    ...nameTreeEntries(catalog, 'Dests'),
  ];
  return new Map(entries);
}

/** The dictionary and key under which a link or bookmark holds its place. */
function holderOf(link) {
  const action = dictAt(link, 'A');
  return valueAt(action, 'S') === name('GoTo') ? [action, 'D'] : [link, 'Dest'];
}

/** Whether a link or bookmark means to go to a place in its own file, which may not exist. */
export const hasPlace = (link) => valueAt(...holderOf(link)) !== undefined;

/**
 * Gives a link's or bookmark's place, and writes it there with a reference to its page: a name or a
 * page number would mean something else in a new file.
 */
export function pinPlace(source, link) {
  const [holder, key] = holderOf(link);
  const given = valueAt(holder, key);
  const title = given?.decodeText?.();
  const named = title === undefined ? given : holder.context.lookup(source.namedPlaces.get(title));
  const place = dictOf(named) ? valueAt(dictOf(named), 'D') : named;
  if (!(place instanceof PDFArray)) return undefined;
  const page = place.get(0) instanceof PDFNumber && source.pages[place.get(0).asNumber()];
  if (page) place.set(0, page.ref);
  holder.set(name(key), place);
  return place;
}
