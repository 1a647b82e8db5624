import { z } from 'zod';
import { pastedText } from '../inputRules';
import { hostOf, linkWarnings, openableLink, withScheme } from '../links';

// Without a scheme, only a dot or a port tells a site from a word, and an @ means an email address.
const SITE_FIRST = /^[^/?#@]+[.:][^/?#@.:]+(?:[/?#]|$)/;
const HOST_NAME = /^(?!\.|.*\.\.)[\w.\u0080-\uFFFF-]+$|^\[/;

function isWebAddress(typed) {
  const link = withScheme(typed);
  const host = hostOf(link) ?? '';
  const isSite = HOST_NAME.test(host) && !/^https?$/.test(host);
  return isSite && (link === typed || SITE_FIRST.test(typed));
}

export const optionalWebAddress = pastedText
  .refine((text) => !/\s/.test(text), 'A link has no spaces. Write a space as %20')
  .refine((text) => !text || isWebAddress(text), 'Use a web address like example.com/menu')
  .transform(withScheme);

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
