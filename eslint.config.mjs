import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const deviceLibraries = [
  '@dr.pogodin/*',
  '@notifee/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  'react-native-biometrics',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-mmkv',
  'react-native-quick-crypto',
  'react-native-share',
];

/** Allows `directory` to import only the workspaces in `allowedWorkspaces`. */
function restrictLayer(directory, allowedWorkspaces, forbiddenPackages = deviceLibraries) {
  const patterns = [
    {
      group: ['@daykeep/*', ...allowedWorkspaces.map((name) => `!@daykeep/${name}`)],
      message: `${directory} may import only: ${allowedWorkspaces.join(', ') || 'no workspace'}.`,
    },
    { group: ['**/dev/**', 'node:*'], message: 'Phone code must not import dev/ or Node modules.' },
    { regex: '^lucide-react-native$', message: 'Import lucide-react-native/icons/<name>.' },
    ...forbiddenPackages.map((name) => ({
      group: [name],
      message: `${directory} must not import ${name}.`,
    })),
  ];
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const nativePackages = ['react-native', ...deviceLibraries];

export default defineConfig(
  globalIgnores(['apps/server', '**/generated', '**/dist', '**/.cache', 'test-results']),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['apps/mobile/src/**', 'libs/**'],
    ignores: testFiles,
    rules: {
      'no-console': 'error',
      'max-lines': ['error', 300],
      // Hermes lacks these globals, and type packages can declare them again.
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'process', 'window', 'document', 'structuredClone', 'TextDecoder', 'crypto'],
      ],
    },
  },
  {
    files: ['**/*.js'],
    rules: { 'no-undef': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  restrictLayer('libs/domain', [], ['react', ...nativePackages]),
  restrictLayer('libs/api-client', [], ['react', ...nativePackages]),
  restrictLayer('libs/mobile/core', ['domain', 'api-client'], nativePackages),
  restrictLayer('libs/mobile/state', ['domain', 'api-client', 'core'], nativePackages),
  restrictLayer('libs/mobile/ui', []),
  restrictLayer('libs/mobile/screens', ['domain', 'core', 'state', 'ui']),
  restrictLayer('apps/mobile/src', ['core', 'state', 'screens', 'ui'], []),
);
