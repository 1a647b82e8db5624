import sharp from 'sharp';
import sources from '../../../scripts/lib/stickers/sources';
import { stickerScene } from '../../../services/stickers/stickers';
import { toSvg } from '../../../utils/scene/toSvg';

const SIDE = 64;

const pixelsOf = (svg) =>
  sharp(Buffer.from(svg)).flatten({ background: '#808080' }).raw().toBuffer();

test('stickers that use more of SVG than filled paths look like their originals', async () => {
  const [emoji] = sources;
  const unusual = emoji.list().filter(({ body }) => /<(?!\/|path|g )|stroke|opacity/.test(body));
  expect(unusual.length).toBeGreaterThan(40);

  const unlike = [];
  for (const { id, body } of unusual) {
    const original = await pixelsOf(
      `<svg width="${SIDE}" height="${SIDE}" viewBox="0 0 32 32">${body}</svg>`,
    );
    const ours = await pixelsOf(toSvg(await stickerScene(id), { width: SIDE, height: SIDE }));
    const wrong = original.filter((value, index) => Math.abs(value - ours[index]) > 24).length;
    if (wrong > original.length * 0.002) unlike.push(id);
  }
  expect(unlike).toEqual([]);
});
