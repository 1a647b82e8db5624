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

module.exports = { codePng, deskWith };
