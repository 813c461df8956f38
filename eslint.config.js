const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['test/**', '**/__tests__/**'];
const TOOLING = ['**/dev/**', '**/test/**'];
const FRAMEWORKS = ['react', 'react-native*', 'expo', 'expo-*', '@expo/*', 'zustand'];

/** Forbids `files` to import the named directories of src/, and any of `packagePatterns`. */
function forbidImports(files, directories, packagePatterns = []) {
  const directoryPatterns = directories.map((directory) => `@/${directory}/*`);
  const group = [...TOOLING, ...directoryPatterns, ...packagePatterns];
  const message = 'This import runs against the dependency direction in docs/architecture.md.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

const DEVICE_LAYERS = ['platform', 'repositories', 'db'];
const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'dev/output/', 'src/db/migrations/']),
  expoConfig,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(['index.ts'], ['db', 'repositories']),
  forbidImports(['App.tsx', 'src/**'], DEVICE_LAYERS),
  forbidImports(['src/{components,hooks}/**'], [...DEVICE_LAYERS, 'navigation', 'screens']),
  forbidImports(['src/store/**'], [...DEVICE_LAYERS, ...UI_LAYERS]),
  forbidImports(['src/theme/**'], [...DEVICE_LAYERS, 'services', 'store', ...UI_LAYERS]),
  forbidImports(['src/platform/**'], ['db', 'store', ...UI_LAYERS]),
  forbidImports(['src/{db,repositories}/**'], ['platform', 'store', ...UI_LAYERS]),
  forbidImports(['src/services/**'], [...DEVICE_LAYERS, 'store', ...UI_LAYERS], FRAMEWORKS),
  forbidImports(
    ['src/{types,utils}/**'],
    [...DEVICE_LAYERS, 'services', 'store', ...UI_LAYERS],
    FRAMEWORKS,
  ),
  prettierConfig,
]);
