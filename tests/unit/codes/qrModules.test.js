import fc from 'fast-check';
import qrcode from 'qrcode/lib/core/qrcode';
import { qrModules } from '../../../utils/codes/qrModules';

function expectTheSame(text, errorCorrectionLevel) {
  const { size, data } = qrcode.create([{ data: text }], { errorCorrectionLevel }).modules;
  const ours = qrModules([{ data: text }], errorCorrectionLevel);
  expect([ours.size, ours.data.join('')]).toEqual([size, data.join('')]);
}

test('the symbol is the one that qrcode chooses by itself', () => {
  const text = fc.string({ minLength: 1, maxLength: 200, size: 'max' });
  fc.assert(fc.property(text, fc.constantFrom('L', 'M', 'Q', 'H'), expectTheSame));
});

test.each([1, 400, 1500, 2953])('and so is that of %i bytes alike', (length) =>
  expectTheSame('x'.repeat(length), 'L'),
);
