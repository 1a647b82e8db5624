import { SPACES, codesOf } from './syntax';

const [SLASH, OPEN, CLOSE, BACKSLASH, PERCENT, CR, LF] = codesOf('/()\\%\r\n');
const [SAVE, RESTORE, I, D, E] = codesOf('qQIDE');
const ENDS_WORD = new Set([...SPACES, ...codesOf('()<>[]{}/%'), undefined]);
const LONGEST_NAME = 400;

/** The distinct names in a content stream, without their slashes, and any text that looks like one. */
export function namesIn(bytes) {
  const names = new Set();
  for (let slash = bytes.indexOf(SLASH); slash >= 0; slash = bytes.indexOf(SLASH, slash + 1)) {
    const limit = Math.min(bytes.length, slash + LONGEST_NAME);
    let name = '';
    for (let at = slash + 1; at < limit && !ENDS_WORD.has(bytes[at]); at += 1) {
      name += String.fromCharCode(bytes[at]);
    }
    names.add(name);
  }
  return [...names];
}

function stringEnd(bytes, start) {
  let at = start;
  for (let depth = 0; at < bytes.length; at += 1) {
    if (bytes[at] === BACKSLASH) at += 1;
    else if (bytes[at] === OPEN) depth += 1;
    else if (bytes[at] === CLOSE && (depth -= 1) === 0) break;
  }
  return at;
}

/**
 * How far a content stream's saves (`q`) and restores (`Q`) are from pairing up, as
 * `{ missingSaves, missingRestores }`.
 */
export function unpairedStates(bytes) {
  const isWord = (at, length) =>
    bytes[at - 1] !== SLASH && ENDS_WORD.has(bytes[at - 1]) && ENDS_WORD.has(bytes[at + length]);
  const isPair = (at, first, second) =>
    bytes[at] === first && bytes[at + 1] === second && isWord(at, 2);
  let [missingSaves, missingRestores] = [0, 0];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === OPEN) {
      at = stringEnd(bytes, at);
    } else if (byte === PERCENT) {
      while (at < bytes.length && bytes[at] !== CR && bytes[at] !== LF) at += 1;
    } else if (byte === I && isPair(at, I, D)) {
      // An inline picture's bytes.
      while (at < bytes.length && !isPair(at, E, I)) at += 1;
    } else if (byte === SAVE && isWord(at, 1)) {
      missingRestores += 1;
    } else if (byte === RESTORE && isWord(at, 1)) {
      if (missingRestores > 0) missingRestores -= 1;
      else missingSaves += 1;
    }
  }
  return { missingSaves, missingRestores };
}
