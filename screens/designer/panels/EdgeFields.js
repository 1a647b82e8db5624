import SliderField from '../../../components/SliderField';
import DesignColorField from './DesignColorField';

/** A text's outline or a shape's border: `{ color, width }`, where a width of 0 is none. */
export default function EdgeFields({ label, value, firstColor, format, onChange, ...range }) {
  const edge = value ?? { color: firstColor, width: 0 };
  return (
    <>
      <SliderField
        label={label}
        value={edge.width}
        min={0}
        format={(width) => (width > 0 ? format(width) : 'None')}
        onChange={(width) => onChange({ ...edge, width })}
        {...range}
      />
      {edge.width > 0 ? (
        <DesignColorField
          label={`${label} colour`}
          value={edge.color}
          onChange={(color) => onChange({ ...edge, color })}
        />
      ) : null}
    </>
  );
}
