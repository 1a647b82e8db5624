import fc from 'fast-check';
import sharp from 'sharp';
import { canvasScene } from '../../../services/design/canvasScene';
import { checkDesign } from '../../../services/design/checkDesign';
import { withSmallPhoto } from '../../../services/design/smallPhotos';
import { saveMedia } from '../../../services/files/media';
import { readPixels, withImage } from '../../../services/pixels/pixels';
import { rasterizeScene } from '../../../services/pixels/sceneRaster';
import { MOTIONS, poseAt } from '../../../utils/canvas/motions';
import { SHAPES } from '../../../utils/canvas/shapes';
import { canvasWithCode } from '../../../utils/canvas/withCode';
import { findCodes } from '../../../utils/scene/nodes';
import { box, canvasOf, layerOf } from '../../support/sampleCanvases';

const SIDE = 400;
const CLEAR = [0, 0, 0, 0];
const RED = [255, 0, 0, 255];
const BLUE = [0, 0, 255, 255];

/** Draws layers on nothing. `ink` is the rectangle that they cover. */
async function draw(layers, fields = { transparent: true }) {
  const size = { width: SIDE, height: SIDE };
  const scene = await canvasScene(canvasOf(layers, { ...size, ...fields }));
  const { data } = await withImage(rasterizeScene(scene, size), readPixels);
  const ink = { left: SIDE, top: SIDE, right: 0, bottom: 0 };
  for (let index = 0; index < SIDE * SIDE; index += 1) {
    if (data[index * 4 + 3] < 20) continue;
    const [x, y] = [index % SIDE, Math.floor(index / SIDE)];
    ink.left = Math.min(ink.left, x);
    ink.right = Math.max(ink.right, x + 1);
    ink.top = Math.min(ink.top, y);
    ink.bottom = y + 1;
  }
  const at = (x, y) => [...data.slice((y * SIDE + x) * 4, (y * SIDE + x + 1) * 4)];
  return { ink, at };
}

function expectInsideBox({ left, top, right, bottom }, slack) {
  expect(right).toBeGreaterThan(left);
  expect(Math.min(left - 100, top - 100, 300 - right, 200 - bottom)).toBeGreaterThanOrEqual(-slack);
}

test('layers lie by z, with their opacity, and hidden ones are left out', async () => {
  const layers = [
    box({ z: 5, opacity: 0.5 }, { fill: '#FF0000' }),
    box({ z: 1 }, { fill: '#0000FF' }),
    box({ z: 9, hidden: true }),
  ];
  const { at } = await draw(layers, { background: '#00FF00' });
  expect(at(150, 150)).toEqual([128, 0, 127, 255].map((value) => expect.closeTo(value, -0.5)));
  expect(at(5, 5)).toEqual([0, 255, 0, 255]);
});

test.each(Object.keys(SHAPES))('a stroked %s fills its box and stays inside', async (shape) => {
  const { ink } = await draw([box({}, { shape, stroke: { color: '#FF0000', width: 10 } })]);
  expectInsideBox(ink, 1);
  expect(ink.right - ink.left).toBeGreaterThan(196);
  expect(ink.bottom - ink.top).toBeGreaterThan(96);
});

describe('text', () => {
  const text = (props) => box({ type: 'text' }, { size: 60, ...props });

  test('never overflows its box', async () => {
    const word = fc.constantFrom(
      'a',
      'Café',
      'Меню',
      'مرحبا',
      'https://example.com/a/long/path',
      '\nb',
    );
    await fc.assert(
      fc.asyncProperty(
        fc.array(word, { minLength: 1, maxLength: 30, size: 'max' }),
        async (words) => expectInsideBox((await draw([text({ text: words.join(' ') })])).ink, 3),
      ),
      { numRuns: 15 },
    );
  });

  test('shrinks a word rather than breaking it', async () => {
    const { ink } = await draw([text({ text: 'RESTAURANT' })]);
    expect(ink.right - ink.left).toBeGreaterThan(190);
    expect(ink.bottom - ink.top).toBeLessThan(30);
  });

  test('keeps its size when it fits, and follows its alignment', async () => {
    const { ink } = await draw([text({ text: 'H', align: 'right', verticalAlign: 'top' })]);
    expect(ink.bottom - ink.top).toBeGreaterThan(42);
    expect(ink.right).toBeGreaterThan(290);
    expect(ink.top).toBeLessThan(120);
  });
});

describe('photos', () => {
  // Red on the left and blue on the right, four times as wide as it is tall.
  let photo;
  beforeAll(async () => {
    const left = { width: 200, height: 100, channels: 3, background: 'red' };
    const png = await sharp({ create: left })
      .extend({ right: 200, background: 'blue' })
      .png()
      .toBuffer();
    photo = { uri: await saveMedia(png, 'png'), width: 400, height: 100 };
  });
  const image = (props) => draw([box({ type: 'image' }, { photo, ...props })]);

  test('fit shows all of it, and fill covers the box', async () => {
    expect((await image({ fit: 'fit' })).ink).toEqual({
      left: 100,
      top: 125,
      right: 300,
      bottom: 175,
    });
    expect((await image({ fit: 'fill' })).ink).toEqual({
      left: 100,
      top: 100,
      right: 300,
      bottom: 200,
    });
  });

  test('a crop keeps only its part, and a flip mirrors it', async () => {
    const cropped = await image({ crop: { x: 0.5, y: 0, width: 0.5, height: 1 } });
    expect([cropped.at(105, 150), cropped.at(295, 150)]).toEqual([BLUE, BLUE]);
    const mirrored = await image({ flipX: true });
    expect([mirrored.at(105, 150), mirrored.at(295, 150)]).toEqual([BLUE, RED]);
  });

  test('the small copy of a large photo is cropped to the same part', async () => {
    const left = { width: 1500, height: 750, channels: 3, background: 'red' };
    const png = await sharp({ create: left }).extend({ right: 1500, background: 'blue' }).png();
    const large = { uri: await saveMedia(await png.toBuffer(), 'png'), width: 3000, height: 750 };
    const crop = { x: 0.25, y: 0, width: 0.5, height: 1 };
    const small = await withSmallPhoto(layerOf(box({ type: 'image' }, { photo: large, crop })));
    expect(small.props.photo).toMatchObject({ width: 1024, height: 256 });
    const { at } = await draw([small]);
    expect([at(195, 150), at(205, 150)]).toEqual([RED, BLUE]);
  });

  test('a photo sticker is cut to its shape', async () => {
    const { at } = await draw([box({ type: 'sticker', h: 200 }, { photo, cutout: 'ellipse' })]);
    expect([at(105, 105), at(150, 200), at(250, 200)]).toEqual([CLEAR, RED, BLUE]);
  });
});

describe.each(Object.keys(MOTIONS))('%s', (type) => {
  const layer = layerOf(box({ motion: { type, cycles: 2 } }));

  test('starts at rest, moves, and ends where it began', () => {
    const rest = poseAt({ ...layer, motion: null }, 0, 20);
    expect(poseAt(layer, 0, 20)).toEqual(rest);
    expect(poseAt(layer, 7, 20)).not.toEqual(rest);
    const end = poseAt(layer, 99999, 100000);
    expect([
      end.x,
      end.y,
      Math.cos((end.rotation * Math.PI) / 180),
      end.scale,
      end.opacity,
    ]).toEqual([200, 150, 1, 1, 1].map((value) => expect.closeTo(value, 1)));
  });
});

describe('the scan check', () => {
  const code = { type: 'qr', x: 300, y: 300, w: 400, h: 400, rotation: 10, props: {} };
  const sticker = (fields) =>
    box({ type: 'sticker', w: 260, h: 260, ...fields }, { stickerId: 'emoji-pizza' });

  test('passes a code with a sticker beside it or behind it', async () => {
    const canvas = canvasOf([sticker({ x: 370, y: 370 }), code, sticker({ x: 0, y: 0 })]);
    expect(await checkDesign(canvas)).toEqual({ scans: true, problems: [] });
  });

  test('catches a sticker over the code', async () => {
    expect((await checkDesign(canvasOf([code, sticker({ x: 330, y: 330 })]))).scans).toBe(false);
  });

  test('catches a code that hangs off the canvas', async () => {
    expect((await checkDesign(canvasOf([{ ...code, x: 800 }]))).scans).toBe(false);
  });

  test('catches a layer that moves over the code, and names the frame', async () => {
    const bouncing = box({ x: 250, y: 800, w: 500, h: 400, motion: { type: 'bounce', amount: 3 } });
    const { scans, problems } = await checkDesign(canvasOf([code, bouncing], { frames: 8 }));
    expect(scans).toBe(false);
    expect(problems[0]).toMatch(/^In frame \d/);
  });
});

test("a template's largest QR code takes the content and keeps its style", async () => {
  const large = box({ type: 'qr', w: 400, h: 400 }, { style: { fg: '#112233' } });
  const canvas = canvasWithCode(canvasOf([box({ type: 'qr' }), large]), { payload: 'Hello' });
  const [small, filled] = findCodes(await canvasScene(canvas));
  expect([small.text, filled.text, filled.style.fg]).toEqual([
    'https://example.com',
    'Hello',
    '#112233',
  ]);
});
