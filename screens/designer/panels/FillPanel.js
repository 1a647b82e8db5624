import { setProps } from '../../../stores/layerActions';
import { BLACK } from '../../../utils/colors/colors';
import PaintFields from './PaintFields';

export default function FillPanel({ layer: { id, w, h, props } }) {
  const color = props.fill ?? props.stroke?.color ?? BLACK;

  // A shape with neither fill nor border could not be seen, so its colour passes to a border.
  function clearFill() {
    const stroke =
      props.stroke?.width > 0 ? props.stroke : { color, width: Math.ceil(Math.min(w, h) / 30) };
    setProps(id, { fill: null, gradient: null, stroke });
  }

  return (
    <PaintFields
      label="Fill"
      clearLabel="No fill"
      color={color}
      gradient={props.gradient}
      isClear={!props.fill && !props.gradient}
      onColor={(fill) => setProps(id, { fill })}
      onGradient={(gradient) => setProps(id, { gradient, fill: color })}
      onClear={(isClear) => (isClear ? clearFill() : setProps(id, { fill: color }))}
    />
  );
}
