import { z } from 'zod';
import { PAGE_FILTERS } from '../../constants/documents';
import { id } from './fields';

const page = z.object({
  id,
  imageUri: z.string(),
  width: z.number().positive(),
  height: z.number().positive(),
  // In the photo's pixels, clockwise from the page's top left: their order is the page's rotation.
  corners: z.array(z.tuple([z.number(), z.number()])).length(4),
  filter: z.enum(Object.keys(PAGE_FILTERS)),
});

export const scanSessionSchema = z.object({
  id,
  pages: z.array(page),
  status: z.enum(['capturing', 'reviewing', 'exported']),
});
