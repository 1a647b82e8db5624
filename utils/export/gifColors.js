// A colour here is one RGBA pixel read as a little-endian 32-bit integer.

/** Neighbours whose channels differ by more than this, in sum, lie on an edge. */
const EDGE_STEP = 24;

export const colorsOf = ({ data }) => new Int32Array(data.buffer, data.byteOffset, data.length / 4);

export const channelsOf = (color) => [color & 255, (color >> 8) & 255, (color >> 16) & 255];

export const colorOf = ([red, green, blue]) => red | (green << 8) | (blue << 16) | (255 << 24);

/** From 0 to 1. */
export const lightnessOf = ([red, green, blue]) => (red + 2 * green + blue) / (4 * 255);

const isStep = (a, b) =>
  a !== b &&
  Math.abs((a & 255) - (b & 255)) +
    Math.abs(((a >> 8) & 255) - ((b >> 8) & 255)) +
    Math.abs(((a >> 16) & 255) - ((b >> 16) & 255)) >
    EDGE_STEP;

/**
 * Counts the colours of sample frames: all of the first, then what each one changes. `areas` maps
 * the colours of fills, gradients and photos to their counts, and `edges` those between them.
 */
export function createColorSampler() {
  const [areas, edges] = [new Map(), new Map()];
  let previous;

  function add(pixels) {
    const { width } = pixels;
    const colors = colorsOf(pixels);
    const before = previous ?? new Int32Array(colors.length);
    const differs = (color, at) => isStep(color, colors[at] ?? color);
    for (let at = 0, end = colors.length; at < end; at += 1) {
      const color = colors[at];
      if (color === before[at]) continue;
      const isEdge =
        differs(color, at - 1) ||
        differs(color, at + 1) ||
        differs(color, at - width) ||
        differs(color, at + width);
      const counts = isEdge ? edges : areas;
      counts.set(color, (counts.get(color) ?? 0) + 1);
    }
    previous = colors;
  }

  return { areas, edges, add };
}
