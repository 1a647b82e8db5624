import { useState } from 'react';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Page from '../../components/Page';
import { PICKER_IMAGE_SIDE } from '../../constants/swatches';
import { usePickImages } from '../../hooks/usePickImages';
import { opaquePixels } from '../../services/pixels/opaquePixels';
import { saveColor } from '../../stores/paletteActions';
import { colorAt } from '../../utils/colors/sampling';
import ColorReading from './ColorReading';
import PaletteCard from './PaletteCard';
import SamplingStage from './SamplingStage';

export default function ColorPickerScreen() {
  const pickImages = usePickImages();
  const [picture, setPicture] = useState(null);
  const [point, setPoint] = useState(null);

  async function pickPicture() {
    const [image] = await pickImages({ maxSide: PICKER_IMAGE_SIDE });
    if (!image) return;
    setPicture({ uri: image.uri, pixels: await opaquePixels(image) });
    setPoint({ x: Math.floor(image.width / 2), y: Math.floor(image.height / 2) });
  }

  const hex = picture && colorAt(picture.pixels, point);
  const footer = picture ? (
    <>
      <Button grow variant="tinted" title="Change image" onPress={pickPicture} />
      <Button grow title="Save to palette" onPress={() => saveColor(hex)} />
    </>
  ) : (
    <Button grow icon="image-outline" title="Pick an image" onPress={pickPicture} />
  );

  return (
    <Page
      title="Colour Picker"
      pinned={picture && <SamplingStage picture={picture} point={point} onMove={setPoint} />}
      footer={footer}
    >
      {picture ? (
        <ColorReading hex={hex} />
      ) : (
        <Notice
          icon="eyedrop-outline"
          message="Pick an image, then tap or drag over it to read any colour."
        />
      )}
      <PaletteCard />
    </Page>
  );
}
