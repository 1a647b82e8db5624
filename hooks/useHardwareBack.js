import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's back button while the component is mounted and `isActive`. */
export function useHardwareBack(onBack, isActive = true) {
  useEffect(() => {
    if (Platform.OS !== 'android' || !isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => subscription.remove();
  }, [onBack, isActive]);
}
