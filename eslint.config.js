const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const { HERMES_CONFIG, HERMES_SYNTAX_RESTRICTIONS } = require('./eslint.hermes');

/** A layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'lib', 'overlays', 'core'];
const CLIENT_LAYERS = LAYERS.slice(0, -1);
const TOOLING_DIRECTORIES = ['dev', 'e2e', 'bench', 'scripts'];
const TEST_FILES = ['**/*.{test,spec,motion}.{ts,tsx}'];

const FRAMEWORK_IMPORTS = {
  regex: '^(@?(react|expo|firebase)|@shopify/|@tanstack/)',
  message: 'This layer imports no React, Expo or Firebase.',
};

function restrictImports(files, forbiddenDirectories, extraPatterns = []) {
  const directories = [...forbiddenDirectories, ...TOOLING_DIRECTORIES];
  // `\x2f` is a slash, which would end the regular expression of a selector.
  const regex = String.raw`^(@\x2f|(\.\.\x2f)+)(${directories.join('|')})(\x2f|$)`;
  const message = `${files} must not import from ${directories.join(', ')}.`;
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }, ...extraPatterns] }],
      'no-restricted-syntax': [
        'error',
        { selector: `ImportExpression[source.value=/${regex}/]`, message },
        ...HERMES_SYNTAX_RESTRICTIONS,
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/{dist,public,.expo,.data}/',
    '{android,ios,test-results,playwright-report}/',
    'assets/generated/',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // tsc checks imports; these rules would parse every dependency again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  HERMES_CONFIG,
  ...LAYERS.slice(0, 4).map((layer, index) =>
    restrictImports(`${layer}/**`, ['functions', ...LAYERS.slice(0, index)]),
  ),
  restrictImports(
    'overlays/**',
    ['functions', ...LAYERS.slice(0, 4)],
    [{ ...FRAMEWORK_IMPORTS, allowTypeImports: true }],
  ),
  restrictImports('{core,constants,types,assets,content}/**', ['functions', ...CLIENT_LAYERS]),
  restrictImports('core/**', ['functions', ...CLIENT_LAYERS], [FRAMEWORK_IMPORTS]),
  restrictImports('functions/**', CLIENT_LAYERS),
  restrictImports('index.ts', ['functions']),
]);
