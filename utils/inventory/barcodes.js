import { CODE_FORMATS } from '../codes/formats';
import { checkDigit, expandUpcE } from '../codes/gtin';

const GTIN_BY_LENGTH = { 8: 'ean8', 12: 'upca', 13: 'ean13' };

/** The 14 digits that name a retail product, whichever format carries them; null for other codes. */
function gtinOf({ format, barcode }) {
  if (!CODE_FORMATS[format]?.isGtin) return null;
  const digits = format === 'upce' ? expandUpcE(barcode) + barcode.slice(7) : barcode;
  return digits.padStart(14, '0');
}

/** The item with this `{ format, barcode }`. UPC-A, UPC-E and EAN-13 of one product are one item. */
export function findByBarcode(items, code) {
  const gtin = gtinOf(code);
  // Equal products end in the same check digit, which rules most items out cheaply.
  const lastDigit = code.barcode.slice(-1);
  return items.find(
    (item) =>
      item.barcode === code.barcode ||
      (gtin !== null && item.barcode.endsWith(lastDigit) && gtinOf(item) === gtin),
  );
}

/** Typed digits of a retail length, as that format and with the check digit that they should end in. */
export function retailReadingOf(typed) {
  const digits = typed.replace(/[\s-]/g, '');
  const format = /^\d+$/.test(digits) && GTIN_BY_LENGTH[digits.length];
  return format ? { format, digits, check: checkDigit(digits.slice(0, -1)) } : undefined;
}

/** What a typed barcode is: a retail code if its length and check digit say so, else Code 128. */
export function readTypedBarcode(typed) {
  const retail = retailReadingOf(typed);
  return retail?.digits.endsWith(retail.check)
    ? { format: retail.format, barcode: retail.digits }
    : { format: 'code128', barcode: typed.trim() };
}
