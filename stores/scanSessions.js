import { scanSessionSchema } from '../utils/records/scanSession';
import { defineCollection } from './defineCollection';

export const scanSessions = defineCollection({
  key: 'scanSessions',
  label: 'Document scans',
  schema: scanSessionSchema,
});
