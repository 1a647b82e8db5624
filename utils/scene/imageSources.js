import { walkNodes } from './nodes';

/** Each picture that a scene shows, once. */
export function imageSources(scene) {
  const sources = new Set();
  walkNodes(scene.nodes, (node) => node.kind === 'image' && sources.add(node.source));
  return [...sources];
}
