import { chooseImages, importImages } from '../services/images/pickImages';
import { showError } from '../stores/overlays';
import { withPhotoAccess } from '../stores/photoAccess';
import { useTask } from './useTask';

/**
 * Gives `pickImages({ multiple?, maxSide? })`, which resolves to `[{ uri, width, height }]`: upright
 * copies without metadata, kept as media. The list is empty after a cancel or a failure it has shown.
 */
export function usePickImages() {
  const run = useTask();

  return async ({ multiple = false, maxSide } = {}) => {
    const picked = await withPhotoAccess(() => chooseImages({ multiple })).catch(showError);
    if (!picked?.length) return [];
    return (await run('Opening photos', (task) => importImages(picked, { maxSide }, task))) ?? [];
  };
}
