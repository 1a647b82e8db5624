import { fuseReadings } from '../../../utils/text/fuseReadings';
import { alphabetOf, readingOf } from '../../../utils/text/reading';

const alphabet = alphabetOf(['', ' ', ...'acelmo']);

/** A reading with one step for each character of `steps`, where "." is the blank. */
function readingLike(steps) {
  const best = [...steps].map((char) => Math.max(0, alphabet.chars.indexOf(char)));
  const probabilities = best.flatMap((index) =>
    alphabet.chars.map((_, other) => (other === index ? 0.93 : 0.01)),
  );
  return readingOf({ best, probabilities }, alphabet, 0, steps.length / 10);
}

test('a letter of the next word that the robust reader places early is not read twice', () => {
  const quick = readingLike('.c...o...m...e... ..l..a.');
  const robust = readingLike('.c...o...m...e.. l....a..');
  const stretch = { start: 0, end: 1.85, glyphs: quick.glyphs.slice(0, 4) };
  const words = fuseReadings(stretch, quick, robust);
  expect(words.map((word) => word.map((glyph) => glyph.char).join(''))).toEqual(['come']);
});
