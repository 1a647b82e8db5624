export const sum = (values) => values.reduce((total, value) => total + value, 0);

export const mean = (values) => (values.length ? sum(values) / values.length : 0);

/** The value of the item below which `share` of the weight lies. */
export function quantile(items, share, valueOf, weightOf = () => 1) {
  const sorted = [...items].sort((a, b) => valueOf(a) - valueOf(b));
  let left = sum(items.map(weightOf)) * share;
  return valueOf(sorted.find((item) => (left -= weightOf(item)) <= 0));
}

export const median = (items, valueOf, weightOf) => quantile(items, 0.5, valueOf, weightOf);

/** The log of the odds, kept finite at 0 and 1. */
export const logit = (chance) => Math.log((chance + 1e-4) / (1 - chance + 1e-4));
