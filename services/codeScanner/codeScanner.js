import { loadImage, paintImage, readPixels, withImage } from '../pixels/pixels';
import { readSymbols } from './zxing';

const ONE_QUICK_TRY = { tryRotate: false, tryInvert: false, tryDownscale: false };

/** `[{ format, text, corners }]` for every code in an image. */
export const decodeAll = (location) =>
  withImage(loadImage(location), async (image) => {
    const flat = paintImage(image.width(), image.height(), (canvas, { Skia }) => {
      canvas.clear(Skia.Color('white'));
      canvas.drawImage(image, 0, 0);
    });
    const codes = await readSymbols(await withImage(flat, readPixels));
    return codes.map(({ format, text, corners }) => ({ format, text, corners }));
  });

/** The first code in an image, or null. */
export const decode = async (location) => (await decodeAll(location))[0] ?? null;

/** One try at opaque RGBA pixels that should hold a dark code of a known format. */
export async function decodePixels(pixels, format) {
  const codes = await readSymbols(pixels, { ...ONE_QUICK_TRY, formats: [format] });
  return codes.map((code) => ({ format: code.format, text: code.text }));
}
