/** The GS1 check digit: the digits weigh 3, 1, 3… counting from the right. */
export function checkDigit(digits) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

/** The 11 digits of the UPC-A that a UPC-E's first 7 digits abbreviate. */
export function expandUpcE(digits) {
  const rule = Number(digits[6]);
  if (rule <= 2) return `${digits.slice(0, 3)}${rule}0000${digits.slice(3, 6)}`;
  if (rule <= 4) return `${digits.slice(0, rule + 1)}00000${digits.slice(rule + 1, 6)}`;
  return `${digits.slice(0, 6)}0000${rule}`;
}
