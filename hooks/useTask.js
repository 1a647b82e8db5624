import { useCallback, useEffect, useRef } from 'react';
import { showError, useOverlays } from '../stores/overlays';
import { checkpoint } from '../utils/tasks';

/**
 * Gives `run(label, work)`, which calls `work(task)` behind a progress card with Cancel. It resolves
 * to the result, or to undefined after a failure (which it shows), a cancel, or if already running.
 * Work that must not stop part-way takes `{ canCancel: false }`.
 */
export function useTask() {
  const running = useRef(null);

  useEffect(() => () => running.current?.abort(), []);

  return useCallback(async (label, work, { canCancel = true } = {}) => {
    if (running.current) return undefined;
    const controller = new AbortController();
    const cancel = canCancel ? () => controller.abort() : undefined;
    const show = (progress) => useOverlays.setState({ busy: { label, cancel, ...progress } });
    const task = {
      signal: controller.signal,
      onProgress: (share, detail) => show({ share, detail }),
    };
    running.current = controller;
    show();
    try {
      await checkpoint(task);
      const result = await work(task);
      return controller.signal.aborted ? undefined : result;
    } catch (error) {
      showError(error);
      return undefined;
    } finally {
      running.current = null;
      useOverlays.setState({ busy: null });
    }
  }, []);
}
