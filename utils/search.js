const NON_ASCII = /[^\x20-\x7e]/;

/** Lower case and without accents, so that "cafe" finds "Café". */
export const foldText = (text) =>
  NON_ASCII.test(text)
    ? text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase()
    : text.toLowerCase();

/**
 * Makes `search(records, query)`, which keeps the records whose `textOf(record)` holds every word
 * of the query. Records never change in place, so each one's text is folded once.
 */
export function createSearch(textOf) {
  const folded = new WeakMap();

  function foldedText(record) {
    if (!folded.has(record)) folded.set(record, foldText(textOf(record)));
    return folded.get(record);
  }

  return (records, query) =>
    foldText(query)
      .split(/\s+/)
      .filter(Boolean)
      .reduce((kept, word) => kept.filter((record) => foldedText(record).includes(word)), records);
}
