/** File systems stop at 255 bytes; this leaves room for a number and the extension. */
export const FILE_NAME_MAX_BYTES = 120;

export const SUGGESTED_NAME_LENGTH = 40;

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
  mm: { mm: 1, decimals: 1 },
  in: { mm: 25.4, decimals: 3 },
};

/** The long side on paper. Most printers cannot reach the outer few millimetres. */
export const PRINT_SIZE_MM = { min: 5, initial: 80, pageMargin: 5 };

/** Modules under `least` are too small to scan; the size that is offered gives them `ample`. */
export const MODULE_PIXELS = { least: 2, ample: 4 };

/** The narrowest module on paper: the retail standard's for bars, a phone camera's for the rest. */
export const MIN_MODULE_MM = { linear: 0.26, matrix: 0.4 };

/** The scan check of an animation looks at this many frames, evenly spread. */
export const CHECKED_FRAMES = 4;

/** Drawing and encoding without a JIT, as `npm run bench export` measures it, rounded up. */
export const GIF_SECONDS_PER_MEGAPIXEL = 0.35;

/** A capture that needs more than this is drawn with Skia, which holds one bitmap. */
export const CAPTURE_MAX_BYTES = 256 * 1024 * 1024;

/** Android reports no load for a picture that it has in memory, so the wait has an end. */
export const CAPTURE_IMAGE_WAIT_MS = 800;

/** The chequers that show where a preview is transparent, in both themes. */
export const CHEQUER_COLORS = ['#FFFFFF', '#E5E5EA'];
