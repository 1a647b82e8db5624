export const RECORDS_FOLDER = 'records';

/**
 * JSON documents by key, behind `get`, `put`, `remove` and `list`.
 *
 * Moving onto a file deletes it first, so "temp file, then rename" has a gap. Each document is
 * therefore kept twice and the two are replaced in turn: at every moment one of them is whole.
 * `onDamage(key, { recovered })` is told when a file that cannot be read has been set aside.
 */
export function createFileStorage(files, { onDamage }) {
  const queues = new Map();
  let hold = Promise.resolve();
  const mainOf = (key) => `${RECORDS_FOLDER}/${key}.json`;
  const copyOf = (key) => `${RECORDS_FOLDER}/${key}.copy`;
  const tempOf = (key) => `${RECORDS_FOLDER}/${key}.tmp`;

  function inTurn(key, work) {
    const result = (queues.get(key) ?? Promise.resolve()).then(work);
    queues.set(
      key,
      result.catch(() => {}),
    );
    return result;
  }

  async function read(key) {
    let isDamaged = false;
    let value;
    for (const path of [mainOf(key), copyOf(key)]) {
      if (!(await files.exists(path))) continue;
      try {
        value = JSON.parse(await files.readText(path));
        break;
      } catch {
        isDamaged = true;
        await files.move(path, `${path}.damaged-${Date.now()}`);
      }
    }
    if (isDamaged) onDamage(key, { recovered: value !== undefined });
    return value;
  }

  async function write(key, text) {
    const hasMain = await files.exists(mainOf(key));
    for (const path of hasMain ? [copyOf(key), mainOf(key)] : [mainOf(key), copyOf(key)]) {
      await files.write(tempOf(key), text);
      await files.move(tempOf(key), path);
    }
  }

  async function erase(key) {
    for (const path of [tempOf(key), copyOf(key), mainOf(key)]) await files.remove(path);
  }

  return {
    /** Resolves to undefined when nothing is stored under the key. */
    get: (key) => inTurn(key, () => read(key)),
    put: (key, value) => inTurn(key, () => hold.then(() => write(key, JSON.stringify(value)))),
    remove: (key) => inTurn(key, () => hold.then(() => erase(key))),
    /** Runs `work` after any earlier one. No `put` or `remove` starts until it has ended. */
    withWritesHeld(work) {
      const result = hold.then(work);
      hold = result.catch(() => {});
      return result;
    },
    async list() {
      const names = await files.list(RECORDS_FOLDER);
      const keys = names.map((name) => /^(.+)\.(json|copy)$/.exec(name)?.[1]);
      return [...new Set(keys.filter(Boolean))];
    },
  };
}
