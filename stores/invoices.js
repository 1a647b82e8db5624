import { invoiceSchema } from '../utils/records/invoice';
import { defineCollection } from './defineCollection';

export const invoices = defineCollection({
  key: 'invoices',
  label: 'Invoices',
  schema: invoiceSchema,
});
