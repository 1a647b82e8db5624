import { SPACES, codesOf } from './syntax';

const [STREAM, END] = ['stream', 'end'].map(codesOf);
const [CR, LF, DICTIONARY_END] = codesOf('\r\n>');

const isAt = (bytes, at, codes) => codes.every((code, index) => bytes[at + index] === code);

function followsDictionary(bytes, at) {
  let before = at - 1;
  while (SPACES.has(bytes[before])) before -= 1;
  return bytes[before] === DICTIONARY_END && bytes[before - 1] === DICTIONARY_END;
}

/**
 * For a stream whose data begins at `start`: where the data ends and where the next token begins, as
 * `{ end, next }`, or undefined. The data can be a PDF, with streams of its own.
 */
export function streamEnd(bytes, start) {
  let depth = 1;
  for (let at = bytes.indexOf(STREAM[0], start); at >= 0; at = bytes.indexOf(STREAM[0], at + 1)) {
    if (bytes[at + 1] !== STREAM[1] || !isAt(bytes, at, STREAM)) continue;
    let end = at - END.length;
    if (isAt(bytes, end, END)) depth -= 1;
    else if (followsDictionary(bytes, at)) depth += 1;
    if (depth > 0) continue;
    for (const lineEnd of [LF, CR]) if (end > start && bytes[end - 1] === lineEnd) end -= 1;
    return { end, next: at + STREAM.length };
  }
  return undefined;
}
