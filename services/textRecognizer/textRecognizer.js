import { checkpoint } from '../../utils/tasks';
import { angleOf, heightOf, turned, widthOf } from '../../utils/text/boxes';
import { arrangeBlocks } from '../../utils/text/readingOrder';
import { spellLines } from '../../utils/text/spelling';
import { withoutEchoes } from '../../utils/text/withoutEchoes';
import { findLines } from './findLines';
import { loadModels } from './models';
import { openPage } from './pagePixels';
import { readLine } from './readLine';

const FINDING_SHARE = 0.25;
const MIN_CONFIDENCE = 0.6;
// Specks, rules and logos are read as a character or two.
const MIN_LONE_CONFIDENCE = 0.93;
const SPECKS = '.,\'"‘’“”`·_';
const SIDEWAYS_ASPECT = 2.2;

function isText({ words, confidence }) {
  const chars = words.flatMap((word) => word.glyphs.map((glyph) => glyph.char));
  const isLone = chars.length <= 2;
  if (isLone && chars.every((char) => SPECKS.includes(char))) return false;
  return confidence >= (isLone ? MIN_LONE_CONFIDENCE : MIN_CONFIDENCE);
}

/** A line that runs across the page's own direction may read either way. */
async function readBox(page, found, pageAngle) {
  const box = heightOf(found) > SIDEWAYS_ASPECT * widthOf(found) ? turned(found, 1) : found;
  if (Math.cos(angleOf(box) - pageAngle) > Math.SQRT1_2) return readLine(page, box);
  const [one, other] = [await readLine(page, box), await readLine(page, turned(box, 2))];
  return one.confidence >= other.confidence ? one : other;
}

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
      const line = await readBox(page, box, angle);
      if (isText(line)) lines.push(scaledBy(1 / scale, line));
    }
    return arrangeBlocks(withoutEchoes(spellLines(lines)), angle);
  } finally {
    image.dispose();
  }
}
