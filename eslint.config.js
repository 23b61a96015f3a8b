const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING = {
  group: ['**/dev/**', '**/test/**'],
  message: 'The release must build without dev/ and test/.',
};
const UI_DIRECTORIES = ['screens', 'components', 'navigation', 'hooks'];

/** Imports go one way: screens → store → storage and services → domain. */
function restrictImports(directories, forbiddenDirectories, forbiddenPackages = []) {
  const group = [
    ...forbiddenDirectories.flatMap((directory) => [`@/${directory}/*`, `../**/${directory}/*`]),
    ...forbiddenPackages,
  ];
  const layerPattern = { group, message: 'See the layers in docs/architecture.md.' };
  return {
    files: directories.map((directory) => `src/${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, layerPattern] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist/', 'server/', 'src/api/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', 'src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING] }] },
  },
  restrictImports(UI_DIRECTORIES, ['storage']),
  restrictImports(['store'], UI_DIRECTORIES),
  restrictImports(['storage', 'services', 'reports'], [...UI_DIRECTORIES, 'store']),
  restrictImports(
    ['domain'],
    [...UI_DIRECTORIES, 'store', 'storage', 'services', 'reports', 'i18n'],
    ['react', 'react-native', 'expo*'],
  ),
]);
