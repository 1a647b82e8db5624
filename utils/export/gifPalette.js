import { quantize } from 'gifenc';
import { channelsOf } from './gifColors';

/** A GIF has 256 entries, and the last marks a pixel that did not change. */
const PALETTE_SIZE = 255;
const MAX_EXACT_COLORS = 128;
const MAX_AREA_COLORS = 216;
const EXACT_COLOR_MIN_SHARE = 0.0005;

/** The eye misses this much error on an edge, and few edge colours compress far better. */
const EDGE_TOLERANCE = 36;
const AREA_TOLERANCE = 10;

/** gifenc's quantiser takes time in proportion to the square of the colours it is given. */
const MAX_QUANTIZED_PIXELS = 3000;
const MAX_COVERED_COLORS = 2000;

const CELL_COUNT = 1 << 18;

/** Colours that agree in the top six bits of each channel share a cell, and so a palette entry. */
const cellOf = (color) => ((color >> 2) & 0x3f) | ((color >> 4) & 0xfc0) | ((color >> 6) & 0x3f000);

// A tally is a list of [colour, count], commonest first.
const tallyOf = (counts) => [...counts].sort((a, b) => b[1] - a[1]);

const totalOf = (tally) => tally.reduce((sum, [, count]) => sum + count, 0);

function nearest(colors, color) {
  const [red, green, blue] = channelsOf(color);
  let index = 0;
  let least = Infinity;
  for (let at = 0; at < colors.length; at += 1) {
    const entry = colors[at];
    const dGreen = entry[1] - green;
    if (dGreen * dGreen >= least) continue;
    const dRed = entry[0] - red;
    const dBlue = entry[2] - blue;
    const squared = dRed * dRed + dGreen * dGreen + dBlue * dBlue;
    if (squared < least) {
      least = squared;
      index = at;
    }
  }
  return { index, distance: Math.sqrt(least) };
}

/** The commonest colours by cell. They are kept exactly, so that white stays white. */
function commonColors(tally) {
  const leastCount = totalOf(tally) * EXACT_COLOR_MIN_SHARE;
  const byCell = new Map();
  for (const [color, count] of tally) {
    if (count < leastCount || byCell.size === MAX_EXACT_COLORS) break;
    if (!byCell.has(cellOf(color))) byCell.set(cellOf(color), color);
  }
  return byCell;
}

/** Adds each colour that has no entry within `tolerance`. False if that needs over `limit` entries. */
function cover(colors, tally, tolerance, limit) {
  const stride = Math.ceil(tally.length / MAX_COVERED_COLORS);
  for (let at = 0; at < tally.length; at += at < limit ? 1 : stride) {
    if (nearest(colors, tally[at][0]).distance <= tolerance) continue;
    if (colors.length >= limit) return false;
    colors.push(channelsOf(tally[at][0]));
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

/** One palette for a whole animation. `indexOf` always gives a colour the same entry. */
export function gifPalette({ areas, edges }) {
  const areaTally = tallyOf(areas);
  const exact = commonColors(areaTally);
  const others = areaTally.filter(([color]) => !exact.has(cellOf(color)));
  const colors = [...exact.values()].map(channelsOf);
  if (!cover(colors, others, AREA_TOLERANCE, MAX_AREA_COLORS)) {
    colors.splice(exact.size, Infinity, ...quantized(others, MAX_AREA_COLORS - exact.size));
  }
  cover(colors, tallyOf(edges), EDGE_TOLERANCE, PALETTE_SIZE);

  const indexByCell = new Int16Array(CELL_COUNT).fill(-1);
  [...exact.keys()].forEach((cell, index) => (indexByCell[cell] = index));

  function indexOf(color) {
    const cell = cellOf(color);
    if (indexByCell[cell] < 0) indexByCell[cell] = nearest(colors, color).index;
    return indexByCell[cell];
  }

  return { colors, indexOf };
}
