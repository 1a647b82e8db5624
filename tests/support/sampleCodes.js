import sharp from 'sharp';
import { saveMedia } from '../../services/files/media';

/** For each barcode format, `[typed, what a scanner reads]`; the same when there is only one. */
export const BARCODE_SAMPLES = {
  ean13: [['400638133393', '4006381333931']],
  ean8: [['9638507', '96385074']],
  upca: [['03600029145', '036000291452']],
  upce: [['0123456', '01234565'], ['04252614']],
  code128: [['Box-2048 ^FNC1 <&>'], ['00012345678905']],
  code39: [['A+B -.$/%9']],
  code93: [['Part 93/a+$%']],
  itf: [['15400141288763'], ['001234']],
  codabar: [['B2468D'], ['40-15.6', 'A40-15.6A']],
  datamatrix: [['LOT ^1 2048'], ['Чай 茶 🍵 ^é']],
  pdf417: [['Pass 2048\ngate B'], ['Чай 茶 🍵 ^é']],
  aztec: [['Seat 14C'], ['Чай 茶 🍵 ^é']],
};

export const barcodeCases = (formats = Object.keys(BARCODE_SAMPLES)) =>
  formats.flatMap((format) =>
    BARCODE_SAMPLES[format].map(([typed, read = typed]) => ({ format, typed, read })),
  );

/** The path of a stored, plain picture. */
export async function storedPicture({ width = 64, height = 64, background = '#111111' } = {}) {
  const picture = sharp({ create: { width, height, channels: 3, background } });
  return saveMedia(await picture.png().toBuffer(), 'png');
}
