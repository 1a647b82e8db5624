import { heightOf, partOf, widthOf } from '../../utils/text/boxes';
import { fuseReadings } from '../../utils/text/fuseReadings';
import { readingOf } from '../../utils/text/reading';
import { mean } from '../../utils/text/statistics';
import { wordsOf } from '../../utils/text/words';
import { cropPixels } from './pagePixels';

const T = globalThis.T ?? {};
const HEIGHT = 48;

// Places along a line are counted in line heights from its start.
async function readStretch(image, reader, box, start, end, { stretch = 1, trim = 0, grid }) {
  const length = widthOf(box) / heightOf(box);
  const width = Math.max(2, Math.round(((end - start) * HEIGHT * stretch) / grid)) * grid;
  const part = partOf(box, start / length, end / length, trim, 1 - trim);
  const outputs = await reader.run(await cropPixels(image, part, Math.max(width, 24), HEIGHT));
  return { ...readingOf(outputs, reader.alphabet, start, end), ink: outputs.ink };
}

export async function legibilityOf({ image, models }, box) {
  const length = Math.min(12, widthOf(box) / heightOf(box));
  const { glyphs } = await readStretch(image, models.latin, box, 0, length, { grid: 3 });
  return mean(glyphs.map((glyph) => glyph.probability));
}

export async function readLine({ image, models }, box) {
  const length = widthOf(box) / heightOf(box);
  const latin = await readStretch(image, models.latin, box, 0, length, {
    grid: 3,
    trim: T.lt ?? 0,
    stretch: T.ls ?? 1,
  });
  const robust = await readStretch(image, models.robust, box, 0, length, {
    grid: 8,
    trim: T.rt ?? 0,
    stretch: T.rs ?? 1,
  });
  T.lines?.push({ latin, robust, box });
  const fused = fuseReadings(latin, robust);
  const words = wordsOf(fused, latin, robust).map(({ text, start, end, confidence }) => ({
    text,
    box: partOf(box, Math.max(0, start / length), Math.min(1, end / length)),
    confidence,
  }));
  const confidence = mean(fused.glyphs.map((glyph) => glyph.probability));
  return { text: words.map((word) => word.text).join(' '), box, confidence, words };
}
