import {DEV_ADDRESSES} from '../../../dev/phone/devAddresses';
import {createSettings} from '../../../dev/stack/createSettings';
import {DEV_PORTS} from '../../../dev/stack/ports';
import {scripts} from '../../../package.json';
import {readProjectFile} from './projectFiles';

test('the debug entry has the addresses of the dev stack', () => {
  expect(
    createSettings('run', DEV_ADDRESSES.projectId, DEV_PORTS),
  ).toMatchObject(DEV_ADDRESSES);
});

test.each(['auth', 'functions', 'devServer'])(
  'npm run android forwards the %s port',
  service => {
    const port = DEV_PORTS[service];
    expect(scripts.android).toContain(`adb reverse tcp:${port} tcp:${port}`);
  },
);

test.each([
  'android/app/src/main/java/com/medicalyoga/app/MainApplication.kt',
  'ios/MedicalYoga/AppDelegate.swift',
])('%s requests the debug entry from Metro', file => {
  expect(readProjectFile(file)).toContain('"dev/phone/index"');
});
