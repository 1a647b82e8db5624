import { encrypt } from '../../../services/cipher/cipher';
import { codeScene } from '../../../utils/codes/codeScene';
import { levelOf, qrOverflow } from '../../../utils/codes/qrCapacity';
import { sealedPlaceholder } from '../../../utils/payloads/sealed';

const bytes = (count) => 'x'.repeat(count);
const draw = (payload, style) => codeScene({ format: 'qr', payload, style });

test.each([
  ['L', 2953],
  ['M', 2331],
  ['Q', 1663],
  ['H', 1273],
])('level %s holds %i bytes and no more', async (ecLevel, capacity) => {
  expect(qrOverflow(bytes(capacity), { ecLevel })).toBeNull();
  expect((await draw(bytes(capacity), { ecLevel, margin: 0 })).width).toBe(177);
  await expect(draw(bytes(capacity + 1), { ecLevel })).rejects.toThrow(`holds ${capacity}`);
});

test('capacity counts bytes, not characters', () => {
  expect(qrOverflow('茶'.repeat(424), { ecLevel: 'H' })).toBeNull();
  expect(qrOverflow('茶'.repeat(425), { ecLevel: 'H' }).message).toContain('1275 bytes');
});

test.each([1272, 1273])('%i bytes beyond ASCII fit level H', async (count) => {
  expect((await draw(`é${bytes(count - 2)}`, { ecLevel: 'H', margin: 0 })).width).toBe(177);
});

test('digits pack tighter than bytes', async () => {
  expect((await draw('7'.repeat(7089), { ecLevel: 'L', margin: 0 })).width).toBe(177);
});

test('the strongest level that fits is suggested', () => {
  expect(qrOverflow(bytes(1500), { ecLevel: 'H' }).level).toBe('Q');
  expect(qrOverflow(bytes(2500), { ecLevel: 'H' })).toEqual({
    level: 'L',
    message: expect.stringContaining('Lower the error correction to L'),
  });
  expect(qrOverflow(bytes(3000), { ecLevel: 'M' })).toEqual({
    message: expect.stringContaining('Shorten the text'),
  });
});

test('a logo forces level H until it is removed', () => {
  const style = { ecLevel: 'L', logoUri: 'media/logo.png' };
  expect([levelOf(style), levelOf({ ...style, logoUri: null })]).toEqual(['H', 'L']);
  expect(qrOverflow(bytes(1300), style)).toEqual({
    message: expect.stringContaining('Remove the logo or shorten the text'),
  });
});

test('encryption’s overhead counts, and the stand-in is as large as the real code', async () => {
  expect(qrOverflow(sealedPlaceholder(bytes(1000)), { ecLevel: 'H' }).level).toBe('Q');
  const real = await draw(await encrypt('Чай 茶 🍵', 'secret1'));
  expect((await draw(sealedPlaceholder('Чай 茶 🍵'))).width).toBe(real.width);
});
