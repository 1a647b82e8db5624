import { templateSchema } from '../utils/records/template';
import { defineCollection } from './defineCollection';

export const templates = defineCollection({
  key: 'templates',
  label: 'Your templates',
  schema: templateSchema,
});
