import { PAPERS, POINTS_PER_MM } from '../../constants/export';
import { compose, scaling } from '../../utils/scene/matrix';
import { checkpoint } from '../../utils/tasks';
import { embedPicture } from '../export/pdfPicture';
import { drawOnPage, newPdf } from '../export/sceneToPdf';
import { readBytes } from '../files/files';
import { checkSize } from './checkSize';

/** The paper is turned to suit the picture, which is as large as fits and centred. */
function layOut(picture, paper) {
  const upright = [paper.width, paper.height].map((mm) => Math.round(mm * POINTS_PER_MM));
  const [pageWidth, pageHeight] = picture.width > picture.height ? upright.reverse() : upright;
  const scale = Math.min(pageWidth / picture.width, pageHeight / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  return {
    size: [pageWidth, pageHeight],
    matrix: [width, 0, 0, height, (pageWidth - width) / 2, (pageHeight - height) / 2],
  };
}

/**
 * A PDF with a page for each `{ uri, width, height, blocks? }`. Recognised `blocks`, in the pixels
 * that `width` and `height` count, become an invisible text layer, and stand the page upright.
 */
export async function imagesToPdf(images, { pageSize = 'a4' } = {}, task) {
  await checkSize(
    images.map(({ uri }) => uri),
    'image',
  );
  const doc = await newPdf();
  for (const [index, { uri, width, height, blocks }] of images.entries()) {
    await checkpoint(task, index / images.length, `Page ${index + 1} of ${images.length}`);
    const picture = await embedPicture(doc, await readBytes(uri));
    const { size, matrix } = layOut(picture, PAPERS[pageSize]);
    const page = doc.addPage(size);
    await drawOnPage(page, picture.ref, matrix);
    if (blocks?.length > 0) {
      const { drawTextLayer, standUpright } = await import('./writing/textLayer');
      const fromPixels = compose(matrix, [1, 0, 0, -1, 0, 1], scaling(1 / width, 1 / height));
      await drawTextLayer(page, blocks, fromPixels);
      standUpright(page, blocks);
    }
  }
  const { savePdf } = await import('./writing/savePdf');
  return savePdf(doc, task);
}
