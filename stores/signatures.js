import { signatureSchema } from '../utils/records/signature';
import { defineCollection } from './defineCollection';

export const signatures = defineCollection({
  key: 'signatures',
  label: 'Signatures',
  schema: signatureSchema,
});
