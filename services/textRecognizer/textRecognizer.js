import { checkpoint } from '../../utils/tasks';
import { arrangeBlocks } from '../../utils/text/readingOrder';
import { findLines } from './findLines';
import { loadModels } from './models';
import { openPage } from './pagePixels';
import { readLine } from './readLine';

const FINDING_SHARE = 0.25;
const MIN_CONFIDENCE = 0.5;

const scaledBy = (factor, line) => {
  const scaled = (item) => ({ ...item, box: item.box.map(([x, y]) => [x * factor, y * factor]) });
  return { ...scaled(line), words: line.words.map(scaled) };
};

/**
 * The text of a picture: blocks `{ box, lines }` in reading order, or none. A line is
 * `{ text, box, confidence, words, wraps }` and a word `{ text, box, confidence }`. A box is four
 * [x, y] corners in the picture's pixels, clockwise from the top left as the text reads.
 */
export async function recognize(location, task) {
  await checkpoint(task, 0, 'Finding the text');
  const models = await loadModels();
  const { image, scale } = await openPage(location);
  try {
    const page = { image, models, task };
    const { boxes, angle } = await findLines(page);
    const lines = [];
    for (const [index, box] of boxes.entries()) {
      const share = FINDING_SHARE + ((1 - FINDING_SHARE) * index) / boxes.length;
      await checkpoint(task, share, `Line ${index + 1} of ${boxes.length}`);
      const line = await readLine(page, box);
      if (line.confidence >= MIN_CONFIDENCE) lines.push(scaledBy(1 / scale, line));
    }
    return arrangeBlocks(lines, angle);
  } finally {
    image.dispose();
  }
}
