import { dictOf, listAt, name, treeNodes, valueAt } from './objects';

/** A file's runs of page labels, each `{ first, style }`, in order. `first` counts from 0. */
export function labelRuns(catalog) {
  const { context } = catalog;
  const runs = [];
  for (const { dict } of treeNodes(context, [valueAt(catalog, 'PageLabels')])) {
    const pairs = listAt(dict, 'Nums').map((item) => context.lookup(item));
    for (let at = 0; at + 1 < pairs.length; at += 2) {
      runs.push({ first: pairs[at]?.asNumber?.(), style: dictOf(pairs[at + 1]) });
    }
  }
  return runs.filter(({ first, style }) => first >= 0 && style).sort((a, b) => a.first - b.first);
}

/** Gathers page labels, such as "iv" or "A-2". A page without one is numbered by its new place. */
export class LabelCollector {
  #labels = new Map();
  #hasLabels = false;
  #pageCount = 0;

  /** `pages` follow each other in `source.pages`. */
  add(source, pages, copier) {
    const [start, offset] = [source.pages.indexOf(pages[0]), this.#pageCount];
    this.#labels.set(offset, { S: 'D', St: offset + 1 });
    source.labelRuns.forEach(({ first, style }, index) => {
      const from = Math.max(first, start);
      const end = Math.min(source.labelRuns[index + 1]?.first ?? Infinity, start + pages.length);
      if (from >= end) return;
      const [S, P] = ['S', 'P'].map((key) => copier.copy(valueAt(style, key)));
      const St = (valueAt(style, 'St')?.asNumber?.() ?? 1) + from - first;
      this.#labels.set(offset + from - start, { S, P, St });
      this.#hasLabels = true;
    });
    this.#pageCount += pages.length;
  }

  writeTo(catalog) {
    if (!this.#hasLabels) return;
    catalog.set(name('PageLabels'), catalog.context.obj({ Nums: [...this.#labels].flat() }));
  }
}
