export const codesOf = (text) => [...text].map((character) => character.charCodeAt(0));

/** The bytes that are white space in a PDF. */
export const SPACES = new Set(codesOf('\0\t\n\f\r '));
