import { execFileSync, spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { renderExport } from '../../services/export/renderExport';
import { codeSubject } from '../../utils/codes/codeSubject';
import { EYE_SHAPES } from '../../utils/codes/eyeShapes';
import { BARCODE_FORMATS, CODE_FORMATS } from '../../utils/codes/formats';
import { MODULE_SHAPES } from '../../utils/codes/moduleShapes';
import { barcodeCases, storedPicture } from '../support/sampleCodes';

const LINK = 'https://example.com/menu/spring?table=12&seat=4';

/** What zbar reads in a code's SVG, as librsvg draws it and turned by `degrees`. */
async function zbarReads(code, degrees = 0) {
  const svg = await renderExport(codeSubject('code', code), { format: 'svg', size: 640 });
  const png = execFileSync('rsvg-convert', ['-b', 'white'], { input: svg });
  const input = await sharp(png).rotate(degrees, { background: 'white' }).png().toBuffer();
  const options = ['--nodbus', '-q', '--raw', '-Supca.enable', '-Supce.enable', 'png:-'];
  return spawnSync('zbarimg', options, { input, encoding: 'utf8' }).stdout.replace(/\n$/, '');
}

const qr = (style, payload = LINK) => ({ format: 'qr', payload, style });

const safeEyes = Object.keys(EYE_SHAPES).filter((shape) => !EYE_SHAPES[shape].isRisky);
const styles = [
  ...Object.keys(MODULE_SHAPES).map((moduleShape) => ({ moduleShape })),
  ...safeEyes.map((eyeShape) => ({ eyeShape, moduleShape: 'rounded' })),
];

test.each(styles)('zbar reads a QR code with %j, upright and tilted', async (style) => {
  for (const degrees of [0, 12, 30]) expect(await zbarReads(qr(style), degrees)).toBe(LINK);
});

test('zbar reads a gradient with a logo', async () => {
  const gradient = { from: '#6D28D9', to: '#BE185D', angle: 45 };
  expect(await zbarReads(qr({ gradient, logoUri: await storedPicture() }))).toBe(LINK);
});

test.each(['Чай 茶 🍵', 'café', 'Grüße', '茶', 'こんにちは'])(
  'zbar reads %s unchanged',
  async (text) => {
    expect(await zbarReads(qr({}, text))).toBe(text);
  },
);

// zbar has no reader for the two-dimensional barcodes.
const linear = barcodeCases(BARCODE_FORMATS.filter((format) => CODE_FORMATS[format].isLinear));

test.each(linear)('zbar reads $format $typed', async ({ format, typed, read }) => {
  expect(await zbarReads({ format, payload: typed })).toBe(read);
});
