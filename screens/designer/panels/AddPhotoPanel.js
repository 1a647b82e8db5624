import { usePickImages } from '../../../hooks/usePickImages';
import { addLayer } from '../../../stores/layerActions';
import { TileGrid } from '../ChoiceTile';
import IconChoice from './IconChoice';

export default function AddPhotoPanel() {
  const pickImages = usePickImages();
  const addAs = (type) => async () => {
    const [photo] = await pickImages();
    if (photo) addLayer({ type, photo });
  };
  return (
    <TileGrid label="Kind of photo">
      <IconChoice columns={2} icon="image-outline" label="Image" onPress={addAs('image')} />
      <IconChoice
        columns={2}
        icon="cut-outline"
        label="Sticker from a photo"
        onPress={addAs('sticker')}
      />
    </TileGrid>
  );
}
