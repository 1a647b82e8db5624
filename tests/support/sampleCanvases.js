import { canvasSchema } from '../../utils/canvas/canvasSchema';

export const canvasOf = (layers, fields) =>
  canvasSchema.parse({ width: 1000, height: 1000, layers, ...fields });

export const box = (fields, props) => ({
  ...{ type: 'shape', x: 100, y: 100, w: 200, h: 100 },
  ...fields,
  props: { ...props },
});

export const layerOf = (layer) => canvasOf([layer]).layers[0];

const CROWD = [
  (n) => ({ type: 'shape', props: { shape: 'star', fill: '#FF9500', points: 5 + (n % 7) } }),
  () => ({ type: 'sticker', props: { stickerId: 'emoji-pizza' } }),
  (n) => ({ type: 'text', props: { text: `Layer ${n}`, size: 24 } }),
  () => ({ type: 'sticker', props: { stickerId: 'icon-coffee', color: '#5856D6' } }),
];

/** Shapes, stickers and text in a grid, under one QR code in the middle. */
export function crowdedCanvas(count) {
  const columns = Math.ceil(Math.sqrt(count));
  const side = 1000 / columns;
  const crowd = Array.from({ length: count - 1 }, (_, n) => ({
    ...CROWD[n % CROWD.length](n),
    ...{ x: (n % columns) * side, y: Math.floor(n / columns) * side, w: side, h: side },
  }));
  return canvasOf([
    ...crowd,
    { id: 'code', type: 'qr', x: 350, y: 350, w: 300, h: 300, props: {} },
  ]);
}
