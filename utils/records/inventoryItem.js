import { z } from 'zod';
import { id, timestamp } from './fields';

export const inventoryItemSchema = z.object({
  id,
  barcode: z.string(),
  format: z.string(),
  name: z.string(),
  quantity: z.number().int().min(0),
  location: z.string().nullish(),
  updatedAt: timestamp,
});
