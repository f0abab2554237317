// CommonJS, because Babel and Metro load their configuration without a compiler.

const SETTING_PATTERNS = {
  FIREBASE_PROJECT_ID: /^[a-z][a-z0-9-]+$/,
  FIREBASE_API_KEY: /^[\w-]+$/,
  FIREBASE_FUNCTIONS_REGION: /^[a-z]+-[a-z]+\d+$/,
};

/** Returns each setting by name. One that `environment` lacks is ''. */
function readReleaseSettings(environment) {
  return Object.fromEntries(
    Object.keys(SETTING_PATTERNS).map(name => [
      name,
      environment[name]?.trim() ?? '',
    ]),
  );
}

/** Throws one error that names every missing or malformed setting. */
function validateReleaseSettings(settings) {
  const problems = Object.entries(SETTING_PATTERNS)
    .filter(([name, pattern]) => !pattern.test(settings[name]))
    .map(([name, pattern]) =>
      settings[name]
        ? `${name} is "${settings[name]}", which does not match ${pattern}.`
        : `${name} is not set.`,
    );
  if (problems.length > 0) {
    throw new Error(
      [
        'A release bundle needs these settings, in .env or the environment (see .env.example):',
        ...problems,
      ].join('\n  '),
    );
  }
}

module.exports = {readReleaseSettings, validateReleaseSettings};
