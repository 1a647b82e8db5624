import { z } from 'zod';
import { id, timestamp } from './fields';

export const textNoteSchema = z.object({
  id,
  sourceDocId: z.string().nullish(),
  pages: z.array(z.number()),
  text: z.string(),
  createdAt: timestamp,
});
