import { encodeGif } from '../../utils/export/encodeGif';
import { pixelSize } from '../../utils/export/pixelGrid';
import { checkpoint } from '../../utils/tasks';
import { readPixels, withImage } from '../pixels/pixels';
import { rasterizeScene, withRasterizer } from '../pixels/sceneRaster';

/** The nodes at the back that every frame shares. */
async function stillNodes({ sceneAt, frames }, task) {
  let { nodes: still } = await sceneAt(0);
  for (let frame = 1; frame < frames; frame += 1) {
    await checkpoint(task);
    const { nodes } = await sceneAt(frame);
    const moving = still.findIndex((node, index) => node !== nodes[index]);
    if (moving >= 0) still = still.slice(0, moving);
  }
  return still;
}

/** Every frame of a subject, on white, as a looping GIF. What lies still at the back is drawn once. */
export async function subjectToGif(subject, { size }, task) {
  const { sceneAt, frames, frameDelay } = subject;
  const first = await sceneAt(0);
  const backdrop = { ...first, nodes: await stillNodes(subject, task) };
  const underlays = new Map();

  async function pixelsAt(rasterize, frame, frameSize) {
    const key = `${frameSize.width} ${frameSize.height}`;
    if (!underlays.has(key)) {
      underlays.set(key, await rasterizeScene(backdrop, { ...frameSize, background: 'white' }));
    }
    const scene = await sceneAt(frame);
    const front = { ...scene, nodes: scene.nodes.slice(backdrop.nodes.length) };
    return withImage(rasterize(front, { ...frameSize, underlay: underlays.get(key) }), readPixels);
  }

  try {
    return await withRasterizer((rasterize) =>
      encodeGif(
        {
          frames,
          frameDelay,
          ...pixelSize(first, size),
          pixelsAt: (...at) => pixelsAt(rasterize, ...at),
        },
        task,
      ),
    );
  } finally {
    underlays.forEach((image) => image.dispose());
  }
}
