import { useRouter } from 'expo-router';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { keepPdfs } from '../../../stores/pdfDocActions';

/**
 * Gives `saveResult(label, make, page?)`. `make(task)` resolves to
 * `[{ name, bytes, pageCount, losses? }]`, which are saved and shown at `page` in place of the tool.
 * Until then, leaving asks first if there `isWorkToLose`.
 */
export function useSaveResult(isWorkToLose) {
  const router = useRouter();
  const run = useTask();
  const allowLeaving = useLeaveGuard(isWorkToLose, {
    message: 'The new file has not been made yet.',
  });

  return async (label, make, page = 1) => {
    // Not what `run` resolves to: files that were saved are shown, even if Cancel came just after.
    let params;
    await run(label, async (task) => {
      const results = await make(task);
      const docs = await keepPdfs(results, task);
      const losses = new Set(results.flatMap((result) => result.losses ?? []));
      params = { ids: docs.map(({ id }) => id).join(), losses: [...losses].join(), page };
    });
    if (!params) return;
    allowLeaving();
    router.replace({ pathname: '/pdf/result', params });
  };
}
