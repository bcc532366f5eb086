import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { HERMES_LACKS } from './test/support/phone/hermes.js';

const VIEWS = ['navigation', 'screens', 'components', 'questions'];
const APP = [...VIEWS, 'stores', 'sync', 'models', 'device', 'map', 'utils', 'locales'];
const forbid = (target, from, except) => ({ target, from, ...(except && { except }) });

// Imports point one way: screens → stores → sync and models → device.
const zones = [
  forbid(['components', 'questions', 'map'], ['navigation', 'screens']),
  forbid('stores', VIEWS),
  forbid(['sync', 'models'], [...VIEWS, 'stores']),
  forbid('models', 'sync'),
  forbid(['device', 'utils', 'locales'], [...VIEWS, 'stores', 'sync', 'models', 'map']),
  forbid(APP, 'functions', ['./engine', './contract']),
  forbid([...APP, 'functions'], ['test', 'e2e', 'bench', 'scripts', 'demo']),
  forbid('functions', APP),
  forbid('functions/engine', 'functions', ['./engine']),
  forbid('functions/contract', 'functions', ['./engine', './contract']),
];

const banPackages = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

const WORDS = '/[A-Za-z]{2}/';
const WORDED_PROPS =
  '/^(title|label|hint|text|body|placeholder|action|alt|aria-label|accessibilityLabel)$/';
const ANY_BRANCH = ['', 'ConditionalExpression > ', 'LogicalExpression > '];
const untranslated = [
  `JSXText[value=${WORDS}]`,
  `JSXAttribute[name.name=${WORDED_PROPS}] > Literal[value=${WORDS}]`,
  ...['JSXElement', `JSXAttribute[name.name=${WORDED_PROPS}]`].flatMap((holder) =>
    ANY_BRANCH.map(
      (branch) =>
        `${holder} > JSXExpressionContainer > ${branch}:matches(Literal[value=${WORDS}], TemplateLiteral:has(> TemplateElement[value.cooked=${WORDS}]))`,
    ),
  ),
].map((selector) => ({ selector, message: 'Words that a user sees go through t().' }));

const NOT_ON_PHONES = { message: "A phone's JavaScript engine, Hermes, lacks it." };
const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...[...HERMES_LACKS.globals, 'Buffer'].map((name) => ({ name, ...NOT_ON_PHONES })),
  ],
  'no-restricted-properties': [
    'error',
    ...HERMES_LACKS.methods.map((property) => ({ property, ...NOT_ON_PHONES })),
    ...Object.entries(HERMES_LACKS.members).flatMap(([object, properties]) =>
      properties.map((property) => ({ object, property, ...NOT_ON_PHONES })),
    ),
  ],
};

export default defineConfig(
  globalIgnores(['.local', '.expo', 'dist', 'android', 'ios', '**/generated']),
  js.configs.recommended,
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules', '\\.json$'] },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      // The resolver cannot read a package's "exports"; the builds catch a missing package.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-console': ['error', { allow: ['error'] }],
      'no-eval': 'error',
      'no-new-func': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: APP.map((folder) => `${folder}/**`),
    rules: banPackages('^firebase(/|$)', 'Only sync/ talks to Firebase.'),
  },
  {
    files: [...APP, 'functions/{engine,contract}'].map((folder) => `${folder}/**`),
    // On a phone device/hashFile.native.js brings a digest of its own.
    ignores: ['**/*.web.js', 'map/page/**', 'functions/contract/fileHash.js'],
    rules: hermesRules,
  },
  {
    files: VIEWS.map((folder) => `${folder}/**`),
    rules: { 'no-restricted-syntax': ['error', ...untranslated] },
  },
  {
    files: ['sync/**', 'functions/**'],
    rules: banPackages('^(react|react-native|zustand)$', 'This layer has no user interface.'),
  },
  {
    files: ['models/**', 'functions/{engine,contract}/**'],
    rules: banPackages('^(node:|firebase|react|expo|zustand)', 'This layer is plain JavaScript.'),
  },
  {
    files: ['{scripts,bench,demo,test,e2e,functions}/**', '**/*.cjs', '*.config.js'],
    ignores: ['functions/{engine,contract}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['{scripts,bench}/**'], rules: { 'no-console': 'off' } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
);
