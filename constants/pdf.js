export const MAX_PDF_MEGABYTES = 200;

/** What a new file can lose of the one that it was made from, as the user is told. */
export const LOSSES = {
  signature:
    'The digital signature is gone. It may still show on the page, but only the original can be verified.',
  xfaPages:
    'The original is an XFA form, which only Adobe’s apps can draw. The new file has the pages shown here, without that form or its answers.',
  xfaRules:
    'The original is an XFA form. The new file has its pages and plain fields, without its calculations, its checks or any answers stored only as XFA.',
  attachments: 'Attached files are not carried over. Only the original has them.',
  tags: 'Accessibility tags are not carried over, so a screen reader may miss headings, tables and picture descriptions.',
  scripts:
    'The original’s scripts are not carried over, so its form may no longer calculate or check entries.',
};

/** For saved PDFs and signatures. */
export const MAX_NAME_LENGTH = 80;

/** The characters that a row shows of a long name, from its start and its end. */
export const SHORT_NAME = { head: 16, tail: 18 };

/** Pages become pictures at this resolution, for export and for recognition. */
export const PAGE_PICTURE = { dotsPerInch: 200, maxSide: 4096, jpegQuality: 90 };

/** Images to PDF keeps this many pixels of a picture's long side: about 250 dpi on A4. */
export const MAX_PAGE_IMAGE_SIDE = 3000;

/** Longer text is offered as a file: a field of 2,000 pages freezes the app. About 80 pages. */
export const MAX_EDITABLE_CHARACTERS = 200_000;

export const PREVIEW_LONG_SIDE = 1400;

/** Widths, and the distance from an edge that a stamp is sent to, as shares of the page's width. */
export const STAMP = { startWidth: 0.28, minWidth: 0.06, widthStep: 0.04, edgeMargin: 0.05 };

/** A drag smaller than this share of the page, either way, is a slip and not a region. */
export const MIN_REGION_SIDE = 0.01;
