import { z } from 'zod';
import { id } from './fields';

export const sellerProfileSchema = z.object({
  id,
  name: z.string().default(''),
  address: z.string().default(''),
  taxId: z.string().nullish(),
  logoUri: z.string().nullish(),
  nextInvoiceNo: z.number().int().min(1).default(1),
});
