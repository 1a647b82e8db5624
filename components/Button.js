import { StyleSheet } from 'react-native';
import { tint, tintBorder } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

const VARIANTS = {
  primary: (colors) => ({ fill: colors.accentFill, ink: 'onFill' }),
  danger: (colors) => ({ fill: colors.dangerFill, ink: 'onFill' }),
  neutral: (colors) => ({ fill: colors.field, ink: 'text' }),
  tinted: (colors, tone) => ({
    fill: tint(colors[tone]),
    edge: tintBorder(colors[tone]),
    ink: tone,
  }),
  dashed: (colors, tone) => ({ edge: colors[tone], edgeStyle: 'dashed', ink: tone }),
  plain: (_colors, tone) => ({ ink: tone }),
};

/** `tone` colours the tinted, dashed and plain variants. `grow` shares a row equally. */
export default function Button({
  title,
  icon,
  variant = 'primary',
  tone = 'accent',
  compact,
  grow,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const {
    fill = 'transparent',
    edge = 'transparent',
    edgeStyle,
    ink,
  } = VARIANTS[variant](colors, tone);
  const look = { backgroundColor: fill, borderColor: edge, borderStyle: edgeStyle };
  return (
    <Tappable
      label={title}
      style={[styles.button, compact && styles.compact, grow && styles.grow, look, style]}
      {...props}
    >
      {icon ? <Icon name={icon} tone={ink} /> : null}
      <AppText
        variant={compact ? 'label' : 'control'}
        tone={ink}
        centered
        unbroken
        style={styles.title}
      >
        {title}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.button,
    borderWidth: 1,
  },
  compact: { minHeight: 44, gap: 6 },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
});
