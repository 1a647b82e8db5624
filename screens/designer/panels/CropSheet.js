import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import Button from '../../../components/Button';
import ChipGroup from '../../../components/ChipGroup';
import Sheet from '../../../components/Sheet';
import { MAX_PAGE_WIDTH, SPACE } from '../../../constants/layout';
import { changeLayer } from '../../../stores/layerActions';
import { WHOLE_PHOTO, cropOfAspect, withCrop } from '../../../utils/canvas/photoCrop';
import CropFrame from './CropFrame';

const ASPECTS = [
  { value: 'whole', label: 'Whole photo' },
  { value: 1, label: 'Square' },
  { value: 4 / 3, label: '4:3' },
  { value: 3 / 4, label: '3:4' },
  { value: 16 / 9, label: '16:9' },
];

export default function CropSheet({ layer, onClose }) {
  const { photo } = layer.props;
  const window = useWindowDimensions();
  const [{ crop, aspect }, setChoice] = useState({ crop: layer.props.crop });
  const room = {
    width: Math.min(window.width, MAX_PAGE_WIDTH) - 4 * SPACE.lg,
    height: window.height * 0.42,
  };

  const chooseAspect = (value) =>
    setChoice({
      aspect: value,
      crop: value === 'whole' ? WHOLE_PHOTO : cropOfAspect(photo, value),
    });

  function apply() {
    changeLayer(layer.id, (now) => withCrop(now, crop));
    onClose();
  }

  return (
    <Sheet
      visible
      title="Crop"
      subtitle="Drag the frame or its corners."
      onClose={onClose}
      pinned={
        <CropFrame
          photo={photo}
          crop={crop}
          room={room}
          onChange={(next) => setChoice({ crop: next })}
        />
      }
      footer={<Button title="Apply crop" grow onPress={apply} />}
    >
      <ChipGroup scroll options={ASPECTS} value={aspect} onChange={chooseAspect} />
    </Sheet>
  );
}
