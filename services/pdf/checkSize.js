import { MAX_PDF_MEGABYTES } from '../../constants/pdf';
import { tooLarge } from '../../utils/pdf/errors';
import { sizeOf } from '../files/files';

/** Refuses files that would make a PDF past the limit. `noun` says what one of them is. */
export async function checkSize(locations, noun) {
  const sizes = await Promise.all(locations.map(sizeOf));
  const total = sizes.reduce((sum, size) => sum + size, 0);
  if (total > MAX_PDF_MEGABYTES * 1e6) throw tooLarge(total, locations.length, noun);
}
