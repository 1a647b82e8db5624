import { quantize } from 'gifenc';

// A colour here is one RGBA pixel read as a little-endian 32-bit integer.

/** A GIF has 256 entries, and the last marks a pixel that did not change. */
const PALETTE_SIZE = 255;
const MAX_EXACT_COLORS = 160;
const EXACT_COLOR_MIN_SHARE = 0.0005;

/** gifenc's quantiser takes time in proportion to the square of the colours it is given. */
const MAX_QUANTIZED_PIXELS = 3000;

const CELL_COUNT = 1 << 18;

/** Colours that agree in the top six bits of each channel share a cell, and so a palette entry. */
const cellOf = (color) => ((color >> 2) & 0x3f) | ((color >> 4) & 0xfc0) | ((color >> 6) & 0x3f000);

const channelsOf = (color) => [color & 255, (color >> 8) & 255, (color >> 16) & 255];

export const colorsOf = ({ data }) => new Int32Array(data.buffer, data.byteOffset, data.length / 4);

/** The commonest colours by cell. They are kept exactly, so that white stays white. */
function commonColors(samples) {
  const counts = new Map();
  for (const color of samples) counts.set(color, (counts.get(color) ?? 0) + 1);
  const common = [...counts]
    .filter(([, count]) => count >= samples.length * EXACT_COLOR_MIN_SHARE)
    .sort((a, b) => b[1] - a[1]);
  const byCell = new Map();
  for (const [color] of common) {
    if (byCell.size === MAX_EXACT_COLORS) break;
    if (!byCell.has(cellOf(color))) byCell.set(cellOf(color), color);
  }
  return byCell;
}

function blendedColors(samples, count) {
  if (samples.length === 0) return [];
  const stride = Math.ceil(samples.length / MAX_QUANTIZED_PIXELS);
  const spread = Int32Array.from(samples.filter((_, index) => index % stride === 0));
  return quantize(new Uint8Array(spread.buffer), count);
}

function nearestIndex(colors, color) {
  const [red, green, blue] = channelsOf(color);
  let nearest = 0;
  let least = Infinity;
  for (let index = 0; index < colors.length; index += 1) {
    const entry = colors[index];
    const dGreen = entry[1] - green;
    if (dGreen * dGreen >= least) continue;
    const dRed = entry[0] - red;
    const dBlue = entry[2] - blue;
    const distance = dRed * dRed + dGreen * dGreen + dBlue * dBlue;
    if (distance < least) {
      least = distance;
      nearest = index;
    }
  }
  return nearest;
}

/** Gathers the colours of small sample frames: all of the first, then what each one changes. */
export function createColorSampler() {
  const samples = [];
  let previous;
  return {
    samples,
    add(pixels) {
      const colors = colorsOf(pixels);
      for (let at = 0; at < colors.length; at += 1) {
        if (!previous || colors[at] !== previous[at]) samples.push(colors[at]);
      }
      previous = colors;
    },
  };
}

/** One palette for a whole animation. `indexOf` always gives a colour the same entry. */
export function gifPalette(samples) {
  const exact = commonColors(samples);
  const others = samples.filter((color) => !exact.has(cellOf(color)));
  const colors = [
    ...[...exact.values()].map(channelsOf),
    ...blendedColors(others, PALETTE_SIZE - exact.size),
  ];
  const indexByCell = new Int16Array(CELL_COUNT).fill(-1);
  [...exact.keys()].forEach((cell, index) => (indexByCell[cell] = index));

  function indexOf(color) {
    const cell = cellOf(color);
    if (indexByCell[cell] < 0) indexByCell[cell] = nearestIndex(colors, color);
    return indexByCell[cell];
  }

  return { colors, indexOf };
}
