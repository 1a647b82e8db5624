import { StyleSheet } from 'react-native';
import { OVERLAY } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import Icon from './Icon';
import Tappable from './Tappable';

/**
 * A round 44 pt button; `label` is required. `variant` is 'plain', 'filled', or 'overlay' (on a
 * camera or photo). Pass `repeatable` where quick taps are meant, as for undo or plus.
 */
export default function IconButton({
  icon,
  variant = 'plain',
  tone = 'text',
  size = 22,
  active,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, ink } = {
    plain: { ink: active ? colors.accent : colors[tone] },
    filled: active
      ? { fill: colors.accentFill, ink: colors.onFill }
      : { fill: colors.field, ink: colors[tone] },
    overlay: { fill: OVERLAY.scrim, ink: active ? OVERLAY.highlight : OVERLAY.text },
  }[variant];
  return (
    <Tappable
      aria-selected={active}
      style={[styles.button, { backgroundColor: fill }, style]}
      {...props}
    >
      <Icon name={icon} size={size} color={ink} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
