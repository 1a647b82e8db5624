import { AppError } from '../../utils/AppError';
import { readBytes } from '../files/files';
import { loadSkia } from './skia';

// Images here are Skia images, which live outside the JavaScript heap: dispose of each one.

export async function decodeImage(bytes) {
  const { Skia } = await loadSkia();
  const data = Skia.Data.fromBytes(bytes);
  const image = Skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  if (!image) throw new AppError('unreadable-image', "This image can't be opened");
  return image;
}

export const loadImage = async (location) => decodeImage(await readBytes(location));

/** Runs `work` on an image (or the promise of one), then disposes of the image. */
export async function withImage(pendingImage, work) {
  const image = await pendingImage;
  try {
    return await work(image);
  } finally {
    image.dispose();
  }
}

/** A new image, transparent until `draw(canvas, skia)` paints it. */
export async function paintImage(width, height, draw) {
  const skia = await loadSkia();
  const surface = skia.Skia.Surface.Make(width, height);
  if (!surface) throw new AppError('too-large', `Not enough memory for ${width} × ${height} px`);
  try {
    surface.getCanvas().clear(skia.Skia.Color('transparent'));
    await draw(surface.getCanvas(), skia);
    surface.flush();
    return surface.makeImageSnapshot();
  } finally {
    surface.dispose();
  }
}

/** `{ width, height, data }`, with four bytes a pixel in RGBA order. */
export async function readPixels(image) {
  const { AlphaType, ColorType } = await loadSkia();
  const size = { width: image.width(), height: image.height() };
  const layout = { ...size, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  return { ...size, data: image.readPixels(0, 0, layout) };
}

/** `format` is 'png' or 'jpeg'; `quality` runs from 1 to 100. */
export async function encodeImage(image, format, quality = 90) {
  const { ImageFormat } = await loadSkia();
  return image.encodeToBytes(format === 'png' ? ImageFormat.PNG : ImageFormat.JPEG, quality);
}
