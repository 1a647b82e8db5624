import { MAX_MATRIX_CAPTION } from '../../constants/codes';
import { CODE_FORMATS } from './formats';

// OCR-B, the typeface of barcodes, comes with bwip-js. Its characters are all equally wide.
const FONT_SIZE = 100;
const ADVANCE = 72;

/** The height of a capital, and of a line with its tails, for characters one unit wide. */
export const CAP_HEIGHT = 0.93;
export const LINE_HEIGHT = 1.2;

const round = (value) => Math.round(value * 100) / 100;

/** Whether a value can be printed under its barcode. */
export const hasCaption = (format, value) =>
  CODE_FORMATS[format].isLinear || (value.length <= MAX_MATRIX_CAPTION && /^[ -~]*$/.test(value));

function segmentPath(segment, point) {
  const end = point(segment.x, segment.y);
  if (segment.type === 'Q') return `Q${point(segment.cx, segment.cy)} ${end}`;
  return segment.type + end;
}

/** Path data for ASCII text from `x`, each character `pitch` wide. Control characters are gaps. */
export function captionPath(FontLib, text, { x, baseline, pitch }) {
  const font = FontLib.lookup('OCR-B');
  const scale = pitch / ADVANCE;
  return [...text]
    .map((character, index) => {
      if (!/[!-~]/.test(character)) return '';
      const glyph = FontLib.getpaths(font, character.charCodeAt(0), FONT_SIZE, FONT_SIZE);
      const left = x + index * pitch + (pitch - glyph.advance * scale) / 2;
      const point = (dx, dy) => `${round(left + dx * scale)} ${round(baseline - dy * scale)}`;
      return `${glyph.map((segment) => segmentPath(segment, point)).join('')}z`;
    })
    .join('');
}
