const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');
const { AREA_CONFIGS } = require('./dev/lint/areas');

/** Returns a config that forbids `files` to import any module that matches `group`. */
function restrictImports(files, group) {
  const patterns = [
    { group, message: 'This import is against the dependency direction in docs/architecture.md.' },
    { group: ['../*'], message: 'Import from another directory through the @/ alias.' },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NON_APP_MODULES = ['@/dev/*', '@/__tests__/*', '@/server/*'];
const UI_MODULES = ['@/app/*', '@/components/*'];

/** Selectors of the functions that run while the database queue is held. */
const DATABASE_OPERATIONS = [
  'ArrowFunctionExpression[params.0.name="connection"] > .body',
  'CallExpression[callee.property.name=/^(read|write|dryRun)$/] > :function',
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results'] },
  expoConfig,
  {
    // tsc checks imports and exports; these rules repeat that by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['__tests__/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  // The React Compiler silently skips a component with syntax that it does not support, which slows typing.
  { files: ['app/**', 'components/**'], rules: { 'react-hooks/todo': 'error' } },
  {
    files: ['app/**', 'components/**', 'lib/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(${DATABASE_OPERATIONS.join(', ')}) Identifier[name=/^(database|writeDatabase)$/]`,
          message: 'A Database call inside a database operation deadlocks. Use the connection.',
        },
      ],
    },
  },
  // The JSX props of three's objects are not DOM properties; tsc checks them.
  { files: ['components/**'], rules: { 'react/no-unknown-property': 'off' } },
  restrictImports(['index.ts', 'app/**'], NON_APP_MODULES),
  restrictImports(['components/**'], [...NON_APP_MODULES, '@/app/*']),
  restrictImports(['lib/**'], [...NON_APP_MODULES, ...UI_MODULES, '@/lib/features/*']),
  restrictImports(['lib/features/**'], [...NON_APP_MODULES, ...UI_MODULES]),
  restrictImports(
    ['lib/engine/**'],
    [...NON_APP_MODULES, ...UI_MODULES, '@/lib/*', '!@/lib/engine', '!@/lib/core', '/react*', '/expo*'],
  ),
  restrictImports(
    ['server/**'],
    ['@/dev/*', '@/__tests__/*', ...UI_MODULES, '@/lib/*', '!@/lib/api', '!@/lib/core'],
  ),
  ...AREA_CONFIGS,
  {
    files: ['lib/engine/**'],
    rules: { 'no-restricted-globals': ['error', { name: 'Date', message: 'Pass times in as numbers.' }] },
  },
]);
