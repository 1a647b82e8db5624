import { AppError } from '../../utils/AppError';
import { once } from '../../utils/once';

const loadBuiltIns = once(() => import('./builtInTemplates'));

/** The built-in templates as `{ id, name, category, animated, builtIn, hasQr, words, thumbnail }`. */
export const listTemplates = async () => (await loadBuiltIns()).entries;

/** A built-in template with its `canvas`. */
export async function loadBuiltInTemplate(id) {
  const { entries, canvasOf } = await loadBuiltIns();
  const entry = entries.find((template) => template.id === id);
  if (!entry) throw new AppError('unknown-template', 'This template has been deleted.');
  return { ...entry, canvas: canvasOf(id) };
}
