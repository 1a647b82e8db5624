import { memo } from 'react';
import ColorField from '../ColorField';
import SwitchRow from '../SwitchRow';

/** A code's background colour, or none. `onChange` takes the changed part of the style. */
export default memo(function BackgroundFields({ bg, transparentBg, onChange }) {
  return (
    <>
      {transparentBg ? null : (
        <ColorField label="Background" value={bg} onChange={(hex) => onChange({ bg: hex })} />
      )}
      <SwitchRow
        title="Transparent background"
        value={transparentBg}
        onChange={(isOn) => onChange({ transparentBg: isOn })}
      />
    </>
  );
});
