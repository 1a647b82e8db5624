import { create } from 'zustand';
import { storage as appStorage } from '../services/storage/storage';
import { AppError } from '../utils/AppError';
import { readCollection } from '../utils/records/collectionFile';
import { clearNotice, raiseNotice } from './notices';

const WRITE_DELAY_MS = 250;

/**
 * A saved list of records with `id`s, newest first. Changes show at once, and a burst of them
 * becomes one write. `migrations[n]` turns a record of version n + 1 into one of version n + 2.
 */
export function defineCollection({ key, label, schema, migrations = [], storage = appStorage }) {
  const version = migrations.length + 1;
  const useStore = create(() => ({ items: [] }));
  const all = () => useStore.getState().items;
  let rejected = [];
  let lockReason = `${label} has not loaded yet`;
  let isDirty = false;
  let timer;
  let writing = Promise.resolve();

  async function load() {
    try {
      const file = readCollection(await storage.get(key), { schema, migrations });
      [rejected, lockReason] = [file.rejected, null];
      useStore.setState({ items: file.items });
      if (file.newlyRejected > 0) {
        const message = `${label}: ${file.newlyRejected} damaged and set aside. The rest is intact.`;
        raiseNotice(key, { message });
      }
    } catch (error) {
      lockReason = `${label} can't be opened, and was left untouched. ${error.message}`;
      raiseNotice(key, { message: lockReason });
    }
  }

  async function write() {
    if (!isDirty) return;
    isDirty = false;
    try {
      await storage.put(key, { version, items: all(), rejected });
      clearNotice(`${key}-unsaved`);
    } catch (cause) {
      isDirty = true;
      const message = `${label} could not be saved. Free some space on this device, then retry.`;
      raiseNotice(`${key}-unsaved`, { message, retry: flushQuietly });
      throw new AppError('not-saved', message, { cause });
    }
  }

  /** Resolves once every change so far is on disk, and rejects if it could not be written. */
  function flush() {
    clearTimeout(timer);
    timer = undefined;
    writing = writing.then(write, write);
    return writing;
  }

  // A failure has raised its notice already.
  const flushQuietly = () => flush().catch(() => {});

  function replace(items) {
    if (lockReason) throw new AppError('locked', lockReason);
    useStore.setState({ items });
    isDirty = true;
    timer ??= setTimeout(flushQuietly, WRITE_DELAY_MS);
  }

  const find = (id) => all().find((item) => item.id === id);

  /** Adds a record at the top, or replaces the one with its id. Returns the record as stored. */
  function put(record) {
    const checked = schema.parse(record);
    const items = all().slice();
    const index = items.findIndex((item) => item.id === checked.id);
    if (index < 0) items.unshift(checked);
    else items[index] = checked;
    replace(items);
    return checked;
  }

  /** Removes a record or several, and returns a function that puts them back where they were. */
  function remove(ids) {
    const leaving = new Set([].concat(ids));
    const removed = [...all().entries()].filter(([, item]) => leaving.has(item.id));
    replace(all().filter((item) => !leaving.has(item.id)));
    return () => {
      const items = all().slice();
      const present = new Set(items.map((item) => item.id));
      for (const [index, item] of removed) if (!present.has(item.id)) items.splice(index, 0, item);
      replace(items);
    };
  }

  return {
    key,
    label,
    schema,
    migrations,
    load,
    flush,
    all,
    find,
    put,
    remove,
    replace,
    isLocked: () => Boolean(lockReason),
    update: (id, changes) => put({ ...find(id), ...changes }),
    useAll: () => useStore((state) => state.items),
    useOne: (id) => useStore((state) => state.items.find((item) => item.id === id)),
  };
}
