import { setProps } from '../../../stores/layerActions';
import { BLACK } from '../../../utils/colors/colors';
import EdgeFields from './EdgeFields';
import { pixels } from './formats';

export default function BorderPanel({ layer: { id, w, h, props } }) {
  return (
    <EdgeFields
      label="Border"
      value={props.stroke}
      firstColor={BLACK}
      max={Math.ceil(Math.min(w, h) / 4)}
      format={pixels}
      onChange={(stroke) => setProps(id, { stroke })}
    />
  );
}
