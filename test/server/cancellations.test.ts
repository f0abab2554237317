import {handleClassUpdate} from '../../functions/announcements/cancellations';
import {saveReminderEnabled} from '../../functions/data/liveClasses';
import {COLLECTIONS} from '../../functions/data/references';
import {createCancellationNotification} from '../../src/domain/classNotification';
import {
  buildClass,
  firestore,
  MINUTE_MS,
  readPushes,
  replaceClasses,
  waitUntil,
  writeClass,
} from '../support';
import {
  createRecipients,
  deleteRecipients,
  setNotificationsOn,
} from '../support/recipients';
import {readNotifiedUserIds, runTickBefore} from './harness/announcements';
import {pushGateway} from './harness/dependencies';

const failingGateway = {
  ...pushGateway,
  send: () => Promise.reject(new Error('The push service is unavailable')),
};

let liveClass;
let userId;

/** Deletes and recreates the class, since an update would also fire the emulator's trigger. */
async function storeClassSnapshot(fields) {
  await replaceClasses([]);
  await writeClass({...liveClass, ...fields});
  return firestore.collection(COLLECTIONS.liveClasses).doc(liveClass.id).get();
}

async function createChange(before = {}, after = {status: 'cancelled'}) {
  return {
    before: await storeClassSnapshot(before),
    after: await storeClassSnapshot(after),
  };
}

function runTrigger(change, gateway = pushGateway) {
  return handleClassUpdate(
    {firestore, pushGateway: gateway},
    change,
    Date.now(),
  );
}

const readNotified = () => readNotifiedUserIds(liveClass, 'cancellation');

beforeEach(async () => {
  await deleteRecipients();
  liveClass = buildClass();
  [userId] = await createRecipients(pushGateway, 1);
});

afterEach(deleteRecipients);

test('the deployed trigger sends "Class cancelled"', async () => {
  await writeClass(liveClass);
  await writeClass({...liveClass, status: 'cancelled'});
  await waitUntil(async () => (await readNotified()).length > 0);
  const pending = firestore.collection(COLLECTIONS.pendingCancellations);
  await waitUntil(async () => (await pending.get()).empty);
  expect(await readPushes({userId})).toMatchObject([
    {payload: createCancellationNotification(liveClass)},
  ]);
});

test('users who disabled the reminder or notifications are skipped', async () => {
  const [disabledId, mutedId] = await createRecipients(pushGateway, 2);
  await saveReminderEnabled(firestore, disabledId, liveClass.id, false);
  await setNotificationsOn([mutedId], false);
  await runTrigger(await createChange());
  expect(await readNotified()).toEqual([userId]);
});

test('a user who was already reminded is notified', async () => {
  await writeClass(liveClass);
  await runTickBefore(liveClass, 15);
  await runTrigger(await createChange());
  const pushes = await readPushes({userId});
  expect(pushes.map(({payload}) => payload.kind)).toEqual([
    'reminder',
    'cancellation',
  ]);
});

test('an event that is delivered twice sends once', async () => {
  const change = await createChange();
  await runTrigger(change);
  await runTrigger(change);
  expect(await readNotified()).toEqual([userId]);
});

test('a reinstated class that is cancelled again sends again', async () => {
  await runTrigger(await createChange());
  await runTrigger(await createChange());
  expect(await readNotified()).toEqual([userId, userId]);
});

test.each(['scheduled', 'cancelled'])(
  'renaming a %s class sends nothing',
  async status => {
    await runTrigger(await createChange({status}, {status, title: 'Renamed'}));
    expect(await readNotified()).toEqual([]);
  },
);

test('cancelling a class that has started sends nothing', async () => {
  liveClass.startsAt = new Date(Date.now() - MINUTE_MS).toISOString();
  await runTrigger(await createChange());
  expect(await readNotified()).toEqual([]);
});

describe('a failed send', () => {
  beforeEach(async () => runTrigger(await createChange(), failingGateway));

  test('is retried on the next tick', async () => {
    await runTickBefore(liveClass, 19);
    expect(await readNotified()).toEqual([userId]);
  });

  test('is retried after the class is deleted', async () => {
    await replaceClasses([]);
    await runTickBefore(liveClass, 19);
    expect(await readNotified()).toEqual([userId]);
  });

  test('is dropped after the class is reinstated', async () => {
    await storeClassSnapshot({status: 'scheduled'});
    await runTickBefore(liveClass, 19);
    expect(await readNotified()).toEqual([]);
  });
});
