import { Big } from 'big.js';
import { withThousands } from '../words';
import { CURRENCY_SIGNS, minorUnitOf } from './currencies';

// Thousands in threes, or in the Indian manner: 1,00,000.
const GROUPED = /^[1-9]\d{0,2}(?:([., '’])\d{2,3})?(?:\1\d{2,3})*$/;

// Arabic and Persian keypads type their own digits and separators.
const inLatinDigits = (text) =>
  text
    .replace(/[٠-٩۰-۹]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/٫/g, '.')
    .replace(/[\s٬]+/g, ' ');

function wholeDigits(text) {
  if (/^\d*$/.test(text)) return text;
  return GROUPED.test(text) && /\D\d{3}$/.test(text) ? text.replace(/\D/g, '') : null;
}

function readAsDecimal(text) {
  const [, whole, mark, fraction] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!mark || whole.includes(mark) || wholeDigits(whole) === null) return null;
  return `0${wholeDigits(whole)}.${fraction}0`;
}

/**
 * The numbers that typed text can mean, with either a comma or a point as its decimal mark:
 * one for `5,50` or `1,250.00`, two for `1,250`, and none for what is not a number.
 */
export function readingsOf(typed) {
  const text = inLatinDigits(typed).trim();
  if (!/\d/.test(text)) return [];
  return [wholeDigits(text), readAsDecimal(text)].filter(Boolean).map(Number);
}

const withDecimals = (value, least) => {
  const plain = Big(value).toFixed();
  return (plain.split('.')[1]?.length ?? 0) < least ? Big(value).toFixed(least) : plain;
};

/** A number as text for a field, written so that it has one reading only. */
export function typedForm(value, leastDecimals = 0) {
  const text = withDecimals(value, leastDecimals);
  return readingsOf(text).length > 1 ? `${text}0` : text;
}

export const formatNumber = (value, leastDecimals = 0) =>
  withThousands(withDecimals(value, leastDecimals));

/** An amount without its currency. A unit price keeps any decimals beyond the minor unit. */
export const formatAmount = (value, currency) => formatNumber(value, minorUnitOf(currency));

export const formatMoney = (value, currency) =>
  `${CURRENCY_SIGNS[currency] ?? `${currency} `}${formatAmount(value, currency)}`;
