import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { hermesLintRules } from './scripts/hermesLintRules.js';

const APP_LAYERS = ['app', 'src/components', 'src/hooks', 'src/services', 'src/database'];
const SERVER_LAYERS = ['server/src/routes', 'server/src/services', 'server/src/repositories'];
const RELEASE_CODE = ['index.js', 'app', 'src', 'domain', 'server'];

/** Returns the zones that stop each layer from importing a layer listed before it. */
function forbidUpwardImports(layers) {
  return layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) }));
}

const zones = [
  ...forbidUpwardImports(APP_LAYERS),
  ...forbidUpwardImports(SERVER_LAYERS),
  { target: ['app', 'src/components'], from: ['src/services', 'src/database'] },
  { target: 'src/hooks', from: 'src/database' },
  { target: ['src/utils', 'src/i18n', 'src/store'], from: APP_LAYERS },
  { target: 'src/services/sync', from: ['src/services/account', 'src/services/family'] },
  { target: 'server/src/routes', from: 'server/src/repositories' },
  {
    target: [...APP_LAYERS, 'src/utils', 'src/i18n', 'src/store', 'src/AppRoot.js'],
    from: 'src/adapters',
  },
  { target: ['index.js', 'app', 'src'], from: 'server' },
  { target: 'server', from: ['app', 'src'] },
  { target: 'domain', from: ['app', 'src', 'server'] },
  { target: RELEASE_CODE, from: ['dev', 'test', 'benchmarks'] },
];

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

export default defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'ios/', 'android/', 'screenshots/', '**/test-results/']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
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
    files: ['server/**', 'dev/**', 'test/**', 'benchmarks/**', 'scripts/**', 'plugins/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
