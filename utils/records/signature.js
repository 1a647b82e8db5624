import { z } from 'zod';
import { hexColor, id, timestamp } from './fields';

export const signatureSchema = z.object({
  id,
  name: z.string(),
  strokes: z
    .array(
      z.object({
        points: z.array(z.tuple([z.number(), z.number()])).min(1),
        color: hexColor,
        width: z.number(),
      }),
    )
    .min(1),
  createdAt: timestamp,
});
