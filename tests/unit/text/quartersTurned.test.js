import { boxOf, turned } from '../../../utils/text/boxes';
import { quartersTurned } from '../../../utils/text/quartersTurned';

const line = ([quarters, letters]) => ({
  box: turned(boxOf({ left: 0, top: 0, right: 100, bottom: 100 }), quarters),
  words: [{ text: 'x'.repeat(letters) }],
});

test.each([
  [
    'a page on its side, with an upright heading',
    [
      [1, 400],
      [0, 20],
    ],
    1,
  ],
  ['a picture with a short label up its margin', [[3, 12]], 0],
  [
    'a page that reads two ways',
    [
      [1, 300],
      [0, 200],
    ],
    0,
  ],
])('%s', (_, lines, quarters) => {
  expect(quartersTurned([{ lines: lines.map(line) }])).toBe(quarters);
});
