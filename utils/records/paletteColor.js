import { z } from 'zod';
import { hexColor, id } from './fields';

export const paletteColorSchema = z.object({ id, hex: hexColor, label: z.string().nullish() });
