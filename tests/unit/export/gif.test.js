import fc from 'fast-check';
import sharp from 'sharp';
import { decoratedCode, LINK } from '../../../scripts/bench/exportScenes';
import { decodePixels } from '../../../services/codeScanner/codeScanner';
import { renderExport } from '../../../services/export/renderExport';
import { readPixels, withImage } from '../../../services/pixels/pixels';
import { rasterizeScene } from '../../../services/pixels/sceneRaster';
import { encodeGif } from '../../../utils/export/encodeGif';
import { backgroundNode, gradientAcross, pathNode, rectPath } from '../../../utils/scene/nodes';
import { differenceOf, pixelAt } from '../../support/pictures';
import { mixedScene } from '../../support/sampleScenes';

/** The frames as a viewer shows them, decoded by libvips. */
async function framesOf(bytes) {
  const gif = sharp(bytes, { animated: true });
  const { width, pageHeight: height, pages, delay, loop } = await gif.metadata();
  const all = await gif.ensureAlpha().raw().toBuffer();
  const length = width * height * 4;
  const frames = Array.from({ length: pages }, (_, index) => ({
    width,
    height: height ?? width,
    data: new Uint8Array(all.subarray(index * length, (index + 1) * length)),
  }));
  return { frames, delay, loop };
}

const drawn = async (scene, { width, height }) =>
  withImage(rasterizeScene(scene, { width, height, background: 'white' }), readPixels);

const movingSquare = (frames, frameDelay, behind = []) => ({
  frames,
  frameDelay,
  sceneAt: async (frame) => ({
    width: 400,
    height: 300,
    nodes: [...behind, pathNode(rectPath(20 + frame * 30, 100, 25, 25), { fill: '#E0008A' })],
  }),
});

describe('a code among moving stars', () => {
  let subject;
  let gif;
  beforeAll(async () => {
    subject = await decoratedCode(6);
    gif = await framesOf(await renderExport(subject, { format: 'gif' }));
  });

  test('is 512 px unless asked otherwise, and loops for ever', () => {
    expect(gif.frames.map(({ width, height }) => [width, height])).toEqual(
      Array(6).fill([512, 512]),
    );
    expect(gif.loop).toBe(0);
  });

  test('every frame matches its scene, and scans', async () => {
    for (const [index, frame] of gif.frames.entries()) {
      const { mean, farShare } = differenceOf(
        frame,
        await drawn(await subject.sceneAt(index), frame),
      );
      expect(mean).toBeLessThan(1.5);
      expect(farShare).toBeLessThan(0.0005);
      expect(await decodePixels(frame, 'qr')).toEqual([{ format: 'qr', text: LINK }]);
    }
  });

  test('what stays still keeps one colour, while the stars move', () => {
    const rows = ({ data }, from, to) => Buffer.from(data.subarray(from * 2048, to * 2048));
    for (const frame of gif.frames.slice(1)) {
      expect(rows(frame, 100, 412).equals(rows(gif.frames[0], 100, 412))).toBe(true);
      expect(rows(frame, 0, 100).equals(rows(gif.frames[0], 0, 100))).toBe(false);
    }
  });
});

test('a transparent design is opaque on white, with flat colours exact and no trail', async () => {
  const { frames } = await framesOf(
    await renderExport(movingSquare(3, 100), { format: 'gif', size: 400 }),
  );
  expect(pixelAt(frames[2], 90, 110)).toEqual([0xe0, 0, 0x8a, 255]);
  expect(pixelAt(frames[2], 30, 110)).toEqual([255, 255, 255, 255]);
});

test('a picture that an object has passed over is as it was', async () => {
  const { nodes } = await mixedScene();
  const bytes = await renderExport(movingSquare(4, 100, nodes), { format: 'gif', size: 400 });
  const { frames } = await framesOf(bytes);
  expect(pixelAt(frames[3], 60, 110)).toEqual(pixelAt(frames[0], 60, 110));
  expect(
    differenceOf(frames[3], await drawn(await movingSquare(4, 100, nodes).sceneAt(3), frames[3]))
      .mean,
  ).toBeLessThan(3);
});

test('a dark gradient has no bands', async () => {
  const fill = gradientAcross(
    { width: 400, height: 300 },
    { from: '#101828', to: '#344054', angle: 90 },
  );
  const subject = movingSquare(2, 100, [backgroundNode(400, 300, fill)]);
  const [frame] = (await framesOf(await renderExport(subject, { format: 'gif', size: 400 })))
    .frames;
  const greens = Array.from({ length: 300 }, (_, y) => pixelAt(frame, 390, y)[1]);
  const steps = greens.slice(1).map((green, y) => Math.abs(green - greens[y]));
  expect(Math.max(...steps)).toBeLessThanOrEqual(2);
});

test('a picture with too many colours is dithered, so that each patch has the right mean', async () => {
  const [width, height] = [256, 256];
  const data = new Uint8Array(width * height * 4).map(
    (_, at) => [(at >> 2) & 255, at >> 10, 128, 255][at & 3],
  );
  const given = { width, height, data };
  const bytes = await encodeGif({
    frames: 2,
    frameDelay: 50,
    width,
    height,
    pixelsAt: async () => given,
  });
  const { frames } = await framesOf(bytes);
  const blurred = async (pixels) => ({
    data: await sharp(pixels.data, { raw: { width, height, channels: 4 } })
      .blur(1)
      .raw()
      .toBuffer(),
  });
  expect(differenceOf(await blurred(frames[0]), await blurred(given)).mean).toBeLessThan(1.6);
  expect(frames[1]).toEqual(frames[0]);
});

test('later frames add only what changed', async () => {
  const { nodes } = await mixedScene();
  const sizeOf = async (frames) =>
    (await renderExport(movingSquare(frames, 100, nodes), { format: 'gif' })).length;
  expect(await sizeOf(12)).toBeLessThan((await sizeOf(2)) * 1.3);
});

test('a delay that GIF cannot hold keeps the length of the loop', async () => {
  const { delay } = await framesOf(
    await renderExport(movingSquare(12, 1000 / 12), { format: 'gif' }),
  );
  expect(delay.reduce((sum, ms) => sum + ms)).toBe(1000);
});

test('any frames of a few colours come back exactly', async () => {
  const colors = [
    [255, 255, 255],
    [0, 0, 0],
    [255, 0, 0],
    [0, 128, 255],
  ];
  const [width, height] = [5, 4];
  const cells = fc.array(fc.constantFrom(0, 0, 0, 0, 1, 2, 3), { minLength: 20, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(fc.array(cells, { minLength: 2, maxLength: 5 }), async (pictures) => {
      // The last frame is shown twice, so one frame has no change at all.
      const given = [...pictures, pictures.at(-1)].map((picture) => ({
        width,
        height,
        data: Uint8Array.from(picture.flatMap((cell) => [...colors[cell], 255])),
      }));
      const pixelsAt = async (frame) => given[frame];
      const bytes = await encodeGif({
        frames: given.length,
        frameDelay: 50,
        width,
        height,
        pixelsAt,
      });
      expect((await framesOf(bytes)).frames).toEqual(given);
    }),
    { numRuns: 40 },
  );
});

test('progress rises, and cancelling stops the drawing', async () => {
  const controller = new AbortController();
  const shares = [];
  const onProgress = (share, label) => {
    shares.push(share);
    if (label === 'Frame 3 of 10') controller.abort();
  };
  const task = { signal: controller.signal, onProgress };
  await expect(renderExport(movingSquare(10, 100), { format: 'gif' }, task)).rejects.toMatchObject({
    code: 'cancelled',
  });
  expect(shares).toEqual([...shares].sort((a, b) => a - b));
  expect(shares.at(-1)).toBeCloseTo(0.28);
});
