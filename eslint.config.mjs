import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '*/test/**'];

/** Forbids files under `targets` to import from `sources`; both are relative to `baseDirectory`. */
function forbidImports(baseDirectory, targets, sources) {
  const resolvePath = (path) => `${baseDirectory}/${path}`;
  return { target: targets.map(resolvePath), from: sources.map(resolvePath) };
}

const IMPORT_ZONES = [
  forbidImports('.', ['domain'], ['frontend', 'admin', 'backend', 'dev']),
  forbidImports('.', ['frontend'], ['admin', 'backend', 'dev']),
  forbidImports('.', ['admin'], ['frontend', 'backend', 'dev']),
  forbidImports('.', ['backend'], ['frontend', 'admin', 'dev']),
  forbidImports('frontend/src', ['features'], ['app']),
  forbidImports(
    'frontend/src',
    ['adapters', 'components', 'constants', 'contexts', 'hooks', 'services'],
    ['app', 'features'],
  ),
  forbidImports('backend/src', ['api', 'jobs', 'cli', 'web'], ['models']),
  forbidImports('backend/src', ['services'], ['api', 'jobs', 'cli', 'web']),
  forbidImports(
    'backend/src',
    ['models', 'core', 'schemas', 'osm', 'tiles', 'spreadsheets'],
    ['api', 'jobs', 'cli', 'web', 'services'],
  ),
];

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'crypto', property: 'randomUUID' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'dev/output/', 'frontend/{android,ios}/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: IMPORT_ZONES },
      ],
      // tsc checks imported names; these rules parse each dependency again to do the same.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  ...['domain', 'backend', 'admin', 'frontend', 'dev'].map((workspace) => ({
    files: [`${workspace}/**`],
    settings: {
      'import/resolver': {
        typescript: { project: `${import.meta.dirname}/${workspace}/tsconfig.json` },
      },
    },
  })),
  {
    files: ['{domain,backend,admin,frontend,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptConfigs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines': ['error', { max: 300 }],
    },
  },
  {
    files: ['{domain,frontend}/src/**'],
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES] },
  },
  { files: ['dev/**', 'design/**', 'backend/src/cli/**'], rules: { 'no-console': 'off' } },
]);
