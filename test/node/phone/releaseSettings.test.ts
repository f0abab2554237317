import {transformFromAstSync} from '@babel/core';
import dotenv from 'dotenv';
import metroConfig from '../../../metro.config';
import {getProjectPath, readProjectFile} from './projectFiles';

const metroTransformer = require(metroConfig.transformer.babelTransformerPath);

const SETTINGS = {
  FIREBASE_PROJECT_ID: 'demo-release',
  FIREBASE_API_KEY: 'release-key',
  FIREBASE_FUNCTIONS_REGION: 'europe-west2',
};

function loadMetroConfig(settings) {
  jest.replaceProperty(process, 'env', {...settings});
  jest.resetModules();
  return require('../../../metro.config');
}

function transformWithSettings(file, settings) {
  jest.replaceProperty(process, 'env', {...settings});
  const {ast} = metroTransformer.transform({
    filename: file,
    src: readProjectFile(file),
    options: {dev: false, platform: 'ios', projectRoot: getProjectPath()},
  });
  return transformFromAstSync(ast, undefined, {configFile: false}).code;
}

// A developer's own .env must not supply the settings that a test leaves out.
jest.mock('dotenv', () => ({...jest.requireActual('dotenv'), config() {}}));

afterEach(() => jest.restoreAllMocks());

test('the production entry gets every setting inlined', () => {
  const code = transformWithSettings('index.js', SETTINGS);
  Object.values(SETTINGS).forEach(value =>
    expect(code).toContain(`"${value}"`),
  );
  expect(code).not.toContain('process.env');
});

test('one error names every missing setting', () => {
  const settings = {FIREBASE_PROJECT_ID: ' ', FIREBASE_API_KEY: 'release-key'};
  expect(() => transformWithSettings('index.js', settings)).toThrow(
    /FIREBASE_PROJECT_ID is not set\.\s+FIREBASE_FUNCTIONS_REGION is not set\./,
  );
});

test.each([
  ['FIREBASE_PROJECT_ID', 'Medical Yoga'],
  ['FIREBASE_API_KEY', '<your key>'],
  ['FIREBASE_FUNCTIONS_REGION', 'London'],
])('a malformed %s is named with its value', (name, value) => {
  expect(() =>
    transformWithSettings('index.js', {...SETTINGS, [name]: value}),
  ).toThrow(`${name} is "${value}"`);
});

test('whitespace around a value is ignored', () => {
  const settings = {...SETTINGS, FIREBASE_API_KEY: ' pasted-key\r\n'};
  expect(transformWithSettings('index.js', settings)).toContain('"pasted-key"');
});

test('the debug entry needs no settings', () => {
  expect(transformWithSettings('dev/phone/index.tsx', {})).toContain(
    'registerComponent',
  );
});

test('.env.example lists every setting', () => {
  const example = dotenv.parse(readProjectFile('.env.example'));
  expect(Object.keys(example)).toEqual(Object.keys(SETTINGS));
});

test.each(Object.keys(SETTINGS))(
  "changing %s invalidates Metro's cache",
  name => {
    expect(
      loadMetroConfig({...SETTINGS, [name]: 'changed'}).cacheVersion,
    ).not.toBe(loadMetroConfig(SETTINGS).cacheVersion);
  },
);

test.each([
  ['build/stacks/1/functions/package.json', true],
  ['dev/catalogue/build/tmp-1/voice.wav', true],
  ['test-results/1/report.json', true],
  ['android/app/build/generated/index.js', true],
  ['node_modules/pretty-format/build/index.js', false],
  ['dev/phone/index.tsx', false],
])('Metro blocks %s: %s', (file, isBlocked) => {
  const {blockList} = metroConfig.resolver;
  expect(blockList.some(pattern => pattern.test(getProjectPath(file)))).toBe(
    isBlocked,
  );
});
