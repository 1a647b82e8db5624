import { SWATCHES } from '../../../constants/swatches';
import { opaquePixels } from '../../../services/pixels/opaquePixels';
import { parseHex } from '../../../utils/colors/colors';
import { colorAt, loupeScene, pointUnder, rgbText } from '../../../utils/colors/sampling';
import { storedPicture } from '../../support/sampleCodes';

test.each([
  ['#1e90ff', '#1E90FF'],
  [' 1E90FF ', '#1E90FF'],
  ['#f0a', '#FF00AA'],
  ['#1E90F', null],
  ['#1E90FF80', null],
  ['red', null],
  ['', null],
])('typed %j is the colour %j', (typed, hex) => {
  expect(parseHex(typed)).toBe(hex);
});

test('swatches are written as colour fields compare them', () => {
  expect(Object.keys(SWATCHES).map(parseHex)).toEqual(Object.keys(SWATCHES));
});

test('a picture’s colour is read exactly', async () => {
  const size = { width: 30, height: 20 };
  const uri = await storedPicture({ ...size, background: '#1E90FF' });
  const hex = colorAt(await opaquePixels({ uri, ...size }), { x: 29, y: 19 });
  expect([hex, rgbText(hex)]).toEqual(['#1E90FF', '30, 144, 255']);
});

test('a drag past the edge stays on the picture, and so does the loupe', () => {
  const pixels = { width: 2, height: 1, data: [255, 0, 0, 255, 0, 0, 255, 255] };
  expect(pointUnder({ x: 900, y: -40 }, pixels, 100)).toEqual({ x: 1, y: 0 });
  const firstRow = loupeScene(pixels, { x: 1, y: 0 }).nodes.slice(0, 9);
  expect(firstRow.map(({ fill }) => fill)).toEqual([
    ...Array(4).fill('#FF0000'),
    ...Array(5).fill('#0000FF'),
  ]);
});
