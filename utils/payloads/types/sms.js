import { z } from 'zod';
import { afterPrefix, percentDecode, percentEncode, queryValue, splitOnce } from '../escapes';
import { dialString, phoneNumber } from '../inputRules';
import { PHONE_FIELD, callAction, numberInLink } from './phone';

// `SMSTO:number:text` is plain text; `sms:number?body=text` is a link. Generators mix the two.
function readMessage(rest) {
  const [, number, mark, tail] = /^([^:?&]*)([:?&]?)([^]*)$/.exec(rest);
  if (mark === ':') return { number: number.trim(), body: tail };
  const [linkedNumber, parameters] = splitOnce(number, ';');
  const body = queryValue(tail.trimEnd(), 'body') || queryValue(parameters, 'body');
  return { number: percentDecode(linkedNumber).trim(), body };
}

export const sms = {
  label: 'SMS',
  icon: 'chatbubble-outline',
  tone: 'warning',
  parse(text) {
    const rest = afterPrefix(text, /^(?:sms|mms)(?:to)?:\/{0,2}/i);
    if (!rest) return undefined;
    const message = readMessage(rest);
    const hasRecipient = /\d/.test(message.number) && !/[a-z\n]/i.test(message.number);
    return (hasRecipient || (!message.number && message.body)) && message;
  },
  write: ({ number, body }) => `SMSTO:${dialString(number)}:${body}`,
  schema: z.object({ number: phoneNumber, body: z.string() }),
  emptyFields: { number: '', body: '' },
  formFields: () => [PHONE_FIELD, { name: 'body', label: 'Message', kind: 'multiline' }],
  summary: ({ number, body }) => [number, body].filter(Boolean).join(' · '),
  details: ({ number, body }) => [
    { label: 'To', value: number },
    { label: 'Message', value: body },
  ],
  actions: ({ number, body }, platform) => [
    {
      label: 'Send text',
      icon: 'chatbubble-outline',
      // iOS Messages takes the body after an & where the standard has a ?.
      open: `sms:${numberInLink(number)}${platform === 'ios' ? '&' : '?'}body=${percentEncode(body)}`,
    },
    ...(number ? [callAction(number)] : []),
  ],
};
