const { ASSET_PATTERN } = require('./scripts/lib/nodeBuild');

const assetTransform = { [ASSET_PATTERN.source]: '<rootDir>/tests/support/assetTransform.js' };
const moduleNameMapper = {
  '^bwip-js/browser$': '<rootDir>/node_modules/bwip-js/dist/bwip-js.mjs',
};

// Packages that publish only ES modules or JSX, which jest cannot load as they are.
const ES_PACKAGES = [
  'bwip-js',
  'unpdf',
  'pdfjs-dist',
  'fontkit',
  'restructure',
  'dfa',
  'unicode-properties',
  'unicode-trie',
  'brotli',
];
const PHONE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'reanimated-color-picker',
];
const allBut = (packages) => `/node_modules/(?!(${packages.join('|')}))`;

/** Rules and engines on their real libraries, with the `.node.js` adapters. */
const inNode = (displayName, folder) => ({
  displayName,
  testMatch: [`<rootDir>/tests/${folder}/**/*.test.js`],
  moduleFileExtensions: ['node.js', 'js', 'mjs', 'cjs', 'json', 'node'],
  moduleNameMapper,
  transform: { ...assetTransform, '\\.m?js$': '<rootDir>/tests/support/sourceTransform.js' },
  transformIgnorePatterns: [allBut([...ES_PACKAGES, '@expo-google-fonts', '@gutenye'])],
  setupFiles: ['<rootDir>/tests/support/seedProperties.js'],
});

const SCRIPTS = '\\.[jt]sx?$';

// Metro turns import() into a call of its own. Under jest, Babel must turn it into require().
function babelWithImports(platform) {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  return [babelJest, { ...options, plugins: ['dynamic-import-node'] }];
}

/** Screens and the phone adapters, with native modules mocked. */
const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/tests/screens/**/*.test.js'],
  moduleNameMapper,
  transform: {
    ...assetTransform,
    '\\.mjs$': '<rootDir>/tests/support/sourceTransform.js',
    [SCRIPTS]: babelWithImports(platform),
  },
  transformIgnorePatterns: [
    allBut([...ES_PACKAGES, ...PHONE_PACKAGES]),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '<rootDir>/generated/.*\\.js$',
  ],
  setupFiles: ['<rootDir>/tests/support/phoneSetup.js'],
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    inNode('node', 'unit'),
    inNode('interop', 'interop'),
    inNode('phones', 'phones'),
    onPhone('ios'),
    onPhone('android'),
  ],
};
