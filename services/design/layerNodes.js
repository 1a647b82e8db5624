import { photoPlacement } from '../../utils/canvas/photoPlacement';
import { shapeNodes } from '../../utils/canvas/shapeNodes';
import { codeScene } from '../../utils/codes/codeScene';
import { fitScene, groupNode, imageNode } from '../../utils/scene/nodes';
import { stickerScene } from '../stickers/stickers';
import { croppedPhoto, cutOutPhoto } from './photoPieces';
import { textLayerNodes } from './textLayer';

const inBox = (scene, { w, h }) => [fitScene(scene, { width: w, height: h })];

function flipped(nodes, { w, h, props: { flipX, flipY } }) {
  if (!flipX && !flipY) return nodes;
  const matrix = [flipX ? -1 : 1, 0, 0, flipY ? -1 : 1, flipX ? w : 0, flipY ? h : 0];
  return [groupNode(nodes, { matrix })];
}

async function codeNodes(layer) {
  const scene = await codeScene({ format: 'qr', ...layer.props });
  // Inside a design, a code's own background is artwork that a transparent export must keep.
  return inBox({ ...scene, nodes: scene.nodes.map(({ isBackground, ...node }) => node) }, layer);
}

async function imageNodes(layer) {
  const { source, target } = photoPlacement(layer);
  return flipped([imageNode(await croppedPhoto(layer.props.photo, source), target)], layer);
}

async function photoStickerScene({ photo, cutout }) {
  const size = cutout ? { width: 1, height: 1 } : { width: photo.width, height: photo.height };
  const source = cutout ? await cutOutPhoto(photo, cutout) : photo.uri;
  return { ...size, nodes: [imageNode(source, size)] };
}

async function stickerNodes(layer) {
  const { stickerId, color, photo } = layer.props;
  const scene = photo
    ? await photoStickerScene(layer.props)
    : await stickerScene(stickerId, { color: color ?? undefined });
  return flipped(inBox(scene, layer), layer);
}

const DRAWINGS = {
  qr: codeNodes,
  barcode: codeNodes,
  image: imageNodes,
  text: textLayerNodes,
  sticker: stickerNodes,
  shape: async (layer) => shapeNodes(layer),
};

const drawn = new WeakMap();

/**
 * A layer's drawing inside its own box, with the corner at (0, 0). It depends only on the props
 * and the size, so moving a layer or showing another frame does not draw it again.
 */
export function layerNodes({ type, w, h, props }) {
  const known = drawn.get(props);
  if (known?.w === w && known.h === h) return known.nodes;
  const nodes = DRAWINGS[type]({ w, h, props });
  drawn.set(props, { w, h, nodes });
  nodes.catch(() => drawn.delete(props));
  return nodes;
}
