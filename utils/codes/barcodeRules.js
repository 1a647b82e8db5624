import { MAX_LINEAR_LENGTH } from '../../constants/codes';
import { revealHidden, withoutHidden } from '../payloads/links';
import { checkDigit, expandUpcE } from './gtin';

// Each rule takes what was typed and the format's name, and returns `{ value }` or `{ error }`.

const CHARACTER_NAMES = {
  ' ': 'a space',
  '\u00A0': 'a no-break space',
  '\n': 'a line break',
  '\t': 'a tab',
};

/** The first character that `allowed` does not match, named for a message. */
function firstStray(text, allowed) {
  const stray = [...text].find((character) => !allowed.test(character));
  return stray && (CHARACTER_NAMES[stray] ?? `“${revealHidden(stray)}”`);
}

const withoutSeparators = (typed) => withoutHidden(typed).replace(/[\s\u2010-\u2015-]/g, '');

function digitsError(text, label) {
  const stray = firstStray(text, /\d/);
  return stray && { error: `${label} takes digits only. Remove ${stray}.` };
}

function withCheckDigit(digits, bodyLength, expand = (body) => body) {
  const body = digits.slice(0, bodyLength);
  const [expected, typed] = [checkDigit(expand(body)), digits[bodyLength]];
  if (typed === undefined || typed === expected) return { value: body + expected };
  return { error: `The check digit should be ${expected}, not ${typed}. Check the number.` };
}

const withinLinearLimit = (value, label) =>
  value.length > MAX_LINEAR_LENGTH
    ? { error: `${label} holds up to ${MAX_LINEAR_LENGTH} characters. This has ${value.length}.` }
    : { value };

/** EAN and UPC-A: `length` digits, the last of which is computed if it is left out. */
export const gtinRule = (length) => (typed, label) => {
  const digits = withoutSeparators(typed);
  const notDigits = digitsError(digits, label);
  if (notDigits) return notDigits;
  if (digits.length !== length && digits.length !== length - 1) {
    return {
      error: `${label} needs ${length - 1} or ${length} digits. This has ${digits.length}.`,
    };
  }
  return withCheckDigit(digits, length - 1);
};

export function upcERule(typed, label) {
  const digits = withoutSeparators(typed);
  const notDigits = digitsError(digits, label);
  if (notDigits) return notDigits;
  if (digits.length !== 7 && digits.length !== 8) {
    return { error: `${label} needs 7 or 8 digits. This has ${digits.length}.` };
  }
  if (!/^[01]/.test(digits)) return { error: `${label} starts with 0 or 1.` };
  return withCheckDigit(digits, 7, expandUpcE);
}

export function asciiRule(typed, label) {
  const stray = firstStray(typed, /[\0-\x7f]/);
  if (!stray) return withinLinearLimit(typed, label);
  return { error: `${label} takes ASCII only. Remove ${stray}, or choose Data Matrix.` };
}

export function code39Rule(typed, label) {
  const stray = firstStray(typed, /[A-Za-z\d\-. $/+%]/);
  if (stray) {
    return { error: `${label} takes capitals, digits, spaces and - . $ / + %. Remove ${stray}.` };
  }
  if (/[a-z]/.test(typed)) {
    return { error: `${label} has no lowercase letters. Use capitals, or choose Code 128.` };
  }
  return withinLinearLimit(typed, label);
}

export function itfRule(typed, label) {
  const digits = withoutSeparators(typed);
  const notDigits = digitsError(digits || typed, label);
  if (notDigits) return notDigits;
  if (digits.length % 2 === 0) return withinLinearLimit(digits, label);
  return {
    error: `${label} needs an even number of digits. This has ${digits.length}: add a leading 0.`,
  };
}

export function codabarRule(typed, label) {
  const [, start, body, stop] = typed.match(/^([A-D]?)([\s\S]*?)([A-D]?)$/);
  const stray = firstStray(body, /[\d\-$:/.+]/);
  if (stray) {
    return {
      error: `${label} takes digits and - $ : / . +, with A, B, C or D at the ends. Remove ${stray}.`,
    };
  }
  if (Boolean(start) !== Boolean(stop)) {
    return { error: 'Put A, B, C or D at both ends, or at neither.' };
  }
  if (!body) return { error: 'Add some digits between the two letters.' };
  return withinLinearLimit(start ? typed : `A${body}A`, label);
}

/** What fits depends on the mix of characters, so drawing the code reports any overflow. */
export const anyTextRule = (typed) => ({ value: typed });
