import SliderField from '../../../components/SliderField';
import { setFields } from '../../../stores/layerActions';
import { clamp } from '../../../utils/canvas/geometry';
import { percent } from './formats';

export default function OpacityPanel({ layer }) {
  // A phone's slider counts in single precision, and can overshoot its end.
  const fade = (opacity) => setFields(layer.id, { opacity: clamp(opacity, 0, 1) });
  return (
    <SliderField
      label="Layer opacity"
      value={layer.opacity}
      min={0}
      max={1}
      step={0.01}
      format={percent}
      onChange={fade}
    />
  );
}
