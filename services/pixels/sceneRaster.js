import { imageSources } from '../../utils/scene/imageSources';
import { compose, scaling, translation } from '../../utils/scene/matrix';
import { groupNode } from '../../utils/scene/nodes';
import { decodeImage, paintImage } from './pixels';
import { readScenePicture } from './scenePicture';
import { drawNode } from './skiaNodes';

/** Calls `work(rasterize)`. Each picture is decoded once, however many scenes `work` draws. */
export async function withRasterizer(work) {
  const images = new Map();

  async function rasterize(scene, { width, height, region, background, underlay }) {
    for (const source of imageSources(scene)) {
      if (images.has(source)) continue;
      images.set(source, await decodeImage(await readScenePicture(source)));
    }
    const area = region ?? { x: 0, y: 0, width: scene.width, height: scene.height };
    const matrix = compose(
      scaling(width / area.width, height / area.height),
      translation(-area.x, -area.y),
    );
    return paintImage(width, height, (canvas, skia) => {
      if (background) canvas.clear(skia.Skia.Color(background));
      if (underlay) canvas.drawImage(underlay, 0, 0);
      drawNode({ canvas, skia, images }, groupNode(scene.nodes, { matrix }));
    });
  }

  try {
    return await work(rasterize);
  } finally {
    images.forEach((image) => image.dispose());
  }
}

/**
 * A Skia image of `width` × `height` px, for the caller to dispose of. `region` is the box
 * `{ x, y, width, height }` of the scene that fills it. Behind it go the colour `background`, and
 * `underlay`, a Skia image of the same size.
 */
export const rasterizeScene = (scene, options) =>
  withRasterizer((rasterize) => rasterize(scene, options));
