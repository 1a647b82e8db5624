import fc from 'fast-check';
import { z } from 'zod';
import { createFileStorage } from '../../../services/storage/fileStorage';
import { defineCollection } from '../../../stores/defineCollection';
import { useNotices } from '../../../stores/notices';
import { createMemoryFiles } from '../../support/memoryFiles';

const schema = z.object({ id: z.string(), name: z.string() });
const messages = () => Object.values(useNotices.getState()).map(({ message }) => message);

async function start(files, options) {
  const storage = createFileStorage(files, { onDamage: () => {} });
  const things = defineCollection({ key: 'things', label: 'Things', schema, storage, ...options });
  await things.load();
  return things;
}

async function filesHolding(document) {
  const files = createMemoryFiles();
  await files.write('records/things.json', JSON.stringify(document));
  return files;
}

beforeEach(() => useNotices.setState({}, true));

test('after any edits and a restart, the records are the same', () => {
  const edit = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    name: fc.option(fc.string({ unit: 'binary' })),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(edit), async (edits) => {
      const files = createMemoryFiles();
      const things = await start(files);
      edits.forEach((thing) => (thing.name === null ? things.remove(thing.id) : things.put(thing)));
      await things.flush();
      expect((await start(files)).all()).toEqual(things.all());
    }),
  );
});

test('undoing a removal puts every record back in its place', () =>
  fc.assert(
    fc.asyncProperty(fc.subarray([...'abcdef']), async (ids) => {
      const things = await start(createMemoryFiles());
      [...'abcdef'].forEach((id) => things.put({ id, name: id }));
      const before = things.all();
      const undo = things.remove(ids);
      expect(things.all()).toHaveLength(6 - ids.length);
      undo();
      expect(things.all()).toEqual(before);
      await things.flush();
    }),
  ));

test('a burst of edits is one write', async () => {
  const storage = { get: async () => undefined, put: jest.fn() };
  const things = await start(null, { storage });
  for (let n = 0; n < 100; n += 1) things.put({ id: `${n}`, name: '' });
  await things.flush();
  expect(storage.put).toHaveBeenCalledTimes(1);
});

test('one bad record hides no other, and is never destroyed', async () => {
  const files = await filesHolding({
    version: 1,
    items: [
      { id: 'a', name: 'A' },
      { id: 7, note: 'odd' },
    ],
  });
  const things = await start(files);
  expect(things.all()).toEqual([{ id: 'a', name: 'A' }]);
  expect(messages()).toEqual([expect.stringContaining('1 damaged')]);
  things.put({ id: 'b', name: 'B' });
  await things.flush();
  expect(JSON.parse(await files.readText('records/things.json')).rejected).toEqual([
    { id: 7, note: 'odd' },
  ]);
});

test('any JSON at all loads without throwing', () =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (document) => {
      expect((await start(await filesHolding(document))).all()).toEqual([]);
    }),
  ));

test('a file from a newer version is left untouched', async () => {
  const files = await filesHolding({ version: 2, items: [] });
  const before = new Map(files.contents);
  const things = await start(files);
  expect(() => things.put({ id: 'a', name: 'A' })).toThrow('newer version');
  await things.flush();
  expect(files.contents).toEqual(before);
});

test('older records pass through each later migration', async () => {
  const files = await filesHolding({ version: 2, items: [{ id: 'a', title: 'A' }] });
  const migrations = [() => null, ({ id, title }) => ({ id, name: title })];
  expect((await start(files, { migrations })).all()).toEqual([{ id: 'a', name: 'A' }]);
});

test('a failed write is reported, and succeeds on a retry', async () => {
  const files = createMemoryFiles();
  const things = await start(files);
  things.put({ id: 'a', name: 'A' });
  files.stopAfter(0);
  await expect(things.flush()).rejects.toThrow('Things could not be saved');
  expect(messages()).toHaveLength(1);
  files.stopAfter(Infinity);
  await things.flush();
  expect(messages()).toEqual([]);
  expect((await start(files)).all()).toHaveLength(1);
});
