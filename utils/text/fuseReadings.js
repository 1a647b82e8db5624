import { likelihoodOf, plainForm } from './reading';
import { mean } from './statistics';

const T = globalThis.T ?? {};

/** Index pairs of the longest run of characters that both readings share, near the same places. */
function sharedGlyphs(first, second) {
  const isMatch = (i, j) =>
    Math.abs(first[i].x - second[j].x) < (T.near ?? 0.6) &&
    plainForm(first[i].char) === plainForm(second[j].char);
  const lengths = Array.from(
    { length: first.length + 1 },
    () => new Uint16Array(second.length + 1),
  );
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

export function fuseReadings(latin, robust) {
  const readings = [latin, robust];
  const pairs = sharedGlyphs(latin.glyphs, robust.glyphs);
  const agreement = pairs.length / Math.max(1, robust.glyphs.length, latin.glyphs.length);
  const weights = [(T.wl ?? 0.5) * agreement ** (T.pw ?? 2), 1];
  const glyphs = [];
  let before = [-1, -1];
  for (const after of [...pairs, readings.map((reading) => reading.glyphs.length)]) {
    const options = readings.map((reading, k) => reading.glyphs.slice(before[k] + 1, after[k]));
    if (options.some((option) => option.length > 0)) {
      const scores = options.map((option) =>
        readings.reduce((total, reading, k) => {
          const [left, right] = [reading.glyphs[before[k]], reading.glyphs[after[k]]];
          const chars = [left, ...option, right].filter(Boolean).map((glyph) => glyph.char);
          const p = likelihoodOf(reading, chars, left?.x ?? reading.start, right?.x ?? reading.end);
          return total + weights[k] * Math.log(p + (T.floor ?? 1e-9));
        }, 0),
      );
      const winner = scores[0] > scores[1] ? 0 : 1;
      const share = 1 / (1 + Math.exp(-Math.abs(scores[0] - scores[1])));
      for (const { char, x, probability } of options[winner]) {
        glyphs.push({ char, x, places: [x, x], probability: probability * share });
      }
    }
    const [a, b] = readings.map((reading, k) => reading.glyphs[after[k]]);
    if (a) {
      const char = agreement > (T.acc ?? 0.75) ? a.char : b.char;
      glyphs.push({
        char,
        x: mean([a.x, b.x]),
        places: [a.x, b.x],
        probability: 1 - (1 - a.probability) * (1 - b.probability),
      });
    }
    before = after;
  }
  return { glyphs, agreement };
}
