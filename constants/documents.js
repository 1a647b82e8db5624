export const MAX_SCAN_PAGES = 100;

/** The long side, in pixels, of the small copy in which a page's edges are found. */
export const EDGE_SEARCH_SIDE = 256;

/** The long side of a finished page, at most: A4 at about 250 dpi. */
export const MAX_PAGE_SIDE = 3000;
export const PAGE_PREVIEW_SIDE = 1000;
export const PAGE_THUMBNAIL_SIDE = 240;
/** Thumbnails are cut from a copy of the photo this long. */
export const SMALL_PHOTO_SIDE = 720;
export const PAGE_JPEG_QUALITY = 85;

export const PAGE_FILTERS = {
  original: { label: 'Original' },
  grayscale: { label: 'Greyscale' },
  blackAndWhite: { label: 'B&W' },
};
