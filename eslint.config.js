import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'];

// Node and Chromium have all of these, so only a phone would fail.
const GLOBALS_MISSING_IN_HERMES = [
  'Buffer',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'window',
];
const PROPERTIES_MISSING_IN_HERMES = [
  { property: 'formatRange' },
  // On iOS it is missing for numbers, and guesses the parts of a date from its punctuation.
  { property: 'formatToParts' },
  { property: 'toSorted' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
];

export default defineConfig(
  globalIgnores(['**/.expo', '**/generated', 'apps/mobile/android', 'apps/mobile/ios']),
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'max-lines': ['error', 300],
      'max-depth': ['error', 3],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // React event handlers may be async.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
      // A zod transform reports a failure by returning z.NEVER.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    rules: { 'no-console': 'error' },
  },
  {
    // Code that runs on Hermes.
    files: ['apps/mobile/index.tsx', 'apps/mobile/src/**', 'packages/**'],
    ignores: [...TEST_FILES, 'packages/food-catalog/src/builder/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_IN_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
      'no-restricted-imports': [
        'error',
        {
          patterns: ['node:*'],
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'This bundles every icon. Import lucide-react-native/icons/<name>.',
            },
          ],
        },
      ],
    },
  },
  {
    // Importing Skia's enums as values would load React Native in the render script.
    files: ['packages/exercise-animation/src/skia/**'],
    rules: { '@typescript-eslint/no-unsafe-enum-assignment': 'off' },
  },
  {
    // Fakes implement asynchronous interfaces without waiting for anything.
    files: ['dev/**/*.{ts,tsx}', ...TEST_FILES],
    rules: { '@typescript-eslint/require-await': 'off' },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
);
