import { checkpoint } from '../../../utils/tasks';
import { newPdf } from '../../export/sceneToPdf';
import { AttachmentCollector } from './AttachmentCollector';
import { BookmarkCollector, bookmarksTo } from './BookmarkCollector';
import { FormCollector, fieldChain } from './FormCollector';
import { LabelCollector } from './LabelCollector';
import { LayerCollector } from './LayerCollector';
import { lossesOfCopying } from './losses';
import { ObjectCopier } from './ObjectCopier';
import { dictOf, listAt, name, valueAt } from './objects';
import { pinPlace } from './places';
import { savePdf } from './savePdf';

/** Entries of a page that lead to other pages, or to an editor's copy of the whole file. */
const NOT_COPIED = new Set(['Parent', 'B', 'StructParents', 'PieceInfo', 'DPart'].map(name));

const PAGES_PER_STEP = 25;

/** Admits the pages with their annotations and fields, and returns the fields' chains. */
function admitPages(source, pages, copier) {
  const { context } = source.doc;
  pages.forEach(({ dict }) => copier.admit(dict));
  const chains = [];
  for (const ref of pages.flatMap(({ dict }) => listAt(dict, 'Annots'))) {
    const annotation = dictOf(context.lookup(ref));
    pinPlace(source, annotation);
    copier.admit(annotation);
    const chain = valueAt(annotation, 'Subtype') === name('Widget') ? fieldChain(context, ref) : [];
    chain.forEach(({ dict }) => copier.admit(dict));
    if (chain.length > 0) chains.push(chain);
  }
  return chains;
}

/** A new PDF of pages from other files, with their form values, annotations, layers and bookmarks. */
export class PageCollector {
  #doc;
  #pageRefs = [];
  #form;
  #layers = new LayerCollector();
  #labels = new LabelCollector();
  #bookmarks;
  #attachments = new AttachmentCollector();
  #losses = new Set();

  static create = async () => new PageCollector(await newPdf());

  constructor(doc) {
    this.#doc = doc;
    this.#form = new FormCollector(doc.context);
    this.#bookmarks = new BookmarkCollector(doc.context);
  }

  /** `pages` are a run of `source.pages`. Attachments belong to no page, so they need all. */
  async add(source, pages, task) {
    const { context, catalog } = this.#doc;
    const isWhole = pages.length === source.pages.length;
    const copier = new ObjectCopier(source, context, { trimsResources: !isWhole });
    const fields = admitPages(source, pages, copier);
    const refs = pages.map(() => context.nextRef());
    pages.forEach(({ ref }, index) => copier.redirect(ref, refs[index]));

    for (const [index, { dict }] of pages.entries()) {
      if (index % PAGES_PER_STEP === 0) await checkpoint(task, index / pages.length);
      const page = copier.copyEntries(dict, NOT_COPIED);
      page.set(name('Type'), name('Page'));
      page.set(name('Parent'), catalog.get(name('Pages')));
      context.assign(refs[index], page);
      copier.finish();
      this.#pageRefs.push(refs[index]);
    }
    this.#form.add(source, fields, copier);
    this.#layers.add(source, copier);
    this.#labels.add(source, pages, copier);
    this.#bookmarks.add(isWhole ? source.bookmarks : bookmarksTo(pages, source), copier);
    if (isWhole) this.#attachments.add(source, copier);
    copier.finish();
    lossesOfCopying(source, { isWhole }).forEach((loss) => this.#losses.add(loss));
  }

  async save(task) {
    const { context, catalog } = this.#doc;
    const pageCount = this.#pageRefs.length;
    // All at once: pdf-lib's addPage walks the pages so far each time.
    catalog.Pages().set(name('Kids'), context.obj(this.#pageRefs));
    catalog.Pages().set(name('Count'), context.obj(pageCount));
    const parts = [this.#form, this.#layers, this.#labels, this.#bookmarks, this.#attachments];
    parts.forEach((part) => part.writeTo(catalog));
    return { bytes: await savePdf(this.#doc, task), pageCount, losses: [...this.#losses] };
  }
}
