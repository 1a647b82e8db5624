import { likelihoodOf, plainForm, spaceBetween } from './reading';
import { logit, mean, sum } from './statistics';

// The quick reader's say beside the robust one's, at its most confident.
const QUICK_WEIGHT = 0.6;
const WEIGHT_POWER = 4;
// In line heights.
const SAME_PLACE = 0.6;
const LEAST_LIKELIHOOD = 1e-9;
// Both readers miss faint marks more often than they invent them.
const GLYPH_BONUS = 1;
// The robust reader learnt mostly from Chinese, and so leaves out spaces.
const SPACE_BIAS = 3.5;
// These marks are seldom set apart from their word.
const TIGHT_PUNCTUATION_BIAS = 4.5;

const isSame = (a, b) =>
  Math.abs(a.x - b.x) < SAME_PLACE && plainForm(a.char) === plainForm(b.char);

/** The robust reader also sees a little of the words on both sides, and may place it in the stretch. */
function glyphsWithin({ start, end, glyphs }, quick, robust) {
  const before = quick.glyphs.findLast(({ x }) => x < start);
  const after = quick.glyphs.find(({ x }) => x > end);
  const isEcho = (glyph, outside, inside) =>
    outside && isSame(glyph, outside) && !(inside && isSame(glyph, inside));
  return robust.glyphs.filter(
    (glyph) =>
      glyph.x >= start &&
      glyph.x <= end &&
      !isEcho(glyph, before, glyphs[0]) &&
      !isEcho(glyph, after, glyphs.at(-1)),
  );
}

/** Index pairs of the longest sequence of characters that two readings have in the same places. */
function sharedGlyphs(first, second) {
  const isMatch = (i, j) => isSame(first[i], second[j]);
  const lengths = [...first, 0].map(() => new Uint16Array(second.length + 1));
  for (let i = first.length - 1; i >= 0; i -= 1) {
    for (let j = second.length - 1; j >= 0; j -= 1) {
      lengths[i][j] = isMatch(i, j)
        ? lengths[i + 1][j + 1] + 1
        : Math.max(lengths[i + 1][j], lengths[i][j + 1]);
    }
  }
  const pairs = [];
  for (let i = 0, j = 0; i < first.length && j < second.length;) {
    if (isMatch(i, j)) pairs.push([i++, j++]);
    else if (lengths[i + 1][j] >= lengths[i][j + 1]) i += 1;
    else j += 1;
  }
  return pairs;
}

/** Where the readers differ between two shared glyphs, the version that suits both of them best. */
function settle(voices, before, after, { start, end }) {
  const versions = voices.map(({ glyphs }, k) => glyphs.slice(before[k] + 1, after[k]));
  if (versions.every((version) => version.length === 0)) return [];
  const scoreOf = (version) =>
    sum(
      voices.map(({ reading, glyphs, weight }, k) => {
        const [left, right] = [glyphs[before[k]], glyphs[after[k]]];
        const chars = [left, ...version, right].filter(Boolean).map((glyph) => glyph.char);
        const likelihood = likelihoodOf(reading, chars, left?.x ?? start, right?.x ?? end);
        return weight * Math.log(likelihood + LEAST_LIKELIHOOD);
      }),
    );
  const extra = versions[0].length - versions[1].length;
  const lead = scoreOf(versions[0]) - scoreOf(versions[1]) + GLYPH_BONUS * extra;
  const share = 1 / (1 + Math.exp(-Math.abs(lead)));
  return versions[lead > 0 ? 0 : 1].map((glyph) => ({
    ...glyph,
    places: [glyph.x, glyph.x],
    confidence: glyph.probability * share,
  }));
}

function isSpaceBetween(voices, left, right) {
  const [quick, robust] = voices.map(
    ({ reading, weight }, k) =>
      weight * logit(spaceBetween(reading, left.places[k], right.places[k])),
  );
  const isTight = /[.,;!?)”]/.test(right.char) || /[(“]/.test(left.char);
  return quick + robust + SPACE_BIAS > (isTight ? TIGHT_PUNCTUATION_BIAS : 0);
}

/** The words, as lists of glyphs, that the two readers make of one stretch together. */
export function fuseReadings(stretch, quick, robust) {
  const trust = mean(stretch.glyphs.map((glyph) => glyph.probability)) ** WEIGHT_POWER;
  const inStretch = glyphsWithin(stretch, quick, robust);
  const voices = [
    { reading: quick, glyphs: stretch.glyphs, weight: QUICK_WEIGHT * trust },
    { reading: robust, glyphs: inStretch, weight: 1 },
  ];
  const glyphs = [];
  let before = [-1, -1];
  for (const pair of sharedGlyphs(stretch.glyphs, inStretch)) {
    const [a, b] = [stretch.glyphs[pair[0]], inStretch[pair[1]]];
    const confidence = 1 - (1 - a.probability) * (1 - b.probability);
    glyphs.push(...settle(voices, before, pair, stretch), { ...a, places: [a.x, b.x], confidence });
    before = pair;
  }
  glyphs.push(...settle(voices, before, [stretch.glyphs.length, inStretch.length], stretch));

  const words = [];
  glyphs.forEach((glyph, index) => {
    if (index === 0 || isSpaceBetween(voices, glyphs[index - 1], glyph)) words.push([]);
    words.at(-1).push(glyph);
  });
  return words;
}
