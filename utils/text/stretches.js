import { gapBetween, inkedPart } from './ink';
import { likelihoodOf, spaceBetween } from './reading';

// The robust reader costs several times as much as the quick one, so it reads only what is in doubt.
const SURE_WORD = 0.85;
const SURE_NUMBER = 0.98;
const SURE_SPACE = 0.9;
// More ink than this for each character means that some of it went unread.
const MAX_GLYPH_WIDTH = 0.75;
const MIN_SURE_GLYPHS = 4;
// It drops letters on stretches much longer than those it was trained on.
const MAX_STRETCH_GLYPHS = 30;

const hasDigit = (glyphs) => glyphs.some((glyph) => /\d/.test(glyph.char));

/** The quick reader's words, each reaching to the middle of the gaps beside it. */
function draftWords(reading) {
  const words = [{ glyphs: [], start: reading.start, end: reading.end, hasSureSpaces: true }];
  reading.glyphs.forEach((glyph, index) => {
    const last = reading.glyphs[index - 1];
    const space = last ? spaceBetween(reading, last.x, glyph.x) : 0;
    if (space > SURE_SPACE) {
      const gap = gapBetween(reading, last.x, glyph.x);
      const start = (gap.start + gap.end) / 2;
      words.at(-1).end = start;
      words.push({ glyphs: [], start, end: reading.end, hasSureSpaces: true });
    } else if (space > 1 - SURE_SPACE) words.at(-1).hasSureSpaces = false;
    words.at(-1).glyphs.push(glyph);
  });
  return words;
}

function isSure(reading, { glyphs, start, end, hasSureSpaces }) {
  const inked = inkedPart(reading, start, end);
  const chars = glyphs.map((glyph) => glyph.char);
  return (
    hasSureSpaces &&
    reading.glyphs.length >= MIN_SURE_GLYPHS &&
    inked.end - inked.start < MAX_GLYPH_WIDTH * glyphs.length &&
    likelihoodOf(reading, chars, start, end) > (hasDigit(glyphs) ? SURE_NUMBER : SURE_WORD)
  );
}

/** A line as `{ glyphs, start, end, isSure }`: sure words one by one, doubtful ones in runs. */
export function stretchesOf(reading) {
  const stretches = [];
  for (const word of draftWords(reading)) {
    const { glyphs, start, end } = word;
    const stretch = { glyphs, start, end, isSure: isSure(reading, word) };
    const last = stretches.at(-1);
    const joins = last && !last.isSure && !stretch.isSure;
    if (joins && last.glyphs.length + glyphs.length <= MAX_STRETCH_GLYPHS) {
      Object.assign(last, { glyphs: [...last.glyphs, ...glyphs], end });
    } else stretches.push(stretch);
  }
  return stretches;
}
