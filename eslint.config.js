import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

export default [
  { ignores: ['data/', 'data-*/', '.cache/', 'test-results/', 'frontend/{dist*,.expo,android,ios}/'] },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      // With no type checker, these are what catches a misspelt name.
      'no-undef': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{backend,bench,e2e,scripts}/**', '*.js', 'frontend/*.js'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['frontend/**/*.test.js', 'frontend/test/**'],
    languageOptions: { globals: { ...globals.jest, __dirname: 'readonly' } },
  },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { paths: builtinModules, patterns: ['node:*'] }] },
  },
];
