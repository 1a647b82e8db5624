import fc from 'fast-check';
import { DESIGN_FONTS } from '../../../constants/fonts';
import { loadFace } from '../../../services/fonts/fonts';
import { measureLine, shapeLine, shapeLines } from '../../../services/fonts/shapeLine';
import { textScene } from '../../../services/fonts/textScene';
import { clustersOf } from '../../../utils/typesetting/clusters';

const textsOf = (line) => line.runs.map((run) => run.text);
const glyphIds = (line) => line.runs.flatMap((run) => run.glyphs.map(({ glyph }) => glyph.id));
const wrapped = async (text, maxWidth) =>
  (await shapeLines(text, { font: 'roboto-mono', maxWidth })).map((line) => textsOf(line).join(''));

// Roboto Mono's letters are all 0.6 em wide.
const letters = (count) => count * 0.6002;

describe.each(DESIGN_FONTS)('$label', ({ id: font, hasBold }) => {
  test.each(['Łódź', 'Crème', 'Чай', 'Ωμέγα', 'مرحبا', 'שלום', 'हिन्दी'])(
    'sets %s in one font, with no missing glyph',
    async (word) => {
      const line = await shapeLine(word, { font });
      expect(line.runs.map((run) => Boolean(run.face))).toEqual([true]);
      expect(glyphIds(line)).not.toContain(0);
    },
  );

  test('has a bold weight only if the table says so', async () => {
    const { font: bold } = await loadFace(font, true);
    expect(bold['OS/2'].usWeightClass).toBe(hasBold ? 700 : 400);
  });
});

test('Arabic letters join, and spacing does not tear them apart', async () => {
  const [word, alone] = await Promise.all([shapeLine('ععع'), shapeLine('ع')]);
  expect(new Set([...glyphIds(word), ...glyphIds(alone)]).size).toBe(4);
  expect((await shapeLine('ععع', { letterSpacing: 0.5 })).width).toBe(word.width);
});

test('mixed directions are ordered as they are read, with brackets mirrored', async () => {
  const trimmed = async (text) => textsOf(await shapeLine(text)).map((run) => run.trim());
  expect(await trimmed('שלום abc 12 עולם')).toEqual(['עולם', '', 'abc 12', 'שלום']);
  expect(await trimmed('(שלום')).toEqual(['שלום', ')']);
});

test('an accent typed separately looks the same as a composed one', async () => {
  expect(glyphIds(await shapeLine('e\u0301'))).toEqual(glyphIds(await shapeLine('é')));
});

test('pairs are kerned, and letter spacing goes between letters only', async () => {
  const width = async (text, letterSpacing) => (await shapeLine(text, { letterSpacing })).width;
  expect(await width('AV')).toBeLessThan((await width('A')) + (await width('V')));
  expect(await width('HHH', 0.25)).toBeCloseTo((await width('HHH')) + 0.5);
});

test('what no bundled font has becomes a picture in its place in the line', async () => {
  const { nodes, width } = await textScene({ text: 'Tea 茶 ok', size: 40 });
  expect(nodes.map(({ kind }) => kind)).toEqual(['path', 'image']);
  expect(nodes[1].source).toMatch(/^data:image\/png;base64,/);
  expect(nodes[1].x).toBeGreaterThan(40);
  expect(nodes[1].x + nodes[1].width).toBeLessThan(width - 40);
});

test.each(['Scan to pay', 'مرحبا بالعالم ok', 'Tea 茶 Ωμέγα now'])(
  'the quick measure of %s is its shaped width',
  async (text) => {
    const style = { font: 'oswald', letterSpacing: 0 };
    expect(await measureLine(text, style)).toBeCloseTo((await shapeLine(text, style)).width);
  },
);

test('a family, a flag and a toned hand are each one character', () => {
  expect(clustersOf('👩‍👩‍👧🇫🇷👍🏽')).toHaveLength(3);
});

test.each([
  ['one two three', 7, ['one two', 'three']],
  ['one\r\n\ntwo', 7, ['one', '', 'two']],
  ['home-made jam', 7, ['home-', 'made', 'jam']],
  ['our Wi-Fi', 7, ['our', 'Wi-Fi']],
  ['at example.com/x', 7, ['at', 'example', '.com/x']],
  ['a b\u00a0c', 3, ['a', 'b\u00a0c']],
])('%j wraps at %i letters', async (text, count, lines) => {
  expect(await wrapped(text, letters(count))).toEqual(lines);
});

test('wrapping loses no letter and overruns no line', () =>
  fc.assert(
    fc.asyncProperty(
      fc.stringMatching(/^[a-c -]{0,60}$/),
      fc.integer({ min: 1, max: 20 }),
      async (text, count) => {
        const lines = await wrapped(text, letters(count));
        expect(lines.join('').replace(/ /g, '')).toBe(text.replace(/ /g, ''));
        expect(lines.filter((line) => line.trimEnd().length > count)).toEqual([]);
      },
    ),
  ));

test('any text gives a scene of finite size and plain path data', () =>
  fc.assert(
    fc.asyncProperty(fc.string({ unit: 'grapheme', maxLength: 6 }), async (text) => {
      const { width, height, nodes } = await textScene({ text: `${text}<b>`, size: 20 });
      expect(width * height).toBeGreaterThan(0);
      expect(nodes[0].d).toMatch(/^[MLQCZ\d .-]+$/);
    }),
    { numRuns: 40 },
  ));

test('alignment moves short lines, and the outline lies behind the letters', async () => {
  const style = {
    text: 'I\nMMMM',
    size: 100,
    lineHeight: 1.5,
    outline: { color: '#FF0000', width: 3 },
  };
  const startOf = async (align) =>
    parseFloat((await textScene({ ...style, align })).nodes[1].d.slice(1));
  const [left, center, right] = await Promise.all(['left', 'center', 'right'].map(startOf));
  expect(right - left).toBeGreaterThan(300);
  expect(center).toBeCloseTo((left + right) / 2, 0);
  const { height, nodes } = await textScene(style);
  expect(height).toBe(300);
  expect(nodes).toMatchObject([{ stroke: { color: '#FF0000', width: 6 } }, { fill: '#000000' }]);
});
