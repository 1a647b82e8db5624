import { Stack } from 'expo-router';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

// On iOS a stroke to the right would otherwise start going back.
const SCREEN_OPTIONS = { gestureEnabled: false };

/** Follows one finger from the moment it lands, as `{ x, y }` from the area's top left. */
export default function TouchArea({ label, onStart, onMove, onEnd, ...props }) {
  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => onStart({ x, y }),
    onUpdate: ({ x, y }) => onMove({ x, y }),
    onFinalize: () => onEnd?.(),
  });
  return (
    <>
      <Stack.Screen options={SCREEN_OPTIONS} />
      <GestureDetector gesture={pan}>
        <View accessible role="img" aria-label={label} collapsable={false} {...props} />
      </GestureDetector>
    </>
  );
}
