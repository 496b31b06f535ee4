const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const phoneFiles = ['index.tsx', 'app/**', 'components/**', 'hooks/**', 'utils/**'];
const toolingImports = ['**/dev/**', '**/tests/**', '**/benchmarks/**'];
const phoneImportBans = [
  { group: [...toolingImports, '**/server/**'], message: 'The phone app ships without this directory.' },
  { group: ['kysely/migration'], message: 'Its dynamic import fails the Hermes compiler.' },
  { regex: '^(date-fns|@expo/vector-icons)$', message: 'Import by subpath: Metro bundles the whole package.' },
];
const deviceImportBan = { group: ['**/device/**'], message: 'Only entry points import adapters; use useServices().' };
const parentImportBan = { group: ['../*'], message: 'Import from another directory with the @/ alias.' };

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: [parentImportBan, ...patterns] }] } };
}

function banLayers(...layers) {
  return { group: layers.map((layer) => `@/${layer}/**`), message: 'Imports go app → components → hooks → utils.' };
}

const missingOnHermes = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: 'Hermes lacks it.' }));

const iteratorHelperCall =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])' +
  '[property.name=/^(map|filter|find|some|every|reduce|flatMap|forEach|take|drop|toArray)$/]';

module.exports = defineConfig([
  globalIgnores(['**/.expo/', 'android/', 'ios/', 'build/', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'never',
        },
      ],
      // These rules parse every imported package, and tsc makes the same checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: phoneFiles,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...missingOnHermes],
      'no-restricted-syntax': ['error', { selector: iteratorHelperCall, message: 'Hermes lacks iterator helpers.' }],
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'Iterator', 'window', 'document', 'localStorage'],
    },
  },
  restrictImports(['index.tsx'], phoneImportBans),
  restrictImports(['app/**'], [...phoneImportBans, deviceImportBan]),
  restrictImports(
    ['components/**'],
    [
      ...phoneImportBans,
      deviceImportBan,
      banLayers('app'),
      { group: ['**/*-repository'], allowTypeImports: true, message: 'Only hooks call repositories.' },
    ],
  ),
  restrictImports(['hooks/**'], [...phoneImportBans, deviceImportBan, banLayers('app', 'components')]),
  restrictImports(['utils/**'], [...phoneImportBans, deviceImportBan, banLayers('app', 'components', 'hooks')]),
  restrictImports(
    ['server/**'],
    [
      { group: toolingImports, message: 'The server ships without this directory.' },
      deviceImportBan,
      banLayers('app', 'components', 'hooks'),
    ],
  ),
  { files: ['**/*.js', 'server/**', 'dev/**', 'benchmarks/**'], languageOptions: { globals: globals.node } },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
