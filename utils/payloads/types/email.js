import { z } from 'zod';
import { afterPrefix, percentDecode, percentEncode, queryValue, splitOnce } from '../escapes';
import { optionalEmailAddresses } from '../inputRules';
import { readTaggedFields } from '../taggedFields';

function parseMailto(text) {
  const rest = afterPrefix(text.trimEnd(), /^mailto:\/{0,2}/i);
  if (!rest) return undefined;
  const [path, query] = splitOnce(rest, '?');
  return {
    to: [percentDecode(path).trim(), queryValue(query, 'to')].filter(Boolean).join(','),
    subject: queryValue(query, 'subject'),
    body: queryValue(query, 'body').replace(/\r\n/g, '\n'),
  };
}

function parseMatmsg(text) {
  const rest = afterPrefix(text, /^MATMSG:/i);
  if (!rest) return undefined;
  const fields = readTaggedFields(rest);
  return {
    to: fields.all('TO').join(','),
    subject: fields.first('SUB'),
    body: fields.first('BODY'),
  };
}

function parseSmtp(text) {
  const rest = afterPrefix(text, /^SMTP:(?=[^\s:/]+@)/i);
  if (!rest) return undefined;
  const [to, message] = splitOnce(rest, ':');
  const [subject, body] = splitOnce(message, ':');
  return { to: to.trim(), subject, body };
}

// Links are built again from the fields shown, so a code cannot slip in a bcc or an attachment.
function mailto({ to, subject = '', body = '' }) {
  const query = Object.entries({ subject, body: body.replace(/\r?\n/g, '\r\n') })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${percentEncode(value)}`)
    .join('&');
  const recipients = to.split(',').map((address) => percentEncode(address.trim()));
  return `mailto:${recipients.join(',').replace(/%40/g, '@')}${query && `?${query}`}`;
}

export const emailAction = (fields, label = 'Write email') => ({
  label,
  icon: 'mail-outline',
  open: mailto(fields),
});

export const email = {
  label: 'Email',
  icon: 'mail-outline',
  tone: 'accent',
  parse(text) {
    const message = parseMailto(text) ?? parseMatmsg(text) ?? parseSmtp(text);
    return Object.values(message ?? {}).some(Boolean) && message;
  },
  write: mailto,
  schema: z.object({
    to: optionalEmailAddresses.min(1, 'Enter an email address'),
    subject: z.string(),
    body: z.string(),
  }),
  emptyFields: { to: '', subject: '', body: '' },
  formFields: () => [
    { name: 'to', label: 'To', kind: 'text', keyboard: 'email', placeholder: 'name@example.com' },
    { name: 'subject', label: 'Subject', kind: 'text' },
    { name: 'body', label: 'Message', kind: 'multiline' },
  ],
  summary: ({ to, subject, body }) => [to, subject].filter(Boolean).join(' · ') || body,
  details: ({ to, subject, body }) => [
    { label: 'To', value: to },
    { label: 'Subject', value: subject },
    { label: 'Message', value: body },
  ],
  actions: (fields) => [emailAction(fields)],
};
