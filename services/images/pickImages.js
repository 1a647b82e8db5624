import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { AppError } from '../../utils/AppError';
import { checkpoint } from '../../utils/tasks';
import { importImage } from './importImage';

/** The system picker shares only what is chosen, so access is not asked for; a refusal is honoured. */
async function checkAccess() {
  if ((await getMediaLibraryPermissionsAsync()).status !== 'denied') return;
  if ((await requestMediaLibraryPermissionsAsync()).granted) return;
  throw new AppError('photos-denied', 'Allow this app to see your photos, then try again.');
}

export async function chooseImages({ multiple }) {
  await checkAccess();
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: multiple,
    orderedSelection: multiple,
  });
  return assets ?? [];
}

/**
 * Gives `{ images, refusals }`, so that one bad file does not cost the others. They are taken one
 * at a time, so that only one picture is ever decoded in memory.
 */
export async function importImages(picked, options, task) {
  const [images, refusals] = [[], []];
  for (const [index, asset] of picked.entries()) {
    await checkpoint(task, index / picked.length, `${index + 1} of ${picked.length}`);
    try {
      images.push(await importImage(asset, options));
    } catch (error) {
      if (error.code !== 'unreadable-image') throw error;
      refusals.push(error);
    }
  }
  return { images, refusals };
}
