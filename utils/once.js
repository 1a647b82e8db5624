/** Runs `load` on first use and shares its result. A failure is not kept, so it can be retried. */
export function once(load) {
  let pending;
  return () => {
    pending ??= load().catch((error) => {
      pending = undefined;
      throw error;
    });
    return pending;
  };
}
