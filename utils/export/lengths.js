import { z } from 'zod';
import { LENGTH_UNITS } from '../../constants/export';

/** A typed number with a point or a comma, or NaN. */
const typedNumber = (text) =>
  /^\s*(\d+[.,]?\d*|[.,]\d+)\s*$/.test(text) ? Number(text.replace(',', '.')) : NaN;

export const typedMm = (text, unit) => typedNumber(text) * LENGTH_UNITS[unit].mm;

/** Millimetres as a number of `unit`, to the places that the unit is typed with. */
export function lengthIn(unit, mm, round = Math.round) {
  const steps = 10 ** LENGTH_UNITS[unit].decimals;
  return round(Number(((mm / LENGTH_UNITS[unit].mm) * steps).toFixed(6))) / steps;
}

export const sidesText = ({ width, height }, unit) =>
  `${lengthIn(unit, width)} × ${lengthIn(unit, height)} ${unit}`;

/** A form field that holds a whole number from `min` to `max`. */
export const wholeField = (min, max, suffix = '') =>
  z
    .string()
    .transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN))
    .refine((n) => n >= min && n <= max, {
      message: `Enter a whole number from ${min} to ${max}${suffix}.`,
      abort: true,
    });

/** A form field that holds a length in `unit`, and gives millimetres. */
export function lengthField(unit, minMm, maxMm) {
  const [min, max] = [lengthIn(unit, minMm, Math.ceil), lengthIn(unit, maxMm, Math.floor)];
  const isInRange = (text) => typedNumber(text) >= min && typedNumber(text) <= max;
  return z
    .string()
    .refine(isInRange, { message: `Enter a length from ${min} to ${max} ${unit}.`, abort: true })
    .transform((text) => typedMm(text, unit));
}
