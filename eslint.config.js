const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// Imports run down this list, never up.
const LAYERS = [
  'app',
  'screens',
  'components',
  'hooks',
  'contexts',
  'stores',
  'services',
  'utils',
  'constants',
];

const layerZones = LAYERS.map((layer, index) => ({
  target: `./${layer}`,
  from: [...LAYERS.slice(0, index), 'scripts', 'tests'].map((above) => `./${above}`),
}));

module.exports = [
  { ignores: ['dist*/', 'generated/', 'public/generated/', 'android/', 'ios/', '.expo/'] },
  ...expo,
  {
    rules: {
      'import/named': 'error',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['utils/**', 'constants/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
  {
    files: ['scripts/**', 'tests/**', 'plugins/**', '*.js', '**/*.node.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's needs from its first parameter's pattern, even an empty one.
  { files: ['tests/e2e/**'], rules: { 'no-empty-pattern': 'off' } },
];
