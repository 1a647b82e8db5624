import sharp from 'sharp';
import { saveMedia } from '../../../services/files/media';
import { recognizePhotos } from '../../../services/textRecognizer/recognizePhotos';
import { recognize } from '../../../services/textRecognizer/textRecognizer';
import { angleOf, rectAround } from '../../../utils/text/boxes';
import { plainText } from '../../../utils/text/plainText';
import { PROSE, printPage, wordScore } from '../../support/printedPage';

const printed = async (items, page) => saveMedia(await printPage(items, page), 'png');
const blocksOn = async (items, page) => recognize(await printed(items, page));
const textOn = async (items, page) => plainText(await blocksOn(items, page));

const CARD = { width: 640, height: 280 };
const paragraph = (text, look) => [{ text, left: 30, top: 30, width: 580, size: 22, ...look }];

test.each([
  ['french', 'Inter'],
  ['french', 'Lora'],
  ['german', 'Inter'],
  ['german', 'Lora'],
  ['spanish', 'Inter'],
  ['spanish', 'Lora'],
])('%s in %s is read with its accents and signs', async (language, font) => {
  const text = await textOn(paragraph(PROSE[language], { font }), CARD);
  expect(wordScore(PROSE[language], text)).toBeGreaterThanOrEqual(95);
});

describe('a page that is not upright', () => {
  let upright;
  beforeAll(async () => (upright = await textOn(paragraph(PROSE.english), CARD)));

  test('is compared with one that is read as one paragraph, word for word', () =>
    expect(upright).toBe(PROSE.english));

  test.each([90, 180, 270, 5, -25, 130])('reads as well turned by %i°', async (turn) => {
    const blocks = await blocksOn(paragraph(PROSE.english), { ...CARD, turn });
    const text = plainText(blocks);
    expect(wordScore(PROSE.english, text)).toBeGreaterThanOrEqual(
      wordScore(PROSE.english, upright) - 2,
    );
    expect(text).toMatch(/^The harbour .* summer months\.$/);
    const error = angleOf(blocks[0].lines[0].box) - (turn * Math.PI) / 180;
    expect(Math.cos(error)).toBeGreaterThan(0.999);
  });
});

test('a blurred page gives the very same text after a quarter turn', async () => {
  const text =
    'L’eau s’écoule d’une source qu’on n’a pas vue, parfois très loin de l’endroit où elle naît.';
  const png = await printPage(paragraph(text, { size: 15, width: 330 }), {
    width: 380,
    height: 130,
  });
  const blurred = await sharp(png).blur(1).toBuffer();
  const readings = [];
  for (const turn of [0, 90, 270]) {
    const location = await saveMedia(await sharp(blurred).rotate(turn).toBuffer(), 'png');
    const words = (await recognize(location)).flatMap(({ lines }) =>
      lines.flatMap((line) => line.words),
    );
    readings.push(words.map((word) => [word.text, word.confidence.toFixed(1)]));
  }
  expect(readings[0].map(([word]) => word)).toContain('d’une');
  expect(readings.slice(1)).toEqual([readings[0], readings[0]]);
});

test('blurred straight apostrophes stay straight', async () => {
  const text =
    "L'eau s'écoule d'une source qu'on n'a pas vue, parfois très loin de l'endroit où elle naît.";
  const png = await printPage(paragraph(text, { size: 15, width: 330 }), {
    width: 380,
    height: 150,
  });
  const blocks = await recognize(await saveMedia(await sharp(png).blur(1).toBuffer(), 'png'));
  expect(blocks[0].lines[0].text).toContain("d'une");
});

test('columns are read one after another, under their heading', async () => {
  const [first, second] = PROSE.english.split(/ (?=Passengers)/);
  const heading = 'News from the harbour and the islands';
  const text = await textOn(
    [
      { text: heading, left: 30, top: 20, size: 28 },
      { text: first, left: 30, top: 90, width: 270, size: 20 },
      { text: second, left: 340, top: 90, width: 270, size: 20 },
    ],
    { width: 640, height: 320 },
  );
  expect(text).toBe([heading, first, second].join('\n\n'));
});

test("a receipt's item and price are on one line", async () => {
  const rows = [
    ['Large flat white', '$4.20'],
    ['Cheese and tomato roll', '$6.75'],
    ['Fresh orange juice', '$3.10'],
    ['TOTAL', '$14.05'],
  ];
  const cells = rows.flatMap((row, index) =>
    row.map((text, column) => ({
      text,
      left: 20 + column * 400,
      top: 20 + index * 34,
      size: 22,
      font: 'Roboto Mono',
    })),
  );
  const text = await textOn(cells, { width: 540, height: 170 });
  expect(text).toBe(rows.map((row) => row.join(' ')).join('\n'));
});

test('light text is read on a dark page, and on a banner', async () => {
  const text = 'Battery saver turns off at 90 percent';
  const line = { text, left: 30, top: 30, size: 22, ink: '#F5F5F5' };
  const page = { width: 520, height: 140 };
  expect(await textOn([line], { ...page, paper: '#1C1C1E' })).toBe(text);

  const banner = { fill: '#444444', left: 20, top: 22, width: 480, height: 36 };
  const below = { text: 'Dark words below', left: 30, top: 85, size: 22 };
  expect(await textOn([banner, line, below], page)).toMatch(
    new RegExp(`^${text}\n+${below.text}$`),
  );
});

test('small print on a 12-megapixel page is read, and words are boxed where they stand', async () => {
  const smallPrint = { text: PROSE.english, left: 1900, top: 3500, width: 900, size: 20 };
  const words = [
    { text: 'Ferry', left: 400, top: 300, size: 120 },
    { text: 'times', left: 750, top: 300, size: 120 },
  ];
  const blocks = await blocksOn([...words, smallPrint], { width: 3000, height: 4000 });
  expect(wordScore(`Ferry times ${PROSE.english}`, plainText(blocks))).toBeGreaterThanOrEqual(98);

  const [heading, firstSmall] = blocks.map((block) => block.lines[0]);
  heading.words.forEach((word, index) => {
    const { left, top, bottom } = rectAround(word.box);
    expect(Math.abs(left - words[index].left)).toBeLessThan(20);
    expect(top).toBeLessThan(305);
    expect(bottom).toBeGreaterThan(385);
    expect(word.confidence).toBeGreaterThan(0.9);
  });
  expect(Math.abs(rectAround(firstSmall.words[0].box).left - smallPrint.left)).toBeLessThan(5);
});

test('a picture without text gives no blocks', async () => {
  const shape = { fill: '#3366AA', left: 40, top: 40, width: 120, height: 90 };
  expect(await blocksOn([shape], { width: 240, height: 180 })).toEqual([]);
  expect(await blocksOn([], { width: 1, height: 1 })).toEqual([]);
});

test('a file that is no picture is refused by name', async () => {
  const location = await saveMedia(new Uint8Array([1, 2, 3]), 'png');
  await expect(recognize(location)).rejects.toMatchObject({ code: 'unreadable-image' });
});

test('progress goes by page and line, and a cancel stops the work', async () => {
  const page = { width: 320, height: 120 };
  const photo = {
    ...page,
    uri: await printed([{ text: 'First line\nSecond line', left: 20, top: 20 }], page),
  };
  const controller = new AbortController();
  const labels = [];
  const onProgress = (_share, label) => {
    labels.push(label);
    if (label === 'Page 2 of 3 · Line 1 of 2') controller.abort();
  };
  await expect(
    recognizePhotos([photo, photo, photo], { signal: controller.signal, onProgress }),
  ).rejects.toMatchObject({ code: 'cancelled' });
  expect(labels).toEqual([
    'Page 1 of 3 · Finding the text',
    'Page 1 of 3 · Line 1 of 2',
    'Page 1 of 3 · Line 2 of 2',
    'Page 2 of 3 · Finding the text',
    'Page 2 of 3 · Line 1 of 2',
  ]);
});
