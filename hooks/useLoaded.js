import { useEffect, useState } from 'react';

/**
 * Runs `load` (memoise it with useCallback) and gives `{ value, error, isLoading }`. The previous
 * value stays while the next one loads, so previews do not flicker.
 */
export function useLoaded(load) {
  const [result, setResult] = useState({});

  useEffect(() => {
    let isCurrent = true;
    Promise.resolve()
      .then(load)
      .then(
        (value) => isCurrent && setResult({ load, value }),
        (error) => isCurrent && setResult({ load, error }),
      );
    return () => {
      isCurrent = false;
    };
  }, [load]);

  return { value: result.value, error: result.error, isLoading: result.load !== load };
}
