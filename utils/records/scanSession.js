import { z } from 'zod';
import { id } from './fields';

export const scanSessionSchema = z.object({
  id,
  pages: z.array(
    z.object({
      imageUri: z.string(),
      corners: z.array(z.tuple([z.number(), z.number()])).length(4),
      filter: z.string(),
    }),
  ),
  status: z.enum(['capturing', 'reviewing', 'exported']),
});
