import { checkDigit } from '../../codes/gtin';

// What an EAN-13 looks like through a blurring lens: its darkness, sampled twice a module.

export const MODULES = 95;
export const SAMPLES_PER_MODULE = 2;
export const MARGIN = 4;
export const SAMPLES = (MODULES + 2 * MARGIN) * SAMPLES_PER_MODULE;

const DIGIT_MODULES = 7;
const SPILL = 3.5;
const DIGIT_STARTS = [3, 10, 17, 24, 31, 38, 50, 57, 64, 71, 78, 85];
const GUARD_BARS = [0, 2, 46, 48, 92, 94].map((start) => [start, start + 1]);

/** A digit's samples: its own modules, and those on either side that its blur spills into. */
export const DIGIT_SAMPLES = (DIGIT_MODULES + 2 * SPILL) * SAMPLES_PER_MODULE;
export const DIGIT_OFFSETS = DIGIT_STARTS.map(
  (start) => (start - SPILL + MARGIN) * SAMPLES_PER_MODULE,
);

// Patterns 0 to 9 are the digits' four widths, and 10 to 19 the same mirrored. Either half may
// take any of them, so one fit reads a code whichever way up it lies.
const WIDTHS = '3211 2221 2122 1411 1132 1231 1114 1312 1213 3112'
  .split(' ')
  .map((widths) => [...widths].map(Number));
const PATTERNS = [...WIDTHS, ...WIDTHS.map((widths) => [...widths].reverse())];

// Which of the first six digits are mirrored gives the digit before them.
const LEADING_DIGITS = '000000 001011 001101 001110 010011 011001 011100 010101 010110 011010';

// The left half's digits begin with a space, and the right half's with a bar.
const leftBars = ([a, b, c]) => [
  [a, a + b],
  [a + b + c, DIGIT_MODULES],
];
const rightBars = ([a, b, c]) => [
  [0, a],
  [a + b, a + b + c],
];

function render(bars, firstModule, length, { blur, spread }) {
  const blurredStep = (x) => 1 / (1 + Math.exp((-1.702 * x) / blur));
  return Float32Array.from({ length }, (_, index) => {
    const x = firstModule + (index + 0.5) / SAMPLES_PER_MODULE;
    return bars.reduce(
      (sum, [from, to]) => sum + blurredStep(x - from + spread) - blurredStep(x - to - spread),
      0,
    );
  });
}

const models = new Map();

/**
 * `{ guards, digits }` under a `blur` (sigma) and an ink `spread`, both in modules. Darkness adds
 * up, so a whole code is its guards plus `digits[position][pattern]` at each of DIGIT_OFFSETS.
 */
export function eanModel(optics) {
  const key = `${optics.blur.toFixed(2)} ${optics.spread.toFixed(2)}`;
  if (!models.has(key)) {
    const [left, right] = [leftBars, rightBars].map((barsOf) =>
      PATTERNS.map((widths) => render(barsOf(widths), -SPILL, DIGIT_SAMPLES, optics)),
    );
    models.set(key, {
      guards: render(GUARD_BARS, -MARGIN, SAMPLES, optics),
      digits: DIGIT_STARTS.map((_, position) => (position < 6 ? left : right)),
    });
  }
  return models.get(key);
}

/** The 13 digits that twelve patterns spell, or undefined if their mirroring or check digit is wrong. */
export function digitsOf(seen) {
  const isUpsideDown = seen[0] >= 10;
  const patterns = isUpsideDown ? seen.map((pattern) => (pattern + 10) % 20).reverse() : seen;
  const mirrored = patterns.map((pattern) => Number(pattern >= 10)).join('');
  const leading = LEADING_DIGITS.split(' ').findIndex((left) => `${left}000000` === mirrored);
  const digits = `${leading}${patterns.map((pattern) => pattern % 10).join('')}`;
  return leading >= 0 && `${checkDigit(digits.slice(0, 12))}` === digits[12] ? digits : undefined;
}
