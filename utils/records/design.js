import { z } from 'zod';
import { id, timestamp } from './fields';

export const designSchema = z.object({
  id,
  name: z.string(),
  thumbUri: z.string().nullish(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
