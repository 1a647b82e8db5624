import { backgroundNode } from '../scene/nodes';

// Only the scene's own background counts: a code inside a design keeps the tile behind it.

export const hasBackground = (scene) => scene.nodes.some((node) => node.isBackground);

export const withoutBackground = (scene) => ({
  ...scene,
  nodes: scene.nodes.filter((node) => !node.isBackground),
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
