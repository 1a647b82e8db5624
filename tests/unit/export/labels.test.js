import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { PAPERS } from '../../../constants/export';
import { LABEL_GRIDS } from '../../../constants/labels';
import { captionOf, labelScene } from '../../../services/labels/labelScene';
import { checkLabels, drawLabelCodes, labelsToPdf } from '../../../services/labels/labelSheet';
import { readPixels, withImage } from '../../../services/pixels/pixels';
import { rasterizeScene } from '../../../services/pixels/sceneRaster';
import { gridChanges, initialLabelValues, labelSchema } from '../../../utils/labels/labelForm';
import { labelsOnPage, pageCountOf, slotBox } from '../../../utils/labels/labelGrid';

const SHEET = { paper: 'a4', grid: LABEL_GRIDS.a4[0], copies: 1, skip: 0, caption: 'name' };
const MENU = { format: 'qr', payload: 'https://example.com/menu', name: 'Menu' };
const TEA = { format: 'ean13', payload: '4006381333931', name: 'Чай '.repeat(60) };

const EVERY_GRID = Object.entries(LABEL_GRIDS).flatMap(([paper, grids]) =>
  grids.map((grid, choice) => ({ paper, grid, choice })),
);

const entriesOf = async (...items) => (await drawLabelCodes(items)).entries;

function readForm(changes, codeCount = 1) {
  const values = { ...initialLabelValues(codeCount), ...changes };
  const { data, error } = labelSchema(values, codeCount).safeParse(values);
  return data ?? Object.fromEntries(error.issues.map(({ path, message }) => [path[0], message]));
}

test('common sheets start where their makers put the first label', () => {
  expect(slotBox(SHEET, 0)).toMatchObject({ x: expect.closeTo(7.21), y: expect.closeTo(15.15) });
  expect(slotBox({ paper: 'letter', grid: LABEL_GRIDS.letter[0] }, 0)).toMatchObject({
    x: expect.closeTo(0.1875 * 25.4),
    y: expect.closeTo(0.5 * 25.4),
  });
});

describe.each(EVERY_GRID)('$paper, $grid.columns × $grid.rows', ({ paper, grid, choice }) => {
  test('fits its page, as it is and as the start of a custom grid', () => {
    const last = slotBox({ paper, grid }, grid.columns * grid.rows - 1);
    expect(last.x + last.width).toBeLessThanOrEqual(PAPERS[paper].width);
    expect(last.y + last.height).toBeLessThanOrEqual(PAPERS[paper].height);
    expect(readForm(gridChanges(paper, choice)).grid).toEqual(grid);
    expect(readForm({ ...gridChanges(paper, choice), choice: 'custom' }).grid.width).toBeCloseTo(
      grid.width,
      1,
    );
  });

  test.each([MENU, TEA])('keeps $format and a long caption inside the label', async (item) => {
    const [entry] = await entriesOf({ ...item, name: TEA.name });
    const label = await labelScene(entry, { grid, caption: 'name' });
    const region = { x: -5, y: -5, width: grid.width + 10, height: grid.height + 10 };
    const size = { width: Math.round(region.width * 2), height: Math.round(region.height * 2) };
    const { data } = await withImage(rasterizeScene(label, { ...size, region }), readPixels);
    const isOutside = (x, y) => x < 10 || y < 10 || x >= size.width - 10 || y >= size.height - 10;
    const inked = [...Array(size.width * size.height).keys()].filter((at) => data[at * 4 + 3] > 0);
    expect(label.nodes).toHaveLength(2);
    expect(inked.filter((at) => isOutside(at % size.width, Math.floor(at / size.width)))).toEqual(
      [],
    );
  });
});

test('every copy gets a label of its own, in order, after those already used', () => {
  const count = (max) => fc.integer({ min: 1, max });
  fc.assert(
    fc.property(count(9), count(40), fc.nat(20), (codeCount, copies, skip) => {
      const sheet = { ...SHEET, copies, skip };
      const pages = Array.from({ length: pageCountOf(sheet, codeCount) }, (_, page) =>
        labelsOnPage(sheet, codeCount, page),
      );
      const wanted = Array.from({ length: codeCount * copies }, (_, at) => Math.floor(at / copies));
      expect(pages.flat().map(({ codeIndex }) => codeIndex)).toEqual(wanted);
      expect(pages[0][0].box).toEqual(slotBox(sheet, skip));
      expect(pages.at(-1).length).toBeGreaterThan(0);
    }),
  );
});

test('a wrong number is named beside its field', () => {
  const custom = { choice: 'custom' };
  expect(readForm({ ...custom, columns: '4' })).toEqual({
    columns: 'These columns need 261.5 mm, and the page has 210.',
  });
  expect(readForm({ ...custom, height: '2' })).toEqual({
    height: 'Enter a length from 8 to 297 mm.',
  });
  expect(readForm({ skip: '21' })).toEqual({ skip: 'Enter a whole number from 0 to 20.' });
  expect(readForm({ copies: '2501' }, 2)).toEqual({
    copies: 'Enter a whole number from 1 to 2500.',
  });
});

test('a caption falls back to the content, and never shows a password', () => {
  const wifi = { format: 'qr', payload: 'WIFI:T:WPA;S:Shop;P:hunter22;;' };
  expect(captionOf(MENU, 'name')).toBe('Menu');
  expect(captionOf(MENU, 'content')).toBe('example.com/menu');
  expect(captionOf(TEA, 'content')).toBeUndefined();
  expect(captionOf({ ...TEA, style: { showText: false } }, 'content')).toBe(TEA.payload);
  expect(captionOf(wifi, 'name')).toMatch('Shop');
  expect(captionOf(wifi, 'content')).not.toMatch('hunter22');
});

test('1,000 copies take 48 pages and store the code once', async () => {
  const bytes = await labelsToPdf(await entriesOf(MENU), { ...SHEET, copies: 1000 });
  expect((await PDFDocument.load(bytes)).getPageCount()).toBe(48);
  expect(
    Buffer.from(bytes)
      .toString('latin1')
      .match(/\/Subtype \/Form/g),
  ).toHaveLength(1);
});

test('a code that cannot be drawn is left out, by name', async () => {
  const { entries, leftOut } = await drawLabelCodes([{ format: 'code39', payload: 'abc' }, MENU]);
  expect(entries.map(({ item }) => item)).toEqual([MENU]);
  expect(leftOut).toEqual([expect.stringMatching(/^“abc”: /)]);
});

test('the scan check names codes too fine for their label, or too pale', async () => {
  const dense = { format: 'qr', payload: 'x'.repeat(900), name: 'Essay' };
  const pale = { ...MENU, name: 'Pale', style: { fg: '#EEEEEE' } };
  const { problems } = await checkLabels(await entriesOf(MENU, dense, TEA, pale), SHEET);
  expect(problems).toEqual([
    '“Essay”: Too fine to scan at this size. Choose larger labels, or no caption.',
    expect.stringMatching(/^“Pale”: /),
  ]);
});
