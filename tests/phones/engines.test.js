// The engines as Metro bundles them for a phone. They run in Hermes if HERMES names its program,
// and otherwise in Node with WebAssembly and all else that Hermes lacks taken away.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { encrypt } from '../../services/cipher/cipher';
import { codePng } from '../support/codePictures';
import { cornerError, pagePhoto } from '../support/pagePhotos';
import {
  popplerPicture,
  popplerText,
  qpdfCheck,
  qpdfEncrypted,
  zbarText,
} from '../support/pdfPrograms';
import { expectSamePicture, pixelsOnWhite } from '../support/pictures';
import { SELLER, issuedInvoice } from '../support/sampleInvoices';
import { halfScannedPdf, labelledPdf } from '../support/samplePdfs';

const COLD_BUNDLE_MS = 900_000;
const TEXT = 'Чай 茶 🍵';
const LINK = 'https://example.com/menu';
const NOTICE = 'The ferry leaves at seven';

const folder = mkdtempSync(join(tmpdir(), 'phone-engines-'));
const at = (name) => join(folder, name);

function file(name, bytes) {
  writeFileSync(at(name), bytes);
  return at(name);
}

const textLayer = (text, y) => ({
  type: 'text',
  x: 0,
  y,
  w: 600,
  h: 60,
  props: { text, size: 40 },
});

const CANVAS = {
  width: 600,
  height: 800,
  layers: [
    { type: 'qr', x: 100, y: 300, w: 400, h: 400, props: { payload: LINK } },
    { type: 'sticker', x: 0, y: 0, w: 80, h: 80, props: { stickerId: 'emoji-pizza' } },
    ...['Łódź office', 'مرحبا שלום', 'नमस्ते 茶'].map((text, row) => textLayer(text, 80 + row * 70)),
  ],
};

let photo;
let results;

async function jobsByName() {
  const notice = `<text x="80" y="300" font-family="sans-serif" font-size="52">${NOTICE}</text>`;
  const size = { width: 900, height: 1200 };
  photo = await pagePhoto({ seed: 1, background: 'wood', content: notice, ...size });
  const report = file('report.pdf', await labelledPdf('Report', 3));
  const scanned = file('scanned.pdf', await halfScannedPdf([NOTICE]));
  const invoice = issuedInvoice({ buyer: { name: 'Łódź Чай', address: '' }, currency: 'INR' });
  return {
    parse: { do: 'parse', text: 'https://bank.example@bücher.example/x' },
    decrypt: { do: 'decrypt', payload: await encrypt(TEXT, 'café12'), passphrase: 'cafe\u030112' },
    qr: { do: 'qr', text: TEXT, style: { moduleShape: 'rounded' }, out: at('qr.pdf') },
    barcode: { do: 'barcode', format: 'ean13', value: '400638133393', out: at('ean.svg') },
    scanQr: { do: 'scan', image: file('qr.png', await codePng('qr', TEXT)) },
    scanAztec: { do: 'scan', image: file('aztec.png', await codePng('aztec', 'Seat 14')) },
    design: { do: 'design', canvas: CANVAS, size: 800, out: at('design.svg') },
    gif: { do: 'design', canvas: { ...CANVAS, frames: 3 }, size: 400, out: at('design.gif') },
    invoice: { do: 'invoice', invoice, seller: SELLER, out: at('invoice.pdf') },
    text: { do: 'text', pdf: at('invoice.pdf') },
    locked: { do: 'text', pdf: file('locked.pdf', qpdfEncrypted(report, '')) },
    protected: { do: 'text', pdf: file('protected.pdf', qpdfEncrypted(report, 'secret')) },
    render: { do: 'render', pdf: scanned, page: 2, width: 900, out: at('scan.png') },
    merge: { do: 'merge', pdfs: [scanned, report], out: at('merged.pdf') },
    document: { do: 'document', image: file('photo.jpg', photo.bytes), out: at('photo.pdf') },
  };
}

function runJobs(script, jobs) {
  const input = JSON.stringify(Object.values(jobs));
  const output = execFileSync('npm', ['run', '-s', script], { input, stdio: 'pipe' });
  return Object.fromEntries(JSON.parse(output).map((result, n) => [Object.keys(jobs)[n], result]));
}

beforeAll(async () => {
  results = runJobs('engine:phone', await jobsByName());
}, COLD_BUNDLE_MS);

afterAll(() => rmSync(folder, { recursive: true }));

test("a link's real host is found", () => {
  expect(results.parse).toMatchObject({ type: 'url', host: 'bücher.example' });
});

test('a passphrase opens a code however its accents are composed', () => {
  expect(results.decrypt).toBe(TEXT);
});

test('codes are drawn, and zbar reads them', async () => {
  expect(results).toMatchObject({ qr: true, barcode: '4006381333931' });
  expect(zbarText(popplerPicture(at('qr.pdf'), 1))).toBe(TEXT);
  expect(zbarText(await sharp(at('ean.svg')).png().toBuffer())).toBe('4006381333931');
});

test('the decoder reads pictures', () => {
  expect(results.scanQr).toEqual([{ format: 'qr', text: TEXT }]);
  expect(results.scanAztec).toEqual([{ format: 'aztec', text: 'Seat 14' }]);
});

test('a design with a sticker and text in five scripts is the same as from Node', async () => {
  expect(results.design).toEqual({ scans: true, problems: [] });
  runJobs('engine', [{ do: 'design', canvas: CANVAS, size: 800, out: at('node.svg') }]);
  const pixelsOf = (name) => pixelsOnWhite(readFileSync(at(name)));
  expectSamePicture(await pixelsOf('design.svg'), await pixelsOf('node.svg'));
});

test('a GIF scans', async () => {
  expect(results.gif).toEqual({ scans: true, problems: [] });
  expect(zbarText(await sharp(at('design.gif')).png().toBuffer())).toBe(LINK);
});

test('an invoice is written with its fonts, and pdf.js reads it back', () => {
  expect(results.invoice).toBe(true);
  qpdfCheck(at('invoice.pdf'));
  for (const [page] of [popplerText(at('invoice.pdf')), results.text]) {
    expect(page).toContain('Łódź Чай');
    expect(page).toContain('₹28.05');
  }
});

test('pdf.js decrypts a locked file and refuses one that needs a password', () => {
  expect(results.locked).toEqual(['Report page 1', 'Report page 2', 'Report page 3']);
  expect(results.protected).toEqual({ error: 'protected' });
});

test('pdf.js draws a scanned page as poppler does', async () => {
  expect(results.render).toBe(true);
  expectSamePicture(
    await pixelsOnWhite(readFileSync(at('scan.png')), 300),
    await pixelsOnWhite(popplerPicture(at('scanned.pdf'), 2), 300),
  );
});

test('PDFs are merged', () => {
  expect(results.merge).toBe(true);
  expect(popplerText(at('merged.pdf'))).toEqual(['Typed page 1', '', ...results.locked]);
});

test('a photo of a page becomes a searchable PDF', () => {
  expect(cornerError(results.document, photo)).toBeLessThan(0.03);
  expect(popplerText(at('photo.pdf'))).toEqual([NOTICE]);
});
