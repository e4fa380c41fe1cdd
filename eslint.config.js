import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { hermesLintRules } from './scripts/hermesLintRules.js';

const APP_LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/database'];
const SERVER_LAYERS = ['server/src/routes', 'server/src/services', 'server/src/repositories'];
const RELEASE_CODE = ['index.js', 'app', 'src', 'domain', 'server'];
// The router or a runner loads these. No module may import one, so none can be part of a cycle.
const ENTRY_FILES = ['app/**', 'benchmarks/suites/**', '**/*.{test,spec}.js'];

/** Returns the zones that stop each layer from importing a layer listed before it. */
function forbidUpwardImports(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const zones = [
  ...forbidUpwardImports(APP_LAYERS),
  ...forbidUpwardImports(SERVER_LAYERS),
  { target: ['app', 'src/components'], from: ['src/services', 'src/database'] },
  { target: 'src/hooks', from: 'src/database' },
  { target: 'src/services/sync', from: ['src/services/account', 'src/services/family'] },
  { target: ['src/utils', 'src/i18n', 'src/store'], from: APP_LAYERS },
  { target: 'server/src/routes', from: 'server/src/repositories' },
  {
    target: [...APP_LAYERS, 'src/utils', 'src/i18n', 'src/store', 'src/AppRoot.js'],
    from: 'src/adapters',
  },
  { target: ['index.js', 'app', 'src'], from: 'server' },
  { target: 'server', from: ['app', 'src'] },
  { target: 'domain', from: ['app', 'src', 'server'] },
  { target: RELEASE_CODE, from: ['dev', 'test', 'benchmarks'] },
  { target: '.', from: ENTRY_FILES },
];

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

/**
 * Expo's config declares more than 1,000 browser globals, such as `name` and `status`. They hide
 * undefined variables, and eslint-plugin-import serializes them for every import that it follows.
 */
function omitGlobals(config) {
  if (!config.languageOptions) return config;
  return { ...config, languageOptions: { ...config.languageOptions, globals: {} } };
}

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'ios/', 'android/', 'screenshots/', '**/test-results/']),
  expoConfig.map(omitGlobals),
  {
    languageOptions: {
      ecmaVersion: 'latest',
      globals: { ...globals['shared-node-browser'], process: 'readonly', require: 'readonly' },
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  // The rule walks the whole import graph again for each file that no earlier file has imported.
  { files: ENTRY_FILES, rules: { 'import/no-cycle': 'off' } },
  { files: ['index.js', 'app.config.js', 'app/**', 'src/**', 'domain/**'], rules: hermesLintRules },
  {
    files: ['domain/**'],
    rules: restrictImports(
      '^(?!(\\.\\.?/|dayjs|escape-html$|i18next$|uuid$|zod$))',
      'domain/ imports only dayjs, escape-html, i18next, uuid and zod.',
    ),
  },
  {
    files: ['src/services/**', 'src/database/**'],
    rules: restrictImports(
      '^(react|expo|@expo|@react|@tanstack|zustand)|/store/',
      'Services contain no React, and reach native modules through adapters.',
    ),
  },
  {
    files: ['*.cjs', '{server,dev,test,benchmarks,scripts,plugins}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/{browser,public,screenshots}/**', 'test/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
