import {existsSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import {dependencies} from '../../../package.json';
import {gradients} from '../../../src/theme/tokens';
import {getProjectPath, readProjectFile} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

function parseXml(...segments) {
  return parser.parse(readProjectFile(...segments));
}

const {manifest} = parseXml(MAIN_DIRECTORY, 'AndroidManifest.xml');

test('the documented permissions are the ones requested', () => {
  const requested = manifest['uses-permission']
    .filter(permission => permission.node !== 'remove')
    .map(permission => permission.name.replace('android.permission.', ''));
  const [, table] = /\| Android permission \|(.*?)\n\n/s.exec(
    readProjectFile('docs/phone-builds.md'),
  );
  const documented = [...table.matchAll(/`([A-Z_]+)`/g)].map(
    ([, name]) => name,
  );
  expect(requested.sort()).toEqual(documented.sort());
});

test("each permission in a library's manifest is either requested or removed", () => {
  const libraryPermissions = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(file => existsSync(getProjectPath(file)))
    .flatMap(file => parseXml(file).manifest['uses-permission'] ?? [])
    .map(permission => permission.name);
  expect(libraryPermissions).not.toEqual([]);
  expect(
    manifest['uses-permission'].map(permission => permission.name),
  ).toEqual(expect.arrayContaining(libraryPermissions));
});

test('backups are off', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])(
  '%s excludes storage and downloads',
  mode => {
    const rules = parseXml(MAIN_DIRECTORY, 'res/xml/data_extraction_rules.xml');
    const {exclude} = rules['data-extraction-rules'][mode];
    expect(exclude.map(rule => rule.domain)).toEqual(
      expect.arrayContaining(['database', 'file']),
    );
  },
);

test('the playback service is private and runs in the foreground', () => {
  expect(manifest.application.service).toEqual({
    name: 'com.brentvatne.exoplayer.VideoPlaybackService',
    exported: 'false',
    foregroundServiceType: 'mediaPlayback',
    'intent-filter': {
      action: {name: 'androidx.media3.session.MediaSessionService'},
    },
  });
});

test('every image that the XML refers to exists', () => {
  const files = readdirSync(getProjectPath(MAIN_DIRECTORY), {recursive: true});
  const images = files.map(file => {
    const [resourceType] = path.basename(path.dirname(file)).split('-');
    return `@${resourceType}/${path.parse(file).name}`;
  });
  const references = files
    .filter(file => file.endsWith('.xml'))
    .flatMap(
      file =>
        readProjectFile(MAIN_DIRECTORY, file).match(
          /@(drawable|mipmap)\/\w+/g,
        ) ?? [],
    );
  expect(images).toEqual(
    expect.arrayContaining([...references, '@drawable/ic_notification']),
  );
});

test("the colours are the theme's gradient", () => {
  const {resources} = parseXml(MAIN_DIRECTORY, 'res/values/colors.xml');
  expect(resources.color.map(color => color['#text'])).toEqual(gradients.day);
});
