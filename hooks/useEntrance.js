import { useEffect, useState } from 'react';
import { Animated, Platform } from 'react-native';

/** A value that runs from 0 to 1 on mount, off the JavaScript thread so that busy work can't stall it. */
export function useEntrance(duration = 200) {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const animation = Animated.timing(progress, { toValue: 1, duration, useNativeDriver });
    animation.start();
    return () => animation.stop();
  }, [progress, duration]);
  return progress;
}

/** The style of something that fades in while it rises by `distance`. */
export function useRise(distance) {
  const progress = useEntrance();
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return { opacity: progress, transform: [{ translateY }] };
}
