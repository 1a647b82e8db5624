import { memo } from 'react';
import { useDesigner } from '../../../stores/designer';
import { reorderLayer } from '../../../stores/layerActions';
import { findLayer } from '../../../utils/canvas/edits';
import { TileGrid } from '../ChoiceTile';
import IconChoice from './IconChoice';

const MOVES = [
  { label: 'To back', icon: 'arrow-down-circle-outline', steps: -Infinity },
  { label: 'Backward', icon: 'chevron-down', steps: -1 },
  { label: 'Forward', icon: 'chevron-up', steps: 1 },
  { label: 'To front', icon: 'arrow-up-circle-outline', steps: Infinity },
];

const Moves = memo(function Moves({ id, isAtBack, isInFront }) {
  const move = (steps) => reorderLayer(id, findLayer(useDesigner.getState().canvas, id).z + steps);
  return (
    <TileGrid label="Order">
      {MOVES.map(({ steps, ...look }) => (
        <IconChoice
          key={look.label}
          {...look}
          columns={4}
          disabled={steps < 0 ? isAtBack : isInFront}
          repeatable
          onPress={() => move(steps)}
        />
      ))}
    </TileGrid>
  );
});

export default function OrderPanel({ layer: { id, z } }) {
  const front = useDesigner(({ canvas }) => canvas.layers.length - 1);
  return <Moves id={id} isAtBack={z === 0} isInFront={z === front} />;
}
