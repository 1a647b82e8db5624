import { z } from 'zod';
import { afterPrefix, percentDecode, percentEncode } from '../escapes';
import { dialString, phoneNumber } from '../inputRules';

/** A number as it stands in a tel: or sms: link, where a bare # would end it. */
export const numberInLink = (number) =>
  percentEncode(dialString(number)).replace(/%(2B|2C|3B|3D)/g, percentDecode);

export const PHONE_FIELD = {
  name: 'number',
  label: 'Phone number',
  kind: 'text',
  keyboard: 'phone',
  placeholder: '+1 202 555 0100',
};

export const callAction = (number, label = 'Call') => ({
  label,
  icon: 'call-outline',
  open: `tel:${numberInLink(number)}`,
});

export const phone = {
  label: 'Phone',
  icon: 'call-outline',
  tone: 'success',
  parse(text) {
    const number = percentDecode(afterPrefix(text, /^tel:\/{0,2}/i) ?? '').trim();
    // "Tel: 555 0100, ask for Ada" is a note, and a second line makes it one too.
    return /\d/.test(number) && !/[\r\n]|^[a-z]|\s[a-z]{2}/i.test(number) && { number };
  },
  write: ({ number }) => `tel:${numberInLink(number)}`,
  schema: z.object({ number: phoneNumber }),
  emptyFields: { number: '' },
  formFields: () => [PHONE_FIELD],
  summary: ({ number }) => number,
  details: ({ number }) => [{ label: 'Number', value: number }],
  actions: ({ number }) => [
    callAction(number),
    { label: 'Send text', icon: 'chatbubble-outline', open: `sms:${numberInLink(number)}` },
  ],
};
