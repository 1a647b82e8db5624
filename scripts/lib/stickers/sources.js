// Each source lists its stickers as { id, name, category, tags, body }, in the order shown.

// Keyed by Emojibase's group number; its few flags join the symbols.
const EMOJI_GROUPS = {
  0: 'Smileys',
  3: 'Nature',
  4: 'Food',
  6: 'Activities',
  5: 'Travel',
  7: 'Objects',
  1: 'People',
  8: 'Symbols',
  9: 'Symbols',
};
const EMOJI_CATEGORIES = [
  'Smileys',
  'Food',
  'Nature',
  'Activities',
  'Travel',
  'Objects',
  'People',
  'Symbols',
];

// Keyed by Phosphor's category. Brand logos are not ours to offer.
const ICON_GROUPS = {
  commerce: 'Shopping',
  communication: 'Contact',
  'weather & nature': 'Nature',
  'maps & travel': 'Travel',
  games: 'Leisure',
  media: 'Media',
  people: 'People',
  'health & wellness': 'Health',
  'math & finance': 'Money',
  'office & editing': 'Office',
  education: 'Office',
  time: 'Office',
  design: 'Design',
  arrows: 'Arrows',
  'security & warnings': 'Signs',
  'system & devices': 'Devices',
  'technology & development': 'Devices',
};

const LEFT_OUT = new Set(['middle-finger']);

const sentenceCase = (text) => text[0].toUpperCase() + text.slice(1);

function listEmoji() {
  const { icons } = require('@iconify-json/fluent-emoji-flat/icons.json');
  const bare = (hexcode) => hexcode.toLowerCase().replaceAll('-fe0f', '').replace(/^0+/, '');
  const chars = Object.entries(require('@iconify-json/fluent-emoji-flat/chars.json'));
  const keys = new Map(chars.map(([hexcode, key]) => [bare(hexcode), key]));
  return require('emojibase-data/en-gb/data.json')
    .map((emoji) => ({ ...emoji, key: keys.get(bare(emoji.hexcode)) }))
    .filter(({ key, group }) => icons[key] && EMOJI_GROUPS[group] && !LEFT_OUT.has(key))
    .sort((a, b) => a.order - b.order)
    .map(({ key, label, group, tags = [] }) => ({
      id: `emoji-${key}`,
      name: sentenceCase(label),
      category: EMOJI_GROUPS[group],
      tags: [...key.split('-'), ...tags],
      body: icons[key].body,
    }));
}

function listIcons() {
  const { icons } = require('@iconify-json/ph/icons.json');
  return require('@phosphor-icons/core')
    .icons.filter(({ name }) => icons[`${name}-fill`] && !name.includes('logo'))
    .filter((icon) => ICON_GROUPS[icon.figma_category])
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .map(({ name, figma_category: group, tags }) => ({
      id: `icon-${name}`,
      name: sentenceCase(name.replaceAll('-', ' ')),
      category: ICON_GROUPS[group],
      // Starred tags are release notes, such as *new*.
      tags: [...name.split('-'), ...tags.filter((tag) => !tag.startsWith('*'))],
      // Filled, the Wi-Fi sign is a bare wedge.
      body: icons[`${name}-${name.startsWith('wifi') ? 'bold' : 'fill'}`].body,
    }));
}

module.exports = [
  { prefix: 'emoji', size: 32, recolorable: false, categories: EMOJI_CATEGORIES, list: listEmoji },
  {
    prefix: 'icon',
    size: 256,
    recolorable: true,
    categories: [...new Set(Object.values(ICON_GROUPS))],
    list: listIcons,
  },
];
