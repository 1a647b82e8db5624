import { execFileSync, spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { LABEL_GRIDS } from '../../constants/labels';
import { decodePixels } from '../../services/codeScanner/codeScanner';
import { checkExport } from '../../services/export/checkExport';
import { renderExport } from '../../services/export/renderExport';
import { uriOf } from '../../services/files/files';
import { tempFile } from '../../services/files/media';
import { drawLabelCodes, firstPageScene, labelsToPdf } from '../../services/labels/labelSheet';
import { slotBox } from '../../utils/labels/labelGrid';
import { MATRIX_CODES, SIZES, STILL_FORMATS, subjectOf } from '../support/exportMatrix';
import { toSvg } from '../../utils/scene/toSvg';
import { expectSamePicture, pixelAt, pixelsOnWhite } from '../support/pictures';
import { mixedScene, stillSubject } from '../support/sampleScenes';

const READING_SIZE = 700;
const ZBAR_LACKS = ['datamatrix', 'pdf417', 'aztec'];

const run = (program, args, input) => execFileSync(program, args, { input, maxBuffer: 1e8 });

const poppler = (pdf, ...args) => run('pdftoppm', ['-png', '-singlefile', ...args, '-'], pdf);

const librsvg = (svg, width) => run('rsvg-convert', ['-b', 'white', '-w', String(width)], svg);

const DRAW = {
  svg: (bytes) => librsvg(bytes, READING_SIZE),
  pdf: (bytes) => poppler(bytes, '-scale-to', String(READING_SIZE)),
};

async function read(picture, format) {
  const pixels = await pixelsOnWhite(picture, READING_SIZE);
  if (ZBAR_LACKS.includes(format)) return (await decodePixels(pixels, format))[0]?.text;
  const { data, ...size } = pixels;
  const input = await sharp(data, { raw: { ...size, channels: 4 } })
    .png()
    .toBuffer();
  const options = ['--nodbus', '-q', '--raw', '-Supca.enable', '-Supce.enable', 'png:-'];
  return spawnSync('zbarimg', options, { input, encoding: 'utf8' }).stdout.replace(/\n$/, '');
}

async function expectSoundPdf(bytes) {
  const { location } = await tempFile('check.pdf', bytes);
  expect(run('qpdf', ['--check', await uriOf(location)]).toString()).toMatch('No syntax');
}

describe.each(MATRIX_CODES)('$title', (code) => {
  const cases = STILL_FORMATS.flatMap((format) => SIZES.map((size) => [format, size]));

  test.each(cases)('as %s at %i px is read by other programs, or flagged', async (format, size) => {
    const subject = await subjectOf(code);
    if (size === code.tooSmallAt && !DRAW[format]) {
      expect((await checkExport(subject, { format, size })).problems[0]).toMatch('too small');
      return;
    }
    const bytes = await renderExport(subject, { format, size });
    expect(await read(DRAW[format]?.(bytes) ?? bytes, code.format)).toBe(code.read);
  });
});

test.each([
  ['every kind of node', async () => stillSubject(await mixedScene())],
  ['a code with a logo', () => subjectOf(MATRIX_CODES[1])],
])('librsvg, poppler and Skia draw %s alike', async (_title, makeSubject) => {
  const subject = await makeSubject();
  // A whole number of pixels to a unit, so that the PNG's pixel grid moves nothing.
  const { width } = await subject.sceneAt(0);
  const size = width * Math.ceil(1600 / width);
  const [png, svg, pdf] = await Promise.all(
    ['png', 'svg', 'pdf'].map((format) => renderExport(subject, { format, size })),
  );
  await expectSoundPdf(pdf);
  const raster = await pixelsOnWhite(png);
  expectSamePicture(await pixelsOnWhite(librsvg(svg, size)), raster);
  expectSamePicture(await pixelsOnWhite(poppler(pdf, '-r', '72')), raster);
});

test('a transparent PDF paints nothing behind its code', async () => {
  const pdf = await renderExport(await subjectOf(MATRIX_CODES[0]), {
    format: 'pdf',
    transparent: true,
  });
  const png = run(
    'pdftocairo',
    ['-png', '-transp', '-singlefile', '-scale-to', '100', '-', '-'],
    pdf,
  );
  const data = await sharp(png).raw().toBuffer();
  expect(pixelAt({ width: 100, data }, 2, 2)[3]).toBe(0);
});

test('a 50 mm print measures 50 mm on the page, and what hangs over is cut off', async () => {
  const options = { format: 'pdf', page: 'a4', printMm: 50 };
  const pdf = await renderExport(stillSubject(await mixedScene()), options);
  const tenPixelsAMillimetre = poppler(pdf, '-r', '254');
  const { info } = await sharp(tenPixelsAMillimetre)
    .trim({ threshold: 2 })
    .toBuffer({ resolveWithObject: true });
  expect(Math.abs(info.width - 500)).toBeLessThanOrEqual(2);
  expect(Math.abs(info.height - 375)).toBeLessThanOrEqual(2);
});

test('each label cut from a printed sheet holds its own code', async () => {
  const items = [
    { format: 'qr', payload: 'https://example.com/menu', name: 'Menu, spring and summer' },
    { format: 'ean13', payload: '4006381333931', name: 'Чай' },
  ];
  const sheet = { paper: 'a4', grid: LABEL_GRIDS.a4[0], copies: 11, skip: 2, caption: 'name' };
  const pdf = await labelsToPdf((await drawLabelCodes(items)).entries, sheet);
  await expectSoundPdf(pdf);

  function labelAt(page, slot) {
    const { x, y, width, height } = slotBox(sheet, slot);
    const crop = Object.entries({ '-x': x, '-y': y, '-W': width, '-H': height }).flatMap(
      ([flag, mm]) => [flag, String(Math.round(mm * 10))],
    );
    return read(poppler(pdf, '-r', '254', '-f', String(page), ...crop));
  }
  expect(await labelAt(1, 1)).toBe('');
  expect(await labelAt(1, 2)).toBe(items[0].payload);
  expect(await labelAt(1, 12)).toBe(items[0].payload);
  expect(await labelAt(1, 13)).toBe(items[1].payload);
  expect(await labelAt(2, 2)).toBe(items[1].payload);
  expect(await labelAt(2, 3)).toBe('');
});

test('a printed sheet has its captions as text, where the preview shows them', async () => {
  const items = ['Café Łódź', 'Чай', 'قهوة'].map((name) => ({ format: 'qr', payload: '1', name }));
  const sheet = { paper: 'letter', grid: LABEL_GRIDS.letter[3], copies: 1, skip: 0 };
  const given = [(await drawLabelCodes(items)).entries, { ...sheet, caption: 'name' }];
  const pdf = await labelsToPdf(...given);
  expect(run('pdftotext', ['-', '-'], pdf).toString()).toMatch(/Café Łódź[^]*Чай/);

  const { nodes, ...page } = await firstPageScene(...given);
  const preview = librsvg(toSvg({ ...page, nodes: nodes.filter(({ stroke }) => !stroke) }), 1700);
  expectSamePicture(
    await pixelsOnWhite(poppler(pdf, '-r', '200'), 850),
    await pixelsOnWhite(preview, 850),
  );
});
