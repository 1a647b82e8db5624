import { z } from 'zod';
import { id, timestamp } from './fields';

export const pdfDocSchema = z.object({
  id,
  name: z.string(),
  fileUri: z.string(),
  pageCount: z.number(),
  sizeBytes: z.number(),
  createdAt: timestamp,
});
