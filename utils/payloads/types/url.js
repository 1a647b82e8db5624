import { z } from 'zod';
import { trimmedText } from '../inputRules';
import { hostOf, linkWarnings, openableLink, withScheme } from '../links';

export const optionalWebAddress = trimmedText
  .refine((text) => !/\s/.test(text), 'A link has no spaces. Write a space as %20')
  .transform(withScheme)
  .refine((text) => !text || hostOf(text), 'Use a web address like example.com/menu');

export const openLinkAction = (url, label) => ({
  label,
  icon: 'open-outline',
  open: openableLink(url),
  warnings: linkWarnings(url),
});

export const url = {
  label: 'URL',
  icon: 'globe-outline',
  tone: 'indigo',
  parse(text) {
    const link = text.trimEnd().replace(/^URL(?:TO)?:\s*/i, '');
    const host = hostOf(link);
    return host && { url: link, host };
  },
  write: (fields) => fields.url,
  schema: z.object({ url: optionalWebAddress.refine(Boolean, 'Enter a web address') }),
  emptyFields: { url: '' },
  formFields: () => [
    {
      name: 'url',
      label: 'Web address',
      kind: 'text',
      keyboard: 'url',
      placeholder: 'example.com',
    },
  ],
  summary: (fields) => fields.url,
  details: ({ host }) => [{ label: 'Opens', value: host }],
  actions: (fields) => [openLinkAction(fields.url, 'Open link')],
};
