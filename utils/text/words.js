import { partOf } from './boxes';
import { gapBetween, inkedPart } from './ink';
import { chanceAt, plainForm } from './reading';
import { logit, sum } from './statistics';

// How far a word's ink can reach past the places at which its end letters were named.
const OVERHANG = 0.6;
const MARGIN = 0.04;
// In a true "fs" or "ls" the reader gives ß no chance at all.
const ESZETT_HINT = 0.002;
// The quick reader learnt French and Italian from text with straight apostrophes, and leans that
// way after "l", "d" and the like whatever it sees. About half of that is offset: all of it would
// turn blurred straight ones curly.
const ELIDED = /^\W*(?:[cdjlmnst]|qu)$/i;
const ELISION_BIAS = 1;
const QUOTES = ["'‘’", '"“”'];

/** For an apostrophe, the log odds that it is curly and not straight. */
function curlOf(quick, x, glyphsBefore) {
  const [curly, straight] = ['’', "'"].map((char) => chanceAt(quick, x, char));
  const bias = ELIDED.test(glyphsBefore.map((glyph) => glyph.char).join('')) ? ELISION_BIAS : 0;
  return curly + straight > 0.5 ? logit(curly / (curly + straight)) + bias : undefined;
}

/** The page decides a quotation mark's style, so doubt between styles is no doubt about the word. */
function chanceOfQuote(quick, char, x) {
  const styles = QUOTES.find((marks) => marks.includes(char)) ?? '';
  return sum([...styles].map((style) => chanceAt(quick, x, style)));
}

const couldBeEszett = (quick, char, x) =>
  'flB'.includes(char) &&
  [0, 1, 2, 3].some((n) => chanceAt(quick, x + n * quick.stepWidth, 'ß') > ESZETT_HINT);

/** Lists of glyphs as `{ glyphs, box }`, placed by the ink that the quick reader saw in `box`. */
export function placeWords(words, quick, box) {
  const gaps = words.slice(1).map((word, i) => gapBetween(quick, words[i].at(-1).x, word[0].x));
  return words.map((word, index) => {
    const { start, end } = inkedPart(
      quick,
      Math.max(gaps[index - 1]?.end ?? 0, word[0].x - OVERHANG),
      Math.min(gaps[index]?.start ?? quick.end, word.at(-1).x + OVERHANG),
    );
    return {
      box: partOf(box, (start - MARGIN) / quick.end, (end + MARGIN) / quick.end),
      glyphs: word.map(({ char, x, probability, confidence = probability }, at) => ({
        char,
        probability,
        confidence: Math.max(confidence, chanceOfQuote(quick, char, x)),
        couldBeEszett: couldBeEszett(quick, char, x),
        curl: plainForm(char) === "'" ? curlOf(quick, x, word.slice(0, at)) : undefined,
      })),
    };
  });
}
