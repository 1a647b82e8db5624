import { isJpeg, plainPngRows } from '../../utils/export/imageBytes';
import { decodeImage, encodeImage, readPixels, withImage } from '../pixels/pixels';
import { loadSkia } from '../pixels/skia';

// pdf-lib's own embedPng unpacks and packs every pixel in JavaScript, which takes seconds on a
// phone. Here Skia does the packing, and the PDF takes the PNG's compressed rows as they are.

function embedRows(doc, { width, height, channels, data }, SMask) {
  const stream = doc.context.stream(data, {
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    ColorSpace: channels === 1 ? 'DeviceGray' : 'DeviceRGB',
    Filter: 'FlateDecode',
    DecodeParms: { Predictor: 15, Colors: channels, Columns: width },
    SMask,
  });
  return { ref: doc.context.register(stream), width, height };
}

async function packRows({ width, height, data }, colorTypeName) {
  const { Skia, AlphaType, ColorType } = await loadSkia();
  const info = { width, height, alphaType: AlphaType.Opaque, colorType: ColorType[colorTypeName] };
  const skiaData = Skia.Data.fromBytes(data);
  const image = Skia.Image.MakeImage(info, skiaData, data.length / height);
  skiaData.dispose();
  return plainPngRows(await withImage(image, () => encodeImage(image, 'png')));
}

/** Takes the alpha out of RGBA pixels, leaving them opaque. Undefined if they already were. */
function takeAlpha({ width, height, data }) {
  const alpha = new Uint8Array(width * height).fill(255);
  let isOpaque = true;
  for (let at = 3; at < data.length; at += 4) {
    if (data[at] === 255) continue;
    alpha[at >> 2] = data[at];
    data[at] = 255;
    isOpaque = false;
  }
  return isOpaque ? undefined : { width, height, data: alpha };
}

async function embedJpeg(doc, bytes) {
  // pdf-lib reads from the start of the underlying buffer.
  const image = await doc.embedJpg(bytes.byteOffset === 0 ? bytes : new Uint8Array(bytes));
  await image.embed();
  return { ref: image.ref, width: image.width, height: image.height };
}

/** Embeds a PNG or JPEG without loss, and returns `{ ref, width, height }` for `drawOnPage`. */
export async function embedPicture(doc, bytes) {
  if (isJpeg(bytes)) return embedJpeg(doc, bytes);
  const rows = plainPngRows(bytes);
  if (rows) return embedRows(doc, rows);

  const pixels = await withImage(decodeImage(bytes), readPixels);
  const alpha = takeAlpha(pixels);
  const mask = alpha && embedRows(doc, await packRows(alpha, 'Gray_8'));
  return embedRows(doc, await packRows(pixels, 'RGBA_8888'), mask?.ref);
}
