import fc from 'fast-check';
import { formatMoney, formatNumber, readingsOf, typedForm } from '../../../utils/invoices/amounts';
import { invoiceTotals } from '../../../utils/invoices/totals';

const totals = (pairs, taxRate, currency = 'USD') =>
  invoiceTotals({
    lines: pairs.map(([qty, unitPrice]) => ({ qty, unitPrice })),
    taxRate,
    currency,
  });

test.each([
  [
    '2 × 10.00 and 1 × 5.50 at 10%',
    totals(
      [
        [2, 10],
        [1, 5.5],
      ],
      10,
    ),
    '25.50 2.55 28.05',
  ],
  ['half a cent of tax rounds up', totals([[1, 10.05]], 10), '10.05 1.01 11.06'],
  ['printed lines add up', totals(Array(3).fill([0.5, 0.25]), 0), '0.39 0.00 0.39'],
  ['yen have no decimals', totals([[4.5, 1001]], 10, 'JPY'), '4505 451 4956'],
  ['dinars have three', totals([[1, 1.2345]], 5, 'KWD'), '1.235 0.062 1.297'],
  ['1.005 is not read as a binary fraction', totals([[1, 1.005]], 0), '1.01 0.00 1.01'],
])('%s', (_name, { subtotal, tax, total }, expected) => {
  expect([subtotal, tax, total].join(' ')).toBe(expected);
});

test('totals agree with whole-number arithmetic', () => {
  const line = fc.tuple(fc.integer({ min: 1, max: 1e9 }), fc.integer({ min: 0, max: 1e12 }));
  const halfUp = (value, divisor) => (value + divisor / 2n) / divisor;
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), fc.nat(10_000), (lines, rate) => {
      const cents = lines.reduce(
        (sum, [qty, price]) => sum + halfUp(BigInt(qty) * BigInt(price), 1000n),
        0n,
      );
      const { total } = totals(
        lines.map(([qty, price]) => [qty / 1000, price / 100]),
        rate / 100,
      );
      expect(BigInt(total.replace('.', ''))).toBe(cents + halfUp(cents * BigInt(rate), 10_000n));
    }),
  );
});

test.each([
  ['5,50', [5.5]],
  [' 5.50 ', [5.5]],
  ['.5', [0.5]],
  ['5.', [5]],
  ['0', [0]],
  ['0,250', [0.25]],
  ['1,250.75', [1250.75]],
  ['1.250,75', [1250.75]],
  ['1\u202f250,75', [1250.75]],
  ["1'250", [1250]],
  ['1,250,000', [1250000]],
  ['1,00,000', [100000]],
  ['1250,125', [1250.125]],
  ['٥٫٥', [5.5]],
  ['1,250', [1250, 1.25]],
  ['1.250', [1250, 1.25]],
  ...['', '.', 'abc', '1e3', '1.2.3', '1,25,0', '5 5', '-1', '1,250.000.5'].map((text) => [
    text,
    [],
  ]),
])('typed %j reads as %j', (typed, readings) => {
  expect(readingsOf(typed)).toEqual(readings);
});

test('a saved number comes back into its field with one reading', () =>
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 1e10 }),
      fc.nat(4),
      fc.nat(2),
      (digits, places, least) => {
        const value = digits / 10 ** places;
        expect(readingsOf(typedForm(value, least))).toEqual([value]);
      },
    ),
  ));

test('amounts are written with their sign or code', () => {
  expect(formatMoney('1234567.50', 'INR')).toBe('₹1,234,567.50');
  expect(formatMoney('1.250', 'KWD')).toBe('KWD 1.250');
  expect(formatNumber(0.0001)).toBe('0.0001');
});
