import { DEFAULT_FONT, FALLBACK_FONTS, REMEMBERED_WORDS } from '../../constants/fonts';
import { recentResults } from '../../utils/codes/recentResults';
import { once } from '../../utils/once';
import { clustersOf, fontCovers, tidyText } from '../../utils/typesetting/clusters';
import { shapeRun } from '../../utils/typesetting/shapeRun';
import { wrapParagraph } from '../../utils/typesetting/wrapParagraph';
import { loadFace } from './fonts';
import { measureSystemText } from './systemText';

const loadBidi = once(() => import('../../utils/typesetting/bidiRuns'));

async function fallbackFace(cluster, bold) {
  for (const { id, characters } of FALLBACK_FONTS) {
    if (!characters.test(cluster)) continue;
    const face = await loadFace(id, bold);
    if (fontCovers(face.font, cluster)) return face;
  }
  return null;
}

async function withFaces(text, font, bold) {
  const chosen = await loadFace(font, bold);
  const clusters = [];
  for (const cluster of clustersOf(text)) {
    const before = clusters[clusters.length - 1];
    let face = chosen;
    if (cluster === ' ' && before?.face) face = before.face;
    else if (!fontCovers(chosen.font, cluster)) face = await fallbackFace(cluster, bold);
    clusters.push({ text: cluster, face });
  }
  return clusters;
}

/**
 * Shapes one line into `{ width, runs }`, with lengths in ems. Runs go from left to right, each
 * `{ text, face, rtl, x, width, glyphs }`; see `loadFace` and `shapeRun`. A run that no bundled
 * font can draw has a null `face` and no glyphs: `systemTextNode` draws it.
 */
export async function shapeLine(text, style = {}) {
  const { font = DEFAULT_FONT, bold = false, letterSpacing = 0, direction } = style;
  const { visualRuns } = await loadBidi();
  const clusters = await withFaces(tidyText(text).replace(/\n/g, ' '), font, bold);
  const runs = [];
  let width = 0;
  for (const run of visualRuns(clusters, direction)) {
    const shape = run.face
      ? shapeRun(run, letterSpacing)
      : { glyphs: [], width: await measureSystemText(run.text, bold) };
    const x = runs.length > 0 ? width + letterSpacing : 0;
    runs.push({ ...run, ...shape, x });
    width = x + shape.width;
  }
  return { width, runs };
}

const wordWidth = recentResults(REMEMBERED_WORDS);

/** A line's width in ems, added up from its words, which is far quicker than shaping it. */
export async function measureLine(line, { font, bold = false, letterSpacing = 0 }) {
  // Spaces stay with the word before them, whose font they take.
  const words = line.match(/[^ ]+ *| +/g) ?? [];
  let width = 0;
  for (const word of words) {
    const known = wordWidth(`${font} ${bold} ${letterSpacing} ${word}`, () => ({}));
    known.width ??= (await shapeLine(word, { font, bold, letterSpacing })).width;
    width += known.width;
  }
  return width + letterSpacing * Math.max(0, words.length - 1);
}

/** Shapes text into lines, breaking at newlines and to keep within `maxWidth` ems. */
export async function shapeLines(text, { maxWidth = Infinity, ...style } = {}) {
  const { directionOf } = await loadBidi();
  const measure = (line) => measureLine(line, style);
  const lines = [];
  for (const paragraph of tidyText(text).split('\n')) {
    const direction = directionOf(paragraph);
    for (const line of await wrapParagraph(paragraph, maxWidth, measure)) {
      lines.push(await shapeLine(line, { ...style, direction }));
    }
  }
  return lines;
}
