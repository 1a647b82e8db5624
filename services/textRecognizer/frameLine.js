import { heightOf, partOf, widthOf } from '../../utils/text/boxes';
import { inkBand } from '../../utils/text/inkBand';
import { cropPixels } from './pagePixels';

// In the heights of the detector's box.
const SEARCH = 0.4;
const END_MARGIN = 0.15;
const MIN_INK = 0.75;
const MAX_INK = 1.25;
const COLUMNS_PER_HEIGHT = 12;
const ROWS = 54;
// In the heights of the ink: the margins that the readers do best with.
const TOP_MARGIN = 0.25;
const BOTTOM_MARGIN = 0.18;

/** The detector's box, fitted to the ink. It cuts accents off long lines and is loose on short ones. */
export async function frameLine({ image, models }, box) {
  const length = widthOf(box) / heightOf(box);
  const strip = partOf(box, 0, 1, -SEARCH, 1 + SEARCH);
  const columns = Math.ceil(Math.max(2, length) * COLUMNS_PER_HEIGHT);
  const { rows } = await models.profile(await cropPixels(image, strip, columns, ROWS));

  const band = inkBand(rows);
  const [top, bottom] = [band.top, band.bottom].map((share) => share * (1 + 2 * SEARCH) - SEARCH);
  const ink = Math.max(MIN_INK, Math.min(MAX_INK, bottom - top));
  const middle = (top + bottom) / 2;
  return partOf(
    box,
    -END_MARGIN / length,
    1 + END_MARGIN / length,
    middle - ink * (0.5 + TOP_MARGIN),
    middle + ink * (0.5 + BOTTOM_MARGIN),
  );
}
