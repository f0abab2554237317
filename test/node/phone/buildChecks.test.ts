import {findBundleProblems} from '../../../scripts/phone/bundleProblems';
import {
  findLinkingProblems,
  listNativeLibraries,
} from '../../../scripts/phone/nativeLibraries';
import {getProjectPath} from './projectFiles';

describe('a production bundle', () => {
  test.each(['dev/seed/accounts.ts', 'test/support/users.ts'])(
    'is rejected for holding %s',
    source => {
      expect(findBundleProblems(['index.js', source])).toEqual([
        `${source} must not be in a production bundle`,
      ]);
    },
  );

  test("may hold a library's own dev directory", () => {
    expect(
      findBundleProblems(['index.js', 'node_modules/a/dev/index.js']),
    ).toEqual([]);
  });

  test('is rejected if its paths are not relative to the project', () => {
    expect(findBundleProblems(['/app/index.js', '/app/dev/seed.ts'])).toEqual([
      'The source map does not list index.js',
    ]);
  });

  test('is rejected for holding two builds of @firebase/app', () => {
    const sources = [
      'index.js',
      'node_modules/@firebase/app/dist/index.cjs.js',
      'node_modules/@firebase/app/dist/esm/index.esm.js',
    ];
    expect(findBundleProblems(sources)).toEqual([
      expect.stringContaining('@firebase/app is bundled more than once'),
    ]);
  });
});

describe('linking', () => {
  const library = {name: 'react-native-svg', codegenName: 'rnsvg'};
  const generatedFiles = {android: ['jni/rnsvg.h'], ios: ['rnsvg/rnsvg.h']};

  function buildConfig(platforms) {
    return {dependencies: {[library.name]: {platforms}}};
  }

  test('only packages with native code are checked', () => {
    const packageNames = [
      'axios',
      'react-native',
      'react-native-svg',
      'react-native-uuid',
    ];
    expect(
      listNativeLibraries(getProjectPath('node_modules'), packageNames),
    ).toEqual([library]);
  });

  test('a library that autolinking misses is named for both platforms', () => {
    expect(
      findLinkingProblems(library, {dependencies: {}}, generatedFiles),
    ).toEqual([
      'react-native-svg is not autolinked on android',
      'react-native-svg is not autolinked on ios',
    ]);
  });

  test('a library linked on one platform is named for the other', () => {
    const config = buildConfig({android: {}, ios: null});
    expect(findLinkingProblems(library, config, generatedFiles)).toEqual([
      'react-native-svg is not autolinked on ios',
    ]);
  });

  test('a library that codegen skips is named', () => {
    const config = buildConfig({android: {}, ios: {}});
    expect(
      findLinkingProblems(library, config, {...generatedFiles, android: []}),
    ).toEqual(['Codegen wrote no rnsvg for react-native-svg on android']);
  });
});
