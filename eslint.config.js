import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TESTS = ['**/*.test.js', '**/*.spec.js', '**/jest.*.js', '**/__tests__/**', 'test/**'];

/** An import of one of these top folders, by a relative path or by its workspace's name. */
const folders = (names, message) => ({ regex: `^(@sekka/|(\\.\\./)+)(${names.join('|')})(/|$)`, message });

const DEV_OR_TEST = folders(['dev', 'preview', 'test', 'bench'], 'Production code imports nothing of dev/ or test/.');
const otherSides = (...names) => folders(names, 'The app, the server and the console share only core/.');
const ADAPTERS = { regex: '(^|/)adapters/', message: 'Only an entry imports adapters; the rest is handed them.' };
const layersAbove = (...names) =>
  folders(names, 'Imports run navigation > screens > components and hooks > context > services.');

const MOBILE = [otherSides('server', 'console')];
const SERVER = [otherSides('mobile', 'console')];
const SERVER_ENTRIES = ['server/{index,migrate,createAdmin}.js'];

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: { 'no-restricted-imports': ['error', { patterns: [DEV_OR_TEST, ...patterns] }] },
});

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', 'screenshots/', 'mobile/{android,ios}/']),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
  },
  {
    files: ['{mobile,console,dev/preview,dev/panel,test/doubles}/**/*.{js,jsx}'],
    extends: [expo],
    // These three parse every imported package, which takes minutes and finds what the bundlers already refuse.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['{dev,test,bench}/**'], languageOptions: { globals: globals.browser } },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-var': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },

  forbid(['core/**/*.js'], [otherSides('mobile', 'server', 'console')]),
  forbid(['console/**/*.{js,jsx}'], [otherSides('mobile', 'server')]),

  forbid(['mobile/**/*.js'], MOBILE),
  forbid(['mobile/**/*.js'], [...MOBILE, ADAPTERS], ['mobile/index.js', 'mobile/adapters/**']),
  forbid(['mobile/screens/**/*.js'], [...MOBILE, ADAPTERS, layersAbove('navigation')]),
  forbid(['mobile/{hooks,components}/**/*.js'], [...MOBILE, ADAPTERS, layersAbove('navigation', 'screens')]),
  forbid(['mobile/context/*.js'], [...MOBILE, ADAPTERS, layersAbove('navigation', 'screens', 'hooks', 'components')]),
  forbid(
    ['mobile/services/**/*.js'],
    [
      ...MOBILE,
      ADAPTERS,
      layersAbove('navigation', 'screens', 'hooks', 'components', 'context'),
      { regex: '^(react|react-native|expo.*)$', message: 'Services are plain JavaScript.' },
    ],
  ),

  forbid(['server/**/*.js'], SERVER),
  forbid(['server/**/*.js'], [...SERVER, ADAPTERS], [...SERVER_ENTRIES, 'server/adapters/**']),
  forbid(
    ['server/features/*/*.js'],
    [...SERVER, ADAPTERS, { regex: '^\\.\\./\\w', message: "A feature is handed another's service by name." }],
  ),

  {
    files: ['{core,server,mobile,console}/**/*.{js,jsx}'],
    ignores: [...TESTS, ...SERVER_ENTRIES, 'mobile/index.js', '**/*.config.js'],
    rules: {
      'no-restricted-properties': ['error', { object: 'process', property: 'env', message: 'Only entries read it.' }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'A stand-in arrives as an argument.' }],
    },
  },
]);
