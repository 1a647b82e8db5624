import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { settings } from './settings';

// A device with no vibration motor rejects these calls, which is no reason to stop.
const whenEnabled = (feedback) => () => {
  if (settings.get().haptics) feedback().catch(() => {});
};

export const hapticSuccess = whenEnabled(() => notificationAsync(NotificationFeedbackType.Success));

export const hapticTick = whenEnabled(selectionAsync);
