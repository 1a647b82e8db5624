import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import Chip from './Chip';
import Labelled from './Labelled';

/**
 * One choice among `options` ({ value, label, icon?, count?, disabled? }). They wrap, or with
 * `scroll` run sideways to the edges of a parent padded by 16. Children follow the last chip.
 */
export default function ChipGroup({ label, hint, options, value, onChange, scroll, children }) {
  const chips = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.chips, scroll ? styles.inset : styles.wrap]}
    >
      {options.map(({ value: choice, ...chip }) => (
        <Chip
          key={String(choice)}
          role="radio"
          aria-checked={choice === value}
          selected={choice === value}
          repeatable
          onPress={() => onChange(choice)}
          {...chip}
        />
      ))}
      {children}
    </View>
  );
  return (
    <Labelled label={label} hint={hint}>
      {scroll ? (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.bleed}
        >
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SPACE.lg },
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
});
