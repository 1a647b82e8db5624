import bidiFactory from 'bidi-js';

const bidi = bidiFactory();

const isOdd = (level) => level % 2 === 1;

/** 'ltr' or 'rtl', by a paragraph's first strong letter. */
export const directionOf = (text) =>
  isOdd(bidi.getEmbeddingLevels(text).paragraphs[0]?.level) ? 'rtl' : 'ltr';

/**
 * Joins a line's `[{ text, face }]` clusters into runs of one face and direction, ordered from
 * left to right as they are drawn. Each run's own text stays in reading order.
 */
export function visualRuns(clusters, direction) {
  const line = clusters.map(({ text }) => text).join('');
  const embedding = bidi.getEmbeddingLevels(line, direction);
  const places = [];
  bidi.getReorderedIndices(line, embedding).forEach((index, place) => (places[index] = place));

  const runs = [];
  let index = 0;
  for (const { text, face } of clusters) {
    const level = embedding.levels[index];
    // Brackets point the other way in right-to-left text. The system mirrors what it draws.
    const shown = (face && isOdd(level) && bidi.getMirroredCharacter(text)) || text;
    const last = runs[runs.length - 1];
    if (last?.level === level && last.face === face) last.text += shown;
    else runs.push({ text: shown, face, level, place: places[index] });
    index += text.length;
  }
  return runs
    .sort((a, b) => a.place - b.place)
    .map(({ text, face, level }) => ({ text, face, rtl: isOdd(level) }));
}
