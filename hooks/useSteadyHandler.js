import { useCallback, useLayoutEffect, useRef } from 'react';

/** An event handler that never changes and calls the latest `handler`, so that `memo` can hold. */
export function useSteadyHandler(handler) {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((...args) => latest.current(...args), []);
}
