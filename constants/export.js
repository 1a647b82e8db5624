/** File systems stop at 255 bytes; this leaves room for a number and the extension. */
export const FILE_NAME_MAX_BYTES = 120;

/** The long side of an export, in pixels. */
export const EXPORT_SIZE = { min: 256, max: 4096, presets: [256, 512, 1024, 2048, 4096] };

export const JPEG_QUALITY = { min: 10, max: 100, initial: 90 };

export const POINTS_PER_MM = 72 / 25.4;

/** Upright, in millimetres. */
export const PAPERS = {
  a4: { label: 'A4', width: 210, height: 297 },
  letter: { label: 'Letter', width: 215.9, height: 279.4 },
};

export const LENGTH_UNITS = {
  mm: { label: 'mm', mm: 1, decimals: 1 },
  in: { label: 'in', mm: 25.4, decimals: 2 },
};

/** The long side on paper. Most printers cannot reach the outer few millimetres. */
export const PRINT_SIZE_MM = { min: 5, initial: 80, pageMargin: 5 };
