import fc from 'fast-check';
import { codeScene } from '../../../utils/codes/codeScene';
import { BARCODE_FORMATS, CODE_FORMATS, checkBarcode } from '../../../utils/codes/formats';
import { expandUpcE } from '../../../utils/codes/gtin';

const digits = (length) => fc.stringMatching(new RegExp(`^[0-9]{${length}}$`));

test.each([
  ['ean13', '400638133393', '4006381333931'],
  ['ean13', '4006381333931', '4006381333931'],
  ['ean13', ' 978-0-306 40615–7\n', '9780306406157'],
  ['ean8', '9638507', '96385074'],
  ['upca', '03600029145', '036000291452'],
  ['upce', '0425261', '04252614'],
  ['code39', 'A-1. $/+%', 'A-1. $/+%'],
  ['code128', ' padded ', ' padded '],
  ['codabar', 'B2468D', 'B2468D'],
  ['codabar', '2468', 'A2468A'],
  ['itf', '001234', '001234'],
  ['itf', '1 54 00141 28876 3', '15400141288763'],
  ['ean13', '\u200E400638133393', '4006381333931'],
])('%s takes %j as %j', (format, typed, value) => {
  expect(checkBarcode(format, typed)).toEqual({ value });
});

test.each([
  ['ean13', '', 'Enter a value'],
  ['ean13', '40063813339', '12 or 13 digits. This has 11'],
  ['ean13', '4006381333932', 'should be 1, not 2'],
  ['ean13', '40063813339O', 'Remove “O”'],
  ['ean13', '٤٠٠٦٣٨١٣٣٣٩٣', 'digits only'],
  ['ean8', '96385070', 'should be 4'],
  ['ean8', '963850', '7 or 8 digits'],
  ['upca', '036000291450', 'should be 2'],
  ['upca', '0360002914', '11 or 12 digits'],
  ['upce', '2425261', 'starts with 0 or 1'],
  ['upce', '04252610', 'should be 4'],
  ['code39', 'abc', 'no lowercase'],
  ['code39', '*A*', 'Remove “*”'],
  ['code128', 'café', 'ASCII only. Remove “é”'],
  ['code93', 'tea 🍵', 'Remove “🍵”'],
  ['code128', 'x'.repeat(121), 'up to 120'],
  ['itf', '12345', 'even number'],
  ['itf', '12 345', 'This has 5'],
  ['itf', ' ', 'Remove a space'],
  ['code128', 'A\u200BB', 'Remove “[U+200B]”'],
  ['codabar', 'A2468', 'both ends'],
  ['codabar', 'a2468b', 'Remove “a”'],
  ['codabar', 'A24B68C', 'Remove “B”'],
  ['codabar', 'AB', 'between the two letters'],
  ['maxicode', '1', 'not a format'],
])('%s refuses %j: %s', async (format, payload, cause) => {
  expect(checkBarcode(format, payload)).toEqual({ error: expect.stringContaining(cause) });
  await expect(codeScene({ format, payload })).rejects.toThrow(cause);
});

test('the EAN-13 check digit follows the formula, and any other is refused', () => {
  fc.assert(
    fc.property(digits(12), (body) => {
      const sum = [...body].reduce((total, digit, at) => total + digit * (at % 2 ? 3 : 1), 0);
      const check = (10 - (sum % 10)) % 10;
      expect(checkBarcode('ean13', body).value).toBe(body + check);
      expect(checkBarcode('ean13', body + ((check + 1) % 10)).error).toContain(`be ${check}`);
    }),
  );
});

test.each([
  ['0425261', '04210000526'],
  ['0123453', '01230000045'],
  ['0123454', '01234000005'],
  ['0123456', '01234500006'],
])('UPC-E %s abbreviates %s', (short, long) => {
  expect(expandUpcE(short)).toBe(long);
});

test.each(BARCODE_FORMATS)('%s draws whatever its rule accepts', async (format) => {
  const typed = fc.oneof(
    fc.constant(CODE_FORMATS[format].example),
    fc.stringMatching(/^[01][0-9]{5,12}$/),
    fc.stringMatching(/^[A-D0-9$+. -]{1,8}$/),
    fc.string({ unit: 'binary-ascii' }),
    fc.string({ unit: 'binary' }),
  );
  const draws = fc.asyncProperty(typed, async (payload) => {
    const { value, error } = checkBarcode(format, payload);
    if (error) return expect(error).toMatch(/\.$/);
    expect(checkBarcode(format, value)).toEqual({ value });
    expect(JSON.stringify(await codeScene({ format, payload }))).not.toMatch(/NaN|undefined/);
  });
  await fc.assert(draws, { numRuns: CODE_FORMATS[format].isLinear ? 200 : 15 });
});

test.each(['datamatrix', 'pdf417', 'aztec'])(
  '%s holds its capacity, then says so',
  async (format) => {
    const { capacity, label } = CODE_FORMATS[format];
    const ofBytes = (bytes) => codeScene({ format, payload: 'é'.repeat(bytes / 2) });
    await expect(ofBytes(capacity)).resolves.toHaveProperty('nodes');
    await expect(ofBytes(capacity + 200)).rejects.toThrow(`${label} holds about ${capacity}`);
    await expect(ofBytes(400_000)).rejects.toThrow('Too long: 400000 bytes');
  },
);
