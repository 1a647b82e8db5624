import { loadBuiltInTemplate } from '../services/templates/templates';
import { AppError } from '../utils/AppError';
import { canvasSchema } from '../utils/canvas/canvasSchema';
import { templates } from './templates';

/** A template with its parsed `canvas`, whether built in or the user's. */
export async function loadTemplate(id) {
  const own = templates.find(id);
  if (!own) return loadBuiltInTemplate(id);
  const { success, data: canvas } = canvasSchema.safeParse(own.canvas);
  if (!success) throw new AppError('unreadable', `The template "${own.name}" is damaged.`);
  return { ...own, canvas };
}
