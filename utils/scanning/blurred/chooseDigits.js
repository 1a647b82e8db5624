import { DIGIT_OFFSETS, DIGIT_SAMPLES } from './eanModel';

// Under blur each digit overlaps its neighbours, so the twelve are chosen together: the chain of
// patterns with the least squared error, by dynamic programming from both ends.

const overlapsByModel = new WeakMap();

/** For each pair of neighbours, the error term that a choice of two patterns adds. */
function overlapsOf(model) {
  if (!overlapsByModel.has(model)) {
    const between = (position) => {
      const shift = DIGIT_OFFSETS[position + 1] - DIGIT_OFFSETS[position];
      return model.digits[position].map((first) =>
        model.digits[position + 1].map((second) => {
          let sum = 0;
          for (let at = shift; at < DIGIT_SAMPLES; at += 1) sum += first[at] * second[at - shift];
          return 2 * sum;
        }),
      );
    };
    const [left, middle, right] = [0, 5, 6].map(between);
    overlapsByModel.set(model, [...Array(5).fill(left), middle, ...Array(5).fill(right)]);
  }
  return overlapsByModel.get(model);
}

function ownCosts(ink, { guards, digits }) {
  return digits.map((patterns, position) =>
    patterns.map((pattern) => {
      const offset = DIGIT_OFFSETS[position];
      let sum = 0;
      for (let at = 0; at < DIGIT_SAMPLES; at += 1) {
        sum += pattern[at] * (pattern[at] - 2 * (ink[offset + at] - guards[offset + at]));
      }
      return sum;
    }),
  );
}

/** For each position and pattern, the least cost of all the positions before it (or after it). */
function cheapestChains(own, overlaps, step) {
  const chains = own.map((costs) => costs.map(() => 0));
  for (let from = step > 0 ? 0 : own.length - 1; chains[from + step]; from += step) {
    const overlap = overlaps[Math.min(from, from + step)];
    chains[from + step] = own[from].map((_, next) => {
      let least = Infinity;
      for (let last = 0; last < overlap.length; last += 1) {
        const shared = step > 0 ? overlap[last][next] : overlap[next][last];
        const cost = chains[from][last] + own[from][last] + shared;
        if (cost < least) least = cost;
      }
      return least;
    });
  }
  return chains;
}

/** The best `patterns` for evenly lit `ink`, and the `margin` in squared error to any other choice. */
export function chooseDigits(ink, model) {
  const own = ownCosts(ink, model);
  const [before, after] = [1, -1].map((step) => cheapestChains(own, overlapsOf(model), step));
  let margin = Infinity;
  const patterns = own.map((costs, position) => {
    const totals = costs.map((cost, at) => before[position][at] + cost + after[position][at]);
    const [least, second] = [...totals].sort((a, b) => a - b);
    margin = Math.min(margin, second - least);
    return totals.indexOf(least);
  });
  return { patterns, margin };
}
