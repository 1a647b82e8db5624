export const MAX_PDF_MEGABYTES = 200;

/** For saved PDFs and signatures. */
export const MAX_NAME_LENGTH = 80;

/** Pages become pictures at this resolution, for export and for recognition. */
export const PAGE_PICTURE = { dotsPerInch: 200, maxSide: 4096, jpegQuality: 90 };

export const PREVIEW_LONG_SIDE = 1400;

/** Widths, and the distance from an edge that a stamp is sent to, as shares of the page's width. */
export const STAMP = { startWidth: 0.28, minWidth: 0.06, widthStep: 0.04, edgeMargin: 0.05 };

/** A drag smaller than this share of the page, either way, is a slip and not a region. */
export const MIN_REGION_SIDE = 0.01;
