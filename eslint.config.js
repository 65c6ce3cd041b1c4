import { builtinModules } from 'node:module';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const NOT_TEXT = 'JSXElement:not([openingElement.name.name=/Text$/])';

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
    files: ['frontend/app/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...[
          `${NOT_TEXT} > JSXText[value=/\\S|^ +$/]`,
          `${NOT_TEXT} > JSXExpressionContainer > :matches(Literal, TemplateLiteral, CallExpression[callee.name="t"])`,
          'JSXElement > JSXExpressionContainer > LogicalExpression[operator="&&"][right.type=/^JSX/]',
        ].map((selector) => ({ selector, message: 'A phone throws on text outside a Text, even "" or 0.' })),
      ],
    },
  },
  {
    files: ['rules/**'],
    ignores: ['**/*.test.js'],
    rules: { 'no-restricted-imports': ['error', { paths: builtinModules, patterns: ['node:*'] }] },
  },
];
