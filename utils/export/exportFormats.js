/** The one table of export formats. Each has a renderer in `services/export/renderExport.js`. */
export const EXPORT_FORMATS = {
  png: {
    label: 'PNG',
    extension: 'png',
    hint: 'For screens, chats and slides.',
    initialSize: 1024,
    isPixels: true,
    canBeTransparent: true,
  },
  jpeg: {
    label: 'JPEG',
    extension: 'jpg',
    hint: 'Smaller for designs with photos.',
    initialSize: 1024,
    isPixels: true,
  },
  pdf: {
    label: 'PDF',
    extension: 'pdf',
    hint: 'Vectors for printing at any size.',
    initialSize: 1024,
    canBeTransparent: true,
  },
  svg: {
    label: 'SVG',
    extension: 'svg',
    hint: 'Vectors for design tools and websites.',
    initialSize: 1024,
    canBeTransparent: true,
  },
  gif: {
    label: 'GIF',
    extension: 'gif',
    hint: 'An animation that loops.',
    initialSize: 512,
    isPixels: true,
    isAnimated: true,
  },
};

export const GIF_NEEDS_MOTION = 'GIF is for animated designs only.';

/** Whether a subject can be written in a format that it lists. */
export const canExportAs = ({ frames = 1 }, format) =>
  !EXPORT_FORMATS[format].isAnimated || frames > 1;
