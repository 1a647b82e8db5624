import { useRouter } from 'expo-router';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTask } from '../../../hooks/useTask';
import { keepPdfs } from '../../../stores/pdfDocActions';

/**
 * Gives `saveResult(label, make)`. `make(task)` resolves to `[{ name, bytes, pageCount }]`, which are
 * saved and shown in place of the tool. Until then, leaving asks first if there `isWorkToLose`.
 */
export function useSaveResult(isWorkToLose) {
  const router = useRouter();
  const run = useTask();
  const allowLeaving = useLeaveGuard(isWorkToLose, 'The new file has not been made yet.');

  return async (label, make) => {
    const docs = await run(label, async (task) => keepPdfs(await make(task)));
    if (!docs) return;
    allowLeaving();
    router.replace({ pathname: '/pdf/result', params: { ids: docs.map(({ id }) => id).join() } });
  };
}
