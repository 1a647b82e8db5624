import fc from 'fast-check';
import { MAX_NAME_LENGTH } from '../../../constants/pdf';
import { pagesIn, parseRanges } from '../../../utils/pdf/parseRanges';
import {
  POSITIONS,
  regionBetween,
  resizedTo,
  sentTo,
  stampRegion,
} from '../../../utils/pdf/placement';
import { resultName, shortName } from '../../../utils/pdf/names';
import { toSvg } from '../../../utils/scene/toSvg';
import { extendStroke, signatureScene } from '../../../utils/signatures/strokes';

describe('page ranges', () => {
  test('each comma group is a range, with spaces and en dashes allowed', () => {
    expect(parseRanges(' 1 – 2 , 4,', 5).ranges).toEqual([
      { first: 1, last: 2 },
      { first: 4, last: 4 },
    ]);
    expect(pagesIn(parseRanges('4,2-5', 5).ranges)).toEqual([4, 2, 3, 5]);
  });

  test.each([
    ['0', 'Pages start at 1'],
    ['3-1', 'runs backwards'],
    ['1.5', 'whole numbers'],
    ['1-99999999', 'no page 99999999: this PDF has 5 pages'],
    ['6', 'no page 6'],
    ['1-2-3', '“1-2-3” is not a page or a range'],
    ['-2', '“-2” is not a page or a range'],
    ['1 2', '“1 2” is not a page or a range'],
    [' , ', 'Enter pages'],
  ])('%j names its fault', (typed, cause) => {
    expect(parseRanges(typed, 5)).toEqual({ error: expect.stringContaining(cause) });
  });

  test('any text gives an error or ranges within the file', () =>
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...'0123459-–,. e') }), (typed) => {
        const { ranges = [], error } = parseRanges(typed, 40);
        expect(ranges.length > 0).toBe(error === undefined);
        expect(ranges.every(({ first, last }) => first >= 1 && first <= last && last <= 40)).toBe(
          true,
        );
      }),
      { numRuns: 1000 },
    ));
});

describe('placing a stamp', () => {
  const page = { width: 600, height: 800 };
  const square = { width: 10, height: 10 };

  test('it keeps its shape and stays on the page, wherever it is dragged', () => {
    const share = fc.double({ min: -1, max: 2, noNaN: true });
    const size = fc.record({
      width: fc.integer({ min: 1, max: 2000 }),
      height: fc.integer({ min: 1, max: 2000 }),
    });
    fc.assert(
      fc.property(
        fc.record({ x: share, y: share, width: share }),
        size,
        size,
        (placement, paper, scene) => {
          const { x, y, width, height } = stampRegion(placement, paper, scene);
          expect(Math.min(x, y, 1 - x - width, 1 - y - height)).toBeGreaterThan(-1e-9);
          expect((width * paper.width) / (height * paper.height)).toBeCloseTo(
            scene.width / scene.height,
          );
        },
      ),
    );
  });

  test('a corner position leaves the same margin on both sides', () => {
    const start = stampRegion({ x: 0.5, y: 0.5, width: 0.2 }, page, square);
    const { x, y, width, height } = stampRegion(
      sentTo(POSITIONS['Bottom right'], start, page),
      page,
      square,
    );
    expect((1 - x - width) * page.width).toBeCloseTo(30);
    expect((1 - y - height) * page.height).toBeCloseTo(30);
  });

  test('resizing holds the top left corner still', () => {
    const start = { x: 0.1, y: 0.1, width: 0.2, height: 0.15 };
    const resized = stampRegion(resizedTo({ x: 0.5, y: 0.4 }, start), page, square);
    expect(Object.values(resized)).toEqual(
      [0.1, 0.1, 0.4, 0.3].map((value) => expect.closeTo(value)),
    );
  });
});

test('a region is drawn in any direction and cut to the page, and a tap draws none', () => {
  expect(regionBetween({ x: 1.5, y: 0.75 }, { x: 0.5, y: -1 })).toEqual({
    x: 0.5,
    y: 0,
    width: 0.5,
    height: 0.75,
  });
  expect(regionBetween({ x: 0.5, y: 0.5 }, { x: 0.501, y: 0.7 })).toBeUndefined();
});

test('a long name gives way to what was done', () => {
  const name = resultName('x'.repeat(200), 'pages 1-2');
  expect(name).toHaveLength(MAX_NAME_LENGTH);
  expect(name).toMatch(/x pages 1-2$/);
  expect(resultName('final '.repeat(20), 'merged')).toMatch(/^(final ){12}merged$/);
  expect(resultName('final '.repeat(20), 'with code')).toMatch(/^(final ){11}with code$/);
});

test('a row shows both ends of a long name, so that the results of one file differ', () => {
  const long = 'Master services agreement between Acme and Globex';
  expect([`${long} pages 1-2`, 'x'.repeat(60), 'Lease signed'].map(shortName)).toEqual([
    'Master services… Globex pages 1-2',
    `${'x'.repeat(16)}…${'x'.repeat(18)}`,
    'Lease signed',
  ]);
});

describe('signatures', () => {
  const pen = { color: '#1440D2', width: 4 };

  test('the scene is the strokes alone, cropped to the ink', () => {
    const scene = signatureScene([
      {
        ...pen,
        points: [
          [100, 50],
          [150, 90],
          [200, 60],
        ],
      },
      { ...pen, points: [[120, 70]] },
    ]);
    expect(scene).toMatchObject({ width: 112, height: 52 });
    expect(toSvg(scene).match(/stroke="#1440D2"/g)).toHaveLength(2);
    expect(toSvg(scene)).not.toMatch(/fill="#|<rect/);
  });

  test('a resting finger adds no points', () => {
    const dot = extendStroke({ ...pen, points: [] }, { x: 5, y: 5 });
    expect(extendStroke(dot, { x: 5.2, y: 5.2 }).points).toEqual([[5, 5]]);
    expect(extendStroke(dot, { x: 9, y: 5 }).points).toHaveLength(2);
  });
});
