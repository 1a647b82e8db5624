import sharp from 'sharp';
import { detectCorners, flattenPage } from '../../../services/documents/pagePixels';
import { saveMedia } from '../../../services/files/media';
import { readPixels, withImage } from '../../../services/pixels/pixels';
import { moveCorner, turnClockwise, wholePhoto } from '../../../utils/documents/corners';
import { BACKGROUND_NAMES, cornerError, pagePhoto } from '../../support/pagePhotos';

const detectIn = async (bytes) => detectCorners(await saveMedia(bytes, 'jpg'));

const drawn = (body) =>
  sharp(
    Buffer.from(
      `<svg width="600" height="800"><rect width="600" height="800" fill="#fff"/>${body}</svg>`,
    ),
  )
    .jpeg()
    .toBuffer();

test.each(BACKGROUND_NAMES)(
  'corners are found within 3%% of the diagonal on %s',
  async (background) => {
    for (const [turn, shadow] of [0, 0.45].entries()) {
      const photo = await pagePhoto({
        seed: 2 * BACKGROUND_NAMES.indexOf(background) + turn,
        background,
        shadow,
      });
      expect(cornerError(await detectIn(photo.bytes), photo)).toBeLessThan(0.03);
    }
  },
);

test("a page that runs out of the photo ends at the photo's border", async () => {
  const corners = [
    [90, 120],
    [520, 90],
    [570, 800],
    [60, 800],
  ];
  const photo = await drawn(
    `<rect width="600" height="800" fill="#543"/><polygon points="${corners}" fill="#eee"/>`,
  );
  expect(cornerError(await detectIn(photo), { corners, width: 600, height: 800 })).toBeLessThan(
    0.03,
  );
});

test('a flat scan is not cropped to a picture on it, and a blank has no edges', async () => {
  expect(
    await detectIn(await drawn('<rect x="80" y="300" width="440" height="200" fill="#456"/>')),
  ).toBeNull();
  expect(await detectIn(await drawn(''))).toBeNull();
});

test('a stripe that runs close beside an edge is not taken for it', async () => {
  const photo = await pagePhoto({ seed: 5109, background: 'stripes', shadow: 0.45 });
  expect(cornerError(await detectIn(photo.bytes), photo)).toBeLessThan(0.03);
});

test('a notebook that fills the photo is not cropped at its faint rules', async () => {
  const rules = [60, 700].map((y) => `<rect y="${y}" width="600" height="24" fill="#fafafa"/>`);
  expect(await detectIn(await drawn(rules.join('')))).toBeNull();
});

describe('a close-up with one edge in view', () => {
  const rows = (left, count, fill) =>
    Array.from(
      { length: 24 * count },
      (_, at) =>
        `<rect x="${left + (at % count) * 12}" y="${60 + Math.floor(at / count) * 28}" width="6" height="16" fill="${fill}"/>`,
    ).join('');
  const strip = '<polygon points="500,0 600,0 600,800 470,800" fill="#777"/>';

  test('loses the table beside the page', async () => {
    const corners = [
      [0, 0],
      [500, 0],
      [470, 800],
      [0, 800],
    ];
    const found = await detectIn(await drawn(strip + rows(40, 30, '#111')));
    expect(cornerError(found, { corners, width: 600, height: 800 })).toBeLessThan(0.03);
  });

  test('is kept whole if the edge is a shadow, with print under it', async () => {
    const print = rows(40, 30, '#111') + rows(520, 5, '#111');
    expect(await detectIn(await drawn(strip + print))).toBeNull();
  });

  test('is not seen in a block of light text on a dark screen', async () => {
    const screen = '<rect width="600" height="800" fill="#111"/>';
    expect(await detectIn(await drawn(screen + rows(100, 30, '#eee')))).toBeNull();
  });
});

describe('a tilted page, half in shadow', () => {
  const ROWS = [300, 500, 700, 900];
  const content =
    '<rect x="60" y="60" width="200" height="120" fill="#a01010"/>' +
    ROWS.map((y) => `<rect x="60" y="${y - 7}" width="720" height="14" fill="#333"/>`).join('');
  let page;

  /** The flattened page, with `at(x, y)` giving the colour at a point of the 840 × 1188 original. */
  async function flatten(changes, maxSide = 3000) {
    const { width, height, data } = await withImage(
      flattenPage({ ...page, ...changes }, maxSide),
      readPixels,
    );
    const at = (x, y) => {
      const start = 4 * (Math.floor((y / 1188) * height) * width + Math.floor((x / 840) * width));
      return [...data.subarray(start, start + 3)];
    };
    return { width, height, at };
  }

  beforeAll(async () => {
    const { bytes, ...photo } = await pagePhoto({
      seed: 3,
      background: 'wood',
      content,
      shadow: 0.45,
    });
    page = { ...photo, imageUri: await saveMedia(bytes, 'jpg'), filter: 'original' };
  });

  test('comes out with the proportions of A4, upright and in colour', async () => {
    const { width, height, at } = await flatten();
    expect(height / width).toBeCloseTo(1188 / 840, 1);
    expect(at(160, 120)[0]).toBeGreaterThan(3 * at(160, 120)[1]);
  });

  test('turns clockwise, and keeps within the size asked for', async () => {
    const { width, height, at } = await flatten({ corners: turnClockwise(page.corners) }, 300);
    expect([width, width > height]).toEqual([300, true]);
    expect(at(755, 226)[0]).toBeGreaterThan(3 * at(755, 226)[1]);
  });

  test('has no colour in greyscale', async () => {
    expect(new Set((await flatten({ filter: 'grayscale' })).at(160, 120)).size).toBe(1);
  });

  test('in black and white has white paper and black print, in the light and in the shadow', async () => {
    const samples = ({ at }, down) =>
      ROWS.flatMap((y) => [80, 250, 420, 590, 760].map((x) => at(x, y + down)[0]));
    const photographed = samples(await flatten(), 100);
    expect(Math.min(...photographed)).toBeLessThan(0.6 * Math.max(...photographed));
    const filtered = await flatten({ filter: 'blackAndWhite' });
    expect(Math.min(...samples(filtered, 100))).toBe(255);
    expect(Math.max(...samples(filtered, 0), filtered.at(160, 120)[0])).toBe(0);
  });
});

test('a dragged corner stays inside the photo, and never crosses the outline', () => {
  const size = { width: 600, height: 800 };
  const page = { ...size, corners: wholePhoto(size) };
  expect(moveCorner(page, 0, [-50, 90])[0]).toEqual([0, 90]);
  expect(moveCorner(page, 0, [500, 700])).toBe(page.corners);
  expect(moveCorner(page, 0, [599, 0])).toBe(page.corners);
});
