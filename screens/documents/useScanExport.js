import { useRouter } from 'expo-router';
import { useOpenTextResult } from '../../hooks/useOpenTextResult';
import { useTask } from '../../hooks/useTask';
import { finishPages } from '../../services/documents/pageFiles';
import { imagesToPdf } from '../../services/pdf/imagesToPdf';
import { showToast } from '../../stores/overlays';
import { keepPdf } from '../../stores/pdfDocActions';
import { setScanStatus } from '../../stores/scanActions';
import { stepOf } from '../../utils/tasks';

/** The three ways out of a scan. `onDone` is called when one of them has run its course. */
export function useScanExport({ id, pages }, name, onDone) {
  const router = useRouter();
  const run = useTask();
  const openTextResult = useOpenTextResult();

  async function asPdf({ pageSize, withText }) {
    const result = await run('Making the PDF', async (task) => {
      const finished = await finishPages(pages, { name, withText }, stepOf(task, 0, 2));
      const images = finished.map(({ location, ...image }) => ({ ...image, uri: location }));
      const bytes = await imagesToPdf(images, { pageSize }, stepOf(task, 1, 2));
      const hasText = finished.some((page) => page.blocks?.length > 0);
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
    const files = await run('Making the images', (task) => finishPages(pages, { name }, task));
    if (!files) return;
    if (await deliver(files)) setScanStatus(id, 'exported');
    onDone();
  }

  async function asText() {
    const finished = await run('Reading the text', (task) =>
      finishPages(pages, { name, withText: true }, task),
    );
    if (!finished) return;
    onDone();
    openTextResult({
      pages: finished.map(({ location, width, height, blocks }, index) => ({
        imageUri: location,
        width,
        height,
        blocks,
        pageNumber: index + 1,
      })),
    });
  }

  return { asPdf, asImages, asText };
}
