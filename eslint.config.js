import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', '**/*.config.ts'];
const BROWSER_ONLY = ['window', 'document', 'location', 'navigator', 'localStorage', 'indexedDB', 'crypto'];

export default defineConfig([
  globalIgnores(['**/dist', '**/out', '**/.expo', 'apps/mobile/{ios,android}', 'test-results']),
  expo,
  {
    // The compiler and dependency-cruiser resolve imports, and do it in a fraction of the time.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], extends: [configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['packages/core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Core has no clock: take the time as an argument.' },
        { object: 'Intl', message: 'Hermes has only part of Intl, and core must answer alike everywhere.' },
        { object: 'Math', property: 'random', message: 'Core has no random source: take a seed.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'Core has no clock: take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, 'apps/mobile/src/ui/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Button', 'Modal', 'Switch', 'Text', 'TouchableOpacity'],
          message: 'Use the primitive in @/ui.',
        },
        {
          name: 'lucide-react-native',
          message: 'Import each icon from its own file: the index weighs 2 MB.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_ONLY.map((name) => ({ name, message: 'Phones lack this. Use it in a .web twin.' })),
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes lacks this.',
        },
      ],
    },
  },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['apps/mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['apps/mobile/test/*.js'], languageOptions: { globals: { jest: 'readonly' } } },
]);
