import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';

extend([a11y]);

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

/** The WCAG ratio, from 1 to 21. A colour is a hex string or `{ r, g, b }`. */
export const contrastOf = (first, second) => colord(first).contrast(second);

export const isLighter = (first, second) => contrastOf(first, BLACK) > contrastOf(second, BLACK);

/** Black or white, whichever stands out more on `color`. */
export const inkOn = (color) =>
  contrastOf(color, BLACK) > contrastOf(color, WHITE) ? BLACK : WHITE;

export const toRgb = (color) => colord(color).toRgb();

export const toHex = (color) => colord(color).alpha(1).toHex().toUpperCase();

/** `#RRGGBB` from three or six typed hex digits, with or without `#`; otherwise null. */
export function parseHex(typed) {
  const digits = typed.trim().replace(/^#/, '');
  return /^([0-9a-f]{3}){1,2}$/i.test(digits) ? toHex(`#${digits}`) : null;
}
