import sharp from 'sharp';
import { compose, rotation, scaling, translation } from '../../utils/scene/matrix';
import {
  backgroundNode,
  gradientAcross,
  groupNode,
  imageNode,
  pathNode,
  rectPath,
} from '../../utils/scene/nodes';

const circlePath = (x, y, r) =>
  `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

export const stillSubject = (scene) => ({ name: 'Sample', sceneAt: async () => scene });

/** A 64 px picture that is red at the left and green at the bottom; with alpha, clear at the top. */
export async function samplePicture(format, { hasAlpha = false } = {}) {
  const channels = hasAlpha ? 4 : 3;
  const pixels = Array.from({ length: 64 * 64 }, (_, at) => {
    const [x, y] = [at % 64, at >> 6];
    return [255 - x * 4, y * 4, 90, y * 4].slice(0, channels);
  });
  const raw = { width: 64, height: 64, channels };
  const bytes = await sharp(Buffer.from(pixels.flat()), { raw }).toFormat(format).toBuffer();
  return `data:image/${format};base64,${bytes.toString('base64')}`;
}

const GLOW = {
  kind: 'radial',
  center: [0, 0],
  radius: 1,
  matrix: [70, 0, 0, 40, 320, 60],
  stops: [
    { offset: 0.1, color: '#FF2D55' },
    { offset: 0.5, color: '#FF9500C0' },
    { offset: 0.9, color: '#FFD60A00' },
  ],
};

/** One scene with everything that a scene can hold. */
export async function mixedScene() {
  const size = { width: 400, height: 300 };
  const box = (x) => ({ x, y: 215, width: 70, height: 70 });
  const sky = gradientAcross(size, { from: '#FFFFFF', to: '#A0C8FF', angle: 60 });
  const outline = { color: '#003366', width: 10 };
  const overlapping = [
    pathNode(circlePath(-15, 0, 30), { fill: '#FF3B30' }),
    pathNode(circlePath(15, 0, 30), { fill: '#007AFF' }),
  ];
  const nodes = [
    backgroundNode(size.width, size.height, sky),
    pathNode(circlePath(55, 55, 40) + circlePath(55, 55, 20), {
      fill: '#5856D6',
      fillRule: 'evenodd',
    }),
    pathNode('M120 90Q150 0 180 60T240 30', { stroke: { ...outline, cap: 'round' } }),
    pathNode(rectPath(250, 15, 140, 90), { fill: GLOW }),
    pathNode(rectPath(25, 125, 70, 60), { fill: '#34C759', stroke: outline, opacity: 0.5 }),
    groupNode(overlapping, {
      opacity: 0.5,
      matrix: compose(translation(170, 155), rotation(25), scaling(1.1, 0.9)),
    }),
    pathNode('m240 185 25-60 25 60s10 10 30-20h15v30z', {
      fill: '#00000066',
      stroke: { color: '#FF950080', width: 6, join: 'bevel' },
    }),
    pathNode(circlePath(400, 150, 45), { fill: '#000000', opacity: 0.7 }),
    imageNode(await samplePicture('jpeg'), box(20)),
    imageNode(await samplePicture('png'), box(110)),
    imageNode(await samplePicture('png', { hasAlpha: true }), box(200)),
    groupNode([imageNode(await samplePicture('png'), box(290))], { opacity: 0.4 }),
  ];
  return { ...size, nodes };
}
