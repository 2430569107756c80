const { readdirSync } = require('node:fs');
const path = require('node:path');

const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const features = readdirSync(path.join(__dirname, 'src/features'));

/** Each zone lists what the code in `target` must not import. */
const IMPORT_ZONES = [
  { target: ['./src', './index.ts', './functions', './catalogue'], from: ['./dev', './test'] },
  { target: './dev', from: './test' },
  { target: './src', from: ['./functions', './catalogue'] },
  { target: ['./src/entities', './functions', './catalogue'], from: './src', except: ['./entities'] },
  { target: ['./src/api', './src/lib'], from: ['./src/components', './src/context'] },
  {
    target: ['./src/api', './src/lib', './src/components', './src/context'],
    from: ['./src/features', './src/app'],
  },
  { target: './src/features', from: './src/app' },
  {
    target: ['./src/app', './src/features', './src/components', './src/context', './src/lib'],
    from: './src/api/repositories/implementations',
  },
  ...features.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
  })),
];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
  'newlines-between': 'always',
  alphabetize: { order: 'asc' },
};

const FIREBASE_IMPORTS = { group: ['firebase/*'], message: 'Only src/api may call Firebase.' };
const NAVIGATION_IMPORTS = { group: ['@react-navigation/*'], message: 'Only src/app may navigate.' };
const FEATURE_INTERNALS = { group: ['@/features/*/*'], message: "Import from the feature's index.ts." };
const QUERY_IMPORTS = {
  group: ['firebase/firestore'],
  importNames: ['query', 'collection'],
  message: 'Define queries in queries.ts, where their indexes are tested.',
};

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['.build', '.dev-data', '**/.expo', 'functions/lib', 'android', 'ios'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': ['error', IMPORT_ORDER],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  // This rule concerns variables that Metro inlines. The tools run in Node.
  { files: ['dev/tools/**'], rules: { 'expo/no-env-var-destructuring': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['src/**'], [FIREBASE_IMPORTS, NAVIGATION_IMPORTS]),
  restrictImports(['src/app/**'], [FIREBASE_IMPORTS, FEATURE_INTERNALS]),
  restrictImports(['src/api/**'], [NAVIGATION_IMPORTS, QUERY_IMPORTS]),
  restrictImports(['src/api/**/queries.ts', 'src/types/**'], [NAVIGATION_IMPORTS]),
]);
