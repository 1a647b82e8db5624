import { LINES_TO_TRUST } from '../../constants/scanning';
import { readBlurredEan } from '../../utils/scanning/blurred/readBlurredEan';
import { findStripes, greyOf } from '../../utils/scanning/blurred/stripes';
import { boxAround } from '../../utils/scanning/foundCodes';
import { likelySpots } from '../../utils/scanning/likelySpots';
import * as views from '../../utils/scanning/views';
import { invert, transformPoint } from '../../utils/scene/matrix';
import { renderView } from './renderView';
import { readSymbols } from './zxing';

const STRIPED_PLACES = 3;
const SPOTS_A_STEP = 3;
const MOST_SPOTS = 30;

// A fit that three lines agree on is worth more than the few lines of a doubtful zxing reading.
const SUPPORT_OF_A_FIT = 10 * LINES_TO_TRUST;

const inPicture = (view, point) => transformPoint(invert(view.matrix), point);

const placedInPicture = (view, reading) => ({
  ...reading,
  corners: boxAround(reading.corners.map((corner) => inPicture(view, corner))),
});

/** The step that reads some views. Afterwards it holds their `pixels`, for the steps that follow. */
function look(image, ...list) {
  const step = {
    pixels: [],
    async run() {
      const readings = [];
      for (const view of list) {
        const pixels = await renderView(image, view);
        step.pixels.push(pixels);
        const found = await readSymbols(pixels, view.options);
        readings.push(...found.map((reading) => placedInPicture(view, reading)));
      }
      return readings;
    },
  };
  return step;
}

/** At the most striped places of a view that has been read: a fitted EAN, then a level look. */
function* stripeSteps(image, view, pixels, count) {
  const grey = greyOf(pixels);
  const places = findStripes(grey, count);
  for (const place of places) {
    const run = () => {
      const reading = readBlurredEan(grey, place);
      return reading ? [placedInPicture(view, { ...reading, support: SUPPORT_OF_A_FIT })] : [];
    };
    yield { run };
  }
  for (const place of places) {
    yield* views.straightenedViews(view, place).map((level) => look(image, level));
  }
}

function* untilFound(steps, countFound) {
  for (const step of steps) {
    yield step;
    if (countFound() > 0) return;
  }
}

/** All of a picture, in every way. */
function* wholeSteps(image, size) {
  const first = views.firstView(size);
  const firstLook = look(image, first);
  yield firstLook;
  yield look(image, views.inverted(first));
  yield* stripeSteps(image, first, firstLook.pixels[0], STRIPED_PLACES);
  const others = [
    ...views.closerViews(size),
    ...views.restoredViews(size),
    ...views.tileViews(size),
  ];
  for (const view of others) yield look(image, view);
}

/** All of a large picture, for codes that fill a good part of it. */
function* roughSteps(image, size) {
  const first = { ...views.firstView(size), options: { tryInvert: false } };
  const firstLook = look(image, first);
  yield firstLook;
  yield look(image, ...views.glanceViews(size).map(views.inverted));
  yield* stripeSteps(image, first, firstLook.pixels[0], 1);
}

/** Close looks at only those parts of a large picture that are most like a code, while they hold one. */
function* spotSteps(image, size, countFound) {
  let spots;
  yield {
    async run() {
      const boxes = likelySpots(await renderView(image, views.secondView(size)), MOST_SPOTS);
      spots = boxes.map((box) => views.spotView(size, box));
      return [];
    },
  };
  if (spots.length === 0) return;
  const firstLook = look(image, ...spots.slice(0, SPOTS_A_STEP));
  yield firstLook;
  for (let read = SPOTS_A_STEP; read < spots.length && read <= countFound(); read += SPOTS_A_STEP) {
    yield look(image, ...spots.slice(read, read + SPOTS_A_STEP));
  }
  if (countFound() === 0) yield* stripeSteps(image, spots[0], firstLook.pixels[0], 1);
  if (countFound() === 0) yield look(image, views.sharpened(spots[0]));
}

/**
 * The ways of searching an image, likeliest and cheapest first. Each step's `run` resolves to
 * readings `{ format, text, corners, support }`, and must be done before the next step is taken.
 * Unless the search `isThorough`, the steps end once `countFound()` says that they have found a code.
 */
export function* searchSteps(image, { isThorough, countFound }) {
  const size = { width: image.width(), height: image.height() };
  const isLarge = views.isLarge(size);
  yield look(image, ...views.glanceViews(size));
  if (isThorough) {
    yield* wholeSteps(image, size);
    if (isLarge) yield* spotSteps(image, size, countFound);
    return;
  }

  // Where a glance or the spots show several codes, a proper look is likely to show more.
  if (countFound() === 1) return;
  yield* untilFound((isLarge ? roughSteps : wholeSteps)(image, size), countFound);
  if (!isLarge || countFound() > 0) return;
  yield* spotSteps(image, size, countFound);
  if (countFound() > 1) yield* views.closerViews(size).map((view) => look(image, view));
}
