// A flag, or a character with its accents, skin tone and the emoji joined on to it.
const CLUSTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|[^](?:\u200d[\u2190-\u2bff\u{1f000}-\u{1faff}]|[\p{M}\u200c\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}])*/gu;

// Marks that steer joining, breaking and direction, and have no shape of their own.
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufe0e\ufeff]/u;

/** What a reader takes for single characters. A font change or line break never splits one. */
export const clustersOf = (text) => text.match(CLUSTER) ?? [];

const GREEK = /[\u0370-\u03ff]/;

const hasGlyph = (font, char) => font.hasGlyphForCodePoint(char.codePointAt(0));

export function fontCovers(font, cluster) {
  // Many fonts have Ω, μ and π as symbols only, which would leave a Greek word in two fonts.
  if (GREEK.test(cluster) && !hasGlyph(font, 'ά')) return false;
  return [...cluster].every((char) => hasGlyph(font, char) || INVISIBLE.test(char));
}

/** Composed accents, one kind of line break, and no control characters. */
export const tidyText = (text) =>
  text
    .normalize('NFC')
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ');
