export const MIN_CANVAS_SIDE = 64;
export const MAX_CANVAS_SIDE = 4096;
export const MAX_LAYERS = 500;
export const MAX_TEXT_LENGTH = 1000;
export const MAX_NAME_LENGTH = 60;
export const UNDO_DEPTH = 100;

export const MAX_FRAMES = 60;
export const DEFAULT_FRAMES = 20;

// A GIF counts time in hundredths of a second, and viewers slow down anything under two of them.
export const FRAME_DELAY = { min: 20, max: 200, step: 10, initial: 80 };

/** What a template's QR code holds until it is given content. */
export const SAMPLE_LINK = 'https://example.com';

// Paper sizes are at 150 dots an inch, the business card at 300. `printMm` is the long side.
export const CANVAS_PRESETS = [
  { id: 'square', label: 'Square', width: 1080, height: 1080 },
  { id: 'story', label: 'Story', width: 1080, height: 1920 },
  { id: 'card', label: 'Business card', width: 1050, height: 600, printMm: 88.9 },
  { id: 'a4', label: 'A4', width: 1240, height: 1754, printMm: 297 },
  { id: 'letter', label: 'Letter', width: 1275, height: 1650, printMm: 279.4 },
];

/** The shortest that a layer's longer side can be made, in canvas pixels. */
export const MIN_LAYER_SIDE = 8;
export const MAX_LAYER_SIDE = 4 * MAX_CANVAS_SIDE;

/** Multiples of the size at which the whole canvas shows. */
export const ZOOM = { min: 0.5, max: 8, step: 1.5 };

export const THUMBNAIL_SIDE = 360;

/** On a phone each layer on screen is a bitmap: the longest side of one, and the area of them all. */
export const PREVIEW_PIXELS = { side: 2048, total: 48e6 };
