import { FALLBACK_FONTS } from '../../constants/fonts';

const joinsLetters = (face) => FALLBACK_FONTS.some(({ id, joins }) => joins && id === face.id);

/**
 * Shapes text of one face and direction. Returns `width`, and `glyphs` from left to right as
 * `{ glyph, x, y }` with y upwards, all in ems. Spacing would tear a joined script, so it gets none.
 */
export function shapeRun({ text, face, rtl }, letterSpacing) {
  const spacing = joinsLetters(face) ? 0 : letterSpacing;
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
