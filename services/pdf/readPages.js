import { MAX_EDITABLE_CHARACTERS } from '../../constants/pdf';
import { safeFileName } from '../../utils/export/fileNames';
import { draftOf } from '../../utils/text/draft';
import { tempFile } from '../files/media';
import { mapPages, pagePicture } from './pagePictures';

/**
 * The text of pages, or of a `region` of them, as Text Result takes it. Where there is no text
 * layer, the page is drawn and recognised.
 */
export function readPages(location, pages, region, task) {
  async function read(reader, pageNumber, step) {
    const { text, hasTextLayer } = await reader.extractText(pageNumber, region);
    if (hasTextLayer) return { pageNumber, text };
    const picture = await pagePicture(reader, pageNumber, { format: 'jpeg', region }, step);
    const { recognize } = await import('../textRecognizer/textRecognizer');
    const blocks = await recognize(picture.location, step);
    if (blocks.length === 0) return { pageNumber, text };
    const { location: imageUri, width, height } = picture;
    return { pageNumber, imageUri, width, height, blocks };
  }
  return mapPages(location, pages, read, task);
}

/** Gives `{ pages }` for Text Result, or `{ file }` when their text is too long to edit. */
export async function extractText({ name, location }, pageNumbers, region, task) {
  const pages = await readPages(location, pageNumbers, region, task);
  const { text } = draftOf(pages);
  if (text.length <= MAX_EDITABLE_CHARACTERS) return { pages };
  return { file: await tempFile(safeFileName(name, 'txt'), text) };
}
