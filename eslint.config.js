const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A folder may import from its own layer and from the layers after it.
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['services'],
  ['utils'],
  ['constants', 'config'],
].map((layer) => layer.map((folder) => `./src/${folder}`));

const zones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: see docs/architecture.md.',
}));

module.exports = defineConfig([
  globalIgnores(['dist', 'dist-phones', '.expo', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-extraneous-dependencies': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.js'],
    rules: { 'import/no-restricted-paths': ['error', { zones }] },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXOpeningElement[name.name=/^(Switch|ActivityIndicator)$/] > JSXAttribute[name.name=/^aria-/]',
          message: 'A phone drops aria-* props here. Put them on a View around it.',
        },
        {
          selector: 'JSXAttribute[name.name="aria-live"]',
          message: 'iOS has no live regions. Use services/speech.js.',
        },
      ],
    },
  },
  {
    files: ['src/utils/**', 'src/constants/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-native*', 'expo*'] }],
    },
  },
  {
    files: ['*.config.js', 'scripts/**', 'bench/**', 'e2e/**', 'test/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**', '**/*.test.js'],
    languageOptions: { globals: { ...globals.jest, device: 'readonly' } },
  },
  // A Playwright fixture names its needs in a pattern, even an empty one, and its `use` is no hook.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' } },
]);
