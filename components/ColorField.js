import { useState } from 'react';
import { SWATCHES } from '../constants/swatches';
import { useTheme } from '../contexts/theme';
import { palette } from '../stores/palette';
import { BLACK, inkOn } from '../utils/colors/colors';
import AppText from './AppText';
import ColorSheet from './colors/ColorSheet';
import Swatch from './colors/Swatch';
import SwatchStrip from './colors/SwatchStrip';
import Icon from './Icon';
import Labelled from './Labelled';

/** Each colour once, as `[hex, name]`. */
function choicesOf(suggested, saved) {
  const hexes = [...suggested, ...saved.map(({ hex }) => hex), ...Object.keys(SWATCHES)];
  const nameOf = (hex) => saved.find((color) => color.hex === hex)?.label || SWATCHES[hex] || hex;
  return [...new Set(hexes.map((hex) => hex.toUpperCase()))].map((hex) => [hex, nameOf(hex)]);
}

/** A `#RRGGBB` colour: a custom one, one that is `suggested`, one of the palette, or a swatch. */
export default function ColorField({ label, value, hint, suggested = [], onChange }) {
  const { colors } = useTheme();
  const [isMixing, setMixing] = useState(false);
  const current = value?.toUpperCase();
  const choices = choicesOf(suggested, palette.useAll());
  const isCustom = Boolean(current) && !choices.some(([hex]) => hex === current);

  const shown = (
    <AppText variant="caption" tone="muted" mono>
      {current}
    </AppText>
  );
  return (
    <Labelled label={label} aside={shown} hint={hint}>
      <SwatchStrip label={label}>
        <Swatch
          label="Custom colour"
          color={isCustom ? current : colors.field}
          selected={isCustom}
          onPress={() => setMixing(true)}
        >
          <Icon name="color-palette-outline" color={isCustom ? inkOn(current) : colors.accent} />
        </Swatch>
        {choices.map(([hex, name]) => (
          <Swatch
            key={hex}
            label={name}
            color={hex}
            selected={hex === current}
            onPress={() => onChange(hex)}
          />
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
}
