import { z } from 'zod';
import { CONTENT_TYPES, CREATABLE_TYPES, formOf } from '../payloads/contentTypes';
import { isSealed, passphraseSchema } from '../payloads/sealed';

// The QR Editor's form is { type, secret, url: {…}, wifi: {…}, … }. Each type keeps its own
// fields, so that looking at another type loses nothing.

const secretSchema = z
  .object({ passphrase: passphraseSchema, repeated: z.string() })
  .refine(({ passphrase, repeated }) => passphrase.normalize('NFC') === repeated.normalize('NFC'), {
    path: ['repeated'],
    message: 'The two passphrases differ',
  });

function contentOf(text) {
  if (!text) return { type: CREATABLE_TYPES[0] };
  // What was encrypted twice is still sealed once it is unlocked.
  return isSealed(text) ? { type: 'text', values: { text } } : formOf(text);
}

/** The form for `text` (or an empty one), encrypted if a `passphrase` is given. */
export function qrFormOf(text, passphrase = '') {
  const { type, values } = contentOf(text);
  const fieldsOf = (id) => (id === type && values) || CONTENT_TYPES[id].emptyFields;
  return {
    type,
    secret: { isOn: Boolean(passphrase), passphrase, repeated: passphrase },
    ...Object.fromEntries(CREATABLE_TYPES.map((id) => [id, fieldsOf(id)])),
  };
}

// A list of phones or emails always ends in an empty field, which is not content.
const fingerprint = (fields) =>
  JSON.stringify(fields, (_, value) => (Array.isArray(value) ? value.filter(Boolean) : value));

const isSame = (first, second) => fingerprint(first) === fingerprint(second);

/** Whether anything was typed or switched since `start`. Looking at other types does not count. */
export const differsFrom = (form, start) => !isSame({ ...form, type: start.type }, start);

const isUntouched = (form, { text, form: start }) =>
  Boolean(text) && form.type === start.type && isSame(form[form.type], start[start.type]);

/**
 * The text that a form stands for, or undefined while it is invalid. `source` is `{ text, form }`
 * as the editor opened. Untouched content keeps its exact text, which may hold more than the fields.
 */
export function textOf(form, source) {
  if (isUntouched(form, source)) return source.text;
  const { schema, write } = CONTENT_TYPES[form.type];
  const { success, data } = schema.safeParse(form[form.type]);
  return success ? write(data) : undefined;
}

/** The rules for the parts of a form that are in use. */
export const qrFormSchema = (form, source) =>
  z.object({
    ...(!isUntouched(form, source) && { [form.type]: CONTENT_TYPES[form.type].schema }),
    ...(form.secret.isOn && { secret: secretSchema }),
  });

/** The descriptors of the chosen type's fields, each named by its path in the form. */
export const contentFieldsOf = (form) =>
  CONTENT_TYPES[form.type]
    .formFields(form[form.type])
    .map((field) => ({ ...field, name: `${form.type}.${field.name}` }));
