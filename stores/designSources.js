import { readCanvas } from '../services/design/canvasFiles';
import { newId } from '../services/random';
import { AppError } from '../utils/AppError';
import { canvasSchema } from '../utils/canvas/canvasSchema';
import { withLayerAdded } from '../utils/canvas/edits';
import { newLayer } from '../utils/canvas/newLayers';
import { canvasWithCode, qrLayerOf } from '../utils/canvas/withCode';
import { styleInTemplate } from '../utils/codes/templateStyle';
import { codes } from './codes';
import { saveDraftQuietly } from './designDraft';
import { designs } from './designs';
import { codeContent } from './layerActions';
import { loadTemplate } from './templateActions';

async function savedDesign(id) {
  await saveDraftQuietly();
  const design = designs.find(id);
  if (!design) throw new AppError('missing', 'This design is no longer in the Library.');
  return { id, name: design.name, canvas: await readCanvas(id) };
}

async function withSavedCode(canvas, code, templateId) {
  if (code.format === 'qr' && qrLayerOf(canvas)) {
    const style = code.templateId === templateId ? code.style : styleInTemplate(code.style, canvas);
    return canvasWithCode(canvas, { payload: code.payload, style });
  }
  return withLayerAdded(canvas, newLayer(canvas, { id: newId(), ...(await codeContent(code)) }));
}

/**
 * The `{ id, name, canvas }` to edit: the saved design `id`, or a new one from a `template` id or
 * of a `size`. A new one also gets the Library's `code`, if its id is given, which looks as it
 * would in the QR Editor with that template.
 */
export async function loadDesign({ id, template, size, code }) {
  if (id) return savedDesign(id);
  const start = template ? await loadTemplate(template) : { name: 'Untitled', canvas: size };
  const canvas = canvasSchema.parse(start.canvas);
  const codeItem = code && codes.find(code);
  return {
    id: newId(),
    name: start.name,
    canvas: codeItem ? await withSavedCode(canvas, codeItem, template) : canvas,
  };
}
