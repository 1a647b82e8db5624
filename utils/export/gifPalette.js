import { quantize } from 'gifenc';
import { channelsOf, lightnessOf } from './gifColors';

/** A GIF has 256 entries, and one marks a pixel that did not change. */
const PALETTE_SIZE = 255;
const MAX_FLAT_COLORS = 64;
const MAX_AREA_COLORS = 216;
const FLAT_COLOR_MIN_SHARE = 0.0005;
const FLAT_TOLERANCE = 8;

/** The eye misses this much error on an edge, and few edge colours compress far better. */
const EDGE_TOLERANCE = 36;

/** Areas take the first of these tolerances that has room. Past the smooth one, steps show. */
const SMOOTH_TOLERANCE = 3;
const AREA_TOLERANCES = [2, SMOOTH_TOLERANCE, 5, 8];

/** gifenc's quantiser takes time in proportion to the square of the colours it is given. */
const MAX_QUANTIZED_PIXELS = 3000;
const MAX_COVERED_COLORS = 2000;

// A tally is a list of [colour, count], commonest first.
const tallyOf = (counts) => [...counts].sort((a, b) => b[1] - a[1]);

const totalOf = (tally) => tally.reduce((sum, [, count]) => sum + count, 0);

/** The `index` of the nearest colour and its `distance`. The eye minds green most and blue least. */
export function nearest(colors, [red, green, blue]) {
  let index = 0;
  let least = Infinity;
  for (let at = 0; at < colors.length; at += 1) {
    const entry = colors[at];
    const dGreen = entry[1] - green;
    if (4 * dGreen * dGreen >= least) continue;
    const dRed = entry[0] - red;
    const dBlue = entry[2] - blue;
    const squared = 3 * dRed * dRed + 4 * dGreen * dGreen + 2 * dBlue * dBlue;
    if (squared < least) {
      least = squared;
      index = at;
    }
  }
  return { index, distance: Math.sqrt(least / 3) };
}

/** Adds each colour that has no entry close enough. False if that needs over `limit` entries. */
function cover(colors, tally, toleranceAt, limit) {
  const stride = Math.ceil(tally.length / MAX_COVERED_COLORS);
  for (let at = 0; at < tally.length; at += at < limit ? 1 : stride) {
    const color = channelsOf(tally[at][0]);
    if (nearest(colors, color).distance <= toleranceAt(color)) continue;
    if (colors.length >= limit) return false;
    colors.push(color);
  }
  return true;
}

/** The `count` colours that stand best for a tally too rich to cover, such as a photo's. */
function quantized(tally, count) {
  const step = Math.max(1, totalOf(tally) / MAX_QUANTIZED_PIXELS);
  const pixels = [];
  let seen = 0;
  for (const [color, times] of tally) {
    seen += times;
    while (pixels.length * step < seen) pixels.push(color);
  }
  return quantize(new Uint8Array(Int32Array.from(pixels).buffer), count);
}

/** A step of one level is a greater change of light in a dark colour than in a pale one. */
const byLightness = (tolerance) => (color) => tolerance * (0.5 + lightnessOf(color));

/** Colours for the fills, gradients and photos, and how closely they match. */
function areaColors(tally, edges) {
  for (const tolerance of AREA_TOLERANCES) {
    const colors = [];
    if (cover(colors, tally, byLightness(tolerance), MAX_AREA_COLORS)) return { colors, tolerance };
  }
  const leastCount = totalOf(tally) * FLAT_COLOR_MIN_SHARE;
  const flatCount = tally.filter(([, count]) => count >= leastCount).length;
  const colors = [];
  cover(colors, tally.slice(0, flatCount), () => FLAT_TOLERANCE, MAX_FLAT_COLORS);
  colors.push(...quantized([...tally.slice(flatCount), ...edges], MAX_AREA_COLORS - colors.length));
  return { colors, tolerance: Infinity };
}

/**
 * One palette for a whole animation: `{ colors, isDithered }`. The commonest colours are kept
 * exactly, so that white stays white.
 */
export function gifPalette({ areas, edges }) {
  const edgeTally = tallyOf(edges);
  const { colors, tolerance } = areaColors(tallyOf(areas), edgeTally);
  cover(colors, edgeTally, () => EDGE_TOLERANCE, PALETTE_SIZE);
  return { colors, isDithered: tolerance > SMOOTH_TOLERANCE };
}
