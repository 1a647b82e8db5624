import ColorField from '../ColorField';
import SwitchRow from '../SwitchRow';

/** A code's background colour, or none. `onChange` takes the changed part of the style. */
export default function BackgroundFields({ style, onChange }) {
  return (
    <>
      {style.transparentBg ? null : (
        <ColorField label="Background" value={style.bg} onChange={(bg) => onChange({ bg })} />
      )}
      <SwitchRow
        title="Transparent background"
        value={style.transparentBg}
        onChange={(transparentBg) => onChange({ transparentBg })}
      />
    </>
  );
}
