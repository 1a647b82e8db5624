// Writes the sticker manifest and one pack of scene nodes a category. Both are JSON; the .bin
// extension makes Metro ship them as files to read on demand, outside the JavaScript bundle.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');

const INPUTS = [
  __filename,
  '../lib/stickers/sources.js',
  '../lib/stickers/svgToNodes.js',
  '@iconify-json/fluent-emoji-flat/package.json',
  '@iconify-json/ph/package.json',
  'emojibase-data/package.json',
];

function fingerprint() {
  const hash = createHash('sha256');
  INPUTS.forEach((input) => hash.update(readFileSync(require.resolve(input))));
  return `// Generated from inputs ${hash.digest('hex')}\n`;
}

function buildPacks() {
  const { svgToNodes } = require('../lib/stickers/svgToNodes');
  const manifest = { categories: [], stickers: [] };
  const packs = {};
  const drawings = new Set();
  for (const {
    prefix,
    size,
    recolorable,
    categories,
    list,
  } of require('../lib/stickers/sources')) {
    const categoryId = (label) => `${prefix}-${label.toLowerCase()}`;
    for (const label of categories) {
      manifest.categories.push({ id: categoryId(label), label, recolorable, size });
      packs[categoryId(label)] = {};
    }
    for (const { id, name, category, tags, body } of list()) {
      if (drawings.has(body)) continue;
      drawings.add(body);
      const uniqueTags = [...new Set(tags.map((tag) => tag.toLowerCase()))];
      manifest.stickers.push({ id, name, category: categoryId(category), tags: uniqueTags });
      packs[categoryId(category)][id] = svgToNodes(body);
    }
  }
  return { manifest, ...packs };
}

module.exports = ({ bundled }) => {
  const folder = join(bundled, 'stickers');
  const index = join(folder, 'files.js');
  const header = fingerprint();
  if (existsSync(index) && readFileSync(index, 'utf8').startsWith(header)) return;

  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder);
  const entries = Object.entries(buildPacks()).map(([name, content]) => {
    writeFileSync(join(folder, `${name}.bin`), JSON.stringify(content));
    return `  '${name}': require('./${name}.bin'),\n`;
  });
  writeFileSync(index, `${header}exports.STICKER_FILES = {\n${entries.join('')}};\n`);
};
