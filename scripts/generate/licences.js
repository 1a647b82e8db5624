// Gathers the Licences screen's texts: assets/licences/, then the app's libraries.
const { readFileSync, readdirSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const { dependencies } = require('../../package.json');

const ROOT = join(__dirname, '../..');
const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');

// Names that capitals alone don't give.
const TITLES = {
  'mozilla-pdfjs.txt': 'PDF.js',
  'mozilla-pdfjs-decoders.txt': 'PDF.js image decoders',
  'paddle-text-models.txt': 'PaddleOCR models',
  'zxing-cpp.txt': 'ZXing-C++',
};

/** Licences are wrapped for a terminal. This joins each paragraph's lines, keeping list items apart. */
const forNarrowScreens = (text) =>
  text
    .replace(/\r/g, '')
    .replace(/^[ \t]+|[ \t]+$/gm, '')
    .replace(/^[-=*_]{10,}$/gm, '')
    .replace(/(?<=.{45})\n(?!\n|[-*] |\(?\w{1,2}[.)] |Copyright )/g, ' ')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

const titleOf = (file) =>
  TITLES[file] ??
  basename(file, '.txt')
    .replace(/^font-/, '')
    .split('-')
    .map((word) => word[0].toUpperCase() + word.slice(1))
    .join(' ');

const assetEntry = (file) => ({
  name: titleOf(file),
  text: forNarrowScreens(read('assets/licences', file)),
});

function libraryEntry(name) {
  const { license, homepage = '' } = JSON.parse(read('node_modules', name, 'package.json'));
  const file = readdirSync(join(ROOT, 'node_modules', name)).find((entry) =>
    /^licen[cs]e(\.\w+)?$/i.test(entry),
  );
  const text = file ? read('node_modules', name, file) : `Licensed under ${license}. ${homepage}`;
  return { name, licence: license, text: forNarrowScreens(text) };
}

module.exports = ({ bundled }) => {
  const assets = readdirSync(join(ROOT, 'assets/licences'));
  const isFont = (file) => file.startsWith('font-');
  const libraries = Object.keys(dependencies).filter(
    (name) => !name.startsWith('@expo-google-fonts/'),
  );
  const groups = [
    {
      title: 'Artwork, models and engines',
      entries: assets.filter((file) => !isFont(file)).map(assetEntry),
    },
    { title: 'Fonts', entries: assets.filter(isFont).map(assetEntry) },
    { title: 'Libraries', entries: libraries.map(libraryEntry) },
  ];
  writeFileSync(join(bundled, 'licences.json'), JSON.stringify(groups));
};
