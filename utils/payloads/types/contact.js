import { z } from 'zod';
import { afterPrefix, splitUnescaped } from '../escapes';
import { optionalEmailAddresses, optionalPhoneNumber, trimmedText } from '../inputRules';
import { hostOf, withScheme } from '../links';
import { readTaggedFields, unescapeValue } from '../taggedFields';
import { joinParts, parseVCard, writeVCard } from '../vCard';
import { emailAction } from './email';
import { callAction } from './phone';
import { openLinkAction, optionalWebAddress } from './url';

function parseMecard(text) {
  const rest = afterPrefix(text, /^MECARD:/i);
  if (!rest) return undefined;
  const fields = readTaggedFields(rest);
  const partsOf = (tag) => splitUnescaped(fields.firstEscaped(tag), ',').map(unescapeValue);
  const [family, ...given] = partsOf('N');
  return {
    name: joinParts([...given, family], ' '),
    org: fields.first('ORG'),
    title: fields.first('TITLE'),
    phones: [...fields.all('TEL'), ...fields.all('TEL-AV')],
    emails: fields.all('EMAIL'),
    url: fields.first('URL'),
    address: joinParts(partsOf('ADR'), ', '),
    note: fields.first('NOTE') || fields.first('MEMO'),
  };
}

const filledOnly = (rule) =>
  z.array(rule.default('')).transform((values) => values.filter(Boolean));

/** A field for each value up to the last one filled, and an empty one for the next. */
function growingFields(name, values, label, keyboard) {
  const filled = values.reduce((count, value, index) => (value ? index + 1 : count), 0);
  return Array.from({ length: filled + 1 }, (_, index) => ({
    name: `${name}.${index}`,
    label: index === 0 ? label : `${label} ${index + 1}`,
    kind: 'text',
    keyboard,
  }));
}

/** With several numbers or addresses, each action names its own. */
const actionEach = (values, verb, actionFor) =>
  values.map((value) => actionFor(value, values.length > 1 ? `${verb} ${value}` : undefined));

const summary = ({ name, org, phones, emails, url, address, title, note }) =>
  [name, org].filter(Boolean).join(' · ') ||
  [...phones, ...emails, url, address, title, note].find(Boolean);

export const contact = {
  label: 'Contact',
  icon: 'person-outline',
  tone: 'pink',
  parse(text) {
    const card = parseVCard(text) ?? parseMecard(text);
    return card && summary(card) && card;
  },
  write: writeVCard,
  schema: z.object({
    name: trimmedText.min(1, 'Enter a name'),
    org: trimmedText,
    title: trimmedText,
    phones: filledOnly(optionalPhoneNumber),
    emails: filledOnly(optionalEmailAddresses),
    url: optionalWebAddress,
    address: trimmedText,
    note: trimmedText,
  }),
  emptyFields: {
    name: '',
    org: '',
    title: '',
    phones: [''],
    emails: [''],
    url: '',
    address: '',
    note: '',
  },
  formFields: ({ phones, emails }) => [
    { name: 'name', label: 'Name', kind: 'text', keyboard: 'name' },
    ...growingFields('phones', phones, 'Phone', 'phone'),
    ...growingFields('emails', emails, 'Email', 'email'),
    { name: 'org', label: 'Organisation', kind: 'text', keyboard: 'name' },
    { name: 'title', label: 'Job title', kind: 'text' },
    { name: 'url', label: 'Website', kind: 'text', keyboard: 'url' },
    { name: 'address', label: 'Address', kind: 'text', keyboard: 'name' },
    { name: 'note', label: 'Note', kind: 'multiline' },
  ],
  summary,
  details: ({ name, org, title, phones, emails, url, address, note }) => [
    { label: 'Name', value: name },
    { label: 'Organisation', value: org },
    { label: 'Job title', value: title },
    ...phones.map((value) => ({ label: 'Phone', value })),
    ...emails.map((value) => ({ label: 'Email', value })),
    { label: 'Website', value: url },
    { label: 'Address', value: address },
    { label: 'Note', value: note },
  ],
  actions: (card, _platform, payload) => [
    {
      label: 'Share contact card',
      icon: 'person-add-outline',
      // A scanned vCard goes as it is, with whatever it holds beyond the fields shown.
      card: { name: summary(card), text: parseVCard(payload) ? payload : writeVCard(card) },
    },
    ...actionEach(card.phones, 'Call', callAction),
    ...actionEach(card.emails, 'Email', (to, label) => emailAction({ to }, label)),
    ...(hostOf(withScheme(card.url)) ? [openLinkAction(withScheme(card.url), 'Open website')] : []),
  ],
};
