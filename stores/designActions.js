import { MAX_NAME_LENGTH } from '../constants/designer';
import { OWN_CATEGORY } from '../constants/templates';
import { readCanvas, removeCanvas, writeCanvas } from '../services/design/canvasFiles';
import { saveThumbnail } from '../services/design/thumbnail';
import { newId } from '../services/random';
import { withoutPayloads } from '../utils/canvas/asTemplate';
import { now } from '../utils/records/fields';
import { designs } from './designs';
import { templates } from './templates';

/** The canvas is written first, so that the Library never lists a design that has none. */
export async function saveDesign({ id, name, canvas }) {
  await writeCanvas(id, canvas);
  const { width, height, frames } = canvas;
  const facts = { id, name, width, height, animated: frames > 1, updatedAt: now() };
  designs.put({ createdAt: facts.updatedAt, ...designs.find(id), ...facts });
  await designs.flush();
}

export async function duplicateDesign({ id, name }) {
  const copyName = `${name.slice(0, MAX_NAME_LENGTH - ' copy'.length)} copy`;
  await saveDesign({ id: newId(), name: copyName, canvas: await readCanvas(id) });
}

/** Resolves to a function that brings the design back. */
export async function deleteDesign(id) {
  const restoreRecord = designs.remove(id);
  await designs.flush();
  const restoreCanvas = await removeCanvas(id);
  return async () => {
    await restoreCanvas();
    restoreRecord();
  };
}

let thumbnails = Promise.resolve();

/** Redraws a design's thumbnail if it is out of date. Designs take turns, to spare memory. */
export function refreshThumbnail(id) {
  async function refresh() {
    const design = designs.find(id);
    if (!design || design.thumbOf === design.updatedAt) return;
    const thumbUri = await saveThumbnail(await readCanvas(id));
    if (designs.find(id)) designs.update(id, { thumbUri, thumbOf: design.updatedAt });
  }
  thumbnails = thumbnails.then(refresh, refresh);
  return thumbnails;
}

/** Neither the template nor its thumbnail holds what the design's codes say. */
export async function saveAsTemplate(name, designCanvas) {
  const canvas = withoutPayloads(designCanvas);
  const thumbUri = await saveThumbnail(canvas);
  const animated = canvas.frames > 1;
  templates.put({
    id: newId(),
    name,
    builtIn: false,
    animated,
    category: OWN_CATEGORY.id,
    canvas,
    thumbUri,
  });
  await templates.flush();
}
