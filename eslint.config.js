const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];
const UI_DIRECTORIES = ['app', 'screens', 'components', 'hooks'];
const LOGIC_DIRECTORIES = ['store', 'sync', 'layers', 'reports'];

/** Forbids the `src/` directories in `importers` to import the ones in `imported`. */
function createImportZone(importers, imported) {
  const toPath = (directory) => `./src/${directory}`;
  return { target: importers.map(toPath), from: imported.map(toPath) };
}

module.exports = defineConfig([
  expoConfig,
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'functions/lib/', 'android/', 'ios/'] },
  {
    settings: { 'import/resolver': { typescript: true } },
    // big.js, fast-check and jszip document the default imports that these rules report.
    rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './bench', './e2e'] },
            createImportZone(['domain'], [...UI_DIRECTORIES, ...LOGIC_DIRECTORIES, 'services']),
            createImportZone(['services'], [...UI_DIRECTORIES, ...LOGIC_DIRECTORIES]),
            createImportZone(LOGIC_DIRECTORIES, UI_DIRECTORIES),
            createImportZone(['components', 'hooks'], ['screens']),
            createImportZone(
              [...UI_DIRECTORIES, ...LOGIC_DIRECTORIES],
              ['services/device', 'services/firebase'],
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', 'firebase*'] }],
    },
  },
]);
