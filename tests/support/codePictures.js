const bwip = require('bwip-js');
const sharp = require('sharp');

// Pictures of codes drawn by bwip-js itself, so that they owe nothing to the app's own drawing.

const ENCODERS = {
  qr: { bcid: 'qrcode' },
  code93: { bcid: 'code93', includecheck: true },
  itf: { bcid: 'interleaved2of5' },
  codabar: { bcid: 'rationalizedCodabar' },
  aztec: { bcid: 'azteccode' },
};

/** A PNG with a quiet zone, on white unless `options` (bwip-js's) say otherwise. */
const codePng = (format, text, options) =>
  bwip.toBuffer({
    ...(ENCODERS[format] ?? { bcid: format }),
    text,
    scale: 3,
    padding: 12,
    backgroundcolor: 'FFFFFF',
    ...options,
  });

/** A sharp image of a desk with PNGs on it: `[{ input, left, top }]`. */
async function deskWith(width, height, pictures) {
  const desk = sharp({ create: { width, height, channels: 3, background: '#B9B4AC' } });
  return sharp(await desk.composite(pictures).png({ compressionLevel: 1 }).toBuffer());
}

/** A 12 MP JPEG of a page full of print, with small codes on it: `[[format, text, left, top]]`. */
async function printedPhotoWith(codes) {
  const words = 'Lorem ipsum dolor sit amet. '.repeat(5);
  const lines = Array.from(
    { length: 60 },
    (_, line) => `<text x="150" y="${200 + 60 * line}" font-size="40">${words}</text>`,
  );
  const print = Buffer.from(`<svg width="3000" height="4000">${lines.join('')}</svg>`);
  const pictures = codes.map(async ([format, text, left, top]) => ({
    input: await codePng(format, text, { scale: 2 }),
    left,
    top,
  }));
  const page = sharp({ create: { width: 3000, height: 4000, channels: 3, background: '#EEE' } });
  return page
    .composite([{ input: print }, ...(await Promise.all(pictures))])
    .jpeg()
    .toBuffer();
}

module.exports = { codePng, deskWith, printedPhotoWith };
