import GradientField from '../../../components/GradientField';
import SwitchRow from '../../../components/SwitchRow';
import DesignColorField from './DesignColorField';

/** A colour, a gradient or nothing: a shape's fill, or the canvas's background. */
export default function PaintFields({
  label,
  color,
  gradient,
  isClear,
  clearLabel,
  onColor,
  onGradient,
  onClear,
}) {
  return (
    <>
      <GradientField value={isClear ? null : (gradient ?? null)} onChange={onGradient}>
        <DesignColorField label={label} value={isClear ? null : color} onChange={onColor} />
      </GradientField>
      <SwitchRow title={clearLabel} value={isClear} onChange={onClear} />
    </>
  );
}
