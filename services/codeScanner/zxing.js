import { once } from '../../utils/once';
import { canonicalCode } from '../../utils/scanning/canonicalCode';

// Standard Code 39 only: its extended mode would turn the valid value "A+B" into "Ab".
const ZXING_FORMATS = {
  qr: ['QRCode', 'MicroQRCode', 'RMQRCode'],
  ean13: ['EAN13'],
  ean8: ['EAN8'],
  upca: ['UPCA'],
  upce: ['UPCE'],
  code128: ['Code128'],
  code39: ['Code39Std'],
  code93: ['Code93'],
  itf: ['ITF'],
  codabar: ['Codabar'],
  datamatrix: ['DataMatrix'],
  pdf417: ['PDF417'],
  aztec: ['AztecCode'],
};

const ALL_FORMATS = Object.keys(ZXING_FORMATS);

const loadReader = once(async () => {
  const [{ prepareZXingModule, readBarcodes }, { instantiate }] = await Promise.all([
    import('zxing-wasm/reader'),
    import('../../generated/zxingReader'),
  ]);
  // Without this override the library fetches its WebAssembly from a CDN.
  const instantiateWasm = (imports, done) => done({ exports: instantiate(imports) });
  await prepareZXingModule({ overrides: { instantiateWasm }, fireImmediately: true });
  return readBarcodes;
});

function formatOf({ format, symbology }) {
  const named = (name) =>
    ALL_FORMATS.find((id) => ZXING_FORMATS[id].some((known) => known.startsWith(name)));
  return named(format) ?? named(symbology);
}

function toCode(result) {
  const format = formatOf(result);
  // zxing expands a UPC-E to 13 digits and keeps the printed ones aside.
  const text = format === 'upce' ? JSON.parse(result.extra).UPCE : result.text;
  const { topLeft, topRight, bottomRight, bottomLeft } = result.position;
  return {
    ...canonicalCode({ format, text }),
    corners: [topLeft, topRight, bottomRight, bottomLeft].map(({ x, y }) => [x, y]),
    // How many scan lines agree. A two-dimensional code has none: it corrects its own errors.
    support: result.lineCount || Infinity,
  };
}

/** One pass over RGBA pixels. Options other than `formats` are zxing's own. */
export async function readSymbols(pixels, { formats = ALL_FORMATS, ...options } = {}) {
  const readBarcodes = await loadReader();
  const results = await readBarcodes(pixels, {
    ...options,
    formats: formats.flatMap((id) => ZXING_FORMATS[id]),
    textMode: 'Plain',
  });
  return results.map(toCode);
}
