const eslintJs = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const reactPlugin = require('eslint-plugin-react');
const reactHooksPlugin = require('eslint-plugin-react-hooks');
const globals = require('globals');

const APP_FILES = ['App.js', 'index.js', 'src/**/*.js'];
const TEST_FILES = ['**/*.test.js', 'test/**/*.js'];

// The directories under src/ that each layer may import, besides itself.
const ALLOWED_IMPORTS = {
  domain: [],
  utils: [],
  theme: [],
  services: [],
  database: ['domain'],
  components: ['theme', 'utils', 'domain'],
  features: [
    'assets',
    'components',
    'domain',
    'navigation/useLeaveGuard.js',
    'services/ServicesContext.js',
    'store',
    'theme',
    'utils',
  ],
};

const IMPORT_ZONES = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedPaths]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedPaths],
  })),
  { target: './src/features', from: './src/features/*/screens/**' },
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e', './bench'] },
];

const REACT_NATIVE_GLOBALS = [
  'console',
  'setTimeout',
  'clearTimeout',
  'setInterval',
  'clearInterval',
  'requestAnimationFrame',
  'cancelAnimationFrame',
];

// Globals that Hermes lacks, such as structuredClone, crypto and TextDecoder, fail no-undef.
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map(property => ({
    object: 'Intl',
    property,
  })),
].map(restriction => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = [
  { ignores: ['android/', 'ios/', 'build/'] },
  eslintJs.configs.recommended,
  reactPlugin.configs.flat.recommended,
  reactPlugin.configs.flat['jsx-runtime'],
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooksPlugin },
    languageOptions: { parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    languageOptions: {
      globals: Object.fromEntries(REACT_NATIVE_GLOBALS.map(name => [name, 'readonly'])),
    },
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_FROM_HERMES],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', '@reduxjs/*'] }],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES,
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['*.config.js', '.prettierrc.js', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['dev/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
];
