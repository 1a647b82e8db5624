import { memo } from 'react';
import Card from '../../components/Card';
import BackgroundFields from '../../components/codeEditor/BackgroundFields';
import ColorField from '../../components/ColorField';
import GradientField from '../../components/GradientField';
import SwitchRow from '../../components/SwitchRow';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';

const EyeSwitch = memo(SwitchRow);

export default memo(function QrColorsCard({ fg, gradient, bg, transparentBg, eyeColor, onChange }) {
  const separateEyes = useSteadyHandler((isOn) =>
    onChange({ eyeColor: isOn ? (gradient?.from ?? fg) : null }),
  );
  return (
    <Card icon="color-palette-outline" title="Colours">
      <GradientField value={gradient} onChange={(next) => onChange({ gradient: next })}>
        <ColorField label="Foreground" value={fg} onChange={(hex) => onChange({ fg: hex })} />
      </GradientField>
      <BackgroundFields bg={bg} transparentBg={transparentBg} onChange={onChange} />
      <EyeSwitch title="Separate eye colour" value={Boolean(eyeColor)} onChange={separateEyes} />
      {eyeColor ? (
        <ColorField
          label="Eye colour"
          value={eyeColor}
          onChange={(hex) => onChange({ eyeColor: hex })}
        />
      ) : null}
    </Card>
  );
});
