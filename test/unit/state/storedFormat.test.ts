// The sample is what a released app stored. Never edit it: add one for each new format version.
import {readResumePosition} from '../../../src/services/playback/resumeStorage';
import {createFakeServices} from '../../support/app/fakeServices';
import {startStore} from '../../support/app/startStore';
import STORED_VALUES from './storedFormatV1.json';

const SLICE_NAMES = [
  'account',
  'breathing',
  'catalogue',
  'downloads',
  'history',
  'journey',
  'live',
  'player',
];

function parseStoredValue(keyPrefix) {
  const [, json] = Object.entries(STORED_VALUES).find(([key]) =>
    key.startsWith(keyPrefix),
  );
  return JSON.parse(json);
}

/** redux-persist encodes each field of a slice separately. */
function parseStoredSlice(name) {
  const fields = Object.entries(parseStoredValue(`persist:${name}`));
  return Object.fromEntries(
    fields.map(([field, json]) => [field, JSON.parse(json)]),
  );
}

describe('storage in format version 1', () => {
  const completion = parseStoredValue('completion:');
  let services, store;

  beforeEach(async () => {
    services = createFakeServices();
    services.network.emit({isOnline: false, isMetered: false});
    Object.entries(STORED_VALUES).forEach(([key, value]) =>
      services.storage.values.set(key, value),
    );
    await services.files.writeText(`${completion.sessionId}-v1.m4a`, 'audio');
    store = await startStore(services);
  });

  test.each(SLICE_NAMES)('restores the whole %s slice', name => {
    expect(store.getState()[name]).toMatchObject(parseStoredSlice(name));
  });

  test('restores the unsent completion', async () => {
    expect(await services.completionQueue.list('first')).toEqual([completion]);
  });

  test('restores the resume position', async () => {
    expect(
      await readResumePosition(services.storage, completion.sessionId),
    ).toEqual(parseStoredValue('user-data:resume-position:'));
  });
});
