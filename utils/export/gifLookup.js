import { channelsOf, colorOf, lightnessOf } from './gifColors';
import { nearest } from './gifPalette';

// A pattern is the palette indexes of a tile of two by two pixels, a byte each, row by row. Tiles
// are fixed to the picture, so dithering never flickers.

/** Colours that agree in the top six bits of each channel share a cell. */
const cellOf = (color) => ((color >> 2) & 0x3f) | ((color >> 4) & 0xfc0) | ((color >> 6) & 0x3f000);
const CELL_COUNT = 1 << 18;

/** This close to an entry a colour may be a gradient's, for whose steps a cell is too coarse. */
const CELL_REACH = 8;

/** Making up for all of the error would reach for far colours, which show as speckle. */
const DITHER = 0.6;

const plain = (index) => index | (index << 8) | (index << 16) | (index << 24);

/** Four entries whose mean is near the colour: each makes up for the error of those before. */
function dithered(colors, color) {
  let wanted = color;
  const indexes = [0, 1, 2, 3].map(() => {
    const { index } = nearest(colors, wanted);
    wanted = wanted.map(
      (value, channel) => value + DITHER * (color[channel] - colors[index][channel]),
    );
    return index;
  });
  const lightness = (index) => lightnessOf(colors[index]);
  const [darkest, dark, light, lightest] = indexes.sort((a, b) => lightness(a) - lightness(b));
  return darkest | (light << 8) | (lightest << 16) | (dark << 24);
}

/** Gives `patternOf(color)`, which is always the same for one colour. */
export function createLookup({ colors, isDithered }) {
  const byColor = new Map(colors.map((entry, index) => [colorOf(entry), plain(index)]));
  // No pattern is -1, since no colour has the index 255.
  const byCell = new Int32Array(CELL_COUNT).fill(-1);

  return (color) => {
    const known = byColor.get(color) ?? byCell[cellOf(color)];
    if (known !== -1) return known;
    if (isDithered) return (byCell[cellOf(color)] = dithered(colors, channelsOf(color)));
    const { index, distance } = nearest(colors, channelsOf(color));
    if (distance < CELL_REACH) byColor.set(color, plain(index));
    else byCell[cellOf(color)] = plain(index);
    return plain(index);
  };
}
