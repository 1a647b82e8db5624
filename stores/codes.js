import { codeItemSchema } from '../utils/records/codeItem';
import { defineCollection } from './defineCollection';

export const codes = defineCollection({
  key: 'codes',
  label: 'The Library',
  schema: codeItemSchema,
});
