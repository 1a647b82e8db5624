import { FALLBACK_FONTS, REMEMBERED_WORDS } from '../../constants/fonts';
import { recentResults } from '../codes/recentResults';

const joinsLetters = (face) => FALLBACK_FONTS.some(({ id, joins }) => joins && id === face.id);

function shapeWord(text, { face, rtl }, spacing) {
  const features = spacing === 0 ? {} : { liga: false, clig: false };
  const shaped = face.font.layout(text, features, undefined, undefined, rtl ? 'rtl' : 'ltr');
  const em = face.font.unitsPerEm;
  let pen = 0;
  const glyphs = shaped.glyphs.map((glyph, index) => {
    const { xAdvance, xOffset, yOffset } = shaped.positions[index];
    // An accent has no advance, and comes after its letter, or before it when right to left.
    const neighbor = shaped.positions[rtl ? index - 1 : index];
    if (index > 0 && neighbor.xAdvance > 0) pen += spacing;
    const placed = { glyph, x: pen + xOffset / em, y: yOffset / em };
    pen += xAdvance / em;
    return placed;
  });
  return { glyphs, width: pen };
}

// Shaping is the slow part of editing text, so as in browsers each word is shaped only once.
const shapedWord = recentResults(REMEMBERED_WORDS);

/**
 * Shapes text of one face and direction. Returns `width`, and `glyphs` from left to right as
 * `{ glyph, x, y }` with y upwards, all in ems. Spacing would tear a joined script, so it gets none.
 */
export function shapeRun(run, letterSpacing) {
  const spacing = joinsLetters(run.face) ? 0 : letterSpacing;
  const words = run.text.match(/[^ ]+| /g) ?? [];
  const glyphs = [];
  let pen = 0;
  for (const word of run.rtl ? words.reverse() : words) {
    const key = `${run.face.name} ${run.rtl} ${spacing} ${word}`;
    const shaped = shapedWord(key, () => shapeWord(word, run, spacing));
    if (glyphs.length > 0) pen += spacing;
    for (const { glyph, x, y } of shaped.glyphs) glyphs.push({ glyph, x: pen + x, y });
    pen += shaped.width;
  }
  return { glyphs, width: pen };
}
