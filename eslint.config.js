const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

/** For each directory in src/, the sibling directories that it may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  theme: ['domain'],
  i18n: ['domain'],
  services: ['domain'],
  api: ['services', 'domain'],
  device: ['services', 'domain'],
  redux: ['services', 'domain'],
  sync: ['redux', 'services', 'domain'],
  hooks: ['sync', 'redux', 'services', 'i18n', 'theme', 'domain'],
  components: ['hooks', 'services', 'i18n', 'theme', 'domain'],
  features: ['components', 'hooks', 'sync', 'redux', 'services', 'i18n', 'theme', 'domain'],
};
/** The `lib` of tsconfig.json declares these, and Node has some of them. */
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowedLayers].map((name) => `./${name}`),
  })),
  { target: './app', from: './src', except: ['./features'] },
  { target: './functions', from: './src', except: ['./domain'] },
  { target: ['./app', './src'], from: './functions' },
  { target: ['./index.ts', './app', './src', './functions'], from: ['./dev', './test', './bench'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/lib/', '**/.expo/', '.dev-data/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    // TypeScript reports the same errors without parsing every imported module a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly', beforeAll: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // Conflicts with explicit-module-boundary-types for a parameter with a default value.
      '@typescript-eslint/no-unnecessary-type-annotations': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', '{app,src,functions}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: ['src/api/**', ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns: ['firebase/*', '@react-navigation/*'] }] },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'Buffer', 'crypto'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((member) => ({ ...member, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|redux|@reduxjs|firebase)' }] },
      ],
    },
  },
]);
