import { THUMBNAIL_SIDE } from '../../constants/designer';
import { saveMedia } from '../files/media';
import { encodeImage, withImage } from '../pixels/pixels';
import { rasterizeScene } from '../pixels/sceneRaster';
import { canvasScene } from './canvasScene';
import { withSmallPhotos } from './smallPhotos';

/** Draws a small picture of a canvas, and returns its path. */
export async function saveThumbnail(canvas) {
  const scale = THUMBNAIL_SIDE / Math.max(canvas.width, canvas.height);
  const [width, height] = [canvas.width, canvas.height].map((side) => Math.ceil(side * scale));
  const image = rasterizeScene(await canvasScene(await withSmallPhotos(canvas)), { width, height });
  return saveMedia(await withImage(image, (drawn) => encodeImage(drawn, 'png')), 'png');
}
