import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { supportedFeatures } from './tools/browsers/lintRule.js';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** The app's layers, top down. A layer imports only from those below it. */
const layers = [['app'], ['features'], ['data', 'components'], ['contexts'], ['platform']];

const importDirection = layers.flatMap((siblings, depth) =>
  siblings.map((layer) => {
    const forbidden = [...layers.slice(0, depth).flat(), ...siblings.filter((s) => s !== layer)];
    return restrictImports(`apps/mobile/${layer}/**`, [
      ...forbidden.map((name) => ({
        regex: `^@/${name}(/|$)`,
        message: `${layer} may not import from ${name}.`,
      })),
      { regex: '^@/features/[^/]+/', message: 'Use a feature through its index.' },
      { regex: '^\\.\\./\\.\\./', message: 'Leave a folder through the @/ alias.' },
    ]);
  }),
);

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/{android,ios}', '**/test-results']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true, skipComments: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['{apps,packages,tools,bench}/**/*.{ts,tsx}'],
    ignores: tests,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['apps/mobile/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },
  {
    files: ['apps/mobile/*.js', ...tests],
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'apps/mobile/public/*.js', 'packages/**/*.ts'],
    ignores: [...tests, 'packages/book-extract/**'],
    plugins: { browsers: { rules: { 'supported-features': supportedFeatures } } },
    rules: { 'browsers/supported-features': 'error' },
  },
  {
    files: ['apps/mobile/public/browser-check.js'],
    languageOptions: {
      ecmaVersion: 5,
      sourceType: 'script',
      globals: globals.browser,
    },
  },
  importDirection,
  restrictImports('packages/**', [
    { regex: '^(@/|@textbook/(mobile|server))|/apps/', message: 'Packages import no app.' },
  ]),
  {
    files: ['apps/{mobile,server/src}/features/*/*'],
    ignores: tests,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^\\.\\./[^./]+/', message: 'Use another feature through its index.' },
          ],
        },
      ],
    },
  },
);
