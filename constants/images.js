/** Imported pictures are scaled down to this many pixels on their long side. */
export const MAX_IMAGE_SIDE = 4096;

export const IMPORT_JPEG_QUALITY = 0.92;
