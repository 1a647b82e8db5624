import { pdfDocSchema } from '../utils/records/pdfDoc';
import { defineCollection } from './defineCollection';

export const pdfDocs = defineCollection({
  key: 'pdfDocs',
  label: 'Saved PDFs',
  schema: pdfDocSchema,
});
