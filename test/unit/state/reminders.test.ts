import {
  createCancellationNotification,
  createReminderNotification,
} from '../../../src/domain/classNotification';
import {selectIsReminderOn} from '../../../src/redux/selectors/live';
import {reminderToggled} from '../../../src/redux/slice/liveSlice';
import {practisingChanged} from '../../../src/redux/slice/runtimeSlice';
import {signOut} from '../../../src/redux/thunks/account';
import {updateProfile} from '../../../src/redux/thunks/profile';
import {refreshResource} from '../../../src/redux/thunks/refresh';
import {createFakeServices} from '../../support/app/fakeServices';
import {
  advanceTime,
  startSignedInStore,
  startStore,
} from '../../support/app/startStore';
import {buildClass, MINUTE_MS} from '../../support/records';

let services, store, liveClass;

const listAlarms = () => [...services.notifications.alarms.values()];

async function dispatchAndSettle(action) {
  await store.dispatch(action);
  await advanceTime();
}

function updateClass(changes) {
  services.api.data.classes = [{...liveClass, ...changes}];
  return dispatchAndSettle(refreshResource('live'));
}

function toggleReminder(enabled) {
  return dispatchAndSettle(reminderToggled({classId: liveClass.id, enabled}));
}

function receivePush(notification) {
  services.push.subscribe.mock.lastCall[0](notification);
  return advanceTime();
}

beforeEach(async () => {
  liveClass = buildClass();
  services = createFakeServices({classes: [liveClass]});
  services.push = {
    getToken: async () => 'token',
    deleteToken: jest.fn(async () => {}),
    subscribe: jest.fn(),
  };
  store = await startSignedInStore(services);
});

describe("a class's alarm", () => {
  test('is set 15 minutes before the start, with the id of its push', () => {
    expect(listAlarms()).toEqual([
      {
        notification: createReminderNotification(liveClass),
        timestampMs: Date.parse(liveClass.startsAt) - 15 * MINUTE_MS,
        isSilent: false,
      },
    ]);
  });

  test('moves with the class', async () => {
    await updateClass({
      startsAt: new Date(Date.now() + 75 * MINUTE_MS).toISOString(),
    });
    expect(listAlarms()).toMatchObject([
      {timestampMs: Date.now() + 60 * MINUTE_MS},
    ]);
  });

  test.each([
    ['the class is cancelled', () => updateClass({status: 'cancelled'})],
    [
      'the class moves to less than 15 minutes ahead',
      () =>
        updateClass({startsAt: new Date(Date.now() + MINUTE_MS).toISOString()}),
    ],
    ['its reminder is switched off', () => toggleReminder(false)],
    [
      'notifications are switched off',
      () => dispatchAndSettle(updateProfile({notificationsOn: false})),
    ],
    ['the user signs out', () => dispatchAndSettle(signOut())],
  ])('is cancelled when %s', async (_description, applyChange) => {
    await applyChange();
    expect(listAlarms()).toEqual([]);
  });

  test('is kept when it is overdue, as an inexact alarm can be', async () => {
    await advanceTime(6 * MINUTE_MS);
    await updateClass({});
    expect(listAlarms()).toHaveLength(1);
  });

  test('is silent only during a practice', async () => {
    await dispatchAndSettle(practisingChanged(true));
    expect(listAlarms()).toMatchObject([{isSilent: true}]);

    await dispatchAndSettle(practisingChanged(false));
    expect(listAlarms()).toMatchObject([{isSilent: false}]);
  });
});

describe('a reminder toggle', () => {
  test('made offline reaches the server after a restart', async () => {
    services.network.emit({isOnline: false, isMetered: false});
    await toggleReminder(false);
    await store.stop();
    services.network.emit({isOnline: true, isMetered: false});
    await startStore(services);

    expect(services.api.data.disabledReminderIds).toEqual([liveClass.id]);
  });

  test('that the server has not accepted survives a refresh', async () => {
    services.api.handlers['PUT /api/reminders/:id'] = () => 503;
    await toggleReminder(false);
    await updateClass({});

    expect(selectIsReminderOn(store.getState(), liveClass.id)).toBe(false);
  });

  test('made during a refresh does not cost the new schedule', async () => {
    services.api.data.classes = [{...liveClass, status: 'cancelled'}];
    store.dispatch(refreshResource('live'));
    await toggleReminder(true);

    expect(listAlarms()).toEqual([]);
  });

  test('for a deleted class is dropped', async () => {
    services.api.handlers['PUT /api/reminders/:id'] = () => 404;
    await toggleReminder(false);

    expect(store.getState().live.unsentReminders).toEqual({});
  });
});

describe('the notification permission', () => {
  test('is requested after a sign-in with reminders on', () => {
    expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is not requested again at a start', async () => {
    services.notifications.requestPermission.mockClear();
    await store.stop();
    await startStore(services);

    expect(services.notifications.requestPermission).not.toHaveBeenCalled();
  });
});

describe('push', () => {
  test('the token is registered after sign-in', () => {
    expect(services.api.request).toHaveBeenCalledWith(
      expect.objectContaining({
        path: '/api/push-token',
        body: {token: 'token'},
      }),
    );
  });

  test('the token is unregistered at sign-out', async () => {
    await dispatchAndSettle(signOut());
    expect(services.api.request).toHaveBeenLastCalledWith(
      expect.objectContaining({path: '/api/push-token/remove'}),
    );
  });

  test('sign-out deletes the token even if the server hangs', async () => {
    services.push.deleteToken.mockClear();
    services.api.handlers['POST /api/push-token/remove'] = () =>
      new Promise(() => {});
    store.dispatch(signOut());
    await advanceTime(3000);

    expect(services.push.deleteToken).toHaveBeenCalledTimes(1);
  });

  test('a push during a practice is displayed silently', async () => {
    const notification = createReminderNotification(liveClass);
    store.dispatch(practisingChanged(true));
    await receivePush(notification);

    expect(services.notifications.display).toHaveBeenCalledWith(notification, {
      isSilent: true,
    });
  });

  test('a cancellation push removes the alarm', async () => {
    services.api.data.classes = [{...liveClass, status: 'cancelled'}];
    await receivePush(createCancellationNotification(liveClass));

    expect(listAlarms()).toEqual([]);
  });
});
