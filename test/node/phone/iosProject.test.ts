import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {XcodeProject} from '@bacons/xcode';
import plist from 'plist';
import {PNG} from 'pngjs';
import {displayName} from '../../../app.json';
import {gradients} from '../../../src/theme/tokens';
import {getProjectPath, readProjectFile} from './projectFiles';

const ASSET_DIRECTORY = 'ios/MedicalYoga/Images.xcassets';

const info = plist.parse(readProjectFile('ios/MedicalYoga/Info.plist'));
const project = XcodeProject.open(
  getProjectPath('ios/MedicalYoga.xcodeproj/project.pbxproj'),
);
const [target] = project.rootObject.props.targets;
const targetFiles = target.props.buildPhases
  .filter(phase => /^PBX(Resources|Sources)BuildPhase$/.test(phase.props.isa))
  .flatMap(phase => phase.props.files)
  .map(buildFile => buildFile.props.fileRef.props.path);

test("each of the target's files exists", () => {
  expect(
    targetFiles.filter(file => !existsSync(getProjectPath('ios', file))),
  ).toEqual([]);
});

test.each(['PrivacyInfo.xcprivacy', 'SceneDelegate.swift', ...info.UIAppFonts])(
  '%s is in the target',
  fileName => {
    expect(targetFiles.map(file => path.basename(file))).toContain(fileName);
  },
);

test('only the Debug configuration embeds the debug entry', () => {
  const entryFiles =
    target.props.buildConfigurationList.props.buildConfigurations.map(
      ({props}) => [props.name, props.buildSettings.ENTRY_FILE],
    );
  expect(entryFiles).toEqual([
    ['Debug', 'dev/phone/index.tsx'],
    ['Release', undefined],
  ]);
});

test.each([
  ['CFBundleDisplayName', displayName],
  ['NSAppTransportSecurity', undefined],
  ['RCTAsyncStorageExcludeFromBackup', true],
  ['UIBackgroundModes', ['audio']],
  ['UIUserInterfaceStyle', 'Dark'],
])('%s in Info.plist is %p', (key, expectedValue) => {
  expect(info[key]).toEqual(expectedValue);
});

test('a phone can rotate to landscape', () => {
  expect(info.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});

test('the privacy manifest declares health data, without tracking', () => {
  const manifest = plist.parse(
    readProjectFile('ios/MedicalYoga/PrivacyInfo.xcprivacy'),
  );
  expect(manifest.NSPrivacyCollectedDataTypes).toContainEqual(
    expect.objectContaining({
      NSPrivacyCollectedDataType: 'NSPrivacyCollectedDataTypeHealth',
      NSPrivacyCollectedDataTypeTracking: false,
    }),
  );
});

test('the App Store icon is 1024 px square, with no alpha channel', () => {
  const {width, height, alpha} = PNG.sync.read(
    readFileSync(
      getProjectPath(ASSET_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'),
    ),
  );
  expect({width, height, alpha}).toEqual({
    width: 1024,
    height: 1024,
    alpha: false,
  });
});

test("the launch background is the top of the theme's gradient", () => {
  const {colors} = JSON.parse(
    readProjectFile(ASSET_DIRECTORY, 'LaunchBackground.colorset/Contents.json'),
  );
  const {red, green, blue} = colors[0].color.components;
  const hexColor = `#${red}${green}${blue}`.replaceAll('0x', '').toLowerCase();
  expect(hexColor).toBe(gradients.day[0]);
});
