import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', '**/testing/**'];

const COLOUR_PATTERN = String.raw`/^#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})$|^(rgb|hsl)a?\(/i`;
const COLOUR_MESSAGE = 'Take colours from src/constants/theme.ts.';

const restrictedSyntax = [
  {
    selector: 'TSAsExpression > TSAsExpression[typeAnnotation.type="TSUnknownKeyword"]',
    message: 'Narrow or parse the value instead of asserting it through unknown.',
  },
  {
    selector: 'MemberExpression[object.name=/^(it|test|describe)$/][property.name=/^(skip|only|todo)$/]',
    message: 'Every committed test runs.',
  },
  {
    selector: 'MemberExpression[property.name="waitForTimeout"]',
    message: 'Wait for a condition, not for a fixed duration.',
  },
  {
    selector: 'Identifier[name="__DEV__"], BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'Pass the differing behaviour in from an entry point in dev/.',
  },
];

const colourLiterals = [
  `Literal[value=${COLOUR_PATTERN}]`,
  `TemplateElement[value.raw=${COLOUR_PATTERN}]`,
  'Property[key.name=/color$/i] > Literal.value[value=/^(?!transparent$)[a-z]+$/]',
].map((selector) => ({ selector, message: COLOUR_MESSAGE }));

// Node and Chromium provide these, so no test fails on them.
const missingInHermes = [
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  ...[
    'formatRange',
    'formatToParts',
    'fromAsync',
    'groupBy',
    'throwIfAborted',
    'toSorted',
    'withResolvers',
  ].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'React Native lacks it on iOS, Android or both.' }));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '{mobile,dev}/{ios,android}/', 'screenshots/']),
  {
    extends: [js.configs.recommended],
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: 'error',
      // Vitest requires a fixture's first parameter to be an object pattern, even an empty one.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', ...restrictedSyntax],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      // React Navigation is typed by merging an empty interface that extends the app's own.
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.config.ts'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      // Fastify plugins and in-memory fakes are async to satisfy an interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'mobile/src/constants/theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...restrictedSyntax, ...colourLiterals] },
  },
  {
    files: ['{mobile,contracts}/**/*.{ts,tsx}', 'dev/phone.tsx', 'dev/fakes/{billing,obd}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...missingInHermes] },
  },
);
