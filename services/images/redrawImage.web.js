import { IMPORT_JPEG_QUALITY } from '../../constants/images';
import { unreadableImage } from './unreadableImage';

// Not `decode()`, whose pixels a canvas does not reuse, nor `createImageBitmap`, which takes no SVG.
const load = (picture) =>
  new Promise((resolve, reject) => {
    const image = new Image();
    image.onload = () => resolve(image);
    image.onerror = () => reject(unreadableImage(picture));
    image.src = picture.uri;
  });

/** In a browser expo-image-manipulator also encodes a PNG, which takes longer than all the rest. */
export async function redrawImage(picture, format, side) {
  const image = await load(picture);
  const sides = [image.naturalWidth, image.naturalHeight];
  const scale = Math.min(1, side / Math.max(...sides));
  const [width, height] = sides.map((length) => Math.max(1, Math.round(length * scale)));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  context.imageSmoothingQuality = 'high';
  context.drawImage(image, 0, 0, width, height);
  const blob = await canvas.convertToBlob({
    type: `image/${format}`,
    quality: IMPORT_JPEG_QUALITY,
  });
  // Frees the pixels now, ahead of the next picture's.
  canvas.width = 0;
  return { uri: URL.createObjectURL(blob), width, height };
}
