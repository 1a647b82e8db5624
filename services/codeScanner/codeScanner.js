import { inReadingOrder, trustedCodes, withReading } from '../../utils/scanning/foundCodes';
import { checkpoint } from '../../utils/tasks';
import { loadImage, withImage } from '../pixels/pixels';
import { searchSteps } from './searchSteps';
import { readSymbols } from './zxing';

const ONE_QUICK_TRY = { tryRotate: false, tryInvert: false, tryDownscale: false };

// How many steps there are is not known at the start, so each covers a share of what is left.
const SHARE_OF_A_STEP = 0.12;

/**
 * `[{ format, text, corners }]` for the codes in an image, in reading order. Unless it
 * `isThorough`, the search stops at the first find, and looks closely at only parts of a large image.
 */
export const decodeAll = (location, task, { isThorough = false } = {}) =>
  withImage(loadImage(location), async (image) => {
    let readings = [];
    let progress = 0;
    const countFound = () => trustedCodes(readings).length;
    for (const { run } of searchSteps(image, { isThorough, countFound })) {
      await checkpoint(task, progress, progress > 0 ? 'Looking closer' : undefined);
      readings = (await run()).reduce(withReading, readings);
      progress += (1 - progress) * SHARE_OF_A_STEP;
    }
    return inReadingOrder(trustedCodes(readings)).map(({ support, ...code }) => code);
  });

/** The first code in an image, or null. */
export const decode = async (location) => (await decodeAll(location))[0] ?? null;

/** One try at opaque RGBA pixels that should hold a dark code of a known format. */
export async function decodePixels(pixels, format) {
  const codes = await readSymbols(pixels, { ...ONE_QUICK_TRY, formats: [format] });
  return codes.map((code) => ({ format: code.format, text: code.text }));
}
