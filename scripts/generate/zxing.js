// Hermes has no WebAssembly, so the image decoder is translated into plain JavaScript.
const { execFileSync } = require('node:child_process');
const { copyFileSync, existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { ZXING_WASM_SHA256 } = require('zxing-wasm/reader');

const READER = 'zxing-wasm/reader/zxing_reader.wasm';
const FLAGS = [
  '-O2',
  '--emscripten',
  '--enable-bulk-memory',
  '--enable-sign-ext',
  '--enable-nontrapping-float-to-int',
  '--enable-mutable-globals',
];

function translateReader(target) {
  const heading = `// wasm2js ${FLAGS.join(' ')} of zxing_reader.wasm ${ZXING_WASM_SHA256}\n`;
  if (existsSync(target) && readFileSync(target, 'utf8').startsWith(heading)) return;
  const draft = `${target}.part`;
  const wasm2js = require.resolve('binaryen/bin/wasm2js');
  execFileSync(process.execPath, [wasm2js, require.resolve(READER), ...FLAGS, '-o', draft]);
  writeFileSync(
    draft,
    `${heading}${readFileSync(draft, 'utf8')}\nexports.instantiate = instantiate;\n`,
  );
  renameSync(draft, target);
}

// In browsers expo-camera reads frames with barcode-detector, which has its own copy of zxing.
const cameraReader = () =>
  require.resolve(READER, { paths: [require.resolve('barcode-detector')] });

module.exports = ({ bundled, served }) => {
  translateReader(join(bundled, 'zxingReader.js'));
  copyFileSync(cameraReader(), join(served, 'zxing_reader.wasm'));
};
