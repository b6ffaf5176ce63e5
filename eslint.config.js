import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** Each layer may import from those after it, never from those before. */
function oneWay(root, layers) {
  return layers.slice(1).map((layer, index) => ({
    target: layer.map((folder) => `./${root}/${folder}`),
    from: layers
      .slice(0, index + 1)
      .flat()
      .map((folder) => `./${root}/${folder}`),
  }));
}

const zones = [
  ...oneWay('client', [['screens'], ['components'], ['hooks'], ['store'], ['lib'], ['constants', 'i18n']]),
  ...oneWay('server', [['routes'], ['middleware'], ['services'], ['db', 'city', 'providers']]),
  { target: './server/routes', from: './server/db', message: 'Routes hold no SQL: call a service.' },
  { target: './shared', from: ['./client', './server', './demo'] },
  { target: './server', from: ['./client', './demo'] },
  { target: './client', from: ['./server', './demo'] },
];

export default defineConfig([
  globalIgnores(['dist', 'build', '.data', '.cache', '.expo', 'test-results', 'android', 'ios']),
  expo,
  { files: ['*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.recommended],
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx', '.d.ts', '.js', '.json'] },
      },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // The compiler already checks names, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    // Typed arrays indexed in loops whose bounds are known.
    files: ['server/city/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
]);
