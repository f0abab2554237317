import {
  createApiCaller,
  createPractitioner,
  MINUTE_MS,
  readUserDocuments,
  replaceClasses,
  writeClass,
} from '../support';

const DAY_MS = 24 * 60 * MINUTE_MS;

let api;

function writeClassInDays(dayCount, fields = {}) {
  const startsAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
  return writeClass({startsAt, ...fields});
}

async function readDisabledIds(caller) {
  return (await caller.get('/live-classes')).data.disabledReminderIds;
}

beforeEach(async () => {
  api = createApiCaller(await createPractitioner());
  await replaceClasses([]);
});

test('the schedule lists the last 7 days and all future classes by start', async () => {
  const nextYear = await writeClassInDays(400);
  const recent = await writeClassInDays(-6.9);
  const cancelled = await writeClassInDays(1, {status: 'cancelled'});
  await writeClassInDays(-7.1);
  expect((await api.get('/live-classes')).data).toEqual({
    classes: [recent, cancelled, nextYear],
    disabledReminderIds: [],
  });
});

test('a disabled reminder is listed for its user alone', async () => {
  const {id} = await writeClass();
  expect((await api.put(`/reminders/${id}`, {enabled: false})).status).toBe(
    204,
  );
  expect(await readDisabledIds(api)).toEqual([id]);
  expect(
    await readDisabledIds(createApiCaller(await createPractitioner())),
  ).toEqual([]);
});

test('a reminder can be enabled again', async () => {
  const {id} = await writeClass();
  await api.put(`/reminders/${id}`, {enabled: false});
  await api.put(`/reminders/${id}`, {enabled: true});
  expect(await readDisabledIds(api)).toEqual([]);
});

test('a reminder before onboarding answers 409 and writes nothing', async () => {
  const {id} = await writeClass();
  const newUser = await createPractitioner({onboarded: false});
  const response = await createApiCaller(newUser).put(`/reminders/${id}`, {
    enabled: false,
  });
  expect(response.status).toBe(409);
  expect(await readUserDocuments(newUser.uid)).toEqual({});
});
