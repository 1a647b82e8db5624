import { checkpoint } from './tasks';

const PREPARED_AT_A_TIME = 200;
const NON_ASCII = /[^\x20-\x7e]/;

/** Lower case, without accents and with straight quotes, so that "cafe" finds "Café". */
export const foldText = (text) =>
  NON_ASCII.test(text)
    ? text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .replace(/[‘’]/g, "'")
        .replace(/[“”]/g, '"')
        .toLowerCase()
    : text.toLowerCase();

/**
 * Makes `search(records, query)`, which keeps the records whose `textOf(record)` holds every word
 * of the query. Records never change in place, so each one's text is folded once;
 * `search.prepare(records, task)` does that ahead of the first query, without holding the screen.
 */
export function createSearch(textOf) {
  const folded = new WeakMap();

  function foldedText(record) {
    let text = folded.get(record);
    if (text === undefined) folded.set(record, (text = foldText(textOf(record))));
    return text;
  }

  const search = (records, query) =>
    foldText(query)
      .split(/\s+/)
      .filter(Boolean)
      .reduce((kept, word) => kept.filter((record) => foldedText(record).includes(word)), records);

  search.prepare = async (records, task) => {
    for (let start = 0; start < records.length; start += PREPARED_AT_A_TIME) {
      await checkpoint(task);
      records.slice(start, start + PREPARED_AT_A_TIME).forEach(foldedText);
    }
  };

  return search;
}
