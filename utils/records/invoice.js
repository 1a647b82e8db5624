import { z } from 'zod';
import { id } from './fields';

export const invoiceSchema = z.object({
  id,
  number: z.string(),
  status: z.enum(['draft', 'issued', 'paid']),
  codeItemId: z.string().nullish(),
});
