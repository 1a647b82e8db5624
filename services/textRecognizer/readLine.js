import { heightOf, partOf, widthOf } from '../../utils/text/boxes';
import { fuseReadings } from '../../utils/text/fuseReadings';
import { inkedPart } from '../../utils/text/ink';
import { readingOf } from '../../utils/text/reading';
import { mean } from '../../utils/text/statistics';
import { stretchesOf } from '../../utils/text/stretches';
import { placeWords } from '../../utils/text/words';
import { frameLine } from './frameLine';
import { cropPixels } from './pagePixels';

// Both readers take strips this high. Widths on the grid give each a whole number of steps.
const HEIGHT = 48;
const GRID = HEIGHT / 2;
// The robust reader drops letters with fewer pixels than this for each, so narrow type is stretched.
const PIXELS_PER_GLYPH = 21;
const MAX_STRETCH = 1.6;
// In line heights.
const CONTEXT = 0.25;
const SAMPLE_LENGTH = 12;

const lengthOf = (box) => widthOf(box) / heightOf(box);

async function read(image, reader, box, { start, end, stretch = 1 }) {
  const width = Math.max(1, Math.round(((end - start) * HEIGHT * stretch) / GRID)) * GRID;
  const strip = partOf(box, start / lengthOf(box), end / lengthOf(box));
  const outputs = await reader.run(await cropPixels(image, strip, width, HEIGHT));
  return readingOf(outputs, reader.alphabet, start, end);
}

/** From 0 to 1, how much the start of a line looks like text the right way up. */
export async function legibilityOf({ image, models }, box) {
  const end = Math.min(SAMPLE_LENGTH, lengthOf(box));
  const { glyphs } = await read(image, models.quick, box, { start: 0, end });
  return mean(glyphs.map((glyph) => glyph.probability));
}

async function readAgain({ image, models }, box, quick, doubtful) {
  const inked = inkedPart(quick, doubtful.start, doubtful.end);
  const wanted = (PIXELS_PER_GLYPH * doubtful.glyphs.length) / (HEIGHT * (inked.end - inked.start));
  const robust = await read(image, models.robust, box, {
    start: Math.max(0, doubtful.start - CONTEXT),
    end: Math.min(quick.end, doubtful.end + CONTEXT),
    stretch: Math.max(1, Math.min(MAX_STRETCH, wanted)),
  });
  return fuseReadings(doubtful, quick, robust);
}

/** `{ box, confidence, words }` for the text in a box, each word a list of glyphs with its box. */
export async function readLine(page, detected) {
  const box = await frameLine(page, detected);
  const quick = await read(page.image, page.models.quick, box, {
    start: 0,
    end: lengthOf(box),
  });
  const found = [];
  for (const stretch of stretchesOf(quick)) {
    found.push(...(stretch.isSure ? [stretch.glyphs] : await readAgain(page, box, quick, stretch)));
  }
  const words = placeWords(found, quick, box);
  const confidence = mean(words.flatMap((word) => word.glyphs.map((glyph) => glyph.confidence)));
  return { box, confidence, words };
}
