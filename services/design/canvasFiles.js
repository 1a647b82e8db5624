import { AppError } from '../../utils/AppError';
import { canvasSchema } from '../../utils/canvas/canvasSchema';
import { storage } from '../storage/storage';

const VERSION = 1;

const keyOf = (designId) => `canvas-${designId}`;

export const writeCanvas = (designId, canvas) =>
  storage.put(keyOf(designId), { version: VERSION, canvas });

export async function readCanvas(designId) {
  const file = await storage.get(keyOf(designId));
  if (file?.version > VERSION) {
    throw new AppError(
      'newer-version',
      'This design was saved by a newer version: update the app.',
    );
  }
  const { success, data } = canvasSchema.safeParse(file?.canvas);
  if (!success) throw new AppError('unreadable', "This design's file is damaged or missing.");
  return data;
}

/** Removes a canvas, readable or not, and returns a function that puts it back. */
export async function removeCanvas(designId) {
  const file = await storage.get(keyOf(designId));
  await storage.remove(keyOf(designId));
  return async () => file && storage.put(keyOf(designId), file);
}
