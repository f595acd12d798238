const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

/** Imports run ui -> app -> api, storage, platform, and never from the product into dev tooling. */
const LAYER_ZONES = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
  { target: './src/app', from: './src/ui' },
  { target: ['./src/api', './src/storage', './src/platform'], from: ['./src/app', './src/ui'] },
  { target: './src/ui', from: './src/storage' },
  // The entry point hands in the native implementations.
  { target: ['./src/app', './src/ui'], from: './src/platform', except: ['./types.ts'] },
];

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the barrel adds 2.6 MB to the bundle.',
};

const API_CALLS = {
  regex: '(^axios$|/api/generated(/sdk\\.gen|/client)?$)',
  allowTypeImports: true,
  message: 'Call the API from src/app.',
};

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.local', 'src/api/generated', 'ios', 'android']),
  expoConfig,
  {
    rules: { 'import/no-restricted-paths': ['error', { zones: LAYER_ZONES }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // eslint-config-expo has already registered the plugin.
    extends: typescript.configs.recommended.filter((config) => !config.plugins),
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [ICON_BARREL] }],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['src/ui/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { paths: [ICON_BARREL], patterns: [API_CALLS] },
      ],
    },
  },
);
