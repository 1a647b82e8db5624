import { useDeferredValue, useEffect, useMemo } from 'react';

const SCREENFUL = 6;

/**
 * Runs a `createSearch` search as the user types. `found` is every match. `rows` is for the list:
 * after a keystroke it is the first screenful, and the rest follows without holding up the next one.
 */
export function useSearch(search, records, query) {
  const isTyping = query !== '';
  const found = useMemo(() => search(records, query), [search, records, query]);
  const isSettled = useDeferredValue(query) === query;

  useEffect(() => {
    if (isTyping) return undefined;
    const controller = new AbortController();
    // It only fails by being cancelled.
    search.prepare(records, controller).catch(() => {});
    return () => controller.abort();
  }, [search, records, isTyping]);

  return { found, rows: isSettled ? found : found.slice(0, SCREENFUL) };
}
