import {readdirSync} from 'node:fs';

import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', 'src/testing/**'];

// Imports run one way. Each layer of src/ lists the other layers that it may import.
const LAYER_IMPORTS = {
  utils: [],
  theme: [],
  assets: ['theme'],
  services: ['utils'],
  models: ['services', 'utils'],
  hooks: ['models', 'services', 'utils'],
  platform: ['hooks', 'utils'],
  components: ['assets', 'theme', 'utils'],
  screens: ['assets', 'components', 'hooks', 'models', 'platform', 'services', 'theme', 'utils'],
};
const layerZones = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `src/${layer}`,
  from: 'src',
  except: [layer, ...allowedLayers],
}));
const featureZones = readdirSync(`${import.meta.dirname}/src/screens`).map(feature => ({
  target: `src/screens/${feature}`,
  from: 'src/screens',
  except: [...new Set([feature, 'common'])],
  message: 'Move what two features share to src/screens/common.',
}));
const releaseZones = [
  {
    target: ['src', 'web', 'index.js'],
    from: ['dev', 'src/testing'],
    message: 'Release code must not import this.',
  },
  {
    target: ['src/App.jsx', 'src/navigation', 'src/screens'],
    from: ['src/platform/native', 'src/platform/browser'],
    message: 'Reach the device through usePlatform().',
  },
];

const HERMES_MESSAGE = 'Hermes does not provide this on both phones.';
const PHONE_RULES = {
  'no-restricted-properties': [
    'error',
    ...['toSorted', 'groupBy', 'formatToParts'].map(property => ({property, message: HERMES_MESSAGE})),
    ...[
      'supportedValuesOf',
      'RelativeTimeFormat',
      'PluralRules',
      'ListFormat',
      'DisplayNames',
      'Segmenter',
    ].map(property => ({object: 'Intl', property, message: HERMES_MESSAGE})),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name=/^(notation|signDisplay)$/], Literal[value="narrowSymbol"]',
      message: HERMES_MESSAGE,
    },
    {
      selector:
        'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch)$/] > JSXAttribute[name.name="aria-label"]',
      message: 'On a phone, this component ignores aria-label. Use accessibilityLabel.',
    },
  ],
};
// The globals that both React Native and browsers have. Any other, such as `window` or `URL`, is undefined.
const APP_GLOBALS = [
  'AbortController',
  'clearInterval',
  'clearTimeout',
  'console',
  'FormData',
  'setInterval',
  'setTimeout',
  'WebSocket',
];

export default [
  {
    ignores: [
      'android',
      'ios',
      'coverage',
      'dist',
      'playwright-report',
      'server',
      'test-results',
      '**/*.d.ts',
    ],
  },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: {import: importPlugin},
    settings: {
      react: {version: 'detect'},
      'import/resolver': {node: {extensions: ['.js', '.jsx', '.mjs']}},
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          alphabetize: {order: 'asc', caseInsensitive: true},
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      'react/prop-types': 'off',
    },
  },
  {
    files: ['src/**', 'dev/**', 'web/**', 'index.js'],
    ...reactHooks.configs.flat.recommended,
    languageOptions: {globals: Object.fromEntries(APP_GLOBALS.map(name => [name, 'readonly']))},
  },
  {
    files: ['src/**', 'web/**', 'index.js'],
    ignores: TEST_FILES,
    rules: {
      ...PHONE_RULES,
      'import/no-restricted-paths': ['error', {zones: [...layerZones, ...featureZones, ...releaseZones]}],
    },
  },
  {files: ['src/platform/native/**'], languageOptions: {globals: {require: 'readonly'}}},
  {
    files: ['src/platform/browser/**', 'web/**', 'dev/{web,screenshots}/**', 'e2e/**', 'benchmarks/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: [
      '*.config.{js,mjs}',
      'scripts/**',
      'dev/screenshots/**',
      'e2e/**',
      'benchmarks/**',
      ...TEST_FILES,
    ],
    languageOptions: {globals: globals.node},
  },
  {files: TEST_FILES, ...jest.configs['flat/recommended']},
];
