import { existsSync } from 'node:fs';
import { colord, extend } from 'colord';
import a11y from 'colord/plugins/a11y';
import recipes from '../../../assets/templates/manifest.json';
import digests from '../../../assets/templates/thumbnails/digests.json';
import { TEMPLATE_CATEGORIES } from '../../../constants/templates';
import { templateDigest } from '../../../scripts/assets/templateDigest';
import { canvasScene } from '../../../services/design/canvasScene';
import { checkScene } from '../../../services/scanCheck/scanCheck';
import { listTemplates, loadBuiltInTemplate } from '../../../services/templates/templates';
import { poseAt, poseMatrix } from '../../../utils/canvas/motions';
import { canvasWithCode, qrLayerOf } from '../../../utils/canvas/withCode';
import { compose, invert, transformPoint } from '../../../utils/scene/matrix';
import { findCodes } from '../../../utils/scene/nodes';
import { COMPOSITIONS } from '../../../utils/templates/compositions';
import { PALETTES } from '../../../utils/templates/palettes';

extend([a11y]);

const LINK = 'https://example.com/menu/spring?table=123456';
const ids = recipes.map(({ id }) => id);
const distinct = (values) => new Set(values).size;

/** Points along the edge of a layer's box at a frame, carried through `matrix`. */
function edgeOf(layer, frame, frames, matrix) {
  const place = compose(matrix, poseMatrix(layer, poseAt(layer, frame, frames)));
  return [0, 0.25, 0.5, 0.75, 1]
    .flatMap((t) => [
      [t, 0],
      [t, 1],
      [0, t],
      [1, t],
    ])
    .map(([u, v]) => transformPoint(place, [u * layer.w, v * layer.h]));
}

test('there are hundreds, in every category, from many compositions', async () => {
  const templates = await listTemplates();
  expect(templates.length).toBeGreaterThanOrEqual(300);
  expect(distinct(templates.map(({ id }) => id))).toBe(recipes.length);
  expect(templates.filter(({ animated }) => animated).length).toBeGreaterThanOrEqual(60);
  expect(distinct(templates.map(({ category }) => category))).toBe(TEMPLATE_CATEGORIES.length);
  expect(TEMPLATE_CATEGORIES.length).toBeGreaterThanOrEqual(12);
  expect(distinct(recipes.map((r) => r.composition))).toBe(Object.keys(COMPOSITIONS).length);
  expect(Object.keys(COMPOSITIONS).length).toBeGreaterThanOrEqual(30);
});

test('none is a recolouring of another: each has its own words', () => {
  expect(distinct(recipes.map(({ words }) => words.join('|')))).toBe(recipes.length);
});

test('each has a thumbnail, and only posters lack a code', async () => {
  const templates = await listTemplates();
  expect(templates.filter(({ thumbnail }) => !existsSync(thumbnail))).toEqual([]);
  expect(templates.filter(({ hasQr, category }) => hasQr === (category === 'poster'))).toEqual([]);
});

test('no thumbnail is stale (to redraw them, see scripts/assets/templateThumbnails.js)', () => {
  const stale = recipes.filter((recipe) => digests[recipe.id] !== templateDigest(recipe));
  expect(stale.map(({ id }) => id)).toEqual([]);
});

test.each(Object.entries(PALETTES))('text is readable in the %s palette', (_name, c) => {
  const pairs = [
    'ink bg',
    'ink soft',
    'accent bg',
    'accent soft',
    'onAccent accent',
    'deep paper',
    'deep pop',
  ];
  const contrast = ([text, ground]) => colord(c[text]).contrast(c[ground]);
  expect(pairs.filter((pair) => contrast(pair.split(' ')) < 4.5)).toEqual([]);
});

describe.each(ids)('%s', (id) => {
  test('draws, and its code decodes with no warning', async () => {
    const { canvas, hasQr } = await loadBuiltInTemplate(id);
    const scene = await canvasScene(canvasWithCode(canvas, { payload: LINK }));
    expect(findCodes(scene).map(({ text }) => text)).toEqual(hasQr ? [LINK] : []);
    expect(await checkScene(scene)).toEqual({ scans: true, problems: [] });
    // A picture here would be a character that no bundled font has.
    expect(JSON.stringify(scene)).not.toContain('"kind":"image"');
  });

  test('keeps its words on the page, and moves only if animated, never over its code', async () => {
    const { canvas, animated } = await loadBuiltInTemplate(id);
    const { layers, frames, width, height } = canvas;
    const offPage = ({ x, y, w, h }) => x < 0 || y < 0 || x + w > width || y + h > height;
    expect(layers.filter((layer) => layer.type === 'text' && offPage(layer))).toEqual([]);
    expect([frames > 1, layers.some((layer) => layer.motion)]).toEqual([animated, animated]);

    const code = qrLayerOf(canvas);
    if (!code) return;
    const toCode = invert(poseMatrix(code, poseAt(code, 0, 1)));
    const isOnCode = (point) => point.every((value) => value > 0 && value < code.w);
    const covers = (layer) =>
      Array.from({ length: frames }, (_, frame) => edgeOf(layer, frame, frames, toCode))
        .flat()
        .some(isOnCode);
    expect(layers.filter((layer) => layer.motion && layer.z > code.z && covers(layer))).toEqual([]);
  });
});
