import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import { useTheme } from '../contexts/theme';
import AppText from './AppText';
import Labelled from './Labelled';

/** `onChange` follows the thumb, and `onCommit` is called once when it is let go. */
export default function SliderField({
  label,
  value,
  min,
  max,
  step = 1,
  format = String,
  hint,
  onChange,
  onCommit,
}) {
  const { colors } = useTheme();
  const valueAt = (offset) => Number((min + offset).toFixed(4));
  const shown = (
    <AppText variant="control" tone="accent">
      {format(value)}
    </AppText>
  );
  return (
    <Labelled label={label} aside={shown} hint={hint} style={styles.field}>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: format(value) }}
        // The library reads a value of 0 as its minimum, so its range starts at 0.
        value={value - min}
        minimumValue={0}
        maximumValue={max - min}
        step={step}
        tapToSeek
        onValueChange={(offset) => onChange?.(valueAt(offset))}
        onSlidingComplete={(offset) => onCommit?.(valueAt(offset))}
        minimumTrackTintColor={colors.accentFill}
        maximumTrackTintColor={colors.switchOff}
        thumbTintColor={colors.accentFill}
        style={styles.slider}
      />
    </Labelled>
  );
}

const styles = StyleSheet.create({ field: { gap: 0 }, slider: { height: TOUCH_TARGET } });
