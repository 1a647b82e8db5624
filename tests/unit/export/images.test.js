import sharp from 'sharp';
import { renderExport } from '../../../services/export/renderExport';
import { codeScene } from '../../../utils/codes/codeScene';
import { codeSubject } from '../../../utils/codes/codeSubject';
import { onPixelGrid } from '../../../utils/export/pixelGrid';
import { compose, rotation, scaleOf, translation } from '../../../utils/scene/matrix';
import {
  backgroundNode,
  findCodes,
  fitScene,
  groupNode,
  imageNode,
} from '../../../utils/scene/nodes';
import { expectSamePicture, pixelAt, pixelsOnWhite } from '../../support/pictures';
import { mixedScene, stillSubject } from '../../support/sampleScenes';

const QR = { format: 'qr', payload: 'https://example.com' };
const EAN = { format: 'ean13', payload: '400638133393', style: { showText: false } };

const png = (subject, options) => renderExport(subject, { format: 'png', ...options });

const greysOf = async (bytes) => new Set(await sharp(bytes).greyscale().raw().toBuffer());

async function rgbaOf(bytes) {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { ...info, data };
}

/** A 1000-unit design with a code (33 modules) `side` units wide. */
async function designWith(side, matrix) {
  const code = fitScene(await codeScene(QR), { x: 100.3, y: 200.7, width: side, height: side });
  const nodes = [backgroundNode(1000, 1000, '#FFFFFF'), groupNode([code], { matrix })];
  return { width: 1000, height: 1000, nodes };
}

const modulePixels = (scene) => scaleOf(findCodes(scene)[0].matrix);

describe('modules land on whole pixels', () => {
  const codes = [QR, EAN, { format: 'pdf417', payload: 'Gate B', style: { showText: false } }];
  const cases = codes.flatMap((code) => [301, 1000, 1024].map((size) => ({ ...code, size })));

  test.each(cases)('$format at $size px has no grey pixel', async ({ size, ...code }) => {
    const greys = await greysOf(await png(codeSubject('code', code), { size }));
    expect(greys).toEqual(new Set([0, 255]));
  });

  test('the margin takes what is left over, in the background colour', async () => {
    const subject = codeSubject('code', { ...QR, style: { bg: '#FFEE00' } });
    const pixels = await rgbaOf(await png(subject, { size: 290 }));
    expect(pixelAt(pixels, 0, 0)).toEqual([255, 238, 0, 255]);
    expect(pixelAt(pixels, 289, 289)).toEqual([255, 238, 0, 255]);
  });

  test.each([undefined, compose(translation(1000, 0), rotation(90))])(
    'a code in a design is nudged onto the grid (%#)',
    async (matrix) => {
      const design = await designWith(400, matrix);
      expect(modulePixels(onPixelGrid(design, 1000))).toBeCloseTo(12, 6);
      const greys = await greysOf(await png(stillSubject(design), { size: 1000 }));
      expect(greys).toEqual(new Set([0, 255]));
    },
  );

  test('a design is left alone if its code is tilted, or would visibly change size', async () => {
    expect(modulePixels(onPixelGrid(await designWith(400, rotation(5)), 1000))).toBeCloseTo(
      400 / 33,
    );
    expect(modulePixels(onPixelGrid(await designWith(148), 1000))).toBeCloseTo(148 / 33);
  });
});

describe('backgrounds', () => {
  const yellow = codeSubject('code', { ...QR, style: { bg: '#FFEE00' } });
  const clear = codeSubject('code', { ...QR, style: { transparentBg: true } });
  const cornerOf = async (subject, options) =>
    pixelAt(await rgbaOf(await renderExport(subject, { size: 256, ...options })), 1, 1);

  test.each(['png', 'svg'])('%s drops, keeps or gains one', async (format) => {
    expect((await cornerOf(yellow, { format, transparent: true }))[3]).toBe(0);
    expect(await cornerOf(yellow, { format, transparent: false })).toEqual([255, 238, 0, 255]);
    expect((await cornerOf(clear, { format }))[3]).toBe(0);
    expect(await cornerOf(clear, { format, transparent: false })).toEqual([255, 255, 255, 255]);
  });

  test('JPEG flattens onto white', async () => {
    expect(await cornerOf(clear, { format: 'jpeg', transparent: true })).toEqual([
      255, 255, 255, 255,
    ]);
  });

  test('a code inside a transparent design keeps its own tile', async () => {
    const bytes = await png(stillSubject(await designWith(400)), { size: 1000, transparent: true });
    const pixels = await rgbaOf(bytes);
    expect(pixelAt(pixels, 50, 50)[3]).toBe(0);
    expect(pixelAt(pixels, 115, 215)).toEqual([255, 255, 255, 255]);
  });
});

test('a lower JPEG quality makes a smaller file', async () => {
  const subject = stillSubject(await mixedScene());
  const sizeAt = async (jpegQuality) =>
    (await renderExport(subject, { format: 'jpeg', jpegQuality })).length;
  expect(await sizeAt(30)).toBeLessThan((await sizeAt(95)) / 2);
});

test('a picture that shrinks a long way is smoothed, not ragged', async () => {
  const stripes = Buffer.from(Array.from({ length: 1000 * 8 }, (_, at) => (at % 2) * 255));
  const file = await sharp(stripes, { raw: { width: 1000, height: 8, channels: 1 } })
    .png()
    .toBuffer();
  const box = { width: 256, height: 16 };
  const nodes = [imageNode(`data:image/png;base64,${file.toString('base64')}`, box)];
  const greys = [...(await greysOf(await png(stillSubject({ ...box, nodes }), { size: 256 })))];
  expect(Math.max(...greys) - Math.min(...greys)).toBeLessThan(16);
});

test('the SVG and the PNG of a scene agree', async () => {
  const subject = stillSubject(await mixedScene());
  const draw = async (format) => pixelsOnWhite(await renderExport(subject, { format, size: 800 }));
  expectSamePicture(await draw('svg'), await draw('png'));
});

describe('what cannot be exported', () => {
  const subject = codeSubject('code', QR);

  test.each([255, 4097, 300.5, NaN])('size %d names the limits', async (size) => {
    await expect(png(subject, { size })).rejects.toThrow('from 256 to 4096 px');
  });

  test('a GIF of a still says why', async () => {
    await expect(renderExport(subject, { format: 'gif' })).rejects.toThrow('animated designs only');
  });

  test.each(['png', 'svg', 'pdf'])('%s reports a picture that is gone', async (format) => {
    const scene = {
      width: 9,
      height: 9,
      nodes: [imageNode('media/gone.png', { width: 9, height: 9 })],
    };
    await expect(renderExport(stillSubject(scene), { format })).rejects.toMatchObject({
      code: 'missing-picture',
    });
  });
});
