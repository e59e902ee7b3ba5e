const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports point one way: a layer may use those after it, never those before. */
const APP_LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores', 'src/sync', 'src/i18n', 'src/reports'],
  ['src/services'],
  ['src/constants', 'locales'],
  ['domain'],
];
const TOOLING = ['dev', 'test', 'bench', 'scripts'];

const zones = [
  ...APP_LAYERS.map((target, index) => ({
    target,
    from: [...APP_LAYERS.slice(0, index).flat(), 'server', ...TOOLING],
  })),
  { target: 'server', from: ['app', 'src', ...TOOLING] },
];

/** Metro does not shake trees, so a barrel import ships the whole library. */
const barrels = ['lodash', 'date-fns', 'date-fns-tz', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: `Import the one module that you need from ${name}.`,
}));

module.exports = defineConfig([
  globalIgnores(['dist', '.cache', '.demo', '.expo', 'test-results', 'expo-env.d.ts']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The type checker covers these, and they parse every imported library.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,domain,locales,server,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-restricted-imports': ['error', { paths: barrels }],
    },
  },
  {
    files: ['domain/**', 'src/sync/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: barrels,
          patterns: [{ regex: '^(react|expo)', message: 'This layer is plain TypeScript.' }],
        },
      ],
    },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '.*[lL]abel',
              '.*[tT]itle',
              'hint',
              'accessibilityHint',
              'placeholder',
              'message',
              'text',
              'alt',
            ],
          },
          words: { exclude: [/^\P{L}+$/u] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Colours come from tokens.' },
      ],
    },
  },
]);
