import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function watchAppState(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

const isInForeground = () => AppState.currentState !== 'background';

/** Whether the screen is the one on top, in an app that is in front. */
export function useIsInSight() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(watchAppState, isInForeground) && isFocused;
}
