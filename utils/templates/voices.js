const INTER = { font: 'inter' };
const MONTSERRAT = { font: 'montserrat' };
const LORA = { font: 'lora' };
const MONO = { font: 'roboto-mono' };

/**
 * Fonts that go together, and a code shape to match. `scale` evens out how large the title fonts
 * look, and `lift` makes room for long descenders. Eyes are only those that every scanner finds.
 */
export const VOICES = {
  swiss: {
    title: { font: 'inter', bold: true, letterSpacing: -0.035, lineHeight: 1.02 },
    body: INTER,
    label: INTER,
    code: { moduleShape: 'square', eyeShape: 'square' },
  },
  modern: {
    title: { font: 'montserrat', bold: true, letterSpacing: -0.025, lineHeight: 1.06, scale: 0.95 },
    body: INTER,
    label: MONTSERRAT,
    code: { moduleShape: 'fluid', eyeShape: 'rounded' },
  },
  poster: {
    title: { font: 'oswald', bold: true, capitals: true, lineHeight: 1.08, scale: 1.08 },
    body: MONTSERRAT,
    label: MONTSERRAT,
    code: { moduleShape: 'square', eyeShape: 'square' },
  },
  editorial: {
    title: { font: 'playfair', bold: true, lineHeight: 1.08 },
    body: LORA,
    label: MONTSERRAT,
    code: { moduleShape: 'rounded', eyeShape: 'gem' },
  },
  elegant: {
    title: { font: 'playfair', lineHeight: 1.1 },
    body: LORA,
    label: MONTSERRAT,
    code: { moduleShape: 'leaf', eyeShape: 'gem' },
  },
  book: {
    title: { font: 'lora', bold: true, letterSpacing: -0.015, lineHeight: 1.1, scale: 0.95 },
    body: INTER,
    label: INTER,
    code: { moduleShape: 'rounded', eyeShape: 'square' },
  },
  fat: {
    title: { font: 'abril', lineHeight: 1.06, scale: 1.02 },
    body: MONTSERRAT,
    label: MONTSERRAT,
    code: { moduleShape: 'fluid', eyeShape: 'drop' },
  },
  retro: {
    title: { font: 'pacifico', lineHeight: 1.4, scale: 0.9, lift: 0.13 },
    body: MONTSERRAT,
    label: MONTSERRAT,
    code: { moduleShape: 'fluid', eyeShape: 'rounded' },
  },
  script: {
    title: { font: 'great-vibes', lineHeight: 1.2, scale: 1.25, lift: 0.04 },
    body: LORA,
    label: LORA,
    code: { moduleShape: 'rounded', eyeShape: 'drop' },
  },
  hand: {
    title: { font: 'caveat', bold: true, lineHeight: 0.98, scale: 1.25, lift: 0.03 },
    body: MONTSERRAT,
    label: MONTSERRAT,
    code: { moduleShape: 'rounded', eyeShape: 'rounded' },
  },
  round: {
    title: { font: 'comfortaa', bold: true, letterSpacing: -0.03, lineHeight: 1.14, scale: 0.92 },
    body: { font: 'comfortaa', bold: true },
    label: MONTSERRAT,
    code: { moduleShape: 'dot', eyeShape: 'rounded' },
  },
  mono: {
    title: { ...MONO, bold: true, letterSpacing: -0.04, lineHeight: 1.08, scale: 0.9 },
    body: MONO,
    label: MONO,
    code: { moduleShape: 'square', eyeShape: 'square' },
  },
};
