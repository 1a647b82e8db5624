/**
 * An in-memory sandbox with the phone's weak points: a write lands in two halves, and a move
 * deletes its target first. `stopAfter(n)` lets n more such steps happen and fails the rest.
 */
export function createMemoryFiles() {
  const contents = new Map();
  let stepsLeft = Infinity;

  function step(change) {
    if (stepsLeft <= 0) throw new Error('No space left on device');
    stepsLeft -= 1;
    change();
  }

  return {
    contents,
    stopAfter: (steps) => (stepsLeft = steps),
    exists: async (path) => contents.has(path),
    readText: async (path) => contents.get(path),
    remove: async (path) => step(() => contents.delete(path)),
    async write(path, text) {
      step(() => contents.set(path, text.slice(0, text.length / 2)));
      step(() => contents.set(path, text));
    },
    async move(from, to) {
      step(() => contents.delete(to));
      step(() => contents.set(to, contents.get(from)).delete(from));
    },
    list: async (folder) =>
      [...contents.keys()]
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => path.slice(folder.length + 1)),
  };
}
