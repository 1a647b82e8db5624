import fc from 'fast-check';
import { PDFDocument } from 'pdf-lib';
import { PAPERS } from '../../../constants/export';
import { LABEL_GRIDS } from '../../../constants/labels';
import { captionOf, labelScene } from '../../../services/labels/labelScene';
import { checkLabels, drawLabelCodes, labelsToPdf } from '../../../services/labels/labelSheet';
import { readPixels, withImage } from '../../../services/pixels/pixels';
import { rasterizeScene } from '../../../services/pixels/sceneRaster';
import { loadSkia } from '../../../services/pixels/skia';
import { gridChanges, initialLabelValues, labelSchema } from '../../../utils/labels/labelForm';
import { labelsOnPage, pageCountOf, slotBox } from '../../../utils/labels/labelGrid';
import { labelLayout } from '../../../utils/labels/labelLayout';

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

// The first label's corner and the pitch, in mm, from the gLabels template database. It has no
// Avery 22806, whose figures are the 5/8 in margins that other open-source label printers use.
const PUBLISHED = [
  ['Avery L7160', 'a4', 0, [7.48, 15.49], [66.04, 38.1]],
  ['Avery L7165', 'a4', 1, [4.67, 13.04], [101.64, 67.73]],
  ['Avery L7163', 'a4', 2, [3.35, 15.17], [103.01, 38.1]],
  ['Zweckform 3474', 'a4', 3, [0, 0], [70, 37]],
  ['Avery L7651', 'a4', 4, [4.7, 10.9], [40.6, 21.2]],
  ['Avery 5160', 'letter', 0, [3.97, 12.7], [70.64, 25.4]],
  ['Avery 5164', 'letter', 1, [3.97, 12.7], [106.36, 84.67]],
  ['Avery 5163', 'letter', 2, [4.13, 12.7], [106.36, 50.8]],
  ['Avery 22806', 'letter', 3, [15.875, 15.875], [66.675, 65.616]],
  ['Avery 5167', 'letter', 4, [7.14, 12.7], [52.39, 12.7]],
];

test.each(PUBLISHED)('%s: no label is off by its blank edge', (name, paper, choice, at, pitch) => {
  const grid = LABEL_GRIDS[paper][choice];
  const blank = labelLayout(grid, { width: 1, height: 1 }, false).codeBox.x;
  expect(grid.stock).toBe(name);
  for (let slot = 0; slot < grid.columns * grid.rows; slot += 1) {
    const { x, y } = slotBox({ paper, grid }, slot);
    expect(Math.abs(x - at[0] - (slot % grid.columns) * pitch[0])).toBeLessThan(blank);
    expect(Math.abs(y - at[1] - Math.floor(slot / grid.columns) * pitch[1])).toBeLessThan(blank);
  }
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

test('the scan check decodes one of the codes that look alike, and names them all', async () => {
  const drawing = jest.spyOn((await loadSkia()).Skia.Surface, 'Make');
  const style = { fg: '#EDEDED' };
  const items = [1, 2, 3, 4, 5].map((n) => ({ format: 'qr', payload: `Seat ${n}`, style }));
  const { problems } = await checkLabels(await entriesOf(...items), SHEET);
  expect(drawing).toHaveBeenCalledTimes(1);
  expect(problems.at(-1)).toBe('And 2 more.');
});
