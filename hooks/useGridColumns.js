import { useWindowDimensions } from 'react-native';
import { MAX_PAGE_WIDTH, SPACE } from '../constants/layout';

/** How many tiles at least `minWidth` wide fit across a padded page or sheet, and their width. */
export function useGridColumns(minWidth, gap) {
  const room = Math.min(useWindowDimensions().width, MAX_PAGE_WIDTH) - 2 * SPACE.lg + gap;
  const columns = Math.max(2, Math.floor(room / (minWidth + gap)));
  return { columns, tileWidth: Math.floor(room / columns - gap) };
}
