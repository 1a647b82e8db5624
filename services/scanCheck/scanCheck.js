import { closeUpOf, measureCloseUp } from '../../utils/codes/codeCloseUp';
import { problemsOf } from '../../utils/codes/scanVerdict';
import { WHITE } from '../../utils/colors/colors';
import { findCodes } from '../../utils/scene/nodes';
import { decodePixels } from '../codeScanner/codeScanner';
import { decodeImage, encodeImage, readPixels, withImage } from '../pixels/pixels';
import { rasterizeScene } from '../pixels/sceneRaster';

function pixelsOf({ scene, region, width, height }, jpegQuality) {
  const drawing = rasterizeScene(scene, { region, width, height, background: WHITE });
  return withImage(drawing, async (image) =>
    jpegQuality
      ? withImage(decodeImage(await encodeImage(image, 'jpeg', jpegQuality)), readPixels)
      : readPixels(image),
  );
}

/**
 * Decodes each code in a scene from its own rendering, and applies the contrast, margin and eye
 * rules. `size` is an export's long side in px. Resolves to `{ scans, problems: [message] }`.
 */
export async function checkScene(scene, { size = Infinity, jpegQuality } = {}) {
  const problems = new Set();
  for (const code of findCodes(scene)) {
    const closeUp = closeUpOf(scene, code, size / Math.max(scene.width, scene.height));
    const pixels = await pixelsOf(closeUp, jpegQuality);
    const readings = await decodePixels(pixels, code.format);
    const measured = measureCloseUp(pixels, closeUp.inset);
    problemsOf(code, closeUp, measured, readings).forEach((problem) => problems.add(problem));
  }
  return { scans: problems.size === 0, problems: [...problems] };
}
