/** The fonts that a design's text can use. Their files are in services/fonts/fontFiles.js. */
export const DESIGN_FONTS = [
  { id: 'inter', label: 'Inter', hasBold: true },
  { id: 'montserrat', label: 'Montserrat', hasBold: true },
  { id: 'oswald', label: 'Oswald', hasBold: true },
  { id: 'comfortaa', label: 'Comfortaa', hasBold: true },
  { id: 'playfair', label: 'Playfair Display', hasBold: true },
  { id: 'lora', label: 'Lora', hasBold: true },
  { id: 'abril', label: 'Abril Fatface', hasBold: false },
  { id: 'pacifico', label: 'Pacifico', hasBold: false },
  { id: 'great-vibes', label: 'Great Vibes', hasBold: false },
  { id: 'caveat', label: 'Caveat', hasBold: true },
  { id: 'roboto-mono', label: 'Roboto Mono', hasBold: true },
];

export const DEFAULT_FONT = 'inter';

/** Tried in order for characters that the chosen font lacks. Each loads only when it may help. */
export const FALLBACK_FONTS = [
  {
    id: 'arabic',
    characters: /[\u0600-\u06ff\u0750-\u08ff\ufb50-\ufdff\ufe70-\ufefc]/,
    joins: true,
  },
  { id: 'hebrew', characters: /[\u0590-\u05ff\ufb1d-\ufb4f]/ },
  { id: 'devanagari', characters: /[\u0900-\u097f\ua8e0-\ua8ff]/, joins: true },
  { id: DEFAULT_FONT, characters: /[^\u2e80-\ua4cf\uac00-\udfff]/ },
];

/** Text that no bundled font has is drawn by the system into a picture. Lengths are in ems. */
export const SYSTEM_TEXT = { pixelsPerEm: 160, maxPixels: 4096, ascent: 1.1, height: 1.5 };

/** How many shaped words are kept for the next edit. */
export const REMEMBERED_WORDS = 4000;
