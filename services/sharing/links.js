import * as Linking from 'expo-linking';
import { AppError } from '../../utils/AppError';

/** Hands a link to the system. The app itself never fetches it. */
export async function openLink(url) {
  try {
    await Linking.openURL(url);
  } catch (cause) {
    throw new AppError('no-app', 'No app on this device can open this.', { cause });
  }
}

export const openSettings = () => Linking.openSettings();
