import { MAX_PAGE_SIDE, PAGE_JPEG_QUALITY } from '../../constants/documents';
import { safeFileName } from '../../utils/export/fileNames';
import { checkpoint, stepOf } from '../../utils/tasks';
import { tempFile } from '../files/media';
import { encodeImage, withImage } from '../pixels/pixels';
import { recognize } from '../textRecognizer/textRecognizer';
import { flattenPage } from './pagePixels';

const pageFile = (page, maxSide, name) =>
  withImage(flattenPage(page, maxSide), async (image) => ({
    ...(await tempFile(name, await encodeImage(image, 'jpeg', PAGE_JPEG_QUALITY))),
    width: image.width(),
    height: image.height(),
  }));

const previews = new Map();
let lastPreview = Promise.resolve();

/** The location of a small picture of the finished page. Photos are decoded one at a time. */
export function pagePreview(page, side) {
  const key = JSON.stringify([page.imageUri, page.corners, page.filter, side]);
  if (!previews.has(key)) {
    const preview = lastPreview.then(async () => {
      await checkpoint({});
      return (await pageFile(page, side, 'preview.jpg')).location;
    });
    previews.set(key, preview);
    lastPreview = preview.catch(() => previews.delete(key));
  }
  return previews.get(key);
}

/** Each page as a passing JPEG, `{ name, location, width, height }`, with its text's `blocks` if asked. */
export async function finishPages(pages, { name, withText }, task) {
  const finished = [];
  for (const [index, page] of pages.entries()) {
    const step = stepOf(task, index, pages.length, `Page ${index + 1} of ${pages.length}`);
    await checkpoint(step, 0);
    const number = String(index + 1).padStart(String(pages.length).length, '0');
    const fileName = safeFileName(pages.length > 1 ? `${name} ${number}` : name, 'jpg');
    const file = await pageFile(page, MAX_PAGE_SIDE, fileName);
    finished.push({ ...file, blocks: withText ? await recognize(file.location, step) : undefined });
  }
  return finished;
}
