import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

/** Each layer may import only from those after it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports go one way: ${layers.join(' → ')}.`,
  }));

const tests = ['**/*.test.{ts,tsx}', '**/test/**', 'apps/e2e/**'];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', '**/playwright-report']),
  expo,
  {
    languageOptions: { globals: globals.node },
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: 'apps/mobile/tsconfig.paths.json' } },
    },
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      // tsc checks these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}', 'packages/**/*.ts'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay('.', ['dev', 'apps', 'packages/client', 'packages/domain']),
            ...oneWay('apps/mobile', [
              'navigation',
              'screens',
              'components',
              'hooks',
              'stores',
              'lib',
              'theme',
            ]),
            ...oneWay('apps/api/src', ['cli', 'routes', 'services', 'db']),
            {
              target: 'apps/mobile/components/ui',
              from: 'apps/mobile/components',
              except: ['./ui'],
            },
            { target: 'apps/mobile', from: 'apps/api' },
            { target: 'apps/api', from: ['apps/mobile', 'packages/client'] },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**/*.ts'],
    ignores: tests,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message:
            'The rules have no clock of their own: take the day or the instant as an argument.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/**/*.test.{ts,tsx}', 'apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
  },
]);
