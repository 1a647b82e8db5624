import { StyleSheet, View } from 'react-native';
import { tint } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';

export default function Badge({ label, icon, tone = 'accent' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tint(colors[tone]) }]}>
      {icon ? <Icon name={icon} size={12} tone={tone} /> : null}
      <AppText variant="badge" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
