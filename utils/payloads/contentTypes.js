import { revealHidden } from './links';
import { isDamaged, isSealed } from './sealed';
import { contact } from './types/contact';
import { email } from './types/email';
import { geo } from './types/geo';
import { phone } from './types/phone';
import { sms } from './types/sms';
import { text } from './types/text';
import { url } from './types/url';
import { wifi } from './types/wifi';

const encrypted = {
  label: 'Encrypted',
  icon: 'lock-closed-outline',
  tone: 'purple',
  parse: (payload) => isSealed(payload) && { damaged: isDamaged(payload) },
  summary: () => 'Encrypted code',
  details: () => [],
  actions: () => [],
};

/**
 * Everything about what a code can hold, by type.
 *
 *   label, icon, tone      how the type is shown
 *   parse(text)            its fields, or something falsy when the text is not of this type
 *   summary(fields)        a short description with no secret in it
 *   details(fields)        [{ label, value, isSecret? }]; an empty value is not shown
 *   actions(fields, platform, payload)
 *                          [{ label, icon }], each with `open` (a link, with any `warnings`),
 *                          `copy` (text) or `card` ({ name, text } of a vCard to share)
 *   conceal(payload)       optional: the raw text with its secret masked
 *
 * A type that can be created also has:
 *
 *   emptyFields, schema    the form's first values and its rules
 *   write(fields)          the payload, from what `schema` returns
 *   formFields(values)     [{ name, label, kind, keyboard?, placeholder?, options? }], where
 *                          kind is text, multiline, secret, choice or switch, and keyboard is
 *                          url, email, phone, signed, name or verbatim
 *   toForm(fields)         optional: the form values that differ from the parsed fields
 */
export const CONTENT_TYPES = { url, text, wifi, contact, email, phone, sms, geo, encrypted };

export const CREATABLE_TYPES = Object.keys(CONTENT_TYPES).filter((id) => CONTENT_TYPES[id].write);

const STRUCTURED_TYPES = Object.keys(CONTENT_TYPES).filter((id) => id !== 'text');
const MAX_SUMMARY_LENGTH = 200;

/** `{ type, ...fields }` for any text. What fits no other type is plain text. */
export function parsePayload(payload) {
  // `QE1:` counts only at the very start; before the other marks, generators leave spaces.
  const content = isSealed(payload.trimStart()) ? payload : payload.trimStart();
  for (const type of STRUCTURED_TYPES) {
    const fields = CONTENT_TYPES[type].parse(content);
    if (fields) return { type, ...fields };
  }
  return { type: 'text', ...text.parse(payload) };
}

/** One line for lists, with no Wi-Fi password and nothing of an encrypted code. */
export function describePayload(payload) {
  const fields = parsePayload(payload);
  const summary = CONTENT_TYPES[fields.type].summary(fields).trim().slice(0, MAX_SUMMARY_LENGTH);
  return revealHidden(summary.replace(/[\s\u0000-\u001F]+/g, ' ')) || 'Blank text';
}

/** `{ type, values }` to fill a form with a payload that is not encrypted. */
export function formOf(payload) {
  const fields = parsePayload(payload);
  const { emptyFields, toForm } = CONTENT_TYPES[fields.type];
  const values = Object.keys(emptyFields).map((name) => [name, fields[name]]);
  return { type: fields.type, values: { ...Object.fromEntries(values), ...toForm?.(fields) } };
}
