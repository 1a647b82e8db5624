import { spaceBetween } from './reading';

const T = globalThis.T ?? {};
const logit = (p) => Math.log((p + 1e-4) / (1 - p + 1e-4));

export function wordsOf({ glyphs, agreement }, latin, robust) {
  const groups = [];
  glyphs.forEach((glyph, index) => {
    const last = glyphs[index - 1];
    const odds = (reading, k) => logit(spaceBetween(reading, last.places[k], glyph.places[k]));
    if (
      !last ||
      (T.sl ?? 0.7) * agreement ** 2 * odds(latin, 0) + odds(robust, 1) + (T.sb ?? 2) > 0
    )
      groups.push([]);
    groups.at(-1).push(glyph);
  });
  return groups.map((group) => ({
    text: group.map((glyph) => glyph.char).join(''),
    start: group[0].x - 0.2,
    end: group.at(-1).x + 0.2,
    confidence: Math.min(...group.map((glyph) => glyph.probability)),
  }));
}
