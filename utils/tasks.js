import { AppError } from './AppError';

// Long work takes an optional `task`: { signal?: AbortSignal, onProgress?: (share, label) => void }.

const YIELD_EVERY_MS = 30;
let lastYield = 0;

/** Reports progress (0 to 1), lets the screen draw, and throws if the work was cancelled. */
export async function checkpoint(task, share, label) {
  if (!task) return;
  if (share !== undefined) task.onProgress?.(share, label);
  if (Date.now() - lastYield >= YIELD_EVERY_MS) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    lastYield = Date.now();
  }
  if (task.signal?.aborted) throw new AppError('cancelled', 'Cancelled');
}

/** The task for step `index` of `count` equal steps, whose progress fills that step's share. */
export function stepOf(task, index, count, stepLabel) {
  if (!task) return undefined;
  return {
    signal: task.signal,
    onProgress: (share, label) =>
      task.onProgress?.((index + share) / count, [stepLabel, label].filter(Boolean).join(' · ')),
  };
}

export const isCancelled = (error) => error?.code === 'cancelled';
