import { stepOf } from '../../utils/tasks';
import { recognize } from './textRecognizer';

/** Photos `{ uri, width, height }` as the pages that Text Result shows, read one at a time. */
export async function recognizePhotos(photos, task) {
  const pages = [];
  for (const [index, { uri, width, height }] of photos.entries()) {
    const label = photos.length > 1 ? `Page ${index + 1} of ${photos.length}` : undefined;
    const blocks = await recognize(uri, stepOf(task, index, photos.length, label));
    pages.push({ imageUri: uri, width, height, blocks });
  }
  return pages;
}
