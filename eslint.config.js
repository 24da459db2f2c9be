import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const TEST_FILES = ['**/*.test.js', '**/testing/**'];
const APP_FILES = ['index.js', 'App.js', 'src/**'];

const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted', message: 'Hermes lacks Array.prototype.toSorted.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks Object.groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks Map.groupBy.' },
];

const ITERATOR_HELPER_CALL = {
  selector:
    'CallExpression[callee.property.name=/^(map|filter|flatMap|forEach|reduce|some|every|find|take|drop|toArray)$/]' +
    '[callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
  message: 'Hermes lacks iterator helpers. Spread the iterator into an array first.',
};

export default defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'assets/region/',
    'dev/app/region/',
    'screens/',
    '**/test-results/',
    '**/android/',
    '**/ios/',
  ]),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // A region directory exists only after a build.
      'import/no-unresolved': ['error', { ignore: ['^\\./(assets/)?region(/settings\\.json)?$'] }],
      // These three parse every imported package, which multiplies the lint time.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['functions/**', 'dev/**', 'scripts/**', 'e2e/**', '*.config.js', '*.cjs', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['src/**/*.test.js', 'src/testing/**'],
    languageOptions: { globals: globals.jest },
  },
  {
    name: 'borders',
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './core', from: ['./src', './functions', './dev', './scripts', './e2e'] },
            { target: ['./src', './App.js', './index.js'], from: ['./functions', './dev', './scripts', './e2e'] },
            { target: './functions', from: ['./src', './dev', './scripts', './e2e'] },
            { target: './src/components', from: ['./src/screens', './src/store', './src/navigation'] },
          ],
        },
      ],
    },
  },
  {
    name: 'hermes',
    files: [...APP_FILES, 'dev/app/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...HERMES_MISSING_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    },
  },
  {
    name: 'pure core',
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*', 'firebase*', '@react-native*'] }],
      'no-restricted-globals': ['error', 'fetch', 'process', 'Buffer', 'setTimeout', 'setInterval', 'performance'],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES,
        { object: 'Date', property: 'now', message: 'core has no clock. Take the time as a parameter.' },
      ],
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_CALL,
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length=0]',
          message: 'core has no clock. Take the time as a parameter.',
        },
      ],
    },
  },
]);
