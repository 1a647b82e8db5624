import { fitsCaptureMemory, looksAlike } from '../../utils/export/captureRules';
import { pixelSize } from '../../utils/export/pixelGrid';
import { imageNode } from '../../utils/scene/nodes';
import { decodeImage, encodeImage, paintImage, readPixels, withImage } from '../pixels/pixels';
import { rasterizeScene } from '../pixels/sceneRaster';
import { drawNode } from '../pixels/skiaNodes';

const THUMBNAIL_SIZE = 256;

/** Neither white nor black, so that lost transparency shows as a difference. */
const BACKDROP = '#808080';

function thumbnailOf(image, size) {
  return paintImage(size.width, size.height, (canvas, skia) => {
    canvas.clear(skia.Skia.Color(BACKDROP));
    drawNode({ canvas, skia, images: new Map([['capture', image]]) }, imageNode('capture', size));
  });
}

/** A capture can come back a pixel out, blank, or without a picture that had not loaded. */
function isTrueCapture(bytes, scene) {
  return withImage(decodeImage(bytes), async (image) => {
    if (image.width() !== scene.width || image.height() !== scene.height) return false;
    const size = pixelSize(scene, THUMBNAIL_SIZE);
    return looksAlike(
      await withImage(thumbnailOf(image, size), readPixels),
      await withImage(rasterizeScene(scene, { ...size, background: BACKDROP }), readPixels),
    );
  });
}

async function checkedCapture(scene, { capture, format, jpegQuality }) {
  try {
    const bytes = await capture(scene, { format, jpegQuality });
    return (await isTrueCapture(bytes, scene)) ? bytes : undefined;
  } catch {
    // Skia draws the same scene next, and reports whatever is wrong with the scene itself.
    return undefined;
  }
}

/**
 * A scene that is measured in pixels, as a PNG or JPEG file. Phones pass `capture`, from
 * `useCaptureStage`; Skia draws the file when there is none, or when the capture is not right.
 */
export async function sceneToImage(scene, options) {
  const { capture, format, jpegQuality } = options;
  const captured = capture && fitsCaptureMemory(scene) && (await checkedCapture(scene, options));
  if (captured) return captured;
  const { width, height } = scene;
  return withImage(rasterizeScene(scene, { width, height }), (image) =>
    encodeImage(image, format, jpegQuality),
  );
}
