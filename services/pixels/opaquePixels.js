import { WHITE } from '../../utils/colors/colors';
import { imageNode } from '../../utils/scene/nodes';
import { readPixels, withImage } from './pixels';
import { rasterizeScene } from './sceneRaster';

/** A stored picture's RGBA pixels as they look on white. */
export function opaquePixels({ uri, width, height }) {
  const scene = { width, height, nodes: [imageNode(uri, { width, height })] };
  return withImage(rasterizeScene(scene, { width, height, background: WHITE }), readPixels);
}
