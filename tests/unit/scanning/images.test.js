import sharp from 'sharp';
import { decode, decodeAll } from '../../../services/codeScanner/codeScanner';
import { saveMedia } from '../../../services/files/media';
import { CODE_FORMATS } from '../../../utils/codes/formats';
import { boundsOf, trustedCodes } from '../../../utils/scanning/foundCodes';
import { codePng, deskWith, printedPhotoWith } from '../../support/codePictures';

const VALUES = {
  qr: 'Чай 茶 🍵',
  ean13: '4006381333931',
  ean8: '96385074',
  upca: '036000291452',
  upce: '01234565',
  code128: 'Box-2048',
  code39: 'A+B/42',
  code93: 'PART-93',
  itf: '15400141288763',
  codabar: 'B2468D',
  datamatrix: 'LOT 2048',
  pdf417: 'Pass 2048, gate B',
  aztec: 'Seat 14C',
};

const saved = async (picture) => saveMedia(await (picture.png?.().toBuffer() ?? picture), 'png');
const textsIn = async (picture, options) =>
  (await decodeAll(await saved(picture), undefined, options)).map(({ text }) => text);

test.each(Object.keys(CODE_FORMATS))('reads %s', async (format) => {
  const text = VALUES[format];
  expect(await decode(await saved(codePng(format, text)))).toMatchObject({ format, text });
});

test.each([
  ['qr', '000000'],
  ['qr', 'FFFFFF'],
  ['code128', '000000'],
  ['code128', 'FFFFFF'],
])('reads a transparent %s drawn in %s', async (format, barcolor) => {
  const png = await codePng(format, VALUES[format], { barcolor, backgroundcolor: undefined });
  expect((await sharp(png).stats()).isOpaque).toBe(false);
  expect(await textsIn(png)).toEqual([VALUES[format]]);
});

test.each([35, 90, 125, 180])('reads a low barcode turned by %d°', async (degrees) => {
  const png = await codePng('code128', VALUES.code128, { height: 8 });
  const turned = sharp(png).rotate(degrees, { background: 'white' });
  expect(await textsIn(turned)).toEqual([VALUES.code128]);
});

test('several codes come in reading order, boxed where they lie, and each only once', async () => {
  const at = async (format, text, left, top) => ({
    input: await codePng(format, text, { scale: 5 }),
    left,
    top,
  });
  const desk = await deskWith(1800, 1400, [
    await at('qr', 'right', 1200, 60),
    await at('qr', 'left', 100, 120),
    await at('ean13', VALUES.ean13, 200, 800),
    await at('qr', 'right', 1200, 900),
  ]);
  const codes = await decodeAll(await saved(desk));
  expect(codes.map(({ text }) => text).sort()).toEqual([VALUES.ean13, 'left', 'right']);
  expect(codes[0].text).toBe('left');
  const { left, top, right, bottom } = boundsOf(codes[0].corners);
  [left - 160, top - 180, right - 370, bottom - 390].forEach((offBy) =>
    expect(Math.abs(offBy)).toBeLessThan(8),
  );
});

test('a thorough search of a large photo also finds a tiny code', async () => {
  const desk = await deskWith(3600, 1200, [
    { input: await codePng('qr', 'large', { scale: 10 }), left: 100, top: 100 },
    { input: await codePng('qr', 'tiny', { scale: 1 }), left: 3000, top: 1000 },
  ]);
  expect(await textsIn(desk)).toEqual(['large']);
  expect(await textsIn(desk, { isThorough: true })).toEqual(['large', 'tiny']);
});

const pageWith = async (codes) => saveMedia(await printedPhotoWith(codes), 'jpg');

test('a small barcode on a large page of print is found, and placed, by the first search', async () => {
  const [code] = await decodeAll(await pageWith([['ean13', VALUES.ean13, 2100, 3300]]));
  expect(code.text).toBe(VALUES.ean13);
  expect(Math.abs(boundsOf(code.corners).left - 2130)).toBeLessThan(20);
});

test('more small codes than there are spots are all found', async () => {
  const labels = [...'ABCDE'].map((name, at) => [
    'code128',
    `Label ${name}`,
    300 + 500 * at,
    700 * at,
  ]);
  const codes = await decodeAll(await pageWith(labels));
  expect(codes.map(({ text }) => text)).toEqual(labels.map(([, text]) => text));
});

test('a picture with no code gives none, however small', async () => {
  expect(await decode(await saved(await deskWith(300, 200, [])))).toBeNull();
  expect(await decode(await saved(await deskWith(1, 1, [])))).toBeNull();
});

test('a file that is no picture is refused by name', () =>
  expect(textsIn(Buffer.from('not a picture'))).rejects.toThrow("This image can't be opened"));

test('a search can be cancelled', async () => {
  const controller = new AbortController();
  const task = { signal: controller.signal, onProgress: (share) => share && controller.abort() };
  await expect(decodeAll(await saved(await deskWith(300, 200, [])), task)).rejects.toMatchObject({
    code: 'cancelled',
  });
});

test('a barcode needs several agreeing lines, and a clear lead over a rival in its place', () => {
  const corners = [
    [0, 0],
    [10, 10],
  ];
  const trusted = (...supports) =>
    trustedCodes(supports.map((support) => ({ support, corners }))).map(({ support }) => support);
  expect([trusted(2), trusted(4), trusted(40, 5), trusted(8, 5)]).toEqual([[], [4], [40], []]);
});
