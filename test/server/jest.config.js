// `npm run test:server` starts a stack and runs these tests against it.
module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/server'],
  testEnvironment: 'node',
  testTimeout: 120_000,
  // The tests share one database.
  maxWorkers: 1,
  // The server logs the failures that tests inject. Pass --silent=false to see them.
  silent: true,
  testSequencer: '<rootDir>/test/server/harness/sequencer.js',
  setupFilesAfterEnv: ['<rootDir>/test/server/harness/setup.ts'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
};
