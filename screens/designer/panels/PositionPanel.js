import { memo } from 'react';
import AppText from '../../../components/AppText';
import Labelled from '../../../components/Labelled';
import SliderField from '../../../components/SliderField';
import { useDesigner } from '../../../stores/designer';
import { changeLayer, setFields } from '../../../stores/layerActions';
import { scaled } from '../../../utils/canvas/transforms';
import { pixels } from './formats';
import { AlignTiles, NudgeButtons } from './PlacementFields';

const Sliders = memo(function Sliders({ id, w, h, rotation }) {
  const widest = useDesigner(({ canvas }) => Math.max(canvas.width, canvas.height));
  const longer = Math.max(w, h);
  const resize = (side) =>
    changeLayer(id, (layer) => scaled(layer, side / Math.max(layer.w, layer.h)), 'size');
  return (
    <>
      <SliderField
        label="Size"
        value={longer}
        min={16}
        max={widest}
        format={() => `${Math.round(w)} × ${pixels(h)}`}
        onChange={resize}
      />
      <SliderField
        label="Rotation"
        value={rotation}
        min={-180}
        max={180}
        format={(angle) => `${Math.round(angle)}°`}
        onChange={(angle) => setFields(id, { rotation: angle })}
      />
    </>
  );
});

export default function PositionPanel({ layer: { id, x, y, w, h, rotation } }) {
  const place = (
    <AppText variant="caption" tone="muted">{`x ${Math.round(x)}, y ${Math.round(y)}`}</AppText>
  );

  return (
    <>
      <AlignTiles id={id} />
      <Labelled label="Nudge" aside={place}>
        <NudgeButtons id={id} />
      </Labelled>
      <Sliders {...{ id, w, h, rotation }} />
    </>
  );
}
