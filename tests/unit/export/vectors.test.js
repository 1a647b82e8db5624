import fc from 'fast-check';
import { PDFDocument, PDFName, PDFRawStream } from 'pdf-lib';
import sharp from 'sharp';
import { POINTS_PER_MM } from '../../../constants/export';
import { renderExport } from '../../../services/export/renderExport';
import { codeSubject } from '../../../utils/codes/codeSubject';
import { largestPrintMm, pageLayout } from '../../../utils/export/pageLayout';
import { pathOperators, pdfNumbers } from '../../../utils/export/pdfOperators';
import { scaling } from '../../../utils/scene/matrix';
import { groupNode, imageNode, pathNode } from '../../../utils/scene/nodes';
import { toSvg } from '../../../utils/scene/toSvg';
import { storedPicture } from '../../support/sampleCodes';
import { mixedScene, samplePicture, stillSubject } from '../../support/sampleScenes';

const QR = { format: 'qr', payload: 'https://example.com' };

const svgOf = async (subject, size) =>
  Buffer.from(await renderExport(subject, { format: 'svg', size })).toString();

async function imageCountOf(subject) {
  const { context } = await PDFDocument.load(await renderExport(subject, { format: 'pdf' }));
  const isImage = ([, object]) =>
    object instanceof PDFRawStream &&
    object.dict.get(PDFName.of('Subtype')) === PDFName.of('Image');
  return context.enumerateIndirectObjects().filter(isImage).length;
}

describe('SVG', () => {
  test('holds only paths, gradients and images, and no eight-digit colour', async () => {
    const svg = await svgOf(stillSubject(await mixedScene()));
    const elements = new Set([...svg.matchAll(/<(\w+)/g)].map(([, name]) => name));
    expect([...elements].sort().join(' ')).toBe(
      'defs g image linearGradient path radialGradient stop svg',
    );
    expect(svg).not.toMatch(/clip|mask|style=|#[0-9A-F]{8}/i);
  });

  test('embeds a stored logo, and names no file', async () => {
    const svg = await svgOf(
      codeSubject('code', { ...QR, style: { logoUri: await storedPicture() } }),
    );
    expect(svg).toContain('xlink:href="data:image/png;base64,');
    expect(svg).not.toContain('media/');
  });

  test('shows no seam between modules at a size that splits pixels', async () => {
    // The top bar of the top-left eye runs from module 4 to 11, at 300 / 33 px a module.
    const bar = { left: 38, top: 38, width: 60, height: 6 };
    const svg = Buffer.from(await svgOf(codeSubject('code', QR), 300));
    expect(new Set(await sharp(svg).extract(bar).greyscale().raw().toBuffer())).toEqual(
      new Set([0]),
    );
  });

  test('no value can leave its attribute', () => {
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'"<>&\'a /') }), (text) => {
        const nodes = [
          pathNode(text, { fill: '#000000' }),
          imageNode(text, { width: 1, height: 1 }),
        ];
        const svg = toSvg({ width: 1, height: 1, nodes });
        expect(svg.match(/</g)).toHaveLength(4);
        expect(svg).toMatch(/^(<\/?\w+( [\w:]+="[^"<>]*")*\/?>)+\n$/);
      }),
    );
  });
});

describe('PDF', () => {
  test('a gradient code has no image, and a picture used twice is stored once', async () => {
    const gradient = { from: '#6D28D9', to: '#BE185D', angle: 45 };
    expect(await imageCountOf(codeSubject('code', { ...QR, style: { gradient } }))).toBe(0);
    const picture = imageNode(await samplePicture('png'), { width: 5, height: 5 });
    expect(
      await imageCountOf(stillSubject({ width: 9, height: 9, nodes: [picture, picture] })),
    ).toBe(1);
  });

  test('curves, shorthands and relative moves become plain operators', () => {
    expect(pathOperators('m1 1h2v3q3 0 3 3z')).toBe('1 1 m\n3 1 l\n3 4 l\n5 4 6 5 6 7 c\nh\n');
  });

  test('numbers never have an exponent', () => {
    fc.assert(
      fc.property(fc.double({ min: -1e9, max: 1e9, noNaN: true }), (number) => {
        expect(pdfNumbers([number])).toMatch(/^-?\d+(\.\d+)?$/);
      }),
    );
  });

  test('a layer scaled to nothing is left out', async () => {
    const layer = groupNode([pathNode('M0 0h5v5z', { fill: '#000000' })], {
      matrix: scaling(0),
      opacity: 0.5,
    });
    const bytes = await renderExport(stillSubject({ width: 9, height: 9, nodes: [layer] }), {
      format: 'pdf',
    });
    expect(Buffer.from(bytes).toString('latin1')).not.toMatch(/NaN|Infinity|Transparency/);
  });

  test.each([
    ['a4', [595.3, 841.9]],
    ['letter', [612, 792]],
  ])('on %s a 50 mm print is 50 mm, and centred', (page, sides) => {
    const { width, height, box } = pageLayout({ width: 2, height: 1 }, { page, printMm: 50 });
    expect([width, height].map((side) => Number(side.toFixed(1)))).toEqual(sides);
    expect(box.width / POINTS_PER_MM).toBeCloseTo(50);
    expect(box.height / POINTS_PER_MM).toBeCloseTo(25);
    expect([2 * box.x + box.width, 2 * box.y + box.height]).toEqual([
      expect.closeTo(width),
      expect.closeTo(height),
    ]);
  });

  test('any shape at its largest stays on the page, which turns if it must', () => {
    const side = fc.integer({ min: 1, max: 5000 });
    fc.assert(
      fc.property(side, side, fc.constantFrom('a4', 'letter'), (width, height, page) => {
        const printMm = largestPrintMm({ width, height }, page);
        const { box } = pageLayout({ width, height }, { page, printMm });
        expect(Math.min(box.x, box.y) / POINTS_PER_MM).toBeCloseTo(5);
      }),
    );
  });
});
