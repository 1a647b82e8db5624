import { memo, useMemo, useState } from 'react';
import { SWATCHES } from '../constants/swatches';
import { useTheme } from '../contexts/theme';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import { palette } from '../stores/palette';
import { BLACK, inkOn } from '../utils/colors/colors';
import AppText from './AppText';
import ColorSheet from './colors/ColorSheet';
import Swatch from './colors/Swatch';
import SwatchStrip from './colors/SwatchStrip';
import Icon from './Icon';
import Labelled from './Labelled';

const NONE = [];

/** The name of each colour by its hex, in the order shown. */
function choicesOf(suggested, saved) {
  const labels = new Map(saved.map(({ hex, label }) => [hex.toUpperCase(), label]));
  const hexes = [
    ...suggested.map((hex) => hex.toUpperCase()),
    ...labels.keys(),
    ...Object.keys(SWATCHES),
  ];
  return new Map(hexes.map((hex) => [hex, labels.get(hex) || SWATCHES[hex] || hex]));
}

const Choice = memo(function Choice({ hex, name, selected, onChoose }) {
  return <Swatch label={name} color={hex} selected={selected} onPress={() => onChoose(hex)} />;
});

const CustomChoice = memo(function CustomChoice({ hex, onMix }) {
  const { colors } = useTheme();
  return (
    <Swatch
      label="Custom colour"
      color={hex ?? colors.field}
      selected={Boolean(hex)}
      onPress={() => onMix(true)}
    >
      <Icon name="color-palette-outline" color={hex ? inkOn(hex) : colors.accent} />
    </Swatch>
  );
});

const Field = memo(function Field({ label, value, hint, suggested = NONE, onChange }) {
  const [isMixing, setMixing] = useState(false);
  const saved = palette.useAll();
  const choices = useMemo(() => choicesOf(suggested, saved), [suggested, saved]);
  const current = value?.toUpperCase();

  const shown = (
    <AppText variant="caption" tone="muted" mono>
      {current}
    </AppText>
  );
  return (
    <Labelled label={label} aside={shown} hint={hint}>
      <SwatchStrip label={label}>
        <CustomChoice hex={choices.has(current) ? undefined : current} onMix={setMixing} />
        {[...choices].map(([hex, name]) => (
          <Choice key={hex} hex={hex} name={name} selected={hex === current} onChoose={onChange} />
        ))}
      </SwatchStrip>
      {isMixing ? (
        <ColorSheet
          title={label ?? 'Colour'}
          initial={current ?? BLACK}
          onClose={() => setMixing(false)}
          onDone={(hex) => {
            setMixing(false);
            onChange(hex);
          }}
        />
      ) : null}
    </Labelled>
  );
});

/** A `#RRGGBB` colour: a custom one, one that is `suggested`, one of the palette, or a swatch. */
export default function ColorField({ onChange, ...props }) {
  return <Field {...props} onChange={useSteadyHandler(onChange)} />;
}
