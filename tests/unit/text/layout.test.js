import fc from 'fast-check';
import { boxOf } from '../../../utils/text/boxes';
import { plainText } from '../../../utils/text/plainText';
import { arrangeBlocks } from '../../../utils/text/readingOrder';
import { withoutEchoes } from '../../../utils/text/withoutEchoes';
import { lineAt } from '../../support/recognizedLines';

/** Lines set one under another from `top`. */
const column = (left, top, texts) => texts.map((text, row) => [text, left, top + row * 22]);

const read = (placed, { angle = 0, ...options } = {}) =>
  plainText(
    arrangeBlocks(
      placed.map(([text, left, top]) => lineAt(text, left, top, angle)),
      angle,
    ),
    options,
  );

const LEFT = [
  'The ferry leaves the old har-',
  'bour at seven every morning',
  'and calls at all three islands',
  'before it turns for home.',
];
const RIGHT = [
  'Tickets are sold on board by',
  'the crew, who will also stow',
  'bicycles on the lower deck for',
  'a small extra charge.',
];
const LEFT_TEXT = LEFT.join(' ').replace('har- ', 'har');
const TITLE = 'A headline that runs right across both of the columns';
const ARTICLE = [[TITLE, 0, 0], ...column(0, 60, LEFT), ...column(340, 60, RIGHT)];

test('columns are read in turn, at any angle and whatever order their lines were found in', () =>
  fc.assert(
    fc.property(
      fc.shuffledSubarray(ARTICLE, { minLength: ARTICLE.length }),
      fc.double({ min: -Math.PI, max: Math.PI, noNaN: true }),
      (placed, angle) => {
        expect(read(placed, { angle })).toBe([TITLE, LEFT_TEXT, RIGHT.join(' ')].join('\n\n'));
      },
    ),
  ));

test('a line that was detected across the gutter is parted again', () => {
  const across = [`${LEFT[2].padEnd(34)}${RIGHT[2]}`, 0, 104];
  const placed = [...ARTICLE.filter(([, , top]) => top !== 104), across];
  expect(read(placed)).toBe(read(ARTICLE));
});

test('line breaks and their hyphens can be kept', () =>
  expect(read(column(0, 0, LEFT), { keepLineBreaks: true })).toBe(LEFT.join('\n')));

test('a table is read row by row, even with a wordy column', () => {
  const items = [
    'Oak shelf with two brackets',
    'Brass hooks in a paper bag',
    'Linen cloth for a long table',
  ];
  const placed = [
    ...column(0, 0, ['2', '6', '1']),
    ...column(60, 0, items),
    ...column(480, 0, ['48.00', '9.60', '31.50']),
  ];
  expect(read(placed)).toBe(`2 ${items[0]} 48.00\n6 ${items[1]} 9.60\n1 ${items[2]} 31.50`);
});

test('a table beside running text is not mixed into it', () => {
  const placed = [
    ...column(0, 0, ['Monday', 'Friday']),
    ...column(240, 0, ['07:00', '09:30']),
    ...column(340, 0, RIGHT),
  ];
  expect(read(placed)).toBe(`Monday 07:00\nFriday 09:30\n\n${RIGHT.join(' ')}`);
});

test('list items and short lines keep their breaks', () => {
  const lines = [
    '1. Bring a coat for the deck',
    '2. Be at the pier by half six',
    '2.1. Wait by the blue gates',
    'Thanks,',
    'The crew',
  ];
  expect(read(column(0, 0, lines))).toBe(lines.join('\n'));
});

test('rows stay in order when the lines fan out, as in a photo taken from one side', () => {
  const texts = [
    '1. What is a plant made of?',
    'Two parts:',
    'Roots, which reach a long way from where the plant stands.',
    'Leaves.',
    '2. What does it need to stay alive?',
    'Light, which it turns into sugar through its leaves.',
  ];
  // Each line starts at the margin, and climbs more steeply than the one below it.
  const lines = texts.map((text, row) => {
    const line = lineAt(text, 0, 0, -0.25 + row * 0.05);
    const lowered = (item) => ({ ...item, box: item.box.map(([x, y]) => [x, y + row * 24]) });
    return { ...lowered(line), words: line.words.map(lowered) };
  });
  const blocks = arrangeBlocks(lines, 0);
  expect(blocks.flatMap((block) => block.lines.map((line) => line.text))).toEqual(texts);
});

test('a line that ends in a colon keeps its break', () => {
  const lines = ['These are the things to bring:', 'A warm coat and some lunch'];
  expect(read(column(0, 0, lines))).toBe(lines.join('\n'));
});

test('every line is kept exactly once, wherever it lies', () =>
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(900), fc.nat(600), fc.nat(5)), { maxLength: 60 }),
      (spots) => {
        const lines = spots.map(([left, top, words], n) =>
          lineAt(`n${n}${' and so'.repeat(words)}`, left, top),
        );
        const blocks = arrangeBlocks(lines, 0);
        const found = blocks.flatMap((block) => block.lines.flatMap((line) => line.words));
        expect(new Set(found)).toEqual(new Set(lines.flatMap((line) => line.words)));
        expect(found).toHaveLength(lines.flatMap((line) => line.words).length);
      },
    ),
  ));

test("a block's box surrounds its lines", () => {
  const [block] = arrangeBlocks([lineAt('Dear all,', 10, 5), lineAt('Hello', 10, 27)], 0);
  expect(block.box).toEqual(boxOf({ left: 10, top: 5, right: 100, bottom: 47 }));
});

test('a letter that two overlapping boxes both read is kept once', () => {
  const lines = [lineAt('a Second', 0, 0), lineAt('d line b', 70, 0)];
  expect(plainText(arrangeBlocks(withoutEchoes(lines), 0))).toBe('a Second line b');
});
