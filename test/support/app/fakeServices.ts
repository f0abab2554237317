import {createCompletionQueue} from '../../../src/services/completions/completionQueue';
import {createKeepAwake} from '../../../src/services/device/keepAwake';
import {createFakeApi} from './fakeApi';
import {createFakeFileStore} from './fakeFileStore';
import {createFakeStorage} from './fakeStorage';

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
    emit(nextValue) {
      value = nextValue;
      listeners.forEach(listener => listener(value));
    },
  };
}

function createFakeNotifications() {
  const alarms = new Map();
  const permission = {isGranted: true, areAlarmsExact: true};
  return {
    alarms,
    permission,
    getPermission: async () => ({...permission}),
    requestPermission: jest.fn(async () => ({...permission})),
    openSettings: jest.fn(async () => {}),
    openAlarmSettings: jest.fn(async () => {}),
    listAlarms: async () =>
      [...alarms].map(([id, {timestampMs}]) => ({id, timestampMs})),
    scheduleAlarm: async alarm => alarms.set(alarm.notification.id, alarm),
    cancelAlarm: async id => alarms.delete(id),
    display: jest.fn(async () => {}),
  };
}

/** The uid is the local part of the email address. */
function createFakeAuth() {
  const authenticate = async ({email, name = 'Practitioner'}) => ({
    uid: email.split('@')[0],
    name,
    email,
  });
  return {
    signUp: jest.fn(authenticate),
    signIn: jest.fn(authenticate),
    sendPasswordReset: jest.fn(async () => {}),
    signOut: jest.fn(async () => {}),
  };
}

/** `serverData` overrides the fake API's data. The completion queue is the real one. */
export function createFakeServices(serverData = {}) {
  const storage = createFakeStorage();
  const api = createFakeApi(serverData);
  const keepAwake = {
    isAwake: false,
    ...createKeepAwake(isAwake => {
      keepAwake.isAwake = isAwake;
    }),
  };
  return {
    storage,
    api,
    keepAwake,
    auth: createFakeAuth(),
    completionQueue: createCompletionQueue(storage, api),
    files: createFakeFileStore(),
    network: {
      ...createObservable({isOnline: true, isMetered: false}),
      refresh: jest.fn(async () => {}),
    },
    screenReader: createObservable(false),
    notifications: createFakeNotifications(),
    haptics: {play: jest.fn()},
    inAppBrowser: {open: jest.fn(async () => {})},
  };
}
