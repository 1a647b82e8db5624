import Button from '../../../components/Button';
import Segmented from '../../../components/Segmented';
import SwitchRow from '../../../components/SwitchRow';
import { usePickImages } from '../../../hooks/usePickImages';
import { setProps } from '../../../stores/layerActions';
import { WHOLE_PHOTO } from '../../../utils/canvas/photoCrop';
import ShapeTiles from './ShapeTiles';

const FITS = [
  { value: 'fill', label: 'Fill', caption: 'Covers the box' },
  { value: 'fit', label: 'Fit', caption: 'Shows it all' },
];
const CUTOUTS = ['ellipse', 'rounded', 'heart', 'star', 'arch', 'hexagon'];

function CutoutFields({ value, onChange }) {
  return (
    <>
      <SwitchRow
        title="Cut to a shape"
        value={Boolean(value)}
        onChange={(isCut) => onChange(isCut ? CUTOUTS[0] : null)}
      />
      {value ? <ShapeTiles shapes={CUTOUTS} value={value} onChoose={onChange} /> : null}
    </>
  );
}

/** How an image or a photo sticker shows its photo. */
export default function PhotoPanel({ layer: { id, type, props } }) {
  const pickImages = usePickImages();
  const isImage = type === 'image';

  async function replace() {
    const [photo] = await pickImages();
    if (photo) setProps(id, { photo, ...(isImage && { crop: WHOLE_PHOTO }) });
  }

  return (
    <>
      {isImage ? (
        <Segmented options={FITS} value={props.fit} onChange={(fit) => setProps(id, { fit })} />
      ) : (
        <CutoutFields value={props.cutout} onChange={(cutout) => setProps(id, { cutout })} />
      )}
      <Button
        title="Replace photo"
        icon="images-outline"
        variant="tinted"
        compact
        onPress={replace}
      />
    </>
  );
}
