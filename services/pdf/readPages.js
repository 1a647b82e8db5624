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
