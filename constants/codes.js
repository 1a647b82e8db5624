/** Error-correction levels from weakest to strongest, with the share of damage each repairs. */
export const EC_LEVELS = { L: '7%', M: '15%', Q: '25%', H: '30%' };

/** The clear space, in modules, that the QR standard asks for on every side. */
export const QUIET_ZONE = 4;
export const MAX_MARGIN = 10;

/** Below this ratio between a code and its background, the editors warn. */
export const MIN_CONTRAST = 3;

/** The share of a QR code's side that is cleared for a logo. Level H repairs the loss. */
export const LOGO_SHARE = 0.28;
export const LOGO_PIXELS = 512;

/** Longer one-dimensional barcodes are too wide for a scanner's view. */
export const MAX_LINEAR_LENGTH = 120;

/** The longest value that is printed under a two-dimensional barcode. */
export const MAX_MATRIX_CAPTION = 40;

/** The scan check draws each module this many pixels wide, once editing has paused this long. */
export const CHECK_MODULE_PIXELS = 4;
export const CHECK_DELAY_MS = 400;
