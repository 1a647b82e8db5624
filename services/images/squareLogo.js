import { imageNode } from '../../utils/scene/nodes';
import { saveMedia } from '../files/media';
import { encodeImage, withImage } from '../pixels/pixels';
import { rasterizeScene } from '../pixels/sceneRaster';

/** A picture centred on a transparent square, as a QR code's logo must be. Returns its path. */
export async function squareLogo({ uri, width, height }) {
  if (width === height) return uri;
  const side = Math.max(width, height);
  const box = { x: (side - width) / 2, y: (side - height) / 2, width, height };
  const size = { width: side, height: side };
  const square = rasterizeScene({ ...size, nodes: [imageNode(uri, box)] }, size);
  return saveMedia(await withImage(square, (image) => encodeImage(image, 'png')), 'png');
}
