import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { raiseToasts } from '../stores/overlays';

/**
 * Keeps toasts above a bar that lies `below` points over the bottom of the window, for as long as
 * it is mounted on the top screen. Returns the bar's `onLayout`.
 */
export function useToastFloor(below) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);
  useEffect(
    () => (isFocused ? raiseToasts(below + height) : undefined),
    [isFocused, below, height],
  );
  return ({ nativeEvent }) => setHeight(nativeEvent.layout.height);
}
