const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { readdirSync } = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/__tests__/**', 'src/shared/testing/**'];

const featureNames = readdirSync(path.join(__dirname, 'src/features'));

/** Imports run app → features → shared, and a feature reaches another only through its index. */
const importZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './e2e'] },
  { target: './src/shared', from: ['./src/app', './src/features', './src/adapters'] },
  { target: './src/features', from: ['./src/app', './src/adapters'] },
  { target: './src/adapters', from: ['./src/app', './src/features'] },
  { target: './src/app', from: './src/adapters' },
  ...['app', ...featureNames].map((name) => ({
    target: name === 'app' ? './src/app' : `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`, ...featureNames.map((featureName) => `./${featureName}/index.ts`)],
  })),
];

const restrictedSyntax = [
  {
    selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
    message: 'Take colours from the theme.',
  },
  {
    selector: 'Property[key.name="fontSize"] > Literal',
    message: 'Take font sizes from the theme.',
  },
  {
    selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
    message: 'Use start and end, which mirror in right-to-left layouts.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'playwright-report',
    'test-results',
    'src/shared/api/generated.ts',
  ]),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@/',
      'import/resolver': { typescript: { project: __dirname } },
    },
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/shared/theme/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityHint',
              '.*[lL]abel',
              'hint',
              'message',
              'placeholder',
              '.*title',
            ],
          },
          callees: { exclude: ['.*'] },
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Pressable'],
          message: "Use the UI kit's Pressable, which ignores the second tap of a double tap.",
        },
      ],
      'no-restricted-syntax': ['error', ...restrictedSyntax],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['src/features/*/model/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react-|expo|@tanstack|@/shared/(ui|services))',
              allowTypeImports: true,
              message: 'model/ holds pure functions: no React and no I/O.',
            },
          ],
        },
      ],
    },
  },
]);
