import {
  anyTextRule,
  asciiRule,
  codabarRule,
  code39Rule,
  gtinRule,
  itfRule,
  upcERule,
} from './barcodeRules';

// `digitGroups` places a retail code's printed digits: [how many, from module, to module].
const retail = { isLinear: true, isGtin: true, isNumeric: true };

/**
 * Every symbology the app draws. `encoder` holds bwip-js's options, `rule` checks a typed value,
 * `shortest` is the least length that scanners accept, and `capacity` is the bytes of any kind
 * that a two-dimensional barcode is sure to hold.
 */
export const CODE_FORMATS = {
  qr: { label: 'QR code', rule: anyTextRule },
  ean13: {
    ...retail,
    label: 'EAN-13',
    usedFor: 'Retail and books',
    hint: '12 digits, or 13 with the check digit.',
    example: '590123412345',
    rule: gtinRule(13),
    encoder: { bcid: 'ean13' },
    digitGroups: [
      [1, -8, -1],
      [6, 3, 45],
      [6, 50, 92],
    ],
  },
  ean8: {
    ...retail,
    label: 'EAN-8',
    usedFor: 'Small packs',
    hint: '7 digits, or 8 with the check digit.',
    example: '9638507',
    rule: gtinRule(8),
    encoder: { bcid: 'ean8' },
    digitGroups: [
      [4, 3, 31],
      [4, 36, 64],
    ],
  },
  upca: {
    ...retail,
    label: 'UPC-A',
    usedFor: 'US retail',
    hint: '11 digits, or 12 with the check digit.',
    example: '03600029145',
    rule: gtinRule(12),
    encoder: { bcid: 'upca' },
    digitGroups: [
      [1, -8, -1],
      [5, 10, 45],
      [5, 50, 85],
      [1, 96, 103],
    ],
  },
  upce: {
    ...retail,
    label: 'UPC-E',
    usedFor: 'Small US packs',
    hint: '7 digits starting with 0 or 1, or 8 with the check digit.',
    example: '0123456',
    rule: upcERule,
    encoder: { bcid: 'upce' },
    digitGroups: [
      [1, -8, -1],
      [6, 3, 45],
      [1, 52, 59],
    ],
  },
  code128: {
    isLinear: true,
    label: 'Code 128',
    usedFor: 'Shipping, any text',
    hint: 'Letters, digits and punctuation (ASCII).',
    example: 'Box-2048',
    rule: asciiRule,
    encoder: { bcid: 'code128' },
  },
  code39: {
    isLinear: true,
    isUppercase: true,
    label: 'Code 39',
    usedFor: 'Asset tags',
    hint: 'Capitals, digits, spaces and - . $ / + %',
    example: 'ASSET-42',
    rule: code39Rule,
    encoder: { bcid: 'code39' },
  },
  code93: {
    isLinear: true,
    label: 'Code 93',
    usedFor: 'Post, parts',
    hint: 'Letters, digits and punctuation (ASCII).',
    example: 'PART-93',
    rule: asciiRule,
    encoder: { bcid: 'code93ext', includecheck: true },
  },
  itf: {
    isLinear: true,
    isNumeric: true,
    label: 'ITF',
    usedFor: 'Cartons',
    hint: 'An even number of digits. Cartons use 14.',
    example: '15400141288763',
    rule: itfRule,
    shortest: 6,
    encoder: { bcid: 'interleaved2of5' },
    // bwip-js makes wide bars twice as wide; the standard prefers three times, which reads better.
    wideBar: 3,
  },
  codabar: {
    isLinear: true,
    isUppercase: true,
    label: 'Codabar',
    usedFor: 'Libraries, labs',
    hint: 'Digits and - $ : / . +. Without a letter A to D at each end, A is added.',
    example: 'A40156B',
    rule: codabarRule,
    shortest: 4,
    encoder: { bcid: 'rationalizedCodabar' },
  },
  datamatrix: {
    label: 'Data Matrix',
    usedFor: 'Tiny labels',
    hint: 'Any text, in any language.',
    example: 'LOT 2048-A',
    rule: anyTextRule,
    encoder: { bcid: 'datamatrix' },
    capacity: 1500,
  },
  pdf417: {
    label: 'PDF417',
    usedFor: 'IDs and passes',
    hint: 'Any text, in any language.',
    example: 'Pass 2048, gate B',
    rule: anyTextRule,
    encoder: { bcid: 'pdf417' },
    capacity: 1000,
  },
  aztec: {
    label: 'Aztec',
    usedFor: 'Tickets',
    hint: 'Any text, in any language.',
    example: 'Seat 14C',
    rule: anyTextRule,
    encoder: { bcid: 'azteccode' },
    capacity: 1800,
  },
};

export const BARCODE_FORMATS = Object.keys(CODE_FORMATS).filter((format) => format !== 'qr');

/** `{ value }` is the full value to encode, check digit or guards included; else `{ error }`. */
export function checkBarcode(format, typed) {
  if (!CODE_FORMATS[format]) return { error: `“${format}” is not a format that this app draws.` };
  if (!typed) return { error: 'Enter a value.' };
  return CODE_FORMATS[format].rule(typed, CODE_FORMATS[format].label);
}
