const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**'];
const UI_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*/*'];
const UI_DIRECTORIES = ['app', 'src/components', 'src/hooks', 'src/providers'];
const TOOL_DIRECTORIES = ['dev', 'e2e', 'bench'];

/** Imports point one way. Each key may not import from the directories in its value. */
const FORBIDDEN_IMPORTS = {
  'index.ts': ['desktop', ...TOOL_DIRECTORIES],
  app: ['src/services', 'src/stores', 'modules', 'desktop', ...TOOL_DIRECTORIES],
  src: ['app', 'desktop', ...TOOL_DIRECTORIES],
  'src/components': ['src/services', 'modules'],
  'src/hooks': ['src/components', 'src/services', 'modules'],
  'src/providers': ['src/services', 'modules'],
  'src/stores': [...UI_DIRECTORIES, 'src/services', 'modules'],
  'src/domain': [...UI_DIRECTORIES, 'src/stores', 'src/services', 'modules'],
  'src/services': ['src/components', 'src/hooks', 'src/stores'],
  modules: ['app', 'src', 'desktop', ...TOOL_DIRECTORIES],
  protocol: ['app', 'src', 'modules', 'desktop', ...TOOL_DIRECTORIES],
  desktop: [
    ...UI_DIRECTORIES,
    'src/stores',
    'src/domain',
    'src/services',
    'modules',
    ...TOOL_DIRECTORIES,
  ],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'screenshots/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      // tsc checks these, and understands package exports.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['protocol/**', 'src/domain/**', 'src/stores/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [...UI_PACKAGES, 'node:*'] }],
    },
  },
]);
