import { encodeImage, withImage } from '../pixels/pixels';
import { rasterizeScene } from '../pixels/sceneRaster';

/** A scene that is measured in pixels, as a PNG or JPEG file. */
export function sceneToImage(scene, { format, jpegQuality }) {
  const { width, height } = scene;
  return withImage(rasterizeScene(scene, { width, height }), (image) =>
    encodeImage(image, format, jpegQuality),
  );
}
