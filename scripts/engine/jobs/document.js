import { writeFile } from 'node:fs/promises';
import { pagesForPdf } from '../../../services/documents/pageFiles';
import { detectCorners } from '../../../services/documents/pagePixels';
import { imagesToPdf } from '../../../services/pdf/imagesToPdf';
import { loadImage, withImage } from '../../../services/pixels/pixels';

/** A photo of a page as a searchable PDF. Resolves to the corners that were found. */
export default async function documentJob({ image, filter = 'original', out }) {
  const corners = await detectCorners(image);
  if (!corners) throw new Error('no-page');
  const size = await withImage(loadImage(image), (photo) => ({
    width: photo.width(),
    height: photo.height(),
  }));
  const pages = await pagesForPdf([{ imageUri: image, ...size, corners, filter }], {
    withText: true,
  });
  await writeFile(out, await imagesToPdf(pages));
  return corners;
}
