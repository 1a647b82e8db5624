import SliderField from '../../../components/SliderField';
import { addLayer, changeLayer, setProps } from '../../../stores/layerActions';
import { withShape } from '../../../utils/canvas/newLayers';
import { SHAPES } from '../../../utils/canvas/shapes';
import { percent, pixels } from './formats';
import ShapeTiles from './ShapeTiles';

const SLIDERS = {
  radius: ({ w, h }) => ({
    label: 'Corners',
    min: 0,
    max: Math.ceil(Math.min(w, h) / 2),
    format: pixels,
  }),
  points: () => ({ label: 'Points', min: 3, max: 40 }),
  depth: () => ({ label: 'Depth', min: 0.05, max: 0.9, step: 0.01, format: percent }),
};

/** Adds a shape, or changes the selected one. */
export default function ShapePanel({ layer }) {
  if (!layer) return <ShapeTiles onChoose={(shape) => addLayer({ type: 'shape', shape })} />;
  const { id, props } = layer;
  return (
    <>
      <ShapeTiles
        value={props.shape}
        onChoose={(shape) => changeLayer(id, (now) => withShape(now, shape))}
      />
      {SHAPES[props.shape].options?.map((option) => (
        <SliderField
          key={option}
          {...SLIDERS[option](layer)}
          value={props[option]}
          onChange={(value) => setProps(id, { [option]: value })}
        />
      ))}
    </>
  );
}
