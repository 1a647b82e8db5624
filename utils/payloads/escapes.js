import { utf8Bytes, utf8Text } from './bytes';

/** A run of escapes such as `%C3%A9` or `=C3=A9` as text. Bytes that are not UTF-8 are Latin-1. */
export function decodeHexRun(run) {
  const bytes = Uint8Array.from(run.match(/[0-9a-f]{2}/gi), (pair) => parseInt(pair, 16));
  const text = utf8Text(bytes);
  return text.includes('\uFFFD') && !/EF.BF.BD/i.test(run) ? String.fromCharCode(...bytes) : text;
}

/** Unlike `decodeURIComponent`, this leaves a stray % alone instead of throwing. */
export const percentDecode = (text) => text.replace(/(?:%[0-9a-f]{2})+/gi, decodeHexRun);

// The round trip through UTF-8 mends half a surrogate pair, on which encoding would throw.
export const percentEncode = (text) => encodeURIComponent(utf8Text(utf8Bytes(text)));

/** `[before, after]` the first `separator`; `after` is empty when there is none. */
export function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index < 0 ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** Splits at each `separator` that no backslash escapes, and leaves the escapes in. */
export function splitUnescaped(text, separator) {
  const parts = [];
  let start = 0;
  for (let index = 0; index < text.length; index += 1) {
    if (text[index] === '\\') index += 1;
    else if (text[index] === separator) {
      parts.push(text.slice(start, index));
      start = index + 1;
    }
  }
  return [...parts, text.slice(start)];
}

/** The decoded value of `name` in a URI's query. A + is a plus sign here, not a space. */
export function queryValue(query, name) {
  const pairs = query.split('&').map((pair) => splitOnce(pair, '='));
  return percentDecode(pairs.find(([key]) => key.toLowerCase() === name)?.[1] ?? '');
}

/** What follows `prefix` (a pattern anchored at the start), or undefined when it is absent. */
export function afterPrefix(text, prefix) {
  const match = prefix.exec(text);
  return match ? text.slice(match[0].length) : undefined;
}
