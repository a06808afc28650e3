const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** A layer may import only the layers after it. */
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'usecases',
  'services',
  'database',
  'domain',
];
const PRODUCT_DIRECTORIES = [...LAYERS, 'constants'];
const PRODUCT_FILES = ['index.tsx', ...PRODUCT_DIRECTORIES.map((name) => `${name}/**/*.{ts,tsx}`)];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports run one way: ${LAYERS.join(' → ')}.`,
  })),
  {
    target: 'constants',
    from: LAYERS.filter((layer) => layer !== 'domain'),
    message: 'constants/ imports only domain/ types.',
  },
  {
    target: ['app', 'components', 'hooks', 'store', 'usecases'],
    from: ['services', 'database'],
    except: ['./types.ts'],
    message: 'Above services/, import only the service and repo interfaces.',
  },
  {
    target: ['index.tsx', ...PRODUCT_DIRECTORIES],
    from: ['dev', 'test', 'benchmarks'],
    message: 'Product code does not import development code.',
  },
];

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const MISSING_IN_HERMES = [
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { property: 'toSorted' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: [...PRODUCT_FILES, 'dev/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-condition': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: PRODUCT_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        {
          globals: NETWORK_GLOBALS.map((name) => ({ name, message: 'Fennel is offline.' })),
          checkGlobalObject: true,
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((member) => ({ ...member, message: 'Hermes lacks this API.' })),
      ],
    },
  },
  {
    files: ['domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(?!\\.|@/domain/|base64-js|dayjs|valibot|papaparse)',
              message: 'domain/ imports only base64-js, dayjs, valibot and papaparse.',
            },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
