export const MAX_PDF_MEGABYTES = 200;

export const MAX_PDF_NAME_LENGTH = 80;

/** Pages become pictures at this resolution, for export and for recognition. */
export const PAGE_PICTURE = { dotsPerInch: 200, maxSide: 4096, jpegQuality: 90 };

export const PREVIEW_LONG_SIDE = 1400;

/** A stamp's width as a share of the page's, and its distance from an edge that it sits at. */
export const STAMP = { startWidth: 0.25, minWidth: 0.05, edgeMargin: 0.04 };
