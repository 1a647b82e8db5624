import { useRouter } from 'expo-router';
import { useOpenTextResult } from '../../hooks/useOpenTextResult';
import { useTask } from '../../hooks/useTask';
import { namedPageFiles, pagesForPdf, recognizePages } from '../../services/documents/pageFiles';
import { imagesToPdf } from '../../services/pdf/imagesToPdf';
import { showToast } from '../../stores/overlays';
import { keepPdf } from '../../stores/pdfDocActions';
import { setScanStatus } from '../../stores/scanActions';

/** The three ways out of a scan. `onDone` is called when one of them has run its course. */
export function useScanExport({ id, pages }, name, onDone) {
  const router = useRouter();
  const run = useTask();
  const openTextResult = useOpenTextResult();

  async function asPdf({ pageSize, withText }) {
    const result = await run('Making the PDF', async (task) => {
      const images = await pagesForPdf(pages, { withText }, task);
      const bytes = await imagesToPdf(images, { pageSize }, { signal: task.signal });
      const hasText = images.some((image) => image.blocks?.length > 0);
      return { doc: await keepPdf(name, bytes, pages.length), hasText };
    });
    if (!result) return;
    setScanStatus(id, 'exported');
    onDone();
    router.push({ pathname: '/pdf/result', params: { ids: result.doc.id } });
    if (withText && !result.hasText) {
      showToast({
        title: 'No text found',
        detail: 'The PDF holds the pictures only',
        tone: 'warning',
        icon: 'text',
      });
    }
  }

  /** `deliver(files)` resolves to true once the files are saved. */
  async function asImages(deliver) {
    const files = await run('Making the images', (task) => namedPageFiles(pages, name, task));
    if (!files) return;
    if (await deliver(files)) setScanStatus(id, 'exported');
    onDone();
  }

  async function asText() {
    const read = await run('Recognising text', (task) => recognizePages(pages, task));
    if (!read) return;
    onDone();
    openTextResult({ pages: read.map(({ uri, ...page }) => ({ ...page, imageUri: uri })) });
  }

  return { asPdf, asImages, asText };
}
