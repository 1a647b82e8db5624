import { DEFAULT_ICON_COLOR } from '../../../constants/stickers';
import { addLayer, setProps } from '../../../stores/layerActions';
import StickerSheet from '../../stickers/StickerSheet';

/** Adds a sticker, or swaps the drawing of the selected one. */
export default function StickerLayerSheet({ layer, onClose }) {
  function place({ id: stickerId, recolorable }) {
    onClose();
    if (!layer) return addLayer({ type: 'sticker', stickerId, recolorable });
    const color = recolorable ? (layer.props.color ?? DEFAULT_ICON_COLOR) : null;
    return setProps(layer.id, { stickerId, color });
  }
  return <StickerSheet visible onPick={place} onClose={onClose} />;
}
