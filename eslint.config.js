const { readdirSync } = require('node:fs');
const path = require('node:path');
const js = require('@eslint/js');
const prettier = require('eslint-config-prettier');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const reactNative = require('eslint-plugin-react-native');
const globals = require('globals');

const NATIVE_SERVICES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/async-storage',
    '@react-native-clipboard/clipboard',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    '@react-native-documents/picker',
    'react-native-bootsplash',
    'react-native-haptic-feedback',
    'react-native-keychain',
    'react-native-video',
    '**/device',
    '**/device/**',
  ],
  message: 'Native services stay in src/device; get them from useServices().',
};
const TOOLING = {
  group: ['**/dev/**', '**/test', '**/test/**', '**/e2e/**'],
  message: 'The app must not import development or test tooling.',
};
const APP_LAYERS = {
  regex: '^(\\.\\./)+(api|app|features|navigation|realtime)(/|$)',
  message: 'The design system must not depend on the app.',
};
const FEATURE_NAMES = readdirSync(path.join(__dirname, 'src/features')).join('|');
const FEATURE_INTERNALS = {
  regex: `^(\\.\\./)+(${FEATURE_NAMES})/(?!api$|components/)`,
  message: 'A feature uses another only through its api.js or components/.',
};
const FLASH_LIST = {
  group: ['@shopify/flash-list'],
  message: 'Use VirtualList or PagedList: FlashList can throw when its data shrinks.',
};

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.{js,jsx}'],
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

module.exports = [
  {
    ignores: ['android', 'ios', 'server', 'build', 'coverage', 'test-results', 'src/api/generated'],
  },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', '{src,dev,test}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'no-console': 'error',
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-native/no-single-element-style-arrays': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    languageOptions: {
      globals: { requestAnimationFrame: 'readonly', cancelAnimationFrame: 'readonly' },
    },
  },
  {
    // Hermes and React Native lack these, or implement them only in part.
    files: ['src/**/*.{js,jsx}'],
    ignores: ['**/*.test.{js,jsx}'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'structuredClone', 'URL', 'URLSearchParams'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'AbortSignal' },
        ...[
          'DisplayNames',
          'ListFormat',
          'PluralRules',
          'RelativeTimeFormat',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property })),
      ],
    },
  },
  restrictImports(['src/**/*.{js,jsx}'], [NATIVE_SERVICES, TOOLING]),
  restrictImports(['src/device/**/*.{js,jsx}'], [TOOLING]),
  restrictImports(['src/design-system/**/*.{js,jsx}'], [NATIVE_SERVICES, TOOLING, APP_LAYERS]),
  restrictImports(
    ['src/features/**/*.{js,jsx}'],
    [NATIVE_SERVICES, TOOLING, FEATURE_INTERNALS, FLASH_LIST],
  ),
  {
    files: ['**/*.test.{js,jsx}', 'test/**/*.{js,jsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  { files: ['{dev,e2e}/**/*.{js,jsx,mjs}'], languageOptions: { globals: globals.browser } },
  {
    files: ['*.config.{js,mjs}', '{dev,e2e,scripts}/**/*.mjs'],
    languageOptions: { globals: globals.node },
  },
  prettier,
];
