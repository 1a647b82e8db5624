import { z } from 'zod';
import { id, timestamp } from './fields';

/** A design's entry in the Library. Its canvas is a file of its own. */
export const designSchema = z.object({
  id,
  name: z.string(),
  width: z.number(),
  height: z.number(),
  animated: z.boolean(),
  thumbUri: z.string().nullish(),
  // The `updatedAt` that the thumbnail shows.
  thumbOf: timestamp.nullish(),
  createdAt: timestamp,
  updatedAt: timestamp,
});
