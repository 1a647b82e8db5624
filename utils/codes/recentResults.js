/** A cache of the `limit` results used last: `recall(key, compute)`. */
export function recentResults(limit) {
  const results = new Map();
  return (key, compute) => {
    const result = results.get(key) ?? compute();
    results.delete(key);
    results.set(key, result);
    if (results.size > limit) results.delete(results.keys().next().value);
    return result;
  };
}
