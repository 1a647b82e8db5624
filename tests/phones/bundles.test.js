// What `npm run build:phones` wrote.
import { createHash } from 'node:crypto';
import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { FONT_FILES } from '../../services/fonts/fontFiles';

const BROWSER_PACKAGES = [
  'barcode-detector',
  'canvaskit-wasm',
  'idb-keyval',
  'onnxruntime-web',
  'react-dom',
  'react-native-web',
];

const built = (path) => JSON.parse(readFileSync(join('dist-phones', path)));

const filesIn = (folder, pattern) =>
  readdirSync(folder, { recursive: true })
    .filter((name) => pattern.test(name))
    .map((name) => join(folder, name));

// A bundled asset is named by its content's hash.
const bundledPathOf = (file) =>
  `assets/${createHash('md5').update(readFileSync(file)).digest('hex')}`;

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  const { bundle, assets } = built('metadata.json').fileMetadata[platform];
  const { sources } = built(`${bundle}.map`);

  test.each([
    ['model', filesIn('generated', /\.onnx$/)],
    ['pack', filesIn('generated', /\.bin$/)],
    ['template thumbnail', filesIn('assets/templates', /\.webp$/)],
    ['font', Object.values(FONT_FILES).flatMap(Object.values)],
  ])('holds every %s', (_kind, files) => {
    const paths = assets.map(({ path }) => path);
    expect(files).not.toEqual([]);
    expect(files.filter((file) => !paths.includes(bundledPathOf(file)))).toEqual([]);
  });

  test('holds the decoder and pdf.js as JavaScript', () => {
    expect(sources).toContain('/generated/zxingReader.js');
    expect(sources).toContain('/generated/pdf/pdfJs.js');
  });

  test('holds no code for browsers, Node or tests', () => {
    const isForeign = (source) =>
      /\.(web|node)\.\w+$|^\/(scripts|tests)\//.test(source) ||
      BROWSER_PACKAGES.some((name) => source.includes(`/node_modules/${name}/`));
    expect(sources.filter(isForeign)).toEqual([]);
  });
});
