import {
  FIRST_LOOK_PX,
  GLANCE_PX,
  SECOND_LOOK_PX,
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
const WORTH_STRAIGHTENING_DEGREES = 4;

const longSide = ({ width, height }) => Math.max(width, height);

const scaleToFit = (size, pixels, most = 1) => Math.min(most, pixels / longSide(size));

const scaled = (size, scale) => ({
  width: Math.max(1, Math.round(size.width * scale)),
  height: Math.max(1, Math.round(size.height * scale)),
  matrix: scaling(scale),
});

export const firstView = (size) => scaled(size, scaleToFit(size, FIRST_LOOK_PX));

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
export const invertedView = (size) => ({ ...firstView(size), isInverted: true, options: PLAIN });

/** For small codes in a large picture. It is read in two halves, so that neither takes too long. */
export function closerViews(size) {
  if (longSide(size) <= FIRST_LOOK_PX * WORTH_ANOTHER_LOOK) return [];
  const view = scaled(size, scaleToFit(size, SECOND_LOOK_PX));
  return [TWO_DIMENSIONAL, LINEAR].map((formats) => ({ ...view, options: { ...PLAIN, formats } }));
}

/** For modules of a pixel or two, soft focus, and grain or a dot pattern. */
export function restoredViews(size) {
  const enlarged = scaled(size, scaleToFit(size, FIRST_LOOK_PX * WORTH_ANOTHER_LOOK, 2));
  return [
    ...(longSide(size) <= FIRST_LOOK_PX * WORTH_ANOTHER_LOOK ? [enlarged] : []),
    { ...enlarged, sharpen: { sigma: 3, gain: 2 }, options: PLAIN },
    { ...firstView(size), smooth: 1, options: PLAIN },
  ];
}

/** For bars that lie at `degrees` around a point of the picture: zxing scans only along the axes. */
export function straightenedViews(size, [x, y], degrees) {
  const tilt = degrees - 90 * Math.round(degrees / 90);
  if (Math.abs(tilt) < WORTH_STRAIGHTENING_DEGREES) return [];
  const scale = scaleToFit(size, FIRST_LOOK_PX, 1.5);
  const width = Math.ceil(2 * longSide(size) * scale);
  const height = Math.ceil(width / 6);
  const matrix = compose(
    translation(width / 2, height / 2),
    rotation(-degrees),
    scaling(scale),
    translation(-x, -y),
  );
  return [{ width, height, matrix, options: { ...PLAIN, tryRotate: false } }];
}

function tileStarts(length) {
  const count = Math.max(1, Math.ceil((length - TILE_OVERLAP_PX) / (TILE_PX - TILE_OVERLAP_PX)));
  const tile = Math.ceil((length + (count - 1) * TILE_OVERLAP_PX) / count);
  return Array.from({ length: count }, (_, index) => [index * (tile - TILE_OVERLAP_PX), tile]);
}

/** For the smallest codes in a large picture. QR codes are by far the quickest to seek. */
export function tileViews(size, isThorough) {
  if (longSide(size) <= SECOND_LOOK_PX * WORTH_ANOTHER_LOOK) return [];
  return tileStarts(size.height).flatMap(([y, height]) =>
    tileStarts(size.width).map(([x, width]) => ({
      width,
      height,
      matrix: translation(-x, -y),
      options: { ...PLAIN, formats: isThorough ? FORMATS : ['qr'] },
    })),
  );
}
