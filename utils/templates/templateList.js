import { OWN_CATEGORY, TEMPLATE_CATEGORIES } from '../../constants/templates';
import { createSearch } from '../search';

export const categoryLabel = (id) =>
  (TEMPLATE_CATEGORIES.find((category) => category.id === id) ?? OWN_CATEGORY).label;

/** The first of every category, then the second of each, so that the top of the list is varied. */
export function mixCategories(templates) {
  const lists = TEMPLATE_CATEGORIES.map(({ id }) => templates.filter((t) => t.category === id));
  const rounds = Math.max(...lists.map((list) => list.length));
  return Array.from({ length: rounds }, (_, round) => lists.map((list) => list[round]))
    .flat()
    .filter(Boolean);
}

/** A template that the user saved, as the gallery lists it. */
export const ownEntry = ({ canvas, ...template }) => ({
  ...template,
  category: OWN_CATEGORY.id,
  hasQr: Boolean(canvas.layers?.some((layer) => layer.type === 'qr' && !layer.hidden)),
  words: [],
});

// Without hyphens, "wifi" finds "Wi-Fi".
const plain = (text) => text.replace(/[-'’]/g, '');

const search = createSearch(({ name, category, words }) =>
  plain([name, categoryLabel(category), ...words].join(' ')),
);

/** A null `category` or `animated` keeps them all. */
export const filterTemplates = (templates, { query, category, animated }) =>
  search(templates, plain(query)).filter(
    (template) =>
      (category === null || template.category === category) &&
      (animated === null || template.animated === animated),
  );
