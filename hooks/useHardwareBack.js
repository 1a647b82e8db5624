import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while the component is mounted. */
export function useHardwareBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
