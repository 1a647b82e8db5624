import { MAX_SCAN_PAGES } from '../constants/documents';
import { detectCorners } from '../services/documents/pagePixels';
import { newId } from '../services/random';
import { AppError } from '../utils/AppError';
import { wholePhoto } from '../utils/documents/corners';
import { checkpoint } from '../utils/tasks';
import { scanSessions } from './scanSessions';

// Only the latest scan is kept. It lasts, through restarts, until it is exported and left.

const emptyScan = (id) => ({ id, pages: [], status: 'capturing' });

const scanWith = (id) => scanSessions.find(id) ?? emptyScan(id);

function change(id, changes) {
  const scan = scanSessions.put({ ...scanWith(id), ...changes });
  scanSessions.replace([scan]);
}

export const scanToResume = () =>
  scanSessions.all().find((scan) => scan.status !== 'exported' && scan.pages.length > 0)?.id;

export const useScan = (id) => scanSessions.useOne(id) ?? emptyScan(id);

export const setScanStatus = (id, status) => change(id, { status });

/** A change to an exported scan makes it unfinished work again. */
export function setPages(id, pages) {
  const { status } = scanWith(id);
  change(id, { pages, status: status === 'exported' ? 'reviewing' : status });
}

export const editPage = (id, pageId, changes) =>
  setPages(
    id,
    scanWith(id).pages.map((page) => (page.id === pageId ? { ...page, ...changes } : page)),
  );

/** Returns a function that puts the pages back where they were. */
export function removePages(id, pageIds) {
  const before = scanWith(id).pages;
  setPages(
    id,
    before.filter((page) => !pageIds.includes(page.id)),
  );
  return () => {
    const pages = [...scanWith(id).pages];
    before.forEach((page, index) => pageIds.includes(page.id) && pages.splice(index, 0, page));
    setPages(id, pages);
  };
}

export function checkRoom(id, pageCount) {
  if (scanWith(id).pages.length + pageCount > MAX_SCAN_PAGES) {
    throw new AppError('too-many-pages', `A scan holds at most ${MAX_SCAN_PAGES} pages.`);
  }
}

/**
 * Adds imported photos (`{ uri, width, height }`) as pages, each cropped to the edges found in it
 * and filtered like the page before. Returns how many had no edges and were kept whole.
 */
export async function addPhotos(id, photos, task) {
  checkRoom(id, photos.length);
  let uncropped = 0;
  for (const [index, { uri, width, height }] of photos.entries()) {
    await checkpoint(task, index / photos.length);
    const found = await detectCorners(uri);
    if (!found) uncropped += 1;
    const { pages } = scanWith(id);
    const filter = pages[pages.length - 1]?.filter ?? 'original';
    const corners = found ?? wholePhoto({ width, height });
    setPages(id, [...pages, { id: newId(), imageUri: uri, width, height, corners, filter }]);
  }
  await scanSessions.flush();
  return uncropped;
}
