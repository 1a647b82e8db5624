import { TEXT_PART_LENGTH } from '../../../constants/text';
import { partsOf } from '../../../utils/text/textParts';

test.each([
  ['lines', 'A line of text\n', /\n$/],
  ['words', 'word ', / $/],
  ['emoji', 'x🍵🍵🍵', /(x|🍵)$/u],
])('a long text of %s is parted between them, and nothing is lost', (_kind, unit, ending) => {
  const text = unit.repeat(20_000);
  const parts = partsOf(text).map(({ start, end }) => text.slice(start, end));
  expect(parts.join('')).toBe(text);
  expect(parts.filter((part) => !ending.test(part.slice(-2)))).toEqual([]);
  expect(Math.max(...parts.map((part) => part.length))).toBeLessThanOrEqual(
    1.25 * TEXT_PART_LENGTH,
  );
});

test('an empty text is one part', () => expect(partsOf('')).toEqual([{ start: 0, end: 0 }]));
