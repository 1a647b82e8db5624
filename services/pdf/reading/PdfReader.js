import { needsPassword, unreadable } from '../../../utils/pdf/errors';
import { WHOLE_PAGE, pictureSize } from '../../../utils/pdf/pageBoxes';
import { pageText } from '../../../utils/pdf/pageText';
import { encodeImage, withImage } from '../../pixels/pixels';
import { SpareGlyphs } from '../canvas/SpareGlyphs';
import { loadDocument } from './pdfJs';
import { renderPage } from './renderPage';

/**
 * An open PDF. Pages count from 1. A region is `{ x, y, width, height }` in shares of the page as
 * it is viewed, from its top left.
 */
export class PdfReader {
  #loading;
  #document;
  #spareGlyphs = new SpareGlyphs();
  #queue = Promise.resolve();

  static async open(bytes) {
    const reader = new PdfReader();
    reader.#loading = loadDocument(bytes);
    try {
      reader.#document = await reader.#loading.promise;
      await reader.#document.getPage(1);
      const { info } = await reader.#document.getMetadata();
      reader.pageCount = reader.#document.numPages;
      reader.isLocked = Boolean(info.EncryptFilterName);
      return reader;
    } catch (error) {
      await reader.close();
      throw error.name === 'PasswordException' ? needsPassword() : unreadable(error);
    }
  }

  /** Pages take turns, so that only one is in memory. */
  #withPage(number, work) {
    const result = this.#queue.then(async () => {
      let page;
      try {
        page = await this.#document.getPage(number);
        return await work(page);
      } catch (error) {
        throw error.name === 'AppError' ? error : unreadable(error, number);
      } finally {
        page?.cleanup();
      }
    });
    this.#queue = result.catch(() => {});
    return result;
  }

  /**
   * Resolves to `{ bytes, width, height }`. `size` is `{ width }`, `{ longSide }` or
   * `{ dotsPerInch }`, and `format` 'png' or 'jpeg'.
   */
  render(number, { size, format = 'png', quality, region = WHOLE_PAGE }, task) {
    return this.#withPage(number, async (page) => {
      const { scale, x, y, width, height } = pictureSize(
        page.getViewport({ scale: 1 }),
        region,
        size,
      );
      const viewport = page.getViewport({ scale, offsetX: -x, offsetY: -y });
      const tools = { factory: this.#document.canvasFactory, spareGlyphs: this.#spareGlyphs };
      const picture = renderPage(page, { ...tools, viewport, width, height }, task);
      const bytes = await withImage(picture, (image) => encodeImage(image, format, quality));
      return { bytes, width, height };
    });
  }

  /**
   * Resolves to `{ text, hasTextLayer }`: the text layer with filled form values in their places,
   * and whether there is any text besides those values.
   */
  extractText(number, region) {
    return this.#withPage(number, async (page) => {
      const { items, styles } = await page.getTextContent();
      const annotations = await page.getAnnotations();
      return pageText({ items, styles, annotations }, page.getViewport({ scale: 1 }), region);
    });
  }

  close() {
    return this.#queue.then(() => this.#loading.destroy());
  }
}
