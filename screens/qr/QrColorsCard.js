import Card from '../../components/Card';
import BackgroundFields from '../../components/codeEditor/BackgroundFields';
import ColorField from '../../components/ColorField';
import GradientField from '../../components/GradientField';
import SwitchRow from '../../components/SwitchRow';

export default function QrColorsCard({ style, onChange }) {
  const firstInk = style.gradient?.from ?? style.fg;
  return (
    <Card icon="color-palette-outline" title="Colours">
      <GradientField value={style.gradient} onChange={(gradient) => onChange({ gradient })}>
        <ColorField label="Foreground" value={style.fg} onChange={(fg) => onChange({ fg })} />
      </GradientField>
      <BackgroundFields style={style} onChange={onChange} />
      <SwitchRow
        title="Separate eye colour"
        value={Boolean(style.eyeColor)}
        onChange={(isOn) => onChange({ eyeColor: isOn ? firstInk : null })}
      />
      {style.eyeColor ? (
        <ColorField
          label="Eye colour"
          value={style.eyeColor}
          onChange={(eyeColor) => onChange({ eyeColor })}
        />
      ) : null}
    </Card>
  );
}
