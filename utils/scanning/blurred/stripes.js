// Finds where a grey picture `{ width, height, data }` is most like parallel bars.

const CELLS_ALONG = 24;
const CELLS_APART = 6;
const FAINT_GRADIENT = 6;
const MIN_ALIGNMENT = 0.3;

/**
 * Each cell's mean edge direction, as a vector at twice its angle so that both sides of a bar
 * agree. Every edge that is not faint counts the same, or one strong border would outvote the bars.
 */
function cellDirections({ width, height, data }, cell, columns, rows) {
  const cos = new Float32Array(columns * rows);
  const sin = new Float32Array(columns * rows);
  for (let y = 1; y < height - 1; y += 2) {
    const row = Math.floor(y / cell) * columns;
    for (let x = 1 + ((y >> 1) & 1); x < width - 1; x += 2) {
      const at = y * width + x;
      const dx = data[at + 1] - data[at - 1];
      const dy = data[at + width] - data[at - width];
      const weight = 4 / (cell * cell * (dx * dx + dy * dy + FAINT_GRADIENT ** 2));
      const index = row + Math.floor(x / cell);
      cos[index] += (dx * dx - dy * dy) * weight;
      sin[index] += 2 * dx * dy * weight;
    }
  }
  return { cos, sin };
}

/** Up to `count` places `{ x, y, angle }`, best first. The angle runs across the bars, in radians. */
export function findStripes(grey, count) {
  const cell = Math.max(4, Math.round(Math.max(grey.width, grey.height) / CELLS_ALONG));
  const [columns, rows] = [Math.ceil(grey.width / cell), Math.ceil(grey.height / cell)];
  const directions = cellDirections(grey, cell, columns, rows);

  const windows = Array.from({ length: columns * rows }, (_, index) => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    let [cos, sin, cells] = [0, 0, 0];
    for (let r = Math.max(0, row - 1); r <= Math.min(rows - 1, row + 1); r += 1) {
      for (let c = Math.max(0, column - 1); c <= Math.min(columns - 1, column + 1); c += 1) {
        cos += directions.cos[r * columns + c];
        sin += directions.sin[r * columns + c];
        cells += 1;
      }
    }
    const alignment = Math.hypot(cos, sin) / Math.max(cells, 9);
    return {
      x: (column + 0.5) * cell,
      y: (row + 0.5) * cell,
      angle: Math.atan2(sin, cos) / 2,
      alignment,
    };
  });

  const places = [];
  const isNear = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) < CELLS_APART * cell;
  for (const candidate of windows.sort((a, b) => b.alignment - a.alignment)) {
    if (places.length === count || candidate.alignment < MIN_ALIGNMENT) break;
    if (!places.some((place) => isNear(place, candidate))) places.push(candidate);
  }
  return places;
}

export function greyOf({ width, height, data: rgba }) {
  const data = new Uint8Array(width * height);
  for (let at = 0; at < data.length; at += 1) {
    data[at] = (77 * rgba[4 * at] + 150 * rgba[4 * at + 1] + 29 * rgba[4 * at + 2]) >> 8;
  }
  return { width, height, data };
}
