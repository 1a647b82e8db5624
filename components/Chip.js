import { StyleSheet } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import { withThousands } from '../utils/words';
import AppText from './AppText';
import Icon from './Icon';
import Tappable from './Tappable';

export default function Chip({ label, icon, count, selected, style, ...props }) {
  const { colors } = useTheme();
  const ink = selected ? 'onFill' : 'text';
  const fill = { backgroundColor: selected ? colors.accentFill : colors.field };
  return (
    <Tappable
      label={label}
      accessibilityHint={count?.toString()}
      style={[styles.chip, fill, style]}
      {...props}
    >
      {icon ? <Icon name={icon} size={16} tone={ink} /> : null}
      <AppText variant="label" tone={ink} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      {count === undefined ? null : (
        <AppText variant="badge" tone={selected ? 'onFill' : 'muted'}>
          {withThousands(count)}
        </AppText>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: 260,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
