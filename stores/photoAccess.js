import { openSettings } from '../services/sharing/links';
import { choose } from './overlays';

/** Runs `work`, and offers a retry whenever it fails for lack of photo access. */
export async function withPhotoAccess(work) {
  try {
    return await work();
  } catch (error) {
    if (error.code !== 'photos-denied') throw error;
    const answer = await choose({
      title: 'Photo access is off',
      message: error.message,
      icon: 'images-outline',
      options: [
        { label: 'Try again', value: 'retry' },
        { label: 'Open Settings', value: 'settings', variant: 'tinted' },
      ],
    });
    if (answer === 'settings') await openSettings();
    return answer === 'retry' ? withPhotoAccess(work) : undefined;
  }
}
