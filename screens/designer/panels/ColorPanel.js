import { setProps } from '../../../stores/layerActions';
import { inkOn } from '../../../utils/colors/colors';
import DesignColorField from './DesignColorField';
import EdgeFields from './EdgeFields';
import { percent } from './formats';

/** The colour of a text or an icon. */
export default function ColorPanel({ layer: { id, type, props } }) {
  const isText = type === 'text';
  return (
    <>
      <DesignColorField
        label={isText ? 'Letters' : 'Icon'}
        value={props.color}
        onChange={(color) => setProps(id, { color })}
      />
      {isText ? (
        <EdgeFields
          label="Outline"
          value={props.outline}
          firstColor={inkOn(props.color)}
          max={0.2}
          step={0.01}
          format={percent}
          onChange={(outline) => setProps(id, { outline })}
        />
      ) : null}
    </>
  );
}
