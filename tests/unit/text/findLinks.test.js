import fc from 'fast-check';
import { parsePayload } from '../../../utils/payloads/contentTypes';
import { findLinks } from '../../../utils/text/findLinks';

const payloadsIn = (text) => findLinks(text).map((link) => link.payload);

test.each([
  ['See https://example.com/a?b=1, then stop.', 'https://example.com/a?b=1'],
  ['(www.example.org)', 'https://www.example.org'],
  ['Web:example.co.uk/menu.', 'https://example.co.uk/menu'],
  ['Write to ada+shop@example.com.', 'mailto:ada%2Bshop@example.com'],
  ['Shop at www. example. co. uk. Thanks', 'https://www.example.co.uk'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['Office (202) 555-0100 today', 'tel:(202)555-0100'],
  ['Tél. 01 99 00 12 34', 'tel:0199001234'],
  ['TEL: 5550100', 'tel:5550100'],
  ['www.example.com and www.example.com', 'https://www.example.com'],
])('%s offers %s', (text, payload) => expect(payloadsIn(text)).toEqual([payload]));

test.each([
  'Total 1,280.05 on 2026-03-14 or 01-03-2026 10:25',
  'GST ID 001661886464, order 00012916',
  '12.50 13.75 140.00',
  'Saved as notes.txt.Then left',
  'javascript:alert(1.0)',
])('%s offers nothing', (text) => expect(payloadsIn(text)).toEqual([]));

test('whatever is offered can be opened as a link, an email or a call', () => {
  const piece = fc.oneof(
    fc.string({ maxLength: 4 }),
    fc.constantFrom('www.', 'https://', 'a', '.com', '@', '+1 202 ', '555 0100', ':', '(', ' '),
  );
  fc.assert(
    fc.property(fc.array(piece, { maxLength: 10, size: 'max' }), (pieces) => {
      for (const payload of payloadsIn(pieces.join(''))) {
        expect(['url', 'email', 'phone']).toContain(parsePayload(payload).type);
      }
    }),
    { numRuns: 5000 },
  );
});
