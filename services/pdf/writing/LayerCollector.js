import { dictAt, dictsAt, listAt, name, valueAt } from './objects';

/** Gathers the layers that copied pages use, so that hidden ones stay hidden. */
export class LayerCollector {
  #layers = [];
  #hidden = [];
  #automatic = [];

  add(source, copier) {
    const properties = dictAt(source.doc.catalog, 'OCProperties');
    const view = dictAt(properties, 'D');
    const copiesIn = (dict, key) => listAt(dict, key).flatMap((ref) => copier.copyOf(ref) ?? []);
    const layers = copiesIn(properties, 'OCGs');
    const [on, off] = ['ON', 'OFF'].map((key) => new Set(copiesIn(view, key)));
    const startsOff = valueAt(view, 'BaseState') === name('OFF');
    this.#layers.push(...layers);
    this.#hidden.push(...layers.filter((layer) => off.has(layer) || (startsOff && !on.has(layer))));
    // Such as a watermark that shows only in print.
    for (const rule of dictsAt(view, 'AS')) {
      const [Event, Category] = ['Event', 'Category'].map((key) => copier.copy(valueAt(rule, key)));
      this.#automatic.push({ Event, Category, OCGs: copiesIn(rule, 'OCGs') });
    }
  }

  writeTo(catalog) {
    if (this.#layers.length === 0) return;
    const view = { Order: this.#layers, OFF: this.#hidden, AS: this.#automatic };
    catalog.set(name('OCProperties'), catalog.context.obj({ OCGs: this.#layers, D: view }));
  }
}
