import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

// A layer may import only from the layers that follow it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'data',
  'domain',
  'i18n',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const APP_SOURCE = ['./src', './App.js', './index.js'];

const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig([
  { ignores: ['**/dist/', 'build/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
      'import/named': 'error',
    },
  },
  {
    files: ['src/**', 'App.js', 'index.js'],
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: APP_SOURCE, from: ['./dev', './test', './scripts'] }] },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo*', '@react-*', 'zustand*'] },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES,
        { object: 'Date', property: 'now', message: 'Pass the time as a parameter.' },
        { object: 'Math', property: 'random', message: 'Pass the random value as a parameter.' },
      ],
    },
  },
  { files: ['scripts/**', 'test/**', '**/*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], ignores: ['test/browser/**'], languageOptions: { globals: globals.jest } },
]);
