const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const PRODUCT = ['./contract', './server', './mobile'];
const TESTS = ['test/**', 'mobile/__tests__/**'];

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const REAL_ADAPTERS = {
  group: ['**/services/device/*', '!**/services/device/types'],
  message: 'Only the entry point imports a real device adapter. Use useRuntime().device.',
};
const ZONE_PLUGIN = {
  group: ['dayjs/plugin/timezone*'],
  message: 'It gives wrong results on Hermes. Zone arithmetic belongs on the server.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'mobile/ios', 'mobile/android', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: ['mobile/tsconfig.json'] }, node: true },
    },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@ospiva/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // The type checker knows better what a CommonJS package exports.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map(({ rules }) => rules)),
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: PRODUCT, from: ['./dev', './test', './bench', './scripts'] },
            { target: ['./contract', './mobile'], from: './server' },
            { target: ['./contract', './server'], from: './mobile' },
            { target: ['./server/src/db', './server/src/mail'], from: './server/src/features' },
          ],
        },
      ],
    },
  },
  {
    files: ['server/**'],
    ignores: ['server/src/db/**', '**/*queries.ts'],
    rules: restrictImports({
      group: ['knex', 'pg'],
      message: 'Only db/ and queries.ts know Knex.',
    }),
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'contract/**/*.ts'],
    ignores: [...TESTS, 'mobile/index.tsx', 'mobile/constants/**'],
    rules: {
      ...restrictImports(REAL_ADAPTERS, ZONE_PLUGIN),
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Use a theme colour.',
        },
        {
          selector: 'JSXText[value=/^ +$/], JSXExpressionContainer > Literal[value=/^ +$/]',
          message: 'On a phone even a space is an error outside <Text>. A browser lets it pass.',
        },
      ],
    },
  },
  {
    files: ['mobile/{screens,components,navigation,hooks}/**'],
    rules: {
      ...restrictImports(REAL_ADAPTERS, ZONE_PLUGIN, {
        group: ['@/store/reads', '@/store/use-write', '@/store/define-write'],
        importNames: ['useRead', 'usePages', 'readKey', 'useWrite', 'useWrites', 'defineWrite'],
        message: "Call a named hook from the feature's store file.",
      }),
      'no-restricted-properties': [
        'error',
        ...['api', 'queryClient'].map((property) => ({
          property,
          message: 'Only store/ calls a route or touches the cache.',
        })),
      ],
    },
  },
  {
    // These run in Node, where nothing is inlined.
    files: ['dev/start.ts', 'mobile/app.config.ts'],
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/__tests__/**'],
    languageOptions: { globals: { ...globals.jest, standIn: 'readonly' } },
  },
]);
