import fc from 'fast-check';
import { decodePixels } from '../../../services/codeScanner/codeScanner';
import { squareLogo } from '../../../services/images/squareLogo';
import { loadImage, readPixels, withImage } from '../../../services/pixels/pixels';
import { rasterizeScene } from '../../../services/pixels/sceneRaster';
import { codeScene } from '../../../utils/codes/codeScene';
import { EYE_SHAPES } from '../../../utils/codes/eyeShapes';
import { BARCODE_FORMATS } from '../../../utils/codes/formats';
import { MODULE_SHAPES } from '../../../utils/codes/moduleShapes';
import { colorAt } from '../../../utils/colors/sampling';
import { pathNode, walkNodes } from '../../../utils/scene/nodes';
import { BARCODE_SAMPLES, barcodeCases, storedPicture } from '../../support/sampleCodes';

const LINK = 'https://example.com/menu?table=12';

function pixelsOf(scene, scale = 4) {
  const size = { width: scene.width * scale, height: scene.height * scale };
  return withImage(rasterizeScene(scene, { ...size, background: '#FFFFFF' }), readPixels);
}

const readBack = async (code) => decodePixels(await pixelsOf(await codeScene(code)), code.format);

const qr = (style, payload = LINK) => ({ format: 'qr', payload, style });

function nodesOf(scene, kind) {
  const found = [];
  walkNodes(scene.nodes, (node) => node.kind === kind && found.push(node));
  return found;
}

describe('a QR code', () => {
  const pairs = Object.keys(MODULE_SHAPES).flatMap((moduleShape) =>
    Object.keys(EYE_SHAPES).map((eyeShape) => ({ moduleShape, eyeShape })),
  );
  test.each(pairs)('with $moduleShape modules and $eyeShape eyes reads back', async (style) => {
    expect(await readBack(qr(style))).toEqual([{ format: 'qr', text: LINK }]);
  });

  test('holds any text exactly', async () => {
    const text = fc.oneof(
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.stringMatching(/^[0-9A-Z :]{1,40}$/),
    );
    const readsBack = fc.asyncProperty(text, async (payload) => {
      expect(await readBack(qr({}, payload))).toEqual([{ format: 'qr', text: payload }]);
    });
    await fc.assert(readsBack, {
      numRuns: 40,
      examples: [['Чай 茶 🍵'], ['café'], ['茶'], ['007']],
    });
  });

  test.each([1, 10, 24, 34, 60, 120, 400])('of %i bytes survives a dark logo', async (length) => {
    const payload = 'x'.repeat(length);
    const style = { logoUri: await storedPicture(), ecLevel: 'L' };
    expect(await readBack(qr(style, payload))).toEqual([{ format: 'qr', text: payload }]);
  });

  test('is one path a colour, and transparent when asked', async () => {
    const gradient = { from: '#000080', to: '#800000', angle: 0 };
    const fillsOf = async (style) => nodesOf(await codeScene(qr(style)), 'path').map((n) => n.fill);
    expect(await fillsOf({ fg: '#E11D2E', bg: '#FFF6DE' })).toEqual(['#FFF6DE', '#E11D2E']);
    expect(await fillsOf({ gradient, eyeColor: '#006400', transparentBg: true })).toEqual([
      expect.objectContaining({ kind: 'linear' }),
      '#006400',
    ]);
  });

  test('has its margin on every side', async () => {
    const sideWith = async (margin) => (await codeScene(qr({ margin }, 'hi'))).width;
    expect([await sideWith(0), await sideWith(undefined), await sideWith(10)]).toEqual([
      21, 29, 41,
    ]);
  });

  test('keeps a wide logo’s proportions', async () => {
    const size = { width: 80, height: 20 };
    const uri = await squareLogo({ uri: await storedPicture(size), ...size });
    const { width, height, data } = await withImage(loadImage(uri), readPixels);
    const alphaAt = (y) => data[4 * (y * width + 40) + 3];
    expect([width, height, alphaAt(25), alphaAt(40), alphaAt(55)]).toEqual([80, 80, 0, 255, 0]);
  });
});

test.each(Object.keys(MODULE_SHAPES))('%s modules cover exactly the dark cells', async (shape) => {
  const [columns, rows, scale] = [7, 5, 10];
  const grid = fc.array(fc.constantFrom(0, 1), { minLength: 35, maxLength: 35 });
  const covers = fc.asyncProperty(grid, async (cells) => {
    const d = MODULE_SHAPES[shape].path({ columns, rows, cells });
    const scene = { width: columns, height: rows, nodes: [pathNode(d, { fill: '#000000' })] };
    const pixels = await pixelsOf(scene, scale);
    const middleOf = (cell) => ({
      x: ((cell % columns) + 0.5) * scale,
      y: (Math.floor(cell / columns) + 0.5) * scale,
    });
    const drawn = cells.map((_, cell) => Number(colorAt(pixels, middleOf(cell)) === '#000000'));
    expect(drawn).toEqual(cells);
  });
  await fc.assert(covers, { numRuns: 60 });
});

describe('a barcode', () => {
  test('of every format has a sample', () => {
    expect(Object.keys(BARCODE_SAMPLES).sort()).toEqual([...BARCODE_FORMATS].sort());
  });

  test.each(barcodeCases())('$format $typed reads back', async ({ format, typed, read }) => {
    for (const showText of [true, false]) {
      const readings = await readBack({ format, payload: typed, style: { showText } });
      expect(readings).toEqual([{ format, text: read }]);
    }
  });

  test.each(BARCODE_FORMATS)('%s has quiet zones, and text only when asked', async (format) => {
    const [[payload]] = BARCODE_SAMPLES[format];
    const draw = (showText) =>
      codeScene({ format, payload: payload.split('\n')[0], style: { showText } });
    const bare = await draw(false);
    const pixels = await pixelsOf(bare, 1);
    const row = Array.from({ length: bare.width }, (_, x) =>
      Array.from({ length: bare.height }, (__, y) => colorAt(pixels, { x, y })).includes('#000000'),
    );
    const needed = ['datamatrix', 'pdf417', 'aztec'].includes(format) ? 2 : 11;
    expect([row.indexOf(true), row.reverse().indexOf(true)]).toEqual([needed, needed]);
    expect((await draw(true)).height).toBeGreaterThan(bare.height);
  });
});
