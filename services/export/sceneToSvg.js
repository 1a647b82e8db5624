import { fromByteArray } from 'base64-js';
import { isJpeg } from '../../utils/export/imageBytes';
import { pixelSize } from '../../utils/export/pixelGrid';
import { imageSources } from '../../utils/scene/imageSources';
import { toSvg } from '../../utils/scene/toSvg';
import { readScenePicture } from '../pixels/scenePicture';

const dataUriOf = (bytes) =>
  `data:image/${isJpeg(bytes) ? 'jpeg' : 'png'};base64,${fromByteArray(bytes)}`;

function withSources(node, dataUris) {
  if (node.kind === 'image') return { ...node, source: dataUris.get(node.source) };
  if (!node.children) return node;
  return { ...node, children: node.children.map((child) => withSources(child, dataUris)) };
}

/** An SVG file that stands alone, with its pictures inside it. */
export async function sceneToSvg(scene, { size }) {
  const dataUris = new Map();
  for (const source of imageSources(scene)) {
    dataUris.set(source, dataUriOf(await readScenePicture(source)));
  }
  const nodes = scene.nodes.map((node) => withSources(node, dataUris));
  return new TextEncoder().encode(toSvg({ ...scene, nodes }, pixelSize(scene, size)));
}
