const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const APP = './apps/mobile';

/** Forbids the `importers` directories of the app's source to import the `imported` ones. */
function forbidImports(importers, imported) {
  return {
    target: importers.map((directory) => `${APP}/src/${directory}`),
    from: imported.map((directory) => `${APP}/src/${directory}`),
  };
}

const VIEW_DIRECTORIES = ['screens', 'components', 'hooks', 'navigation'];

const importZones = [
  { target: [`${APP}/src`, `${APP}/index.ts`], from: [`${APP}/dev`, `${APP}/tests`] },
  forbidImports(['api', 'database', 'stores', 'utils'], VIEW_DIRECTORIES),
  forbidImports(['api', 'database', 'services', 'utils'], ['stores']),
  forbidImports(['components', 'hooks', 'services', 'theme'], ['screens']),
  forbidImports(VIEW_DIRECTORIES, ['database']),
  {
    ...forbidImports(VIEW_DIRECTORIES, ['api']),
    except: ['./types.ts', './errors.ts', './generated'],
  },
];

module.exports = defineConfig([
  globalIgnores([
    'apps/server',
    'apps/mobile/src/api/generated',
    'apps/mobile/{ios,android}',
    'e2e/.output',
    '**/{.expo,dist,coverage}',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.png$'] }],
      // tsc checks these without parsing every dependency a second time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['apps/mobile/index.ts', 'apps/mobile/src/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Use the dev entry.' }],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: 'Hermes does not implement it.',
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: ['lucide-react-native', 'date-fns'].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import the single module: Metro bundles every export of a barrel.',
          })),
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
