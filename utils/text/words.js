import { partOf } from './boxes';
import { gapBetween, inkedPart } from './ink';
import { chanceAt, plainForm } from './reading';
import { logit } from './statistics';

// How far a word's ink can reach past the places at which its end letters were named.
const OVERHANG = 0.6;
const MARGIN = 0.04;
// In a true "fs" or "ls" the reader gives ß no chance at all.
const ESZETT_HINT = 0.002;

/** For an apostrophe, the log odds that it is curly and not straight. */
function curlOf(quick, x) {
  const [curly, straight] = ['’', "'"].map((char) => chanceAt(quick, x, char));
  return curly + straight > 0.5 ? logit(curly / (curly + straight)) : undefined;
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
      glyphs: word.map(({ char, x, probability, confidence = probability }) => ({
        char,
        probability,
        confidence,
        couldBeEszett: couldBeEszett(quick, char, x),
        curl: plainForm(char) === "'" ? curlOf(quick, x) : undefined,
      })),
    };
  });
}
