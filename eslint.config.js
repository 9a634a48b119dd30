const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const BASE_DIRECTORIES = ['domain', 'content', 'i18n', 'theme'];

/** The directories that each directory may import, besides itself, assets and packages. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'hooks', 'components', 'providers', ...BASE_DIRECTORIES],
  screens: [
    'hooks',
    'components',
    'providers',
    'db',
    'importExport',
    'report',
    ...BASE_DIRECTORIES,
  ],
  hooks: ['providers', 'db', 'importExport', 'report', ...BASE_DIRECTORIES],
  components: ['providers', ...BASE_DIRECTORIES],
  providers: ['db', ...BASE_DIRECTORIES],
  importExport: ['db', ...BASE_DIRECTORIES],
  report: BASE_DIRECTORIES,
  db: BASE_DIRECTORIES,
  device: BASE_DIRECTORIES,
  domain: ['content'],
  content: [],
  i18n: [],
  theme: [],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: directory,
  from: '.',
  except: [directory, 'assets', 'node_modules', 'package.json', ...allowedDirectories],
}));

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**'];
const TOOLING_FILES = ['dev/**', 'e2e/**', '*.config.js', ...TEST_FILES];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    ignores: TOOLING_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: ['App.js', 'index.js'], from: 'dev' }] },
      ],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'fetch', '__DEV__'],
    },
  },
  {
    files: ['screens/**/[A-Z]*.js'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./){2,}(db|importExport|report)/',
              message: 'A component reads and writes data through a hook.',
            },
          ],
        },
      ],
    },
  },
  { files: TOOLING_FILES, languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
