/** A larger picture is scaled down to this many pixels before it is read. */
export const MAX_RECOGNITION_PIXELS = 16_000_000;
