const path = require('node:path');

const PRODUCTION_ENTRY = path.join(__dirname, 'index.js');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  overrides: [
    {
      // Debug builds, tests and ESLint need no settings.
      test: (filename, {caller}) =>
        caller?.name === 'metro' && filename === PRODUCTION_ENTRY,
      presets: ['./scripts/phone/inlineSettingsPreset'],
    },
  ],
};
