import { MAX_RECENT_STICKERS } from '../../constants/stickers';
import { foldText } from '../search';

/** Lower-case words without accents, each with a space on either side: ' cafe au lait '. */
const searchable = (text) =>
  ` ${foldText(text)
    .replace(/['’]/g, '')
    .replace(/\bwi-fi\b/g, 'wifi')
    .replace(/[\s,.:()-]+/g, ' ')
    .trim()} `;

/**
 * Readies the manifest for browsing. Categories are `{ id, label, recolorable }`, and stickers
 * `{ id, name, category, tags, recolorable }`.
 */
export function indexStickers({ categories, stickers: entries }) {
  const byCategory = new Map(categories.map((category) => [category.id, category]));
  const stickers = entries.map((entry) => {
    const { label, recolorable } = byCategory.get(entry.category);
    const words = searchable(`${entry.name} ${entry.tags.join(' ')} ${label}`);
    return { ...entry, recolorable, nameWords: searchable(entry.name), words };
  });
  return { categories, stickers, byId: new Map(stickers.map((sticker) => [sticker.id, sticker])) };
}

/** Lower is better: the very name, whole words in the name, whole tags, then beginnings. */
function rankOf({ nameWords, words }, names, terms) {
  if (names.includes(nameWords)) return 0;
  if (terms.every((term) => nameWords.includes(`${term} `))) return 1;
  if (terms.every((term) => words.includes(`${term} `))) return 2;
  return terms.every((term) => nameWords.includes(term)) ? 3 : 4;
}

/** The stickers in which every word of the query begins a word of the name or tags, best first. */
export function searchStickers({ stickers }, query) {
  const phrase = searchable(query);
  // "cats" also finds a cat.
  const stems = phrase
    .trim()
    .split(' ')
    .map((word) => word.replace(/(..[^s])s$/, '$1'));
  const terms = stems.map((stem) => ` ${stem}`);
  const names = [phrase, `${terms.join('')} `];
  const ranks = [[], [], [], [], []];
  for (const sticker of stickers) {
    if (terms.every((term) => sticker.words.includes(term))) {
      ranks[rankOf(sticker, names, terms)].push(sticker);
    }
  }
  return ranks.flat();
}

export const withRecent = (recentIds, id) =>
  [id, ...recentIds.filter((recent) => recent !== id)].slice(0, MAX_RECENT_STICKERS);
