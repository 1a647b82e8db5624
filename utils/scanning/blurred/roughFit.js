import { DIGIT_OFFSETS, DIGIT_SAMPLES, eanModel } from './eanModel';
import { descend, sampleSpan, smoothWarp } from './warp';

// A first guess at the warp and the digits. Each digit is matched on its own by correlation, which
// needs no knowledge of the lighting, with its unknown neighbours drawn as an average digit.

export const TYPICAL_BLUR = 0.6;

const [FROM, TO] = [5, DIGIT_SAMPLES - 5];
const LEANS = [-4, -3, -2, -1.3, -0.6, 0, 0.6, 1.3, 2, 3, 4];
const CURVES = [-2, -1.3, -0.6, 0, 0.6];
const BEST_STARTS = 3;
const HOPELESS_COST = 0.18;
const SLIPS = [
  [-1.5, 0, 0, 0],
  [1.5, 0, 0, 0],
  [0, -1.5, 0, 0],
  [0, 1.5, 0, 0],
];

function standardised(values) {
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const length = Math.hypot(...values.map((value) => value - mean));
  return values.map((value) => (value - mean) / length);
}

let cachedTemplates;

function buildTemplates() {
  const { guards, digits } = eanModel({ blur: TYPICAL_BLUR, spread: 0 });
  const averages = digits.map((patterns) =>
    patterns[0].map((_, at) => patterns.reduce((sum, one) => sum + one[at], 0) / patterns.length),
  );
  const whole = guards.slice();
  averages.forEach((average, position) =>
    average.forEach((value, at) => (whole[DIGIT_OFFSETS[position] + at] += value)),
  );
  return digits.map((patterns, position) =>
    patterns.map((pattern) =>
      standardised(
        pattern
          .map((value, at) => value - averages[position][at] + whole[DIGIT_OFFSETS[position] + at])
          .slice(FROM, TO),
      ),
    ),
  );
}

function matchDigits(darkness) {
  cachedTemplates ??= buildTemplates();
  const length = TO - FROM;
  let cost = 0;
  const patterns = cachedTemplates.map((templates, position) => {
    const offset = DIGIT_OFFSETS[position] + FROM;
    let [sum, squares, best, bestMatch] = [0, 0, 0, -Infinity];
    for (let at = offset; at < offset + length; at += 1) {
      sum += darkness[at];
      squares += darkness[at] * darkness[at];
    }
    for (let pattern = 0; pattern < templates.length; pattern += 1) {
      const template = templates[pattern];
      let match = 0;
      for (let at = 0; at < length; at += 1) match += template[at] * darkness[offset + at];
      if (match > bestMatch) [best, bestMatch] = [pattern, match];
    }
    cost += 1 - bestMatch / Math.sqrt(squares - (sum * sum) / length + 1e-9);
    return best;
  });
  return { patterns, cost: cost / patterns.length };
}

/**
 * Guesses `{ warp, patterns, cost }` that differ in their digits, best first. The cost is 1 less
 * the digits' mean correlation.
 */
export function roughFits(light, span) {
  const matchAt = (shape) => matchDigits(sampleSpan(light, span, smoothWarp(shape)));
  const costOf = (shape) => matchAt(shape).cost;
  const byCost = (a, b) => a.cost - b.cost;
  const refine = (shape) => descend(shape, [0.5, 0.3, 0.15], costOf);
  const fits = LEANS.flatMap((lean) => CURVES.map((curve) => [0, 0, lean, curve]))
    .map((values) => ({ values, cost: costOf(values) }))
    .sort(byCost)
    .slice(0, BEST_STARTS)
    .map(({ values }) => refine(values))
    .sort(byCost);
  if (fits[0].cost > HOPELESS_COST) return [];

  // Blur hides where a code begins, and an end that has slipped by a bar can spell other digits.
  const slipped = SLIPS.map((slip) => refine(fits[0].values.map((value, at) => value + slip[at])));
  const guesses = [...fits, ...slipped]
    .sort(byCost)
    .map(({ values }) => ({ warp: smoothWarp(values), ...matchAt(values) }));
  return guesses.filter(
    (guess) => guess === guesses.find(({ patterns }) => `${patterns}` === `${guess.patterns}`),
  );
}
