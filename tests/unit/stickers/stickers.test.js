import fc from 'fast-check';
import { MAX_RECENT_STICKERS } from '../../../constants/stickers';
import { readPixels, withImage } from '../../../services/pixels/pixels';
import { rasterizeScene } from '../../../services/pixels/sceneRaster';
import { loadStickerIndex, stickerScene } from '../../../services/stickers/stickers';
import { searchStickers, withRecent } from '../../../utils/stickers/stickerIndex';

const search = async (query) => searchStickers(await loadStickerIndex(), query).map(({ id }) => id);

test('a pack is read only when one of its stickers is drawn, and only once', async () => {
  const readFile = jest.spyOn(require('node:fs/promises'), 'readFile');
  const read = () => readFile.mock.calls.map(([path]) => path.match(/([\w-]+)\.bin$/)[1]);
  await search('pizza');
  expect(read()).toEqual(['manifest']);
  await Promise.all([stickerScene('emoji-pizza'), stickerScene('emoji-taco')]);
  expect(read()).toEqual(['manifest', 'emoji-food']);
  readFile.mockRestore();
});

test('there are 1,500 colour stickers and 1,400 icons, with no logo or rude gesture', async () => {
  const { stickers, categories } = await loadStickerIndex();
  expect(stickers.filter((sticker) => !sticker.recolorable).length).toBeGreaterThanOrEqual(1500);
  expect(stickers.filter((sticker) => sticker.recolorable).length).toBeGreaterThanOrEqual(1400);
  expect(new Set(stickers.map(({ category }) => category)).size).toBe(categories.length);
  expect(stickers.filter(({ id, tags }) => /logo|middle-finger/.test(id) || !tags.length)).toEqual(
    [],
  );
});

test('every sticker is a drawing of its own, and paints pixels', async () => {
  const { stickers } = await loadStickerIndex();
  const drawings = new Set();
  const blank = [];
  for (const { id } of stickers) {
    const scene = await stickerScene(id);
    drawings.add(JSON.stringify(scene.nodes));
    const { data } = await withImage(rasterizeScene(scene, { width: 16, height: 16 }), readPixels);
    if (!data.some((value) => value > 0)) blank.push(id);
  }
  expect(blank).toEqual([]);
  expect(drawings.size).toBe(stickers.length);
});

test('icons take a colour, and colour stickers keep their own', async () => {
  const fills = async (id) =>
    (await stickerScene(id, { color: '#123456' })).nodes.map((n) => n.fill);
  expect(await fills('icon-coffee')).toEqual(['#123456']);
  expect(await fills('emoji-pizza')).not.toContain('#123456');
});

test('an unknown sticker is named in the error', async () => {
  await expect(stickerScene('emoji-nothing')).rejects.toThrow('"emoji-nothing"');
});

describe('search', () => {
  test.each([
    ['pizza', 'emoji-pizza'],
    ['  PIZ', 'emoji-pizza'],
    ['cats', 'emoji-cat'],
    ['heart red', 'emoji-red-heart'],
    ['coffee', 'icon-coffee'],
    ['pinata', 'emoji-piata'],
    ['Wi-Fi high', 'icon-wifi-high'],
  ])('puts the best match for "%s" near the top', async (query, id) => {
    expect((await search(query)).slice(0, 2)).toContain(id);
  });

  test('finds by tag, and only from the start of a word', async () => {
    expect(await search('coffee')).toContain('emoji-hot-beverage');
    expect(await search('izza')).toEqual([]);
  });

  test('takes any text, and lists no sticker twice', () =>
    fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 4 }), async (query) => {
        const ids = await search(query);
        expect(new Set(ids).size).toBe(ids.length);
      }),
      { numRuns: 30 },
    ));
});

test('recents are newest first, without repeats, and limited', () => {
  expect(withRecent(['a', 'b', 'c'], 'b')).toEqual(['b', 'a', 'c']);
  const many = Array.from({ length: 100 }, (_, index) => `${index}`).reduce(
    (ids, id) => withRecent(ids, id),
    [],
  );
  expect([many.length, many[0]]).toEqual([MAX_RECENT_STICKERS, '99']);
});
