import qrcode from 'qrcode/lib/core/qrcode';
import { recentResults } from './recentResults';

// qrcode spends nine tenths of its time scoring the eight masks, a module at a time. This gives
// the same scores, and so the same symbol, 29 modules at a time.

const STRIP = 29;
const MASKS = [0, 1, 2, 3, 4, 5, 6, 7];

function countBits(bits) {
  let count = 0;
  for (let rest = bits; rest !== 0; rest &= rest - 1) count += 1;
  return count;
}

/** A grid as strips of bits, one number a line. Each strip also holds the next one's first bit. */
function stripsOf(cells, size, lineStep, step) {
  return Array.from({ length: Math.ceil(size / STRIP) }, (_, strip) => {
    const width = Math.min(STRIP + 1, size - strip * STRIP);
    const lines = new Int32Array(size);
    for (let line = 0; line < size; line += 1) {
      let at = line * lineStep + strip * STRIP * step;
      let bits = 0;
      for (let bit = 0; bit < width; bit += 1, at += step) bits |= cells[at] << bit;
      lines[line] = bits;
    }
    return { lines, own: (1 << Math.min(width, STRIP)) - 1, paired: (1 << (width - 1)) - 1 };
  });
}

const packed = (cells, size) => ({
  rows: stripsOf(cells, size, size, 1),
  columns: stripsOf(cells, size, 1, size),
});

const flipped = (strips, flips) =>
  strips.map((strip, index) => ({
    ...strip,
    lines: strip.lines.map((bits, line) => bits ^ flips[index].lines[line]),
  }));

/** Across the lines: runs of five or more alike, and 1011101 beside four light modules. */
function linePenalty({ lines: l, own }) {
  let points = 0;
  let inRun = 0;
  for (let i = 4; i < l.length; i += 1) {
    const lastFour = l[i] | l[i - 1] | l[i - 2] | l[i - 3];
    const five =
      own & (~(lastFour | l[i - 4]) | (l[i] & l[i - 1] & l[i - 2] & l[i - 3] & l[i - 4]));
    if (five) points += countBits(five) + 2 * countBits(five & ~inRun);
    inRun = five;
    if (i < 6) continue;
    const finder = own & l[i] & ~l[i - 1] & l[i - 2] & l[i - 3] & l[i - 4] & ~l[i - 5] & l[i - 6];
    if (!finder) continue;
    for (const from of [i - 10, i + 1]) {
      if (from < 0 || from + 4 > l.length) continue;
      points += 40 * countBits(finder & ~(l[from] | l[from + 1] | l[from + 2] | l[from + 3]));
    }
  }
  return points;
}

/** Blocks of two by two alike, and the imbalance of dark and light. */
function areaPenalty(rows, size) {
  let [blocks, dark] = [0, 0];
  for (const { lines, own, paired } of rows) {
    for (let i = 0; i < size; i += 1) {
      dark += countBits(lines[i] & own);
      if (i === 0) continue;
      const down = lines[i] ^ lines[i - 1];
      blocks += countBits(paired & ~(down | (down >> 1) | (lines[i] ^ (lines[i] >> 1))));
    }
  }
  return 3 * blocks + 10 * Math.abs(Math.ceil((dark * 100) / size ** 2 / 5) - 10);
}

const recallFlips = recentResults(8);

/** The modules in which each mask's symbol differs from the first's, whatever the content. */
const flipsOf = (version, errorCorrectionLevel) =>
  recallFlips(errorCorrectionLevel + version, () => {
    const symbols = MASKS.map(
      (maskPattern) => qrcode.create('0', { version, errorCorrectionLevel, maskPattern }).modules,
    );
    return symbols.map(({ size, data }) => {
      const cells = data.map((cell, at) => cell ^ symbols[0].data[at]);
      return { cells, ...packed(cells, size) };
    });
  });

/** `{ size, data }` of the symbol that `qrcode.create` makes of these segments. */
export function qrModules(segments, errorCorrectionLevel) {
  const { version, modules } = qrcode.create(segments, { errorCorrectionLevel, maskPattern: 0 });
  const { size, data } = modules;
  const symbol = packed(data, size);
  const flips = flipsOf(version, errorCorrectionLevel);
  const penalties = flips.map((flip) => {
    const rows = flipped(symbol.rows, flip.rows);
    const strips = [...rows, ...flipped(symbol.columns, flip.columns)];
    return strips.reduce((sum, strip) => sum + linePenalty(strip), areaPenalty(rows, size));
  });
  const { cells } = flips[penalties.indexOf(Math.min(...penalties))];
  return { size, data: data.map((cell, at) => cell ^ cells[at]) };
}
