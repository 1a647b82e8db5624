import { PDFHexString } from 'pdf-lib';
import { freeName, listAt, name } from './objects';

/** Gathers the files attached to whole documents. Those pinned to a page go with that page. */
export class AttachmentCollector {
  #files = new Map();
  #associated = [];

  add(source, copier) {
    for (const [title, file] of source.attachments) {
      const copy = copier.copy(file);
      const free = freeName(title, (text) => this.#files.has(text));
      if (copy) this.#files.set(free, copy);
    }
    // Such as an electronic invoice's XML.
    const associated = listAt(source.doc.catalog, 'AF');
    this.#associated.push(...associated.flatMap((file) => copier.copy(file) ?? []));
  }

  writeTo(catalog) {
    const { context } = catalog;
    if (this.#associated.length > 0) catalog.set(name('AF'), context.obj(this.#associated));
    if (this.#files.size === 0) return;
    const Names = [...this.#files.keys()]
      .sort()
      .flatMap((title) => [PDFHexString.fromText(title), this.#files.get(title)]);
    catalog.set(name('Names'), context.obj({ EmbeddedFiles: { Names } }));
  }
}
