import { PDFArray, PDFRawStream, decodePDFRawStream } from 'pdf-lib';
import { namesIn } from '../../../utils/pdf/contentStream';
import { dictAt, dictOf, name, valueAt } from './objects';

const KINDS = ['XObject', 'Pattern', 'Shading', 'ExtGState', 'Font', 'Properties'].map(name);

/** The streams that draw with an object's resources: a page's, a Type 3 font's, or its own. */
export function drawingsOf(object) {
  if (object instanceof PDFRawStream) return [object];
  const contents = valueAt(object, 'Contents');
  const streams = contents instanceof PDFArray ? contents.asArray() : [contents];
  return [...streams, ...(dictAt(object, 'CharProcs')?.values() ?? [])]
    .map((stream) => object.context.lookup(stream))
    .filter((stream) => stream instanceof PDFRawStream);
}

/** What draws with the resources of the stream that uses it, having none of its own. */
function borrowerIn(resource) {
  const dict = dictOf(resource);
  const mask = valueAt(dictAt(dict, 'SMask'), 'G');
  if (mask) return borrowerIn(mask);
  const draws = valueAt(dict, 'Subtype') === name('Form') || dict?.has(name('CharProcs'));
  return draws && !dict.has(name('Resources')) ? resource : undefined;
}

/**
 * An object's /Resources, less what its drawing never names. Pages often share one list of every
 * picture in the file. A drawing that cannot be decoded keeps them all. `inUse` gathers the
 * resources kept so far: a list of those alone adds nothing, so its drawing need not be read.
 */
export function usedResources(object, inUse) {
  const resources = dictAt(dictOf(object), 'Resources');
  if (!resources) return undefined;
  const isInUse = (kind) =>
    dictOf(resources.lookup(kind))
      ?.values()
      .every((entry) => inUse.has(entry)) ?? true;
  if (KINDS.every(isInUse)) return resources;

  const { context } = resources;
  const kept = resources.clone();
  const lists = KINDS.flatMap((kind) => {
    const all = dictOf(resources.lookup(kind));
    if (!all) return [];
    kept.set(kind, context.obj({}));
    return { all, used: kept.get(kind) };
  });

  const drawers = new Set([object]);
  try {
    for (const drawer of drawers) {
      for (const stream of drawingsOf(drawer)) {
        for (const key of namesIn(decodePDFRawStream(stream).decode()).map(name)) {
          for (const { all, used } of lists.filter((list) => list.all.has(key))) {
            used.set(key, all.get(key));
            inUse.add(all.get(key));
            const borrower = borrowerIn(all.lookup(key));
            if (borrower) drawers.add(borrower);
          }
        }
      }
    }
  } catch {
    return resources;
  }
  return kept;
}
