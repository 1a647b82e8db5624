import { hostOf, withScheme } from '../payloads/links';
import { email } from '../payloads/types/email';
import { phone } from '../payloads/types/phone';

// A bare name needs a well-known ending, since "file.txt" and "done.Next" look the same.
const WEB_ADDRESS =
  /^(?:(?:https?:\/\/|www\.)[a-z0-9][^\s]*\.[^\s]+|(?:[a-z0-9-]+\.)+(?:com|org|net|edu|gov|info|io|app|eu|uk|de|fr)(?:\.[a-z]{2})?(?:\/\S*)?)$/i;
const EMAIL_ADDRESS = /^[\w.%+-]+@(?:[a-z0-9-]+\.)+[a-z]{2,}$/i;
const LABEL = /^(?!https?:)\p{L}[\p{L}-]*:/iu;
// A till prints each dot so wide that it is read with a space after it.
const SPACED_ADDRESS = /\bwww\. (?:[a-z0-9-]+\. ?)+[a-z]{2,}\b/g;
const MAX_ADDRESS_LENGTH = 500;

const NUMBER = /\+?\(?\d[\d ().-]{5,24}\d/g;
const PHONE_LABEL = /\b(?:t[eé]l\p{L}*|phone|call|mobile?|cell|fax|ph)\b[^\d\n]{0,12}$/iu;
const PHONE_SHAPE =
  /^(?:\+|\(\d{2,4}\) ?\d{3}|\d{3}[-.]\d{3}[-.]\d{4}$|0\d{1,4}(?:[ -]\d{2,8}){1,4}$)/;
const DATE = /^\d\d?[.-]\d\d?[.-](?:\d\d|\d{4})(?: |$)|^\d{4}-\d\d-\d\d/;

/** A word without the brackets, label and punctuation that a sentence puts around it. */
function bare(word) {
  const inner = word.replace(/^[(<["“'‘]+/, '').replace(LABEL, '');
  const closing = inner.includes('(') ? /[.,;:!?>\]"”'’]+$/ : /[.,;:!?)>\]"”'’]+$/;
  return inner.replace(closing, '');
}

function addressesIn(text) {
  const words = text
    .replace(SPACED_ADDRESS, (address) => address.replace(/ /g, ''))
    .split(/\s+/)
    .filter((w) => w.includes('.') && w.length < MAX_ADDRESS_LENGTH);
  return words.map(bare).flatMap((label) => {
    if (EMAIL_ADDRESS.test(label)) return { label, payload: email.write({ to: label }) };
    const payload = withScheme(label);
    return WEB_ADDRESS.test(label) && hostOf(payload) ? { label, payload } : [];
  });
}

/** Receipts are full of long numbers, so one must look like a phone number or be called one. */
function phoneNumbersIn(text) {
  return [...text.matchAll(NUMBER)].flatMap(({ 0: match, index }) => {
    const label = match.includes(')') ? match : match.replace('(', '');
    const digits = label.replace(/\D/g, '').length;
    const before = text.slice(Math.max(0, index - 30), index);
    const isPhone = PHONE_LABEL.test(before) || (PHONE_SHAPE.test(label) && digits >= 9);
    const fits = digits >= 7 && digits <= 15 && !/\w$/.test(before) && !DATE.test(label);
    return isPhone && fits ? { label, payload: phone.write({ number: label }) } : [];
  });
}

/** The web addresses, email addresses and phone numbers in a text, once each: `{ label, payload }`. */
export function findLinks(text) {
  const links = [...addressesIn(text), ...phoneNumbersIn(text)];
  return [...new Map(links.map((link) => [link.payload, link])).values()];
}
