import { useRef } from 'react';
import { useTask } from '../../hooks/useTask';
import { useVerdict, verdictOf } from '../../hooks/useVerdict';
import { choose } from '../../stores/overlays';

function askAbout({ problems, fix }) {
  const goOn = { label: 'Export anyway', value: 'export', variant: fix ? 'tinted' : 'primary' };
  return choose({
    title: 'May not scan',
    message: problems.join('\n'),
    icon: 'warning',
    tone: 'warning',
    options: fix ? [{ label: fix.label, value: 'fix' }, goOn] : [goOn],
  });
}

/**
 * The way out of an export screen: the scan check, a question if it fails, then the file.
 * `check(task)` is memoised, and `render(task)` gives bytes. `exportTo(send)` calls `send(bytes)`.
 */
export function useCheckedExport({ check, render, onFix }) {
  const run = useTask();
  const { verdict, lastVerdict } = useVerdict(check);
  const isExporting = useRef(false);
  const acceptedCheck = useRef(null);

  async function mayGoOn() {
    if (acceptedCheck.current === check) return true;
    const result = verdict ?? (await run('Checking that it scans', (t) => verdictOf(check, t)));
    if (!result) return false;
    if (result.problems.length === 0) return true;
    const answer = await askAbout(result);
    if (answer === 'fix') onFix(result.fix.changes);
    if (answer === 'export') acceptedCheck.current = check;
    return answer === 'export';
  }

  async function exportTo(send) {
    if (isExporting.current) return;
    isExporting.current = true;
    try {
      const bytes = (await mayGoOn()) && (await run('Exporting', render));
      if (bytes) await send(bytes);
    } finally {
      isExporting.current = false;
    }
  }

  return { verdict, lastVerdict, exportTo };
}
