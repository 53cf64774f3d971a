const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

module.exports = defineConfig([
  globalIgnores(['**/.venv', '**/.expo', '**/.output', '.dev-data', 'app/src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'app/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    // tsc does not check the browser tests.
    files: ['e2e/**/*.ts'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['app/index.ts', 'app/src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'app', from: ['dev', 'app/test'] },
            { target: 'app/src/components', from: 'app/src/app' },
            { target: 'app/src/lib', from: ['app/src/app', 'app/src/components'] },
            {
              target: ['app/src/api', 'app/src/services', 'app/src/theme'],
              from: ['app/src/app', 'app/src/components', 'app/src/lib'],
            },
          ],
        },
      ],
    },
  },
])
