import { toByteArray } from 'base64-js';
import { loadFace } from '../../../services/fonts/fonts';
import { decodeImage, readPixels, withImage } from '../../../services/pixels/pixels';
import { loadSkia } from '../../../services/pixels/skia';

// The builds that a phone gets, in place of Node's.
jest.doMock('fontkit', () => require('../../../node_modules/fontkit/dist/browser/index.js'));
jest.doMock('../../../services/fonts/systemText', () =>
  jest.requireActual('../../../services/fonts/systemText.js'),
);
const { textScene } = require('../../../services/fonts/textScene');

const { TextDecoder: FullDecoder } = globalThis;

beforeAll(async () => {
  // CanvasKit, which stands in for the phone's Skia, needs more decoders as it starts.
  await loadSkia();
  globalThis.TextDecoder = class extends FullDecoder {
    constructor(label = 'utf-8', options) {
      if (label !== 'utf-8') throw new RangeError(`Unknown encoding: ${label}`);
      super(label, options);
    }
  };
});

afterAll(() => {
  globalThis.TextDecoder = FullDecoder;
});

test('text is shaped on a runtime that decodes only UTF-8', async () => {
  const { width, nodes } = await textScene({ text: 'Чай مرحبا', font: 'lora', size: 100 });
  expect(nodes.map(({ kind }) => kind)).toEqual(['path']);
  expect(width).toBeGreaterThan(300);
});

test('what no bundled font has is painted by a Skia paragraph, in the colour asked for', async () => {
  // CanvasKit has no system fonts, so Inter stands in for them, and a letter for the ideograph.
  const { Skia } = await loadSkia();
  const fonts = Skia.TypefaceFontProvider.Make();
  const data = Skia.Data.fromBytes((await loadFace('inter')).bytes);
  fonts.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(data), 'System');
  const make = Skia.ParagraphBuilder.Make.bind(Skia.ParagraphBuilder);
  jest.spyOn(Skia.ParagraphBuilder, 'Make').mockImplementation((paragraphStyle) => {
    const builder = make(paragraphStyle, fonts);
    return {
      pushStyle: (style) => ({
        addText: () => builder.pushStyle({ ...style, fontFamilies: ['System'] }).addText('H'),
      }),
    };
  });

  const { nodes } = await textScene({ text: '茶', size: 100, color: '#FF0000' });
  const png = toByteArray(nodes[0].source.split(',')[1]);
  const { width, height, data: rgba } = await withImage(decodeImage(png), readPixels);
  const redRows = Array.from({ length: height }, (_, y) => y).filter((y) =>
    rgba
      .subarray(y * width * 4, (y + 1) * width * 4)
      .join()
      .includes('255,0,0,255'),
  );
  // The letter stands on the line's baseline, which centres Inter's capitals in 120 units.
  const foot = nodes[0].y + ((redRows.at(-1) + 1) / height) * nodes[0].height;
  expect(Math.abs(foot - 96.4)).toBeLessThan(1.5);
});
