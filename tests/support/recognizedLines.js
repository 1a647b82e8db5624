import { boxOf } from '../../utils/text/boxes';

const [CHAR_WIDTH, HEIGHT] = [10, 20];

/** A line as the recogniser gives it, on a page turned by `angle`. Words with a ? are doubtful. */
export function lineAt(text, left, top, angle = 0) {
  const boxAt = (start, length) =>
    boxOf(
      {
        left: left + start * CHAR_WIDTH,
        right: left + (start + length) * CHAR_WIDTH,
        top,
        bottom: top + HEIGHT,
      },
      angle,
    );
  const words = [...text.matchAll(/\S+/g)].map(({ 0: word, index }) => ({
    text: word,
    box: boxAt(index, word.length),
    confidence: word.includes('?') ? 0.3 : 0.99,
  }));
  return { text, box: boxAt(0, text.length), confidence: 0.9, words };
}

/** One block whose lines all wrap into the next. */
export const paragraphOf = (texts) => ({
  lines: texts.map((text, row) => ({
    ...lineAt(text, 0, row * 22),
    wraps: row < texts.length - 1,
  })),
});
