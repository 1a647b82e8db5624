import { flattened, withoutBackground } from './backgrounds';
import { EXPORT_FORMATS } from './exportFormats';
import { onPixelGrid } from './pixelGrid';

function withChosenBackground(scene, { format, transparent }) {
  if (!EXPORT_FORMATS[format].canBeTransparent || transparent === false) return flattened(scene);
  return transparent ? withoutBackground(scene) : scene;
}

/**
 * The scene as it goes into the file. The preview and the scan check see this same scene.
 * Without `transparent`, a format that can be transparent keeps the background as it was drawn.
 */
export function exportScene(scene, options) {
  const { isPixels, isAnimated } = EXPORT_FORMATS[options.format];
  const backed = withChosenBackground(scene, options);
  // A moving code would jitter if each frame chose its own grid.
  return isPixels && !isAnimated ? onPixelGrid(backed, options.size) : backed;
}
