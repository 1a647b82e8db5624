import { z } from 'zod';
import { id, timestamp } from './fields';

export const folderSchema = z.object({ id, name: z.string().min(1).max(40), createdAt: timestamp });
