import { isTruncated } from '../../utils/pdf/isTruncated';
import { lockedAgainstChanges, unreadable } from '../../utils/pdf/errors';
import { checkpoint, stepOf } from '../../utils/tasks';
import { readBytes } from '../files/files';
import { checkSize } from './checkSize';

// pdf.js reads and pdf-lib writes; each loads on first use. No call changes the file it is given.
// Those that write resolve to `{ bytes, pageCount, losses }`, where `losses` are keys of `LOSSES`.

const checkPdfs = (locations) =>
  checkSize(locations, 'PDF').catch((error) => {
    throw error.code === 'too-large' ? error : unreadable(error);
  });

async function readPdf(location) {
  await checkPdfs([location]);
  const bytes = await readBytes(location);
  if (isTruncated(bytes)) throw unreadable();
  return bytes;
}

/** A `PdfReader`, with `render(page)` and `extractText(page, region?)`, for the caller to close. */
export async function openPdf(location) {
  const bytes = await readPdf(location);
  const { PdfReader } = await import('./reading/PdfReader');
  return PdfReader.open(bytes);
}

export async function withPdf(location, work) {
  const reader = await openPdf(location);
  try {
    return await work(reader);
  } finally {
    await reader.close();
  }
}

/** `toChange` also refuses a file that opens freely but is locked. */
export const pageCount = (location, { toChange = false } = {}) =>
  withPdf(location, (reader) => {
    if (toChange && reader.isLocked) throw lockedAgainstChanges();
    return reader.pageCount;
  });

async function loadToChange(location, task) {
  const bytes = await readPdf(location);
  const { loadSource } = await import('./writing/loadSource');
  const source = await loadSource(bytes).catch(async (error) => {
    // pdf-lib decrypts nothing, so only pdf.js can tell a password from a lock or from damage.
    await pageCount(location, { toChange: true });
    throw unreadable(error);
  });
  // The user chose from the pages that pdf.js found.
  if (!source.hasSoundTree && source.pages.length !== (await pageCount(location)))
    throw unreadable();
  await checkpoint(task);
  return source;
}

export async function merge(locations, task) {
  await checkPdfs(locations);
  const { PageCollector } = await import('./writing/PageCollector');
  const collector = await PageCollector.create();
  for (const [index, location] of locations.entries()) {
    const label = `File ${index + 1} of ${locations.length}`;
    const step = stepOf(task, index, locations.length + 1, label);
    await checkpoint(step, 0);
    const source = await loadToChange(location, step);
    await collector.add(source, source.pages, step);
  }
  await checkpoint(task, locations.length / (locations.length + 1), 'Saving');
  return collector.save(task);
}

/** A file for each `{ first, last }` of `ranges`, as `parseRanges` gives them. */
export async function split(location, ranges, task) {
  const { PageCollector } = await import('./writing/PageCollector');
  const source = await loadToChange(location, task);
  const parts = [];
  for (const [index, { first, last }] of ranges.entries()) {
    if (last > source.pages.length) throw unreadable(undefined, last);
    const step = stepOf(task, index, ranges.length, `File ${index + 1} of ${ranges.length}`);
    const collector = await PageCollector.create();
    await collector.add(source, source.pages.slice(first - 1, last), step);
    parts.push(await collector.save(step));
  }
  return parts;
}

/** Draws a scene as vectors into `rect`, a region of the page as it is viewed. */
export async function addImage(location, page, rect, scene, task) {
  const { stampPage } = await import('./writing/stampPage');
  return stampPage(await loadToChange(location, task), page, rect, scene, task);
}
