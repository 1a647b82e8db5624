import { newId } from '../services/random';
import { showToast } from './overlays';
import { palette } from './palette';

/** Adds a colour to the palette, once, and confirms it with a toast. */
export async function saveColor(hex) {
  const isNew = !palette.all().some((color) => color.hex === hex);
  if (isNew) palette.put({ id: newId(), hex });
  await palette.flush();
  showToast({ title: isNew ? 'Saved to the palette' : 'Already in the palette', detail: hex });
}
