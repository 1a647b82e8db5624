import { chooseImages, importImages } from '../services/images/pickImages';
import { showError } from '../stores/overlays';
import { withPhotoAccess } from '../stores/photoAccess';
import { AppError } from '../utils/AppError';
import { countOf } from '../utils/words';
import { useTask } from './useTask';

function explain([first, ...others]) {
  const more = others.length > 0 ? ` Nor can ${countOf(others.length, 'other file')}.` : '';
  return showError(new AppError(first.code, first.message + more));
}

/**
 * Gives `pickImages({ multiple?, maxSide?, checkCount? })`, which resolves to `[{ uri, width, height }]`:
 * upright copies without metadata, kept as media. The list is empty after a cancel or a failure it
 * has shown. `checkCount(count)` may throw to refuse the choice before any of it is opened.
 */
export function usePickImages() {
  const run = useTask();

  return async ({ multiple = false, maxSide, checkCount } = {}) => {
    const picked = await withPhotoAccess(() => chooseImages({ multiple })).catch(showError);
    if (!picked?.length) return [];
    const opened = await run('Opening photos', (task) => {
      checkCount?.(picked.length);
      return importImages(picked, { maxSide }, task);
    });
    if (opened?.refusals.length > 0) await explain(opened.refusals);
    return opened?.images ?? [];
  };
}
