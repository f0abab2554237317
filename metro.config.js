const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const dotenv = require('dotenv');
const escapeStringRegexp = require('escape-string-regexp');
const {readReleaseSettings} = require('./scripts/phone/releaseSettings');

// Builds and test runs create and delete files here while Metro is watching.
const GENERATED_DIRECTORIES = [
  'android/.gradle',
  'android/app/.cxx',
  'android/app/build',
  'android/build',
  'build',
  'coverage',
  'dev/catalogue/build',
  'ios/build',
  'ios/Pods',
  'test-results',
  'vendor',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${escapeStringRegexp(prefix)}`);
}

// Metro's workers inherit these variables. One that is already set keeps its value.
dotenv.config({path: path.join(__dirname, '.env'), quiet: true});

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // The settings are inlined, so a transform cached with other values must not be reused.
  cacheVersion: JSON.stringify(readReleaseSettings(process.env)),
  resolver: {
    blockList: GENERATED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
    // Without 'module', @hookform/resolvers adds react-hook-form's CommonJS build beside its ES one.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
