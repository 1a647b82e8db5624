import sharp from 'sharp';
import { uriOf } from '../../services/files/files';
import { saveMedia } from '../../services/files/media';
import { withPdf } from '../../services/pdf/pdfEngine';

/** Writes bytes, or the promise of them, to the sandbox and gives the path on disk. */
export const onDisk = async (bytes, extension = 'pdf') =>
  uriOf(await saveMedia(await bytes, extension));

export const textOf = (path, page, region) =>
  withPdf(path, async (reader) => (await reader.extractText(page, region)).text);

export const pictureOf = (path, page, options) =>
  withPdf(path, async (reader) => (await reader.render(page, options)).bytes);

/** A picture's `{ width, height, data }`, with three bytes a pixel, and `at(x, y)` for one. */
export async function colorsOf(picture) {
  const { data, info } = await sharp(picture)
    .removeAlpha()
    .toColorspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const at = (x, y) => [0, 1, 2].map((channel) => data[(y * info.width + x) * 3 + channel]);
  return { width: info.width, height: info.height, data, at };
}
