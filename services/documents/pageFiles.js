import { MAX_PAGE_SIDE, PAGE_JPEG_QUALITY } from '../../constants/documents';
import { safeFileName } from '../../utils/export/fileNames';
import { checkpoint, stepOf } from '../../utils/tasks';
import { tempFile } from '../files/media';
import { encodeImage, withImage } from '../pixels/pixels';
import { recognize } from '../textRecognizer/textRecognizer';
import { flattenPage } from './pagePixels';

/** Keeps an image as a passing JPEG, `{ uri, width, height }`, and disposes of it. */
export const asJpeg = (pendingImage, name = 'page.jpg') =>
  withImage(pendingImage, async (image) => {
    const { location } = await tempFile(name, await encodeImage(image, 'jpeg', PAGE_JPEG_QUALITY));
    return { uri: location, width: image.width(), height: image.height() };
  });

const pageFile = (page, name) => asJpeg(flattenPage(page, MAX_PAGE_SIDE), name);

async function mapPages(pages, task, work) {
  const results = [];
  for (const [index, page] of pages.entries()) {
    const step = stepOf(task, index, pages.length, `Page ${index + 1} of ${pages.length}`);
    await checkpoint(step, 0);
    results.push(await work(page, step, index));
  }
  return results;
}

// Each photo's latest reading, so that a second export or a retry after Cancel need not read again.
const readings = new Map();

/** A page is read unfiltered, since B&W drops faint print. */
async function readingOf(page, step) {
  const outline = String(page.corners);
  if (readings.get(page.imageUri)?.outline !== outline) {
    const file = await pageFile({ ...page, filter: 'original' });
    const blocks = await recognize(file.uri, step);
    readings.set(page.imageUri, { outline, reading: { ...file, blocks } });
  }
  return readings.get(page.imageUri).reading;
}

/** Each page as `{ uri, width, height, blocks }`: its unfiltered picture, and the text in it. */
export function recognizePages(pages, task, finish = (reading) => reading) {
  const photos = new Set(pages.map((page) => page.imageUri));
  [...readings.keys()].filter((uri) => !photos.has(uri)).forEach((uri) => readings.delete(uri));
  return mapPages(pages, task, async (page, step) => finish(await readingOf(page, step), page));
}

/** Each finished page as imagesToPdf takes it, with the `blocks` of its text if asked. */
export const pagesForPdf = (pages, { withText }, task) =>
  withText
    ? recognizePages(pages, task, async (reading, page) =>
        page.filter === 'original' ? reading : { ...reading, ...(await pageFile(page)) },
      )
    : mapPages(pages, task, (page) => pageFile(page));

/** Each finished page as a file `{ name, location }`, numbered so that the names sort in order. */
export const namedPageFiles = (pages, title, task) =>
  mapPages(pages, task, async (page, _step, index) => {
    const number = String(index + 1).padStart(String(pages.length).length, '0');
    const name = safeFileName(pages.length > 1 ? `${title} ${number}` : title, 'jpg');
    return { name, location: (await pageFile(page, name)).uri };
  });
