import { shrunkPhoto } from './photoPieces';

// Kept by props, so that the layer's drawing is remembered too.
const smallProps = new WeakMap();

/** The layer with a small copy of its photo, if it has one: enough for a thumbnail or a scan check. */
export async function withSmallPhoto(layer) {
  const { props } = layer;
  if (!props.photo) return layer;
  if (!smallProps.has(props)) {
    smallProps.set(props, { ...props, photo: await shrunkPhoto(props.photo) });
  }
  return { ...layer, props: smallProps.get(props) };
}

export const withSmallPhotos = async (canvas) => ({
  ...canvas,
  layers: await Promise.all(
    canvas.layers.map((layer) => (layer.hidden ? layer : withSmallPhoto(layer))),
  ),
});
