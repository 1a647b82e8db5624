import fc from 'fast-check';
import sharp from 'sharp';
import { readSymbols } from '../../../services/codeScanner/zxing';
import { checkDigit } from '../../../utils/codes/gtin';
import { readBlurredEan } from '../../../utils/scanning/blurred/readBlurredEan';
import { findStripes, greyOf } from '../../../utils/scanning/blurred/stripes';
import { codePng } from '../../support/codePictures';

const MODULE_PX = 3;

const anyEan = fc.stringMatching(/^[1-9]\d{11}$/).map((digits) => digits + checkDigit(digits));

/** RGBA pixels of a code out of focus by `blur` modules, mixed as light is. */
async function photo(png, { blur, degrees = 0, isShiny = false }) {
  const turned = await sharp(png).rotate(degrees, { background: 'white' }).toBuffer();
  const { data, info } = await sharp(turned)
    .blur({ sigma: blur * MODULE_PX, minAmplitude: 0.01 })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const exposed = (light) => 255 * Math.sqrt(isShiny ? 0.7 - 0.15 * light : 0.08 + 0.7 * light);
  return { ...info, data: data.map((value, at) => (at % 4 === 3 ? 255 : exposed(value / 255))) };
}

function fitted(pixels) {
  const grey = greyOf(pixels);
  return findStripes(grey, 3).flatMap((place) => readBlurredEan(grey, place)?.text ?? [])[0];
}

test('reads codes too blurred for zxing, at any angle', () =>
  fc.assert(
    fc.asyncProperty(anyEan, fc.integer({ min: 0, max: 359 }), async (text, degrees) => {
      const pixels = await photo(await codePng('ean13', text), { blur: 0.7, degrees });
      expect(await readSymbols(pixels, { formats: ['ean13'], minLineCount: 4 })).toEqual([]);
      expect(fitted(pixels)).toBe(text);
    }),
    { numRuns: 4, endOnFailure: true },
  ));

test('a blurred first guard is not taken for the start of other valid digits', async () => {
  const png = await codePng('ean13', '1331832066247');
  expect(fitted(await photo(png, { blur: 0.85, degrees: 93 }))).toBe('1331832066247');
});

test('reads faint bars that shine brighter than their ground', async () => {
  const png = await codePng('upca', '036000291452');
  expect(fitted(await photo(png, { blur: 0.5, isShiny: true }))).toBe('036000291452');
});

test('past its limit it gives nothing, never other digits', () =>
  fc.assert(
    fc.asyncProperty(anyEan, fc.integer({ min: 9, max: 22 }), async (text, tenths) => {
      const pixels = await photo(await codePng('ean13', text), { blur: tenths / 10 });
      expect([undefined, text]).toContain(fitted(pixels));
    }),
    { numRuns: 12, endOnFailure: true },
  ));

test('other barcodes are not taken for an EAN', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom('code128', 'code93', 'itf'),
      fc.stringMatching(/^\d{10}$/),
      async (format, text) => {
        expect(fitted(await photo(await codePng(format, text), { blur: 0.7 }))).toBeUndefined();
      },
    ),
    { numRuns: 6, endOnFailure: true },
  ));
