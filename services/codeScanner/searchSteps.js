import { LINES_TO_TRUST } from '../../constants/scanning';
import { readBlurredEan } from '../../utils/scanning/blurred/readBlurredEan';
import { findStripes, greyOf } from '../../utils/scanning/blurred/stripes';
import { boxAround } from '../../utils/scanning/foundCodes';
import * as views from '../../utils/scanning/views';
import { invert, transformPoint } from '../../utils/scene/matrix';
import { renderView } from './renderView';
import { readSymbols } from './zxing';

const STRIPED_PLACES = 3;

// A fit that three lines agree on is worth more than the few lines of a doubtful zxing reading.
const SUPPORT_OF_A_FIT = 10 * LINES_TO_TRUST;

const inPicture = (view, point) => transformPoint(invert(view.matrix), point);

const placedInPicture = (view, reading) => ({
  ...reading,
  corners: boxAround(reading.corners.map((corner) => inPicture(view, corner))),
});

/**
 * The ways of searching an image, likeliest and cheapest first. Each step's `run` resolves to
 * readings `{ format, text, corners, support }`. A step is worked out only if it is reached.
 */
export function* searchSteps(image, isThorough) {
  const size = { width: image.width(), height: image.height() };
  const first = views.firstView(size);
  let firstPixels;

  async function read(view) {
    const pixels = await renderView(image, view);
    if (view === first) firstPixels = pixels;
    return (await readSymbols(pixels, view.options)).map((one) => placedInPicture(view, one));
  }
  const look = (view) => ({ run: () => read(view) });

  const glance = async () => (await Promise.all(views.glanceViews(size).map(read))).flat();
  if (!isThorough) yield { run: glance, isGlance: true };
  yield look(first);

  const grey = greyOf(firstPixels);
  const places = findStripes(grey, STRIPED_PLACES);
  const fit = (place) => ({
    run() {
      const reading = readBlurredEan(grey, place);
      return reading ? [placedInPicture(first, { ...reading, support: SUPPORT_OF_A_FIT })] : [];
    },
  });
  const straighten = ({ x, y, angle }) =>
    views.straightenedViews(size, inPicture(first, [x, y]), (angle * 180) / Math.PI);

  yield look(views.invertedView(size));
  yield* places.map(fit);
  yield* [
    ...places.flatMap(straighten),
    ...views.closerViews(size),
    ...views.restoredViews(size),
    ...views.tileViews(size, isThorough),
  ].map(look);
}
