import { FILE_NAME_MAX_BYTES, SUGGESTED_NAME_LENGTH } from '../../constants/export';

const FALLBACK_NAME = 'Untitled';

// What file systems refuse or URIs would read as syntax, and control characters.
const FORBIDDEN = /[\\/:*?"<>|#%\u0000-\u001f\u007f-\u009f]/g;

// Marks that reverse the reading order could disguise the extension.
const INVISIBLE = /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i;

const isHalfOfPair = (character) => character.length === 1 && /[\ud800-\udfff]/.test(character);

const utf8Length = (character) => encodeURIComponent(character).replace(/%../g, '_').length;

const trimmed = (name) => name.replace(/^[\s.]+|[\s.]+$/g, '');

function shortened(name) {
  let bytes = 0;
  return [...name]
    .filter((character) => !isHalfOfPair(character))
    .filter((character) => (bytes += utf8Length(character)) <= FILE_NAME_MAX_BYTES)
    .join('');
}

const plain = (name) =>
  name.replace(INVISIBLE, '').replace(FORBIDDEN, ' ').replace(/\s+/g, ' ').trim();

/** A link as people say it. Other text stays as it is. */
export const withoutScheme = (text) => text.replace(/^https?:\/\/(www\.)?/i, '');

/** A short name to offer for something that may be titled by its content. */
export const suggestedName = (title) =>
  [...plain(withoutScheme(title ?? ''))].slice(0, SUGGESTED_NAME_LENGTH).join('').trim();

/** Any text as a file name that every system accepts, ending in `.extension` once. */
export function safeFileName(name, extension) {
  const ending = `.${extension}`;
  const typed = plain(name ?? '');
  const stem = typed.toLowerCase().endsWith(ending) ? typed.slice(0, -ending.length) : typed;
  const safe = trimmed(shortened(trimmed(stem))).replace(WINDOWS_DEVICE, '$1_');
  return (safe || FALLBACK_NAME) + ending;
}
