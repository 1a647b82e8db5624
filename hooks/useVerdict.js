import { useEffect, useState } from 'react';
import { CHECK_DELAY_MS } from '../constants/codes';
import { isCancelled } from '../utils/tasks';

/** Runs a scan check. One that breaks is a warning like any other, so it never blocks an export. */
export const verdictOf = (check, task) =>
  check(task).catch((error) => {
    if (isCancelled(error)) throw error;
    return { problems: [`The scan check could not run. ${error.message}`] };
  });

/** The verdict of `check(task)` once changes have paused, and undefined until then. */
export function useVerdict(check, delayMs = CHECK_DELAY_MS) {
  const [result, setResult] = useState({});

  useEffect(() => {
    if (!check) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const show = (verdict) => !signal.aborted && setResult({ check, verdict });
    const timer = setTimeout(() => verdictOf(check, { signal }).then(show, () => {}), delayMs);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [check, delayMs]);

  const isCurrent = check !== undefined && result.check === check;
  return { verdict: isCurrent ? result.verdict : undefined, lastVerdict: result.verdict };
}
