import { z } from 'zod';
import { linkFromBareAddress } from '../links';
import { openLinkAction } from './url';

export const text = {
  label: 'Text',
  icon: 'document-text-outline',
  tone: 'muted',
  parse: (payload) => ({ text: payload }),
  write: (fields) => fields.text,
  schema: z.object({ text: z.string().regex(/\S/, 'Enter some text') }),
  emptyFields: { text: '' },
  formFields: () => [{ name: 'text', label: 'Text', kind: 'multiline' }],
  summary: (fields) => fields.text,
  details: () => [],
  actions(fields) {
    const link = linkFromBareAddress(fields.text);
    return link ? [openLinkAction(link, 'Open as link')] : [];
  },
};
