import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/layout';
import { useLastTap } from '../../stores/lastTap';

const takeTouch = () => true;

/**
 * Takes the second tap of a double tap, which would press whatever the first has brought under the
 * finger. It goes last in a view that fills the window.
 */
export default function TapShield() {
  const { spot } = useLastTap();
  if (!spot) return null;
  return (
    <View
      collapsable={false}
      onStartShouldSetResponder={takeTouch}
      style={[styles.shield, { left: spot.x - TOUCH_TARGET / 2, top: spot.y - TOUCH_TARGET / 2 }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: TOUCH_TARGET, height: TOUCH_TARGET },
});
