import { PDFArray, PDFDict, PDFNull, PDFRawStream, PDFRef } from 'pdf-lib';
import { dictOf, name } from './objects';
import { usedResources } from './usedResources';

const [TYPE, RESOURCES, KIDS, ANNOTS] = ['Type', 'Resources', 'Kids', 'Annots'].map(name);

/** Objects that lead to the rest of the file. */
const WHOLE_FILE = new Set(
  ['Catalog', 'Pages', 'Page', 'Outlines', 'StructTreeRoot', 'StructElem', 'Thread'].map(name),
);

/**
 * Copies objects from a source into another document. pdf-lib's own copier follows every reference,
 * so a link or a form field drags in pages that were left out. This one stops at the `pageParts`
 * that were not `admit`ted.
 */
export class ObjectCopier {
  #source;
  #target;
  #trimsResources;
  #admitted = new Set();
  #resourcesInUse = new Set();
  #refs = new Map();
  #pending = [];

  constructor(source, target, { trimsResources }) {
    this.#source = source;
    this.#target = target;
    this.#trimsResources = trimsResources;
  }

  admit(dict) {
    this.#admitted.add(dict);
  }

  /** Makes references to `ref` lead to an object that the caller writes. */
  redirect(ref, newRef) {
    this.#refs.set(ref, newRef);
  }

  /** Where a reference was copied to, if it was. */
  copyOf(ref) {
    return this.#refs.get(ref);
  }

  /** The copy, or undefined for what stays behind. What it refers to is copied by `finish`. */
  copy(object) {
    if (object instanceof PDFRef) return this.#copyRef(object);
    if (object instanceof PDFDict) return this.copyEntries(object);
    if (object instanceof PDFRawStream) {
      return PDFRawStream.of(this.copyEntries(object), object.contents);
    }
    if (!(object instanceof PDFArray)) return object;
    return this.#target.obj(object.asArray().map((item) => this.copy(item) ?? PDFNull));
  }

  #copyRef(ref) {
    if (this.#refs.has(ref)) return this.#refs.get(ref);
    const object = this.#source.doc.context.lookup(ref);
    const isBarred =
      this.#source.pageParts.has(object) || WHOLE_FILE.has(dictOf(object)?.get(TYPE));
    if (!object || (isBarred && !this.#admitted.has(object))) return undefined;
    const newRef = this.#target.nextRef();
    this.#refs.set(ref, newRef);
    this.#pending.push([newRef, object]);
    return newRef;
  }

  /** Copies a dictionary's or a stream's entries, but for those `leftOut`. */
  copyEntries(object, leftOut) {
    const dict = dictOf(object);
    const entries = new Map();
    for (const [key, value] of dict.entries()) {
      if (leftOut?.has(key)) continue;
      const isTrimmed = key === RESOURCES && this.#trimsResources;
      const copy =
        key === KIDS || key === ANNOTS
          ? this.#copyMembers(dict.lookup(key))
          : this.copy(isTrimmed ? usedResources(object, this.#resourcesInUse) : value);
      if (copy) entries.set(key, copy);
    }
    return PDFDict.fromMapWithContext(entries, this.#target);
  }

  #copyMembers(list) {
    if (!(list instanceof PDFArray)) return undefined;
    return this.#target.obj(list.asArray().flatMap((item) => this.copy(item) ?? []));
  }

  finish() {
    while (this.#pending.length > 0) {
      const [ref, object] = this.#pending.pop();
      this.#target.assign(ref, this.copy(object) ?? PDFNull);
    }
  }
}
