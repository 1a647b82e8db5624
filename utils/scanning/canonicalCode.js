/** Readers report a UPC-A as itself, or as an EAN-13 with or without a leading 0. */
export function canonicalCode({ format, text }) {
  const isUpcA = (format === 'ean13' || format === 'upca') && /^0?\d{12}$/.test(text);
  return isUpcA ? { format: 'upca', text: text.slice(-12) } : { format, text };
}
