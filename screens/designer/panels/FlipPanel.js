import { setProps } from '../../../stores/layerActions';
import { TileGrid } from '../ChoiceTile';
import IconChoice from './IconChoice';

export default function FlipPanel({ layer: { id, props } }) {
  const flip = (axis) => ({
    columns: 2,
    repeatable: true,
    onPress: () => setProps(id, { [axis]: !props[axis] }),
  });
  return (
    <TileGrid label="Flip">
      <IconChoice icon="swap-horizontal" label="Flip sideways" {...flip('flipX')} />
      <IconChoice icon="swap-vertical" label="Flip upside down" {...flip('flipY')} />
    </TileGrid>
  );
}
