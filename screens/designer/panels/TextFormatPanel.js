import { StyleSheet, View } from 'react-native';
import Chip from '../../../components/Chip';
import Inline from '../../../components/Inline';
import Segmented from '../../../components/Segmented';
import SliderField from '../../../components/SliderField';
import { DESIGN_FONTS } from '../../../constants/fonts';
import { useDesigner } from '../../../stores/designer';
import { setProps } from '../../../stores/layerActions';
import { percent, pixels } from './formats';

const ALIGNMENTS = [
  { value: 'left', label: 'Left' },
  { value: 'center', label: 'Centre' },
  { value: 'right', label: 'Right' },
];

export default function TextFormatPanel({ layer: { id, props } }) {
  const largest = useDesigner(({ canvas }) =>
    Math.round(Math.min(canvas.width, canvas.height) / 3),
  );
  const hasBold = DESIGN_FONTS.find((font) => font.id === props.font)?.hasBold;
  const isBold = Boolean(hasBold && props.bold);
  // A size that is asked for is given: the box grows, where it would otherwise shrink the text.
  const resize = (changes) => setProps(id, { ...changes, autoHeight: true });
  return (
    <>
      <Inline>
        <View style={styles.fill}>
          <Segmented
            options={ALIGNMENTS}
            value={props.align}
            onChange={(align) => setProps(id, { align })}
          />
        </View>
        <Chip
          label="Bold"
          role="switch"
          aria-checked={isBold}
          selected={isBold}
          disabled={!hasBold}
          onPress={() => setProps(id, { bold: !props.bold })}
        />
      </Inline>
      <SliderField
        label="Size"
        value={props.size}
        min={8}
        max={largest}
        format={pixels}
        onChange={(size) => resize({ size })}
      />
      <SliderField
        label="Letter spacing"
        value={props.letterSpacing}
        min={-0.1}
        max={0.6}
        step={0.01}
        format={percent}
        onChange={(letterSpacing) => setProps(id, { letterSpacing })}
      />
      <SliderField
        label="Line spacing"
        value={props.lineHeight}
        min={0.8}
        max={2.5}
        step={0.05}
        format={percent}
        onChange={(lineHeight) => resize({ lineHeight })}
      />
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
