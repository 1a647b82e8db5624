import { StyleSheet, View } from 'react-native';
import { tint } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import AppText from '../AppText';
import Labelled from '../Labelled';
import Tappable from '../Tappable';

const HALF_GAP = 3;

/** One choice in a grid. An option is `{ value, label, caption?, picture?(color) }`. */
export default function OptionTiles({ label, hideLabel, hint, columns, options, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Labelled label={hideLabel ? null : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => {
          const isChosen = option.value === value;
          const ink = isChosen ? 'accent' : 'text';
          const look = isChosen
            ? { backgroundColor: tint(colors.accent), borderColor: colors.accent }
            : { backgroundColor: colors.field, borderColor: colors.field };
          return (
            <View key={option.value} style={[styles.cell, { width: `${100 / columns}%` }]}>
              <Tappable
                role="radio"
                label={option.label}
                accessibilityHint={option.caption}
                aria-checked={isChosen}
                repeatable
                onPress={() => onChange(option.value)}
                style={[styles.tile, look]}
              >
                {option.picture?.(colors[ink])}
                <AppText variant={option.caption ? 'control' : 'badge'} tone={ink} centered>
                  {option.label}
                </AppText>
                {option.caption ? (
                  <AppText variant="caption" tone="muted" centered>
                    {option.caption}
                  </AppText>
                ) : null}
              </Tappable>
            </View>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingVertical: 6,
    borderRadius: RADIUS.button,
    borderWidth: 2,
  },
});
