import { EDGE_SEARCH_SIDE } from '../../constants/documents';
import { flatSize, flatteningMatrix } from '../../utils/documents/corners';
import { findPage } from '../../utils/documents/findPage';
import { loadImage, readPixels, withImage } from '../pixels/pixels';
import { blackAndWhite } from './blackAndWhite';
import { grayMatrix, redraw, resized, withoutPrint } from './imageSteps';

const PRINT_SHIFTS = [1, 1];

/** The corners of the page in a photo, in its pixels, or null if no page stands out. */
export const detectCorners = (location) =>
  withImage(loadImage(location), async (photo) => {
    const [pixels, wiped] = await withImage(resized(photo, EDGE_SEARCH_SIDE), async (small) => [
      await readPixels(small),
      await withImage(withoutPrint(small, PRINT_SHIFTS), readPixels),
    ]);
    const [scaleX, scaleY] = [photo.width() / pixels.width, photo.height() / pixels.height];
    return findPage(pixels, wiped)?.map(([x, y]) => [x * scaleX, y * scaleY]) ?? null;
  });

/** A scan session's page as a Skia image: flat, upright, filtered, and at most `maxSide` long. */
export function flattenPage(page, maxSide) {
  const size = flatSize(page, maxSide);
  const flat = withImage(loadImage(page.imageUri), (photo) =>
    redraw(photo, size, {
      matrix: flatteningMatrix(page.corners, size),
      colorMatrix: page.filter === 'original' ? undefined : grayMatrix(),
    }),
  );
  return page.filter === 'blackAndWhite' ? withImage(flat, blackAndWhite) : flat;
}
