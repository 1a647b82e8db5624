import { poseAt, poseMatrix } from '../../utils/canvas/motions';
import { backgroundNode, gradientAcross, groupNode } from '../../utils/scene/nodes';
import { layerNodes } from './layerNodes';

export function backgroundNodes({ width, height, background, gradient, transparent }) {
  if (transparent) return [];
  const fill = gradient ? gradientAcross({ width, height }, gradient) : background;
  return [backgroundNode(width, height, fill)];
}

// What stays still is the same node in every frame, which lets outputs skip it.
const stillNodes = new WeakMap();

async function layerNode(layer, frame, frames) {
  if (stillNodes.has(layer)) return stillNodes.get(layer);
  const pose = poseAt(layer, frame, frames);
  const node = groupNode(await layerNodes(layer), {
    matrix: poseMatrix(layer, pose),
    ...(pose.opacity < 1 && { opacity: pose.opacity }),
  });
  if (!layer.motion) stillNodes.set(layer, node);
  return node;
}

/** The scene of a parsed canvas at one of its frames. */
export async function canvasScene(canvas, frame = 0) {
  const shown = canvas.layers.filter((layer) => !layer.hidden);
  const layers = await Promise.all(shown.map((layer) => layerNode(layer, frame, canvas.frames)));
  const { width, height } = canvas;
  if (!stillNodes.has(canvas)) stillNodes.set(canvas, backgroundNodes(canvas));
  return { width, height, nodes: [...stillNodes.get(canvas), ...layers] };
}
