import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { DOUBLE_TAP_MS, rememberTap } from '../stores/lastTap';
import { showError } from '../stores/overlays';

const SWIPE_DISTANCE = 30;

/**
 * The base of every control. A failure of `onPress` is shown. Unless it is `repeatable`, a tap is
 * ignored when it doubles the last one or while an async `onPress` is still running.
 */
export default function Tappable({
  label,
  role = 'button',
  onPress,
  repeatable,
  disabled,
  style,
  ...props
}) {
  const busyUntil = useRef(0);

  const downAt = useRef();

  async function handlePress(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    // A browser reports a click even after the row under the mouse was swiped along with it.
    const wasSwiped = Math.abs(x - downAt.current) > SWIPE_DISTANCE;
    downAt.current = undefined;
    if (wasSwiped) return;
    const pressedAt = Date.now();
    if (!repeatable && pressedAt < busyUntil.current) return;
    if (!repeatable && x) rememberTap({ x, y });
    busyUntil.current = Infinity;
    try {
      await onPress?.();
    } catch (error) {
      showError(error);
    } finally {
      busyUntil.current = pressedAt + DOUBLE_TAP_MS;
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={handlePress}
      onPointerDown={({ nativeEvent }) => (downAt.current = nativeEvent.pageX)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });
