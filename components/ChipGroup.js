import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import Chip from './Chip';
import Labelled from './Labelled';

/** Scrolls sideways, and brings the chip that lies at `chosen` ({ x, width }) into view. */
function Strip({ chosen, children }) {
  const strip = useRef();
  const scrolled = useRef(0);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    if (!chosen || width === 0) return;
    const isInView =
      chosen.x >= scrolled.current && chosen.x + chosen.width <= scrolled.current + width;
    if (!isInView) strip.current.scrollTo({ x: chosen.x - (width - chosen.width) / 2 });
  }, [chosen, width]);

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.x)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.bleed}
    >
      {children}
    </ScrollView>
  );
}

/**
 * One choice among `options` ({ value, label, icon?, count?, disabled? }). They wrap, or with
 * `scroll` run sideways to the edges of a parent padded by 16.
 */
export default function ChipGroup({ label, hint, options, value, onChange, scroll }) {
  const [places, setPlaces] = useState({});
  const placing =
    (choice) =>
    ({ nativeEvent: { layout } }) =>
      setPlaces((known) => ({ ...known, [choice]: layout }));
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
          onLayout={scroll ? placing(choice) : undefined}
          onPress={() => onChange(choice)}
          {...chip}
        />
      ))}
    </View>
  );
  return (
    <Labelled label={label} hint={hint}>
      {scroll ? <Strip chosen={places[value]}>{chips}</Strip> : chips}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', gap: SPACE.sm },
  wrap: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: SPACE.lg },
  bleed: { flexGrow: 0, marginHorizontal: -SPACE.lg },
});
