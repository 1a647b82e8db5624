import { LinearGradient } from 'expo-linear-gradient';
import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../constants/layout';
import { GRADIENTS, GRADIENT_ANGLE } from '../constants/swatches';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import ColorField from './ColorField';
import Swatch from './colors/Swatch';
import SwatchStrip from './colors/SwatchStrip';
import Segmented from './Segmented';
import SliderField from './SliderField';

const KINDS = [
  { value: false, label: 'Solid' },
  { value: true, label: 'Gradient' },
];
const KindSwitch = memo(Segmented);
const FIRST = { from: GRADIENTS[0].from, to: GRADIENTS[0].to, angle: GRADIENT_ANGLE.initial };
const DIAGONAL = { start: [0, 0], end: [1, 1] };

/**
 * A Solid / Gradient switch. `value` is `{ from, to, angle }`, or null for solid, when the children
 * (the solid colour's field) show in place of the gradient's controls.
 */
export default function GradientField({ label, value, onChange, children }) {
  const lastGradient = useRef(FIRST);
  const change = (part) => onChange({ ...value, ...part });

  const switchKind = useSteadyHandler((isGradient) => {
    if (value) lastGradient.current = value;
    onChange(isGradient ? lastGradient.current : null);
  });

  return (
    <View style={styles.field}>
      <KindSwitch label={label} options={KINDS} value={Boolean(value)} onChange={switchKind} />
      {value ? (
        <>
          <SwatchStrip label="Ready-made gradients">
            {GRADIENTS.map(({ label: name, from, to }) => (
              <Swatch
                key={name}
                label={name}
                selected={value.from === from && value.to === to}
                onPress={() => change({ from, to })}
              >
                <LinearGradient colors={[from, to]} {...DIAGONAL} style={StyleSheet.absoluteFill} />
              </Swatch>
            ))}
          </SwatchStrip>
          <ColorField label="Start" value={value.from} onChange={(from) => change({ from })} />
          <ColorField label="End" value={value.to} onChange={(to) => change({ to })} />
          <SliderField
            label="Angle"
            value={value.angle}
            min={0}
            max={360}
            step={GRADIENT_ANGLE.step}
            format={(angle) => `${angle}°`}
            onChange={(angle) => change({ angle })}
          />
        </>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACE.md } });
