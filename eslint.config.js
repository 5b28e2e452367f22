const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');
const { readdirSync } = require('node:fs');

// Imports run down this list, never up.
const APP_LAYERS = [
  ['app'],
  ['navigation'],
  ['features'],
  ['components', 'hooks'],
  ['stores'],
  ['content'],
  ['domain'],
];
const SERVER_LAYERS = [['app.js'], ['routes'], ['services'], ['models']];
const SELF_CONTAINED_DIRECTORIES = ['domain', 'design-system', 'api', 'i18n'];

function createLayerZones(root, layers) {
  const toPaths = names => names.map(name => `${root}/${name}`);
  return layers.slice(1).map((layer, index) => ({
    target: toPaths(layer),
    from: toPaths(layers.slice(0, index + 1).flat()),
    message: 'Imports run from higher layers to lower ones.',
  }));
}

const IMPORT_ZONES = [
  ...createLayerZones('src', APP_LAYERS),
  ...createLayerZones('server/src', SERVER_LAYERS),
  ...SELF_CONTAINED_DIRECTORIES.map(name => ({
    target: `src/${name}`,
    from: 'src',
    except: [name],
    message: `src/${name} imports no other directory.`,
  })),
  ...readdirSync(`${__dirname}/src/features`).map(name => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
    message: 'A feature imports no other feature: move the shared code down, or navigate.',
  })),
  {
    target: APP_LAYERS.flat().map(name => `src/${name}`),
    from: 'src/native',
    message: 'Only index.js imports the device adapters.',
  },
  {
    target: ['index.js', 'src', 'server/index.js', 'server/src'],
    from: ['dev', 'test', 'server/test'],
    message: 'Shipped code imports nothing from dev/ or test/.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...['crypto', 'structuredClone', 'TextDecoder', 'document', 'window', 'localStorage'].map(
      name => ({ name, message: HERMES_MESSAGE }),
    ),
  ],
  'no-restricted-properties': [
    'error',
    ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
    { property: 'toSorted', message: HERMES_MESSAGE },
  ],
};

const TEST_FILES = ['**/*.test.{js,jsx}'];

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'test-results/'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.mjs', '.json'] } },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      ...js.configs.recommended.rules,
      'import/named': 'error',
      'import/no-duplicates': 'error',
    },
  },
  {
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      'no-console': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="maxLength"]',
          message: 'maxLength breaks Japanese input. Validate the length instead.',
        },
      ],
    },
  },
  {
    files: ['*.config.{js,mjs}', '{server,scripts,bench,test}/**', 'dev/server/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,test,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['test/**', ...TEST_FILES],
    languageOptions: { globals: globals.jest },
    // Playwright reads a fixture's dependencies from its first parameter, even when it has none.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
];
