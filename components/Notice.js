import { StyleSheet, View } from 'react-native';
import { tint, tintBorder } from '../constants/colors';
import { RADIUS, SPACE } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';

const ALERT = { role: 'alert', 'aria-live': 'polite' };
const ICONS = { danger: 'alert-circle', warning: 'warning', success: 'checkmark-circle' };

/** A tinted strip for an error, a warning or a hint. Children, such as a button, go under the text. */
export default function Notice({ tone = 'accent', icon, title, message, children }) {
  const { colors } = useTheme();
  const look = { backgroundColor: tint(colors[tone]), borderColor: tintBorder(colors[tone]) };
  return (
    <View {...(tone === 'danger' && ALERT)} style={[styles.notice, look]}>
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={18} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        ) : null}
        {message ? (
          <AppText variant="caption" tone={title ? 'text' : tone}>
            {message}
          </AppText>
        ) : null}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACE.sm,
    padding: 10,
    borderRadius: RADIUS.chip,
    borderWidth: 1,
  },
  text: { flex: 1, gap: SPACE.xs },
});
