import {
  FIRST_LOOK_PX,
  GLANCE_PX,
  SECOND_LOOK_PX,
  SPOT_PX,
  TILE_OVERLAP_PX,
  TILE_PX,
} from '../../constants/scanning';
import { CODE_FORMATS } from '../codes/formats';
import { compose, rotation, scaling, translation } from '../scene/matrix';

// A view is one way of looking at a picture: `{ width, height, matrix }` places it, and
// `isInverted`, `smooth` and `sharpen` change its pixels. `options` are for the reader.

const PLAIN = { tryInvert: false, tryDownscale: false };
const FORMATS = Object.keys(CODE_FORMATS);
const LINEAR = FORMATS.filter((format) => CODE_FORMATS[format].isLinear);
const TWO_DIMENSIONAL = FORMATS.filter((format) => !LINEAR.includes(format));
const WORTH_ANOTHER_LOOK = 1.25;
const SHARPEN = { sigma: 3, gain: 2 };
const WORTH_STRAIGHTENING_DEGREES = 4;

const longSide = ({ width, height }) => Math.max(width, height);

const scaleToFit = (size, pixels, most = 1) => Math.min(most, pixels / longSide(size));

const scaled = (size, scale) => ({
  width: Math.max(1, Math.round(size.width * scale)),
  height: Math.max(1, Math.round(size.height * scale)),
  matrix: scaling(scale),
});

/** Whether the first view loses enough of a picture to make closer ones worth their time. */
export const isLarge = (size) => longSide(size) > FIRST_LOOK_PX * WORTH_ANOTHER_LOOK;

export const firstView = (size) => scaled(size, scaleToFit(size, FIRST_LOOK_PX));

export const secondView = (size) => scaled(size, scaleToFit(size, SECOND_LOOK_PX));

/**
 * For a clear code in a large picture. Unless it tries harder, zxing seeks bars and Data Matrix
 * codes only near the middle, so a small copy is searched for those everywhere.
 */
export function glanceViews(size) {
  if (longSide(size) < FIRST_LOOK_PX) return [];
  const small = scaled(size, scaleToFit(size, GLANCE_PX));
  return [
    { ...firstView(size), options: { ...PLAIN, tryHarder: false } },
    { ...small, options: { ...PLAIN, formats: [...LINEAR, 'datamatrix'] } },
  ];
}

/** For light codes: on a dark ground, or on a transparent one. */
export const inverted = (view) => ({ options: PLAIN, ...view, isInverted: true });

/** For soft focus. */
export const sharpened = (view) => ({ ...view, sharpen: SHARPEN, options: PLAIN });

/** For grain, or a dot pattern. */
const smoothed = (view) => ({ ...view, smooth: 1, options: PLAIN });

/** For a small code: one `box` of the second view, drawn from the picture itself. */
export function spotView(size, box) {
  const shrunk = scaleToFit(size, SECOND_LOOK_PX);
  const [left, top] = [box.left, box.top].map((edge) => Math.max(0, edge / shrunk));
  const width = Math.min(size.width, box.right / shrunk) - left;
  const height = Math.min(size.height, box.bottom / shrunk) - top;
  const view = scaled({ width, height }, Math.min(2, SPOT_PX / Math.sqrt(width * height)));
  return { ...view, matrix: compose(view.matrix, translation(-left, -top)), options: PLAIN };
}

/** For small codes in a large picture. It is read in two halves, so that neither takes too long. */
export function closerViews(size) {
  const half = (formats) => ({ ...secondView(size), options: { ...PLAIN, formats } });
  return isLarge(size) ? [TWO_DIMENSIONAL, LINEAR].map(half) : [];
}

/** The whole picture enlarged, for modules of a pixel or two; then sharpened, and smoothed. */
export function restoredViews(size) {
  const enlarged = scaled(size, scaleToFit(size, FIRST_LOOK_PX * WORTH_ANOTHER_LOOK, 2));
  return [...(isLarge(size) ? [] : [enlarged]), sharpened(enlarged), smoothed(firstView(size))];
}

/** For bars that cross a `view` aslant at a place `{ x, y, angle }`: zxing scans only along the axes. */
export function straightenedViews(view, { x, y, angle }) {
  const degrees = (angle * 180) / Math.PI;
  const tilt = degrees - 90 * Math.round(degrees / 90);
  if (Math.abs(tilt) < WORTH_STRAIGHTENING_DEGREES) return [];
  const scale = scaleToFit(view, FIRST_LOOK_PX, 1.5);
  const width = Math.ceil(2 * longSide(view) * scale);
  const height = Math.ceil(width / 6);
  const matrix = compose(
    translation(width / 2, height / 2),
    rotation(-degrees),
    scaling(scale),
    translation(-x, -y),
    view.matrix,
  );
  return [{ width, height, matrix, options: { ...PLAIN, tryRotate: false } }];
}

function tileStarts(length) {
  const count = Math.max(1, Math.ceil((length - TILE_OVERLAP_PX) / (TILE_PX - TILE_OVERLAP_PX)));
  const tile = Math.ceil((length + (count - 1) * TILE_OVERLAP_PX) / count);
  return Array.from({ length: count }, (_, index) => [index * (tile - TILE_OVERLAP_PX), tile]);
}

/** For the smallest codes in a large picture. */
export function tileViews(size) {
  if (longSide(size) <= SECOND_LOOK_PX * WORTH_ANOTHER_LOOK) return [];
  return tileStarts(size.height).flatMap(([y, height]) =>
    tileStarts(size.width).map(([x, width]) => ({
      width,
      height,
      matrix: translation(-x, -y),
      options: PLAIN,
    })),
  );
}
