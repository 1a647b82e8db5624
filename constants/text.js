/** A larger picture is scaled down to this many pixels before it is read. */
export const MAX_RECOGNITION_PIXELS = 16_000_000;

/** A word read with less confidence than this is marked for checking. */
export const DOUBTFUL_BELOW = 0.8;

/** Text Result offers at most this many links, addresses and numbers. */
export const MAX_LINKS = 50;

/** Boxes lie on the user's picture, so they do not change with the theme. */
export const BOX_COLORS = { line: '#0A84FF', doubt: '#FF9500' };

/** A phone's text field slows as it fills, so a longer text is edited in parts of about this length. */
export const TEXT_PART_LENGTH = 20_000;

/** Android passes little more than this between apps, so a longer text is shared as a file. */
export const MAX_SHARED_TEXT_LENGTH = 100_000;
