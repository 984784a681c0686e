import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** A folder imports only from those after it. */
const LAYERS = [
  ['test', 'bench'],
  ['dev'],
  ['index.js'],
  ['start.js'],
  ['app'],
  ['src/widget'],
  ['src/components'],
  ['src/hooks'],
  ['src/services'],
  ['src/store'],
  ['src/device'],
  ['src/i18n'],
  ['src/theme'],
  ['src/rules'],
  ['src/utils'],
  ['protocol'],
];

const APP = ['index.js', 'start.js', 'app', 'src'];

const zones = [
  ...LAYERS.slice(1).map((target, above) => ({ target, from: LAYERS.slice(0, above + 1).flat() })),
  { target: 'server', from: [...APP, 'dev', 'test', 'bench'] },
  { target: [...APP, 'protocol'], from: 'server' },
];

const message = 'Hermes, the engine on phones, lacks this.';

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'crypto', property: 'randomUUID' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
  { property: 'formatToParts' },
];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'android/', 'ios/']),
  expo,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'start.js', '{app,src,protocol}/**'],
    rules: {
      'no-restricted-globals': ['error', { name: 'MessageEvent', message }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES.map((it) => ({ ...it, message }))],
      'no-restricted-imports': [
        'error',
        ...['@expo/vector-icons', '@expo-google-fonts/work-sans'].map((name) => ({
          name,
          message: 'Import one font by its path: the package root bundles them all.',
        })),
      ],
    },
  },
  {
    files: ['*.config.js', '{bench,dev,plugins,server,test}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    ignores: ['test/{browser,build,server}/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
    files: ['test/browser/support/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
]);
