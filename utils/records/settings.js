import { z } from 'zod';
import { id } from './fields';

export const settingsSchema = z.object({
  id,
  theme: z.enum(['system', 'light', 'dark']).default('system'),
  haptics: z.boolean().default(true),
  autoOpenUrls: z.boolean().default(false),
  exportFormat: z.enum(['png', 'jpeg', 'pdf', 'svg']).default('png'),
  recentStickers: z.array(z.string()).default([]),
});
