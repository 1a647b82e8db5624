import { FILE_NAME_MAX_BYTES } from '../../constants/export';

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

/** Any text as a file name that every system accepts, ending in `.extension` once. */
export function safeFileName(name, extension) {
  const ending = `.${extension}`;
  const plain = (name ?? '').replace(INVISIBLE, '').replace(FORBIDDEN, ' ').replace(/\s+/g, ' ');
  const typed = plain.trim();
  const stem = typed.toLowerCase().endsWith(ending) ? typed.slice(0, -ending.length) : typed;
  const safe = trimmed(shortened(trimmed(stem))).replace(WINDOWS_DEVICE, '$1_');
  return (safe || FALLBACK_NAME) + ending;
}
