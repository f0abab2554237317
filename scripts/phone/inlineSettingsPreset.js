const {
  readReleaseSettings,
  validateReleaseSettings,
} = require('./releaseSettings');

/** A Babel preset that replaces `process.env.<setting>` with the setting's value. */
module.exports = function createInlineSettingsPreset(api) {
  api.cache.using(() => JSON.stringify(readReleaseSettings(process.env)));
  const settings = readReleaseSettings(process.env);
  validateReleaseSettings(settings);
  const replacements = Object.fromEntries(
    Object.entries(settings).map(([name, value]) => [
      `process.env.${name}`,
      value,
    ]),
  );
  return {plugins: [['transform-define', replacements]]};
};
