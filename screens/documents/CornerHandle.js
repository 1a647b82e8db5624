import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERLAY } from '../../constants/colors';
import { SHADOW, TOUCH_TARGET } from '../../constants/layout';

const RING = 26;
const NUDGES = { left: [-6, 0], right: [6, 0], up: [0, -6], down: [0, 6] };
const NUDGE_ACTIONS = Object.keys(NUDGES).map((name) => ({ name, label: `Move ${name}` }));

/**
 * A ring centred on (x, y). `onDrag` and `onDrop` get how far the finger has moved, so the ring can
 * be held by its edge and stay in sight. Screen readers move it in steps.
 */
export default function CornerHandle({ label, x, y, onDrag, onDrop }) {
  const start = useRef(null);
  const offset = useRef([0, 0]);

  function grab({ nativeEvent }) {
    start.current = [nativeEvent.pageX, nativeEvent.pageY];
    offset.current = [0, 0];
  }

  function drag({ nativeEvent }) {
    offset.current = [nativeEvent.pageX - start.current[0], nativeEvent.pageY - start.current[1]];
    onDrag(offset.current);
  }

  const drop = () => onDrop(offset.current);

  return (
    <View
      accessible
      aria-label={label}
      accessibilityActions={NUDGE_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => onDrop(NUDGES[nativeEvent.actionName])}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={drag}
      onResponderRelease={drop}
      onResponderTerminate={drop}
      style={[styles.handle, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }]}
    >
      <View style={styles.ring} />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
  ring: {
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 3,
    borderColor: OVERLAY.highlight,
    ...SHADOW.floating,
  },
});
