const reactNativePreset = require('@react-native/jest-preset');

// These packages are published untranspiled or as ES modules.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@?firebase',
  '@hookform',
  '@notifee',
  '@sayem314',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-hook-form',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core free, which is half of a 2-core CI machine.
  maxWorkers: '100%',
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testMatch: ['<rootDir>/test/unit/**/*.test.{ts,tsx}'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFilesAfterEnv: ['<rootDir>/test/support/app/setupLibraries.js'],
      transform: {
        ...reactNativePreset.transform,
        '\\.mjs$': 'babel-jest',
        '\\.m4a$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      transformIgnorePatterns: [
        `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`,
      ],
    },
    {
      displayName: 'node',
      roots: ['<rootDir>/test'],
      testMatch: ['<rootDir>/test/node/**/*.test.ts'],
      testEnvironment: 'node',
    },
  ],
};
