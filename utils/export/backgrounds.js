import { backgroundNode } from '../scene/nodes';

// Only the scene's own background counts: a code inside a design keeps the tile behind it.

export const hasBackground = (scene) => scene.nodes.some((node) => node.isBackground);

/** The scan check reads a code's style, which must say that its background has gone. */
const unbacked = ({ code, ...node }) =>
  code ? { ...node, code: { ...code, style: { ...code.style, transparentBg: true } } } : node;

export const withoutBackground = (scene) => ({
  ...scene,
  nodes: scene.nodes.filter((node) => !node.isBackground).map(unbacked),
});

const isOpaqueColor = (fill) => typeof fill === 'string' && fill.length === 7;

/** The scene on white, unless a plain colour already fills it. */
export function flattened(scene) {
  if (scene.nodes.some((node) => node.isBackground && isOpaqueColor(node.fill))) return scene;
  return {
    ...scene,
    nodes: [backgroundNode(scene.width, scene.height, '#FFFFFF'), ...scene.nodes],
  };
}
