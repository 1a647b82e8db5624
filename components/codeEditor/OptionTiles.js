import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { tint } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/layout';
import { useTheme } from '../../contexts/theme';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import AppText from '../AppText';
import Labelled from '../Labelled';
import Tappable from '../Tappable';

const HALF_GAP = 3;

const Tile = memo(function Tile({ option, columns, isChosen, onChoose }) {
  const { colors } = useTheme();
  const ink = isChosen ? 'accent' : 'text';
  const look = isChosen
    ? { backgroundColor: tint(colors.accent), borderColor: colors.accent }
    : { backgroundColor: colors.field, borderColor: colors.field };
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Tappable
        role="radio"
        label={option.label}
        accessibilityHint={option.caption}
        aria-checked={isChosen}
        repeatable
        onPress={() => onChoose(option.value)}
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
});

/** One choice in a grid. An option is `{ value, label, caption?, picture?(color) }`. */
export default function OptionTiles({ label, hideLabel, hint, columns, options, value, onChange }) {
  const choose = useSteadyHandler(onChange);
  return (
    <Labelled label={hideLabel ? null : label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <Tile
            key={option.value}
            option={option}
            columns={columns}
            isChosen={option.value === value}
            onChoose={choose}
          />
        ))}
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
