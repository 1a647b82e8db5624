const SLASH = 47;
const LONGEST_NAME = 400;
const ENDS_NAME = new Set([...'\0\t\n\f\r ()<>[]{}/%'].map((character) => character.charCodeAt(0)));

/** The distinct names in a content stream, without their slashes, and any text that looks like one. */
export function namesIn(bytes) {
  const names = new Set();
  for (let slash = bytes.indexOf(SLASH); slash >= 0; slash = bytes.indexOf(SLASH, slash + 1)) {
    const limit = Math.min(bytes.length, slash + LONGEST_NAME);
    let name = '';
    for (let at = slash + 1; at < limit && !ENDS_NAME.has(bytes[at]); at += 1) {
      name += String.fromCharCode(bytes[at]);
    }
    names.add(name);
  }
  return [...names];
}
