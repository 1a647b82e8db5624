import { MAX_NAME_LENGTH, SHORT_NAME } from '../../constants/pdf';

export const withoutExtension = (name) => name.replace(/\.pdf$/i, '') || name;

/** "Lease" and "signed" give "Lease signed". A long name is shortened, never what was done. */
export function resultName(sourceName, change) {
  const characters = [...sourceName];
  const room = MAX_NAME_LENGTH - change.length - 1;
  const cut = characters.slice(0, room + 1).join('');
  // To whole words, or else by the one character too many.
  const kept = characters.length > room ? cut.replace(/\s\S{0,20}$|.$/u, '') : cut;
  return `${kept.trim()} ${change}`;
}

/** A name for two lines of a row. Its middle gives way, since results differ at their ends. */
export function shortName(name) {
  const characters = [...name];
  const { head, tail } = SHORT_NAME;
  if (characters.length <= head + tail + 1) return name;
  const ending = characters.slice(-tail).join('');
  // From the start of a word, where the ending holds one.
  return `${characters.slice(0, head).join('').trim()}…${ending.replace(/^\S*(?= \S)/, '')}`;
}
