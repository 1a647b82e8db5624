import fc from 'fast-check';
import { createFileStorage } from '../../../services/storage/fileStorage';
import { createMemoryFiles } from '../../support/memoryFiles';

const open = (files, onDamage = () => {}) => createFileStorage(files, { onDamage });

test('what is put can be got, listed and removed', () =>
  fc.assert(
    fc.asyncProperty(fc.jsonValue(), async (value) => {
      const storage = open(createMemoryFiles());
      await storage.put('a', value);
      expect(JSON.stringify(await storage.get('a'))).toBe(JSON.stringify(value));
      expect(await storage.list()).toEqual(['a']);
      await storage.remove('a');
      expect(await storage.get('a')).toBeUndefined();
      expect(await storage.list()).toEqual([]);
    }),
  ));

test('stops at any steps of any run of writes leave the old or the new data, whole', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.nat(9), { minLength: 1, maxLength: 6 }), async (stops) => {
      const files = createMemoryFiles();
      let current = { round: 'first' };
      await open(files).put('a', current);
      for (const [round, step] of stops.entries()) {
        files.stopAfter(step);
        const isSaved = await open(files)
          .put('a', { round })
          .then(() => true)
          .catch(() => false);
        files.stopAfter(Infinity);
        const onDamage = jest.fn();
        const found = await open(files, onDamage).get('a');
        expect(isSaved ? [{ round }] : [current, { round }]).toContainEqual(found);
        expect(onDamage).not.toHaveBeenCalled();
        current = found;
      }
    }),
    { numRuns: 500 },
  ));

test('a corrupt file is set aside and its copy is used', async () => {
  const files = createMemoryFiles();
  const onDamage = jest.fn();
  await open(files).put('a', { n: 1 });
  await files.write('records/a.json', '{"n":');
  const storage = open(files, onDamage);
  expect(await storage.get('a')).toEqual({ n: 1 });
  expect(onDamage).toHaveBeenCalledWith('a', { recovered: true });
  await storage.put('a', { n: 2 });
  expect([...files.contents.values()]).toContain('{"n":');
});

test('with no good copy the result is empty, and the next write keeps the damaged bytes', async () => {
  const files = createMemoryFiles();
  const onDamage = jest.fn();
  await files.write('records/a.json', 'one');
  await files.write('records/a.copy', 'two');
  const storage = open(files, onDamage);
  expect(await storage.get('a')).toBeUndefined();
  expect(onDamage).toHaveBeenCalledWith('a', { recovered: false });
  await storage.put('a', []);
  expect([...files.contents.values()]).toEqual(expect.arrayContaining(['one', 'two']));
});

test('deleted data leaves no trace in the copy', async () => {
  const files = createMemoryFiles();
  const storage = open(files);
  await storage.put('a', ['private']);
  await storage.put('a', []);
  expect([...files.contents.values()].join()).not.toContain('private');
});

test('writes that overlap land in order', async () => {
  const storage = open(createMemoryFiles());
  await Promise.all([1, 2, 3].map((n) => storage.put('a', n)));
  expect(await storage.get('a')).toBe(3);
});
