import { checkpoint } from '../../utils/tasks';
import { heightOf, partOf, pointIn, widthOf } from '../../utils/text/boxes';
import { joinTouching } from '../../utils/text/joinTouching';
import { textRegions } from '../../utils/text/textRegions';
import { cropPixels } from './pagePixels';

// The detector halves its input five times.
const GRID = 32;
// Its memory grows with its input, so a large view goes through in overlapping bands.
const BAND_PIXELS = 1_400_000;
const OVERLAP = 2 * GRID;

const onGrid = (length) => Math.max(1, Math.round(length / GRID)) * GRID;

/** Boxes around the lines of text inside the box `view`, looked at enlarged by `scale`. */
export async function detectLines({ image, models, task }, view, scale) {
  const [width, height] = [widthOf(view), heightOf(view)].map((side) => onGrid(side * scale));
  const maps = { mask: new Uint8Array(width * height), score: new Uint8Array(width * height) };
  const bandCount = Math.ceil((width * height) / BAND_PIXELS);
  const bandHeight = Math.ceil(height / bandCount / GRID) * GRID;

  for (let start = 0; start < height; start += bandHeight) {
    await checkpoint(task);
    const top = Math.max(0, start - OVERLAP);
    const bottom = Math.min(height, start + bandHeight + OVERLAP);
    const band = partOf(view, 0, 1, top / height, bottom / height);
    const outputs = await models.detect(await cropPixels(image, band, width, bottom - top));
    for (const name of Object.keys(maps)) {
      maps[name].set(outputs[name].subarray((start - top) * width), start * width);
    }
  }
  return joinTouching(textRegions(maps, width)).map((box) =>
    box.map(([x, y]) => pointIn(view, x / width, y / height)),
  );
}
