import { boxAround, boxOf, heightOf, partOf, turned, widthOf } from '../../utils/text/boxes';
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
const MARGIN = 0.1;
const SAMPLE_LINES = 4;
const CLEAR_LEAD = 0.25;
const QUARTER = Math.PI / 2;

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
    if (Math.abs(lead) > CLEAR_LEAD) break;
  }
  return lead >= 0 ? slant : slant + Math.PI;
}

const scaleFor = (view, pixels) =>
  Math.min(MAX_ENLARGEMENT, Math.sqrt(pixels / (widthOf(view) * heightOf(view))));

/** A look at the picture as it lies, or after the quarter turns that stand its text upright. */
async function firstLook(page) {
  const whole = boxOf({ left: 0, top: 0, right: page.image.width(), bottom: page.image.height() });
  const scale = scaleFor(whole, FIRST_LOOK_PIXELS);
  const boxes = await detectLines(page, whole, scale);
  const angle = boxes.length > 0 ? await directionOf(page, boxes) : 0;
  const quarters = (Math.round(angle / QUARTER) + 4) % 4;
  const look = { whole, scale, boxes, angle, slant: angle - Math.round(angle / QUARTER) * QUARTER };
  if (quarters === 0 || Math.abs(look.slant) > MAX_SLANT) return look;
  // The detector now sees just what it would have seen of the upright page, so the text is the same.
  const upright = await detectLines(page, turned(whole, quarters), scale);
  if (upright.length === 0) return look;
  return { ...look, boxes: upright, angle: slantOf(upright.map(lengthwise), angle) };
}

/** `{ boxes, angle }`: a box for each line of text, and the direction in which the page reads. */
export async function findLines(page) {
  const { whole, scale, boxes, angle, slant } = await firstLook(page);
  if (boxes.length === 0) return { boxes, angle };

  const lineHeight = quantile(boxes.map(lengthwise), 0.25, heightOf, widthOf);
  const isSmall = lineHeight * scale < SMALL_LINE && scale < MAX_ENLARGEMENT;
  if (Math.abs(slant) <= MAX_SLANT && !isSmall) return { boxes, angle };

  if (isSmall) {
    const view = boxAround(whole, angle);
    const closeScale = Math.min(COMFORTABLE_LINE / lineHeight, scaleFor(view, CLOSE_LOOK_PIXELS));
    return { boxes: await detectLines(page, view, closeScale), angle };
  }
  // A slanted picture has empty corners, so the same pixels go further on the text alone.
  const view = partOf(boxAround(boxes.flat(), angle), -MARGIN, 1 + MARGIN, -MARGIN, 1 + MARGIN);
  const viewScale = Math.max(scale, scaleFor(view, FIRST_LOOK_PIXELS));
  return { boxes: await detectLines(page, view, viewScale), angle };
}
