import { ImageManipulator } from 'expo-image-manipulator';
import { IMPORT_JPEG_QUALITY } from '../../constants/images';
import { unreadableImage } from './unreadableImage';

/** Draws a picture anew within `side` px, as a 'jpeg' or 'png' file `{ uri, width, height }`. */
export async function redrawImage(picture, format, side) {
  const context = ImageManipulator.manipulate(picture.uri, { maxWidth: side, maxHeight: side });
  let image;
  try {
    image = await context.renderAsync().catch((cause) => {
      throw unreadableImage(picture, cause);
    });
    return await image.saveAsync({ format, compress: IMPORT_JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
}
