import { PDFArray, PDFDict, PDFName, PDFStream } from 'pdf-lib';

// Lenient reading of pdf-lib's objects: an entry of the wrong kind counts as missing.

export const name = PDFName.of;

export const dictOf = (object) => {
  if (object instanceof PDFStream) return object.dict;
  return object instanceof PDFDict ? object : undefined;
};

/** An entry's value, with a reference followed. */
export const valueAt = (dict, key) => dict?.lookup(name(key));

export const dictAt = (dict, key) => dictOf(valueAt(dict, key));

/** An array entry's items, with references kept. */
export function listAt(dict, key) {
  const array = valueAt(dict, key);
  return array instanceof PDFArray ? array.asArray() : [];
}

/** The dictionaries in an array entry. */
export const dictsAt = (dict, key) =>
  listAt(dict, key)
    .map((item) => dictOf(dict.context.lookup(item)))
    .filter(Boolean);

export const numbersAt = (dict, key) =>
  listAt(dict, key).map((item) => dict.context.lookup(item)?.asNumber?.());

export const textAt = (dict, key) => valueAt(dict, key)?.decodeText?.();

/** Every node of a tree linked by /Kids, in order, as `{ ref, dict, parent }`. Loops are cut. */
export function treeNodes(context, roots) {
  const nodes = [];
  const branches = new Set();
  const pending = roots.map((ref) => ({ ref })).reverse();
  while (pending.length > 0) {
    const node = pending.pop();
    node.dict = dictOf(context.lookup(node.ref));
    if (!node.dict || branches.has(node.dict)) continue;
    nodes.push(node);
    const kids = listAt(node.dict, 'Kids');
    if (kids.length > 0) branches.add(node.dict);
    for (const ref of kids.reverse()) pending.push({ ref, parent: node });
  }
  return nodes;
}

/** The `[text, value]` pairs of one of a catalog's name trees. */
export function nameTreeEntries(catalog, treeName) {
  const { context } = catalog;
  const entries = [];
  for (const { dict } of treeNodes(context, [valueAt(dictAt(catalog, 'Names'), treeName)])) {
    const pairs = listAt(dict, 'Names');
    for (let at = 0; at + 1 < pairs.length; at += 2) {
      entries.push([context.lookup(pairs[at])?.decodeText?.() ?? '', pairs[at + 1]]);
    }
  }
  return entries;
}

/** `wanted`, or else the first of `wanted_2`, `wanted_3`… that is not taken. */
export function freeName(wanted, isTaken) {
  let free = wanted;
  for (let copy = 2; isTaken(free); copy += 1) free = `${wanted}_${copy}`;
  return free;
}
