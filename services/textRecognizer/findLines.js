import { boxAround, boxOf, heightOf, turned, widthOf } from '../../utils/text/boxes';
import { slantOf } from '../../utils/text/slant';
import { quantile } from '../../utils/text/statistics';
import { detectLines } from './detectLines';
import { legibilityOf } from './readLine';

const FIRST_LOOK_PIXELS = 1_200_000;
const CLOSE_LOOK_PIXELS = 8_000_000;
const MAX_ENLARGEMENT = 1.5;
// Heights of a line's box, in the detector's pixels.
const SMALL_LINE = 12;
const COMFORTABLE_LINE = 20;
const MAX_SLANT = (8 * Math.PI) / 180;
const SAMPLE_LINES = 4;

const aspectOf = (box) => widthOf(box) / heightOf(box);

const lengthwise = (box) => (aspectOf(box) < 1 ? turned(box, 1) : box);

/** The direction in which the page reads: its lines' slant, or the opposite if that reads better. */
async function directionOf(page, boxes) {
  const slant = slantOf(boxes.map(lengthwise));
  const samples = boxes
    .map(lengthwise)
    .sort((a, b) => aspectOf(b) - aspectOf(a))
    .slice(0, SAMPLE_LINES)
    .map((box) => boxAround(box, slantOf([box], slant)));
  let lead = 0;
  for (const box of samples) {
    lead += (await legibilityOf(page, box)) - (await legibilityOf(page, turned(box, 2)));
  }
  return lead >= 0 ? slant : slant + Math.PI;
}

/** `{ boxes, angle }`: a box for each line of text, and the direction in which the page reads. */
export async function findLines(page) {
  const whole = boxOf({ left: 0, top: 0, right: page.image.width(), bottom: page.image.height() });
  const scaleFor = (view, pixels) =>
    Math.min(MAX_ENLARGEMENT, Math.sqrt(pixels / (widthOf(view) * heightOf(view))));

  const firstScale = scaleFor(whole, FIRST_LOOK_PIXELS);
  const boxes = await detectLines(page, whole, firstScale);
  if (boxes.length === 0) return { boxes, angle: 0 };

  const angle = await directionOf(page, boxes);
  const lineHeight = quantile(boxes.map(lengthwise), 0.25, heightOf, widthOf);
  const isSmall = lineHeight * firstScale < SMALL_LINE && firstScale < MAX_ENLARGEMENT;
  if (Math.abs(angle) <= MAX_SLANT && !isSmall) return { boxes, angle };

  const view = boxAround(whole, angle);
  const scale = isSmall
    ? Math.min(COMFORTABLE_LINE / lineHeight, scaleFor(view, CLOSE_LOOK_PIXELS))
    : firstScale;
  return { boxes: await detectLines(page, view, scale), angle };
}
