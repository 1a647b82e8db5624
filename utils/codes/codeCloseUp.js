import { CHECK_MODULE_PIXELS, QUIET_ZONE } from '../../constants/codes';
import { WHITE, contrastOf } from '../colors/colors';
import { invert, scaleOf, transformPoint } from '../scene/matrix';
import { groupNode, pathNode, rectPath } from '../scene/nodes';
import { CODE_FORMATS } from './formats';

// Decoding time grows with the pixels, so dense codes get fewer a module, and bars few rows.
const DENSE_MODULES = 100;
const DENSE_MODULE_PIXELS = 3;
const LINEAR_HEIGHT = 64;

const SAMPLES_PER_SIDE = 24;
const CLUTTER_CONTRAST = 2;
const MAX_CLUTTER_SHARE = 0.1;

/** Blanks out what runs over a scene's edges, as an export cuts it off. */
function surroundOf({ width, height }) {
  const d = rectPath(-width, -height, 3 * width, 3 * height) + rectPath(0, 0, width, height);
  return pathNode(d, { fill: WHITE, fillRule: 'evenodd' });
}

/**
 * How to draw one of a scene's codes upright with its quiet zone, and with whatever covers it:
 * `{ scene, region, width, height }`. `sceneScale` is an export's pixels per scene unit.
 */
export function closeUpOf(scene, code, sceneScale = Infinity) {
  const { format, style, moduleSize, matrix } = code;
  const pad = format === 'qr' ? (QUIET_ZONE - style.margin) * moduleSize : 0;
  const region = { x: -pad, y: -pad, width: code.width + 2 * pad, height: code.height + 2 * pad };
  const [columns, rows] = [region.width / moduleSize, region.height / moduleSize];
  const exportPixels = sceneScale * scaleOf(matrix) * moduleSize;
  const pixels = Math.min(
    exportPixels,
    Math.min(columns, rows) > DENSE_MODULES ? DENSE_MODULE_PIXELS : CHECK_MODULE_PIXELS,
  );
  const isInScene = ([x, y]) =>
    x > -0.5 && y > -0.5 && x < scene.width + 0.5 && y < scene.height + 0.5;
  const corners = [region.x, region.x + region.width].flatMap((x) =>
    [region.y, region.y + region.height].map((y) => transformPoint(matrix, [x, y])),
  );
  return {
    scene: {
      ...scene,
      nodes: [groupNode([...scene.nodes, surroundOf(scene)], { matrix: invert(matrix) })],
    },
    region,
    width: Math.ceil(columns * pixels),
    height: CODE_FORMATS[format].isLinear ? LINEAR_HEIGHT : Math.ceil(rows * pixels),
    exportPixels,
    isWhole: corners.every(isInScene),
    isMirrored: matrix[0] * matrix[3] < matrix[1] * matrix[2],
    // A QR code's quiet zone is sampled halfway across; a barcode's, at its outer edge.
    inset: (format === 'qr' ? QUIET_ZONE / 2 : 0.5) * pixels,
  };
}

/** The sampled colours from darkest to lightest. */
function sample({ width, data }, points) {
  const brightness = ({ r, g, b }) => 2 * r + 7 * g + b;
  return points
    .map(([x, y]) => 4 * (Math.floor(y) * width + Math.floor(x)))
    .map((at) => ({ r: data[at], g: data[at + 1], b: data[at + 2] }))
    .sort((first, second) => brightness(first) - brightness(second));
}

const percentile = (colors, share) => colors[Math.floor(colors.length * share)];

/** From a close-up's pixels: the colour `around` the code, whether that `isClear`, the `contrast`. */
export function measureCloseUp(pixels, inset) {
  const spread = (length) =>
    Array.from(
      { length: SAMPLES_PER_SIDE },
      (_, step) => inset + (step * (length - 1 - 2 * inset)) / (SAMPLES_PER_SIDE - 1),
    );
  const [xs, ys] = [spread(pixels.width), spread(pixels.height)];
  const last = SAMPLES_PER_SIDE - 1;
  const rim = sample(
    pixels,
    xs.flatMap((x, step) => [
      [x, ys[0]],
      [x, ys[last]],
      [xs[0], ys[step]],
      [xs[last], ys[step]],
    ]),
  );
  const whole = sample(
    pixels,
    xs.flatMap((x) => ys.map((y) => [x, y])),
  );
  const around = percentile(rim, 0.5);
  const isClear = [MAX_CLUTTER_SHARE, 1 - MAX_CLUTTER_SHARE].every(
    (share) => contrastOf(percentile(rim, share), around) < CLUTTER_CONTRAST,
  );
  const [darkest, lightest] = [percentile(whole, 0.03), percentile(whole, 0.97)];
  return { around, isClear, contrast: contrastOf(darkest, lightest) };
}
