import { PAGE_PICTURE } from '../../constants/pdf';
import { safeFileName } from '../../utils/export/fileNames';
import { checkpoint, stepOf } from '../../utils/tasks';
import { tempFile } from '../files/media';
import { withPdf } from './pdfEngine';

const EXTENSIONS = { png: 'png', jpeg: 'jpg' };

/** Calls `work(reader, page, step)` for each page in turn, and gathers the results. */
export const mapPages = (location, pages, work, task) =>
  withPdf(location, async (reader) => {
    const results = [];
    for (const [index, page] of pages.entries()) {
      const step = stepOf(task, index, pages.length, `Page ${index + 1} of ${pages.length}`);
      await checkpoint(step, 0);
      results.push(await work(reader, page, step));
    }
    return results;
  });

/** Draws a page into a passing file: `{ name, location, width, height }`. */
export async function pagePicture(reader, page, { format, ...options }, task) {
  const { dotsPerInch, jpegQuality: quality } = PAGE_PICTURE;
  const settings = { size: { dotsPerInch }, format, quality, ...options };
  const { bytes, width, height } = await reader.render(page, settings, task);
  return { ...(await tempFile(`page.${EXTENSIONS[format]}`, bytes)), width, height };
}

/** Picture files of pages, numbered so that they sort in page order. */
export function pdfToImages({ name, location }, pages, format, task) {
  const stem = safeFileName(name, 'pdf').slice(0, -'.pdf'.length);
  const draw = async (reader, page, step) => {
    const picture = await pagePicture(reader, page, { format }, step);
    const number = String(page).padStart(String(reader.pageCount).length, '0');
    return { ...picture, page, name: `${stem} page ${number}.${EXTENSIONS[format]}` };
  };
  return mapPages(location, pages, draw, task);
}
