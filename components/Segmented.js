import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Icon from './Icon';
import Labelled from './Labelled';
import Tappable from './Tappable';

/** One choice among a few `options` ({ value, label, icon?, caption?, disabled? }) of equal width. */
export default function Segmented({ label, hint, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Labelled label={label} hint={hint}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.field }]}
      >
        {options.map((option) => {
          const isChosen = option.value === value;
          const ink = isChosen ? 'onFill' : 'text';
          return (
            <Tappable
              key={String(option.value)}
              role="radio"
              label={option.label}
              aria-checked={isChosen}
              disabled={option.disabled}
              repeatable
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && { backgroundColor: colors.accentFill }]}
            >
              <View style={styles.title}>
                {option.icon ? <Icon name={option.icon} size={18} tone={ink} /> : null}
                <AppText variant="label" tone={ink} centered unbroken style={styles.label}>
                  {option.label}
                </AppText>
              </View>
              {option.caption ? (
                <AppText variant="badge" tone={isChosen ? 'onFill' : 'muted'} centered>
                  {option.caption}
                </AppText>
              ) : null}
            </Tappable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADIUS.button },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: SPACE.xs,
    borderRadius: 10,
  },
  title: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1 },
});
