import { z } from 'zod';
import { id } from './fields';

export const templateSchema = z.object({
  id,
  name: z.string(),
  builtIn: z.boolean(),
  animated: z.boolean(),
  category: z.string(),
  canvas: z.looseObject({}),
  thumbUri: z.string(),
});
