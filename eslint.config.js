const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** The other directories of src/ that each one may import. */
const allowedImportsByLayer = {
  navigation: ['screens', 'components', 'ui', 'db', 'core'],
  screens: ['components', 'ui', 'db', 'core'],
  components: ['ui', 'core'],
  db: ['core'],
  ui: [],
  core: [],
};

const testFiles = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores(['server', 'dist', 'data', '**/.expo', 'src/core/api/generated.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same faults, and these rules parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.tsx', './index.ts'], from: './dev' },
            ...Object.entries(allowedImportsByLayer).map(([layer, allowedLayers]) => ({
              target: `./src/${layer}`,
              from: './src',
              except: [layer, ...allowedLayers].map((name) => `./${name}`),
            })),
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    // The report's HTML is a printed document with its own style sheet.
    ignores: ['src/ui/**', 'src/core/reports/**', ...testFiles],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Color literals belong in src/ui.',
        },
      ],
    },
  },
]);
