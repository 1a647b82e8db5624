import fc from 'fast-check';
import { checkDigit, expandUpcE } from '../../../utils/codes/gtin';
import { codeFromCameraEvent } from '../../../utils/scanning/cameraEvents';
import { createScanGate } from '../../../utils/scanning/scanGate';

const A = { format: 'qr', text: 'A' };
const B = { format: 'qr', text: 'B' };

/** The verdicts other than 'ignore' while a code is in view, ten frames a second. */
function hold(gate, code, from, to) {
  const verdicts = [];
  for (let now = from; now <= to; now += 100) verdicts.push(gate.see(code, now));
  return verdicts.filter((verdict) => verdict !== 'ignore');
}

describe('the duplicate rule', () => {
  test('A, B, A, B in one second is two scans', () => {
    const gate = createScanGate();
    const verdicts = [A, B, A, B].map((code, index) => gate.see(code, index * 300));
    expect(verdicts).toEqual(['scan', 'scan', 'ignore', 'ignore']);
  });

  test('a code held for 10 s is one scan, and is reported as a repeat every 3 s', () => {
    expect(hold(createScanGate(), A, 0, 10_000)).toEqual(['scan', 'repeat', 'repeat', 'repeat']);
  });

  test('it counts again after 3 s and 1 s out of view, and not before', () => {
    const after = (lastSeen, back) => {
      const gate = createScanGate();
      hold(gate, A, 0, lastSeen);
      return gate.see(A, back);
    };
    expect(after(2000, 3000)).toBe('scan');
    expect(after(0, 2999)).toBe('repeat');
    expect(after(4000, 4999)).toBe('ignore');
    expect(after(4000, 5000)).toBe('scan');
  });

  test('a code still in view on returning from its result is not scanned again', () => {
    const gate = createScanGate();
    gate.see(A, 0);
    gate.pause(200);
    gate.resume(60_000);
    expect(hold(gate, A, 61_500, 70_000)).not.toContain('scan');
    expect(gate.see(A, 71_000)).toBe('scan');
  });

  test('another code scans at once on returning', () => {
    const gate = createScanGate();
    gate.see(A, 0);
    gate.pause(200);
    gate.resume(1000);
    expect(gate.see(B, 1100)).toBe('scan');
  });

  test('a format with no check digit must be read twice', () => {
    const gate = createScanGate();
    const itf = (text, now) => gate.see({ format: 'itf', text }, now);
    expect([itf('123456', 0), itf('12345678', 100), itf('12345678', 200)]).toEqual([
      'ignore',
      'ignore',
      'scan',
    ]);
    expect(itf('123456', 5000)).toBe('ignore');
  });
});

describe('camera events', () => {
  test('Android’s display text gives way to the whole payload', () => {
    const raw = 'BEGIN:VCARD\nFN:Ada\nEND:VCARD';
    expect(codeFromCameraEvent({ type: 'qr', data: 'Ada', raw }).text).toBe(raw);
  });

  test.each([
    ['upc_a', '036000291452'],
    ['upc_a', '0036000291452'],
    ['ean13', '036000291452'],
    ['ean13', '0036000291452'],
  ])('%s %s is a UPC-A', (type, data) => {
    expect(codeFromCameraEvent({ type, data })).toEqual({ format: 'upca', text: '036000291452' });
  });

  test('digits in other formats keep their zeros', () => {
    const data = '0036000291452';
    expect(codeFromCameraEvent({ type: 'code128', data }).text).toBe(data);
  });

  test('an expanded UPC-E comes back as eight digits that mean the same product', () =>
    fc.assert(
      fc.property(fc.stringMatching(/^[01]\d{6}$/), (digits) => {
        const upcA = expandUpcE(digits);
        const { text } = codeFromCameraEvent({
          type: 'upc_e',
          data: `0${upcA}${checkDigit(upcA)}`,
        });
        expect(text).toHaveLength(8);
        expect(expandUpcE(text) + text[7]).toBe(upcA + checkDigit(upcA));
      }),
      { numRuns: 500 },
    ));

  test('an event with no text or an unknown type is no code', () => {
    expect(codeFromCameraEvent({ type: 'qr', data: null })).toBeUndefined();
    expect(codeFromCameraEvent({ type: 'unknown', data: 'A' })).toBeUndefined();
  });
});
