// Wraps unpdf's build of pdf.js in a function whose parameters hide the platform's globals, so that
// it takes one path on phones, in browsers and in Node. services/pdf/reading/pdfJs.js calls it.
const { existsSync, mkdirSync, readFileSync, readdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

const SUPPLIED = ['DOMMatrix', 'Path2D', 'ImageDecoder', 'TextDecoder', 'structuredClone'];

const ABSENT = [
  'window',
  'self',
  'document',
  'process',
  'fetch',
  'XMLHttpRequest',
  'Worker',
  'WebAssembly',
  'OffscreenCanvas',
  'VideoFrame',
  'DecompressionStream',
  'Float16Array',
];

// PAGE_PICTURE.maxSide in constants/pdf.js: no picture of a page is larger.
const MAX_MASK_SIDE = 4096;

// Each is [text in pdf.js, its replacement]. An upgrade that loses one stops the install.
const EDITS = [
  // Hermes and Node 20 lack it.
  ['.transferToFixedLength(', '.slice(0,'],
  // Lets grey JPEGs, which most scans are, reach the native decoder as colour ones do.
  ['e=!0}if(e){if(t){let e=await this.#n(n,r)', 'e=!0}if(e){{let e=await this.#n(n,r)'],
  // A composite font that is not embedded numbers its glyphs as the original font does, so a
  // standard font in its place would draw the wrong ones. It goes to SpareGlyphs, by character.
  ['else if(!u){let e=getStandardFontName(', 'else if(!u&&!i){let e=getStandardFontName('],
  // An image is enlarged to its mask's size, and PowerPoint writes masks of 150 megapixels.
  ...['width', 'height'].map((side) => [
    `this.smask?.${side}||0,this.mask?.${side}||0)`,
    `Math.min(${MAX_MASK_SIDE},this.smask?.${side}||this.mask?.${side}||0))`,
  ]),
];

// pdfjs-dist's Liberation Sans is under the GPL. Arimo has its widths, and is under the OFL.
const ARIMO_STYLES = {
  Regular: '400Regular',
  Italic: '400Regular_Italic',
  Bold: '700Bold',
  BoldItalic: '700Bold_Italic',
};

const ENTRY = `
  import jbig2 from './pdfjs-jbig2_nowasm_fallback.mjs';
  import openjpeg from './pdfjs-openjpeg_nowasm_fallback.mjs';
  export { getDocument } from './pdfjs.mjs';
  globalThis[Symbol.for('unpdf.loadImageDecoder')] = (file) => (/jbig2/.test(file) ? jbig2 : openjpeg);
`;

const OPENING = `module.exports = function ({ ${SUPPLIED} }) {
  var ${ABSENT};
  var navigator = { platform: '', userAgent: '' }, Iterator = { prototype: {} }, globalThis = { navigator };`;

const edited = (source) =>
  EDITS.reduce((text, [from, to]) => {
    if (!text.includes(from)) throw new Error(`pdf.js no longer holds "${from}"`);
    return text.replaceAll(from, to);
  }, source);

async function bundle(library) {
  const load = () => ({ contents: edited(readFileSync(library, 'utf8')) });
  const { outputFiles } = await require('esbuild').build({
    stdin: { contents: ENTRY, resolveDir: dirname(library) },
    bundle: true,
    write: false,
    minifyWhitespace: true,
    format: 'iife',
    globalName: 'pdfjs',
    define: { 'import.meta.url': '""' },
    plugins: [{ name: 'edit', setup: (build) => build.onLoad({ filter: /pdfjs\.mjs$/ }, load) }],
  });
  return `${OPENING}\n${outputFiles[0].text}return pdfjs;\n};\n`;
}

/** `[name, path]` of the character maps and standard fonts, named as pdf.js asks for them. */
function dataFiles() {
  const root = dirname(require.resolve('pdfjs-dist/package.json'));
  const inFolder = (folder, extension) =>
    readdirSync(join(root, folder))
      .filter((name) => name.endsWith(extension))
      .map((name) => [name, join(root, folder, name)]);
  const sans = Object.entries(ARIMO_STYLES).map(([style, face]) => [
    `LiberationSans-${style}.ttf`,
    require.resolve(`@expo-google-fonts/arimo/${face}/Arimo_${face}.ttf`),
  ]);
  return [...inFolder('cmaps', '.bcmap'), ...inFolder('standard_fonts', '.pfb'), ...sans];
}

/** The data files as one, with each one's `[start, end]`. */
function dataPack() {
  const index = {};
  const parts = [];
  let size = 0;
  for (const [name, path] of dataFiles()) {
    parts.push(readFileSync(path));
    index[name] = [size, (size += parts.at(-1).length)];
  }
  return { index, bytes: Buffer.concat(parts) };
}

module.exports = async ({ bundled }) => {
  const library = require.resolve('unpdf/pdfjs');
  const { index, bytes } = dataPack();
  const hash = require('node:crypto').createHash('sha256').update(bytes);
  [__filename, library].forEach((input) => hash.update(readFileSync(input)));
  const header = `// Generated from inputs ${hash.digest('hex')}\n`;
  const folder = join(bundled, 'pdf');
  const code = join(folder, 'pdfJs.js');
  if (existsSync(code) && readFileSync(code, 'utf8').startsWith(header)) return;

  mkdirSync(folder, { recursive: true });
  writeFileSync(join(folder, 'data.bin'), bytes);
  writeFileSync(join(folder, 'dataIndex.json'), JSON.stringify(index));
  writeFileSync(code, header + (await bundle(library)));
};
