import { PDFBool, PDFDict, PDFHexString, PDFRef, PDFString } from 'pdf-lib';
import { dictAt, freeName, name, textAt, valueAt } from './objects';

export const READ_ONLY = 1;

export const flagsOf = (field) => valueAt(field, 'Ff')?.asNumber?.() ?? 0;

/** A widget and the fields above it, each `{ ref, dict }`, ending at the root. */
export function fieldChain(context, widgetRef) {
  const chain = [];
  for (let ref = widgetRef; ref instanceof PDFRef;) {
    const dict = context.lookup(ref);
    if (!(dict instanceof PDFDict) || chain.some((field) => field.dict === dict)) break;
    chain.push({ ref, dict });
    ref = dict.get(name('Parent'));
  }
  return chain;
}

/** Gathers the form fields of several files into one form, which `copyPages` would drop. */
export class FormCollector {
  #context;
  #roots = [];
  #fieldNames = new Set();
  #fonts;
  #needsAppearances = false;

  constructor(context) {
    this.#context = context;
    this.#fonts = context.obj({});
  }

  /** `chains` are the `fieldChain`s of the widgets that `copier` has copied. */
  add(source, chains, copier) {
    if (chains.length === 0) return;
    const form = dictAt(source.doc.catalog, 'AcroForm');
    const copied = (ref) => this.#context.lookup(copier.copyOf(ref));
    const roots = [...new Set(chains.map((chain) => chain[chain.length - 1].ref))];
    for (const key of ['DA', 'Q'].map(name)) {
      const fallback = form?.lookup(key);
      for (const root of roots.map(copied)) if (fallback && !root.has(key)) root.set(key, fallback);
    }
    this.#renameClashes(roots.map(copied));
    const fields = new Set(chains.flat().map(({ ref }) => copied(ref)));
    this.#addFonts(dictAt(dictAt(form, 'DR'), 'Font'), fields, copier);
    this.#roots.push(...roots.map((ref) => copier.copyOf(ref)));
    this.#needsAppearances ||= valueAt(form, 'NeedAppearances') === PDFBool.True;
  }

  /** Fields of one name share one value, so a later file's get new names. */
  #renameClashes(roots) {
    const own = new Set(roots.map((root) => textAt(root, 'T')));
    const isTaken = (text) => this.#fieldNames.has(text) || own.has(text);
    for (const root of roots) {
      const title = textAt(root, 'T');
      if (title === undefined || !this.#fieldNames.has(title)) continue;
      root.set(name('T'), PDFHexString.fromText(freeName(title, isTaken)));
    }
    roots.forEach((root) => this.#fieldNames.add(textAt(root, 'T')));
  }

  /** Each field's /DA names a font of the form, and two forms can mean different fonts by a name. */
  #addFonts(fonts, fields, copier) {
    const renamed = new Map();
    for (const [key, font] of fonts?.entries() ?? []) {
      const wanted = key.asString().slice(1);
      const free = freeName(wanted, (text) => this.#fonts.has(name(text)));
      const copy = copier.copy(font);
      if (copy) this.#fonts.set(name(free), copy);
      if (free !== wanted) renamed.set(`/${wanted}`, `/${free}`);
    }
    for (const field of fields) {
      const style = textAt(field, 'DA');
      const restyled = style?.replace(/\/[^\s/]+/g, (font) => renamed.get(font) ?? font);
      if (restyled !== style)
        field.set(name('DA'), PDFString.of(restyled.replace(/[()\\]/g, '\\$&')));
    }
  }

  writeTo(catalog) {
    if (this.#roots.length === 0) return;
    const form = { Fields: this.#roots, DR: { Font: this.#fonts } };
    if (this.#needsAppearances) form.NeedAppearances = true;
    catalog.set(name('AcroForm'), this.#context.register(this.#context.obj(form)));
  }
}
