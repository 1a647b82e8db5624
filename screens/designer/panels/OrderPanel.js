import { useDesigner } from '../../../stores/designer';
import { reorderLayer } from '../../../stores/layerActions';
import { TileGrid } from '../ChoiceTile';
import IconChoice from './IconChoice';

export default function OrderPanel({ layer: { id, z } }) {
  const front = useDesigner(({ canvas }) => canvas.layers.length - 1);
  const moves = [
    { label: 'To back', icon: 'arrow-down-circle-outline', to: 0 },
    { label: 'Backward', icon: 'chevron-down', to: Math.max(0, z - 1) },
    { label: 'Forward', icon: 'chevron-up', to: Math.min(front, z + 1) },
    { label: 'To front', icon: 'arrow-up-circle-outline', to: front },
  ];
  return (
    <TileGrid label="Order">
      {moves.map(({ to, ...look }) => (
        <IconChoice
          key={look.label}
          {...look}
          columns={4}
          disabled={to === z}
          repeatable
          onPress={() => reorderLayer(id, to)}
        />
      ))}
    </TileGrid>
  );
}
