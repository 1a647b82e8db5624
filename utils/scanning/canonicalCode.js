// The four runs of zeros that a UPC-E leaves out of a UPC-A, in order of precedence.
const UPC_E_FORMS = [
  [/^(\d{3})([0-2])0000(\d{3})(\d)$/, '$1$3$2$4'],
  [/^(\d{4})00000(\d{2})(\d)$/, (_, maker, item, check) => `${maker}${item}3${check}`],
  [/^(\d{5})00000(\d)(\d)$/, (_, maker, item, check) => `${maker}${item}4${check}`],
  [/^(\d{6})0000([5-9])(\d)$/, '$1$2$3'],
];

function shortenToUpcE(upcA) {
  const form = UPC_E_FORMS.find(([pattern]) => pattern.test(upcA));
  return form ? upcA.replace(...form) : upcA;
}

/**
 * A code as it is printed, whichever reader saw it. Readers give a UPC-A as itself or as an EAN-13
 * with or without a leading 0, and some expand a UPC-E in the same way.
 */
export function canonicalCode({ format, text }) {
  const upcA = /^0?(\d{12})$/.exec(text)?.[1];
  if (upcA && format === 'upce') return { format, text: shortenToUpcE(upcA) };
  if (upcA && (format === 'ean13' || format === 'upca')) return { format: 'upca', text: upcA };
  return { format, text };
}
