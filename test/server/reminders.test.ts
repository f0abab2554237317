import {MemoryPushGateway} from '../../dev/functions/memoryPushGateway';
import {
  CLAIM_LEASE_MS,
  claimRecipients,
} from '../../functions/announcements/claims';
import {
  USERS_PER_BATCH,
  USERS_PER_QUERY,
  listRecipientBatches,
} from '../../functions/announcements/recipients';
import {saveReminderEnabled} from '../../functions/data/liveClasses';
import {getRemindersRef} from '../../functions/data/references';
import {createReminderNotification} from '../../src/domain/classNotification';
import {
  createPractitioner,
  firestore,
  MINUTE_MS,
  readPushes,
  replaceClasses,
  runReminderTick,
  writeClass,
} from '../support';
import {countDocumentReads} from '../support/documentReads';
import {
  createRecipients,
  deleteRecipients,
  setNotificationsOn,
} from '../support/recipients';
import {readNotifiedUserIds, runTickBefore} from './harness/announcements';
import {pushGateway} from './harness/dependencies';

let liveClass;
let userId;

async function readSentAt(uid) {
  const reminder = await getRemindersRef(firestore, uid)
    .doc(liveClass.id)
    .get();
  return reminder.get('sentAt');
}

function rejectSend() {
  return Promise.reject(new Error('The push service is unavailable'));
}

beforeEach(async () => {
  await Promise.all([deleteRecipients(), replaceClasses([])]);
  liveClass = await writeClass({startsAt: '2040-01-01T10:00:00.000Z'});
  [userId] = await createRecipients(pushGateway, 1);
});

afterEach(deleteRecipients);

test('the deployed schedule sends a reminder 15 minutes before the start', async () => {
  await runReminderTick('2040-01-01T09:45:00.000Z');
  expect(await readPushes({userId})).toEqual([
    {
      sequence: expect.any(Number),
      userId,
      payload: createReminderNotification(liveClass),
    },
  ]);
  expect(await readSentAt(userId)).toBe('2040-01-01T09:45:00.000Z');
});

test.each([15.01, 0, -1])(
  'nothing is sent %d minutes before the start',
  async minuteCount => {
    await runTickBefore(liveClass, minuteCount);
    expect(await readNotifiedUserIds(liveClass)).toEqual([]);
  },
);

test('a class created 3 minutes ahead is announced on the next tick', async () => {
  await runTickBefore(liveClass, 3);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId]);
});

test('a start without milliseconds is announced on time', async () => {
  await writeClass({...liveClass, startsAt: '2040-01-01T10:00:00Z'});
  await runTickBefore(liveClass, 15);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId]);
});

test('later ticks do not repeat a reminder, even after the class is renamed', async () => {
  await runTickBefore(liveClass, 15);
  await writeClass({...liveClass, title: 'Renamed'});
  await runTickBefore(liveClass, 14);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId]);
});

test('moving a class re-arms its reminders', async () => {
  await runTickBefore(liveClass, 15);
  const moved = await writeClass({
    ...liveClass,
    startsAt: '2040-01-01T11:00:00.000Z',
  });
  await runTickBefore(moved, 15);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId, userId]);
});

test('an explicitly enabled reminder is sent', async () => {
  await saveReminderEnabled(firestore, userId, liveClass.id, true);
  await runTickBefore(liveClass, 15);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId]);
});

test.each([
  [
    'the reminder is disabled',
    () => saveReminderEnabled(firestore, userId, liveClass.id, false),
  ],
  ['notifications are off', () => setNotificationsOn([userId], false)],
])('nothing is sent if %s', async (_name, optOut) => {
  await optOut();
  await runTickBefore(liveClass, 15);
  expect(await readNotifiedUserIds(liveClass)).toEqual([]);
});

test('a cancelled class gets no reminder', async () => {
  const cancelled = await writeClass({status: 'cancelled'});
  await runTickBefore(cancelled, 15);
  expect(await readNotifiedUserIds(cancelled)).toEqual([]);
});

test('sentAt stays unset for a user without a push token', async () => {
  const {uid} = await createPractitioner();
  await runTickBefore(liveClass, 15);
  expect(await readSentAt(uid)).toBeUndefined();
});

test('sentAt stays unset after a failed send', async () => {
  await runTickBefore(liveClass, 15, {send: rejectSend});
  expect(await readSentAt(userId)).toBeUndefined();
});

test('the next tick retries only the failed send', async () => {
  const [otherId] = await createRecipients(pushGateway, 1);
  await runTickBefore(liveClass, 15, {
    send: (uid, payload) =>
      uid === userId ? rejectSend() : pushGateway.send(uid, payload),
  });
  expect(await readNotifiedUserIds(liveClass)).toEqual([otherId]);
  await runTickBefore(liveClass, 14);
  expect(await readNotifiedUserIds(liveClass)).toEqual(
    [userId, otherId].sort(),
  );
});

test('a send that fails after an overlapping tick has finished is retried', async () => {
  await runTickBefore(liveClass, 15, {
    send: () => runTickBefore(liveClass, 14).then(rejectSend),
  });
  expect(await readNotifiedUserIds(liveClass)).toEqual([]);
  await runTickBefore(liveClass, 13);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId]);
});

test('the claim of a crashed tick is retried when its lease expires', async () => {
  const announcement = {
    notification: createReminderNotification(liveClass),
    deduplicationKey: liveClass.startsAt,
  };
  const claimedAtMs = Date.parse(liveClass.startsAt) - 15 * MINUTE_MS;
  await claimRecipients(firestore, announcement, [userId], claimedAtMs);
  await runTickBefore(liveClass, 15 - CLAIM_LEASE_MS / MINUTE_MS);
  expect(await readNotifiedUserIds(liveClass)).toEqual([userId]);
});

test('overlapping ticks remind more than a batch of users once each', async () => {
  const otherIds = await createRecipients(pushGateway, USERS_PER_BATCH + 10);
  await Promise.all(
    [15, 15, 14].map(minuteCount => runTickBefore(liveClass, minuteCount)),
  );
  expect(await readNotifiedUserIds(liveClass)).toEqual(
    [userId, ...otherIds].sort(),
  );
});

test.each([
  ['no class is due', 60],
  ['the due class has been announced', 14],
])(
  "a tick's reads do not grow with users when %s",
  async (_name, minuteCount) => {
    await runTickBefore(liveClass, 15);
    const countReads = () =>
      countDocumentReads(() => runTickBefore(liveClass, minuteCount));
    const initialReadCount = await countReads();
    await createRecipients(pushGateway, 20);
    expect(await countReads()).toBe(initialReadCount);
  },
);

test('recipients beyond the first query are listed once each', async () => {
  const otherIds = await createRecipients(
    new MemoryPushGateway(),
    USERS_PER_QUERY,
  );
  const listedIds = [];
  for await (const userIds of listRecipientBatches(firestore)) {
    listedIds.push(...userIds);
  }
  expect(listedIds).toEqual([userId, ...otherIds].sort());
});
