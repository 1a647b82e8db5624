import { dictAt, name, valueAt } from './objects';
import { hasPlace, pinPlace } from './places';

/** A bookmark's own entries. The others tie it to its neighbours, or to the file's tags. */
const OWN = ['Title', 'Dest', 'A', 'C', 'F'];

/**
 * A file's bookmarks in reading order, each `{ dict, parent, page, isHeading }`. `page` is the
 * reference of the page that it goes to; a heading only groups those under it.
 */
export function bookmarksOf(source) {
  const bookmarks = [];
  const seen = new Set();
  const pending = [{ dict: dictAt(dictAt(source.doc.catalog, 'Outlines'), 'First') }];
  while (pending.length > 0) {
    const { dict, parent } = pending.pop();
    if (!dict || seen.has(dict)) continue;
    seen.add(dict);
    const page = pinPlace(source, dict)?.get(0);
    const bookmark = { dict, parent, page, isHeading: !hasPlace(dict) };
    bookmarks.push(bookmark);
    pending.push({ dict: dictAt(dict, 'Next'), parent });
    pending.push({ dict: dictAt(dict, 'First'), parent: bookmark });
  }
  return bookmarks;
}

/** A source's bookmarks that go to one of `pages`, and the headings above them. */
export function bookmarksTo(pages, { bookmarks }) {
  const refs = new Set(pages.map(({ ref }) => ref));
  const kept = new Set();
  for (const bookmark of bookmarks.filter(({ page }) => refs.has(page))) {
    const headings = [];
    for (let above = bookmark.parent; above && !kept.has(above); above = above.parent) {
      if (above.isHeading) headings.unshift(above);
    }
    [...headings, bookmark].forEach((one) => kept.add(one));
  }
  return kept;
}

/** Gathers bookmarks into one outline. One whose page is left out gives way to those under it. */
export class BookmarkCollector {
  #context;
  #root;
  #nodes = [];

  constructor(context) {
    this.#context = context;
    this.#root = { dict: context.obj({ Type: 'Outlines' }), kids: [], isOpen: true };
  }

  /** `bookmarks` are of one source, in its order, and `copier` has copied their pages. */
  add(bookmarks, copier) {
    const nodes = new Map();
    for (const bookmark of bookmarks) {
      const dict = this.#context.obj({});
      for (const key of OWN) {
        const copy = copier.copy(valueAt(bookmark.dict, key));
        if (copy) dict.set(name(key), copy);
      }
      const node = { dict, kids: [], isOpen: valueAt(bookmark.dict, 'Count')?.asNumber?.() > 0 };
      let above = bookmark.parent;
      while (above && !nodes.has(above)) above = above.parent;
      (nodes.get(above) ?? this.#root).kids.push(node);
      nodes.set(bookmark, node);
      this.#nodes.push(node);
    }
  }

  /** Ties a node to its kids, whose own `shown` counts must be known. */
  #link(node) {
    const { ref, dict, kids, isOpen } = node;
    node.shown = 0;
    if (kids.length === 0) return;
    kids.forEach((kid, index) => {
      kid.dict.set(name('Parent'), ref);
      if (index > 0) kid.dict.set(name('Prev'), kids[index - 1].ref);
      if (index < kids.length - 1) kid.dict.set(name('Next'), kids[index + 1].ref);
    });
    const count = kids.reduce((sum, kid) => sum + 1 + kid.shown, 0);
    if (isOpen) node.shown = count;
    dict.set(name('First'), kids[0].ref);
    dict.set(name('Last'), kids[kids.length - 1].ref);
    dict.set(name('Count'), this.#context.obj(isOpen ? count : -count));
  }

  writeTo(catalog) {
    if (this.#nodes.length === 0) return;
    const nodes = [this.#root, ...this.#nodes];
    for (const node of nodes) node.ref = this.#context.register(node.dict);
    nodes.reverse().forEach((node) => this.#link(node));
    catalog.set(name('Outlines'), this.#root.ref);
  }
}
