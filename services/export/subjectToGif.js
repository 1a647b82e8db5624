import { encodeGif } from '../../utils/export/encodeGif';
import { pixelSize } from '../../utils/export/pixelGrid';
import { readPixels, withImage } from '../pixels/pixels';
import { withRasterizer } from '../pixels/sceneRaster';

/** Every frame of a subject, on white, as a looping GIF. */
export function subjectToGif({ sceneAt, frames, frameDelay }, { size }, task) {
  return withRasterizer(async (rasterize) => {
    const pixelsAt = async (frame, frameSize) =>
      withImage(rasterize(await sceneAt(frame), { ...frameSize, background: 'white' }), readPixels);
    const frameSize = pixelSize(await sceneAt(0), size);
    return encodeGif({ frames, frameDelay, ...frameSize, pixelsAt }, task);
  });
}
