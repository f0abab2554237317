const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

// A layer of src/ may import only from the layers listed after it.
const LAYERS = [
  'native',
  'navigation',
  'screen',
  'components',
  'hooks',
  'context',
  'redux',
  'services',
  'constants',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map(higherLayer => `./src/${higherLayer}`),
  message: `src/${layer} must not import from a higher layer.`,
}));

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/react-native',
  '@sayem314/react-native-keep-awake',
  'react-native-blob-util',
  'react-native-haptic-feedback',
  'react-native-inappbrowser-reborn',
];

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      '**/build/',
      '**/lib/',
      'coverage/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,ts,tsx}'],
    plugins: {import: importPlugin},
    settings: {
      'import/extensions': ['.js', '.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
      'import/resolver': {typescript: true},
    },
    rules: {
      curly: 'error',
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: [
                './index.js',
                './App.tsx',
                './src',
                './functions',
                './admin',
                './scripts',
              ],
              from: ['./dev', './test'],
              message: 'Shipped code must not import from dev/ or test/.',
            },
            {
              target: ['./functions', './admin'],
              from: './src',
              except: [
                './domain',
                './constants',
                './theme/tokens.ts',
                './assets',
              ],
              message:
                'The server and web pages share only domain rules, labels, tokens and assets.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/browser/**', 'dev/client/**'].map(
      glob => [glob, '**/*.{ts,tsx}'],
    ),
    ignores: ['src/native/**'],
    rules: {'no-restricted-imports': ['error', ...NATIVE_ONLY_LIBRARIES]},
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-console': ['error', {allow: ['warn']}],
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        {patterns: ['react', 'react-*', '@react-*', 'firebase*']},
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Date',
          property: 'now',
          message: 'Domain functions take the time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['test/**/*.{js,ts,tsx}'],
    languageOptions: {globals: {beforeEach: 'readonly', jest: 'readonly'}},
  },
];
