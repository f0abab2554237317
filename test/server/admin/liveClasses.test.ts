import {randomUUID} from 'node:crypto';
import {
  createApiCaller,
  createInstructor,
  createPractitioner,
  readClasses,
  readPushes,
  replaceClasses,
  waitUntil,
  writeClass,
} from '../../support';
import {deleteRecipients} from '../../support/recipients';
import {buildClassInput, createAdminCaller} from './support';

let admin;

beforeAll(async () => {
  admin = createAdminCaller(await createInstructor());
});

beforeEach(() => replaceClasses([]));
afterEach(deleteRecipients);

test('a new class is scheduled', async () => {
  const id = randomUUID();
  const input = buildClassInput();
  await admin.put(`/live-classes/${id}`, input);
  expect((await admin.get('/live-classes')).data.classes).toEqual([
    {...input, id, status: 'scheduled'},
  ]);
});

test.each([
  ['streamUrl', 'http://example.com/live'],
  ['startsAt', '2020-01-01T10:00:00.000Z'],
])('%s %s is rejected', async (field, value) => {
  const response = await admin.put(
    `/live-classes/${randomUUID()}`,
    buildClassInput({[field]: value}),
  );
  expect(response.data.error.field).toBe(field);
});

test('cancelling a class sends "Class cancelled"', async () => {
  const user = await createPractitioner();
  await createApiCaller(user).put('/push-token', {token: user.uid});
  const {id} = await writeClass();
  await admin.patch(`/live-classes/${id}`, {status: 'cancelled'});

  await waitUntil(
    async () => (await readPushes({userId: user.uid})).length > 0,
  );
  expect(await readPushes({userId: user.uid})).toMatchObject([
    {payload: {liveClassId: id, title: 'Class cancelled'}},
  ]);
});

test('editing a cancelled class leaves it cancelled', async () => {
  const {id} = await writeClass({status: 'cancelled'});
  await admin.put(`/live-classes/${id}`, buildClassInput({title: 'Renamed'}));
  expect(await readClasses()).toMatchObject([
    {title: 'Renamed', status: 'cancelled'},
  ]);
});

test('cancelling an unknown class answers 404', async () => {
  const response = await admin.patch(`/live-classes/${randomUUID()}`, {
    status: 'cancelled',
  });
  expect(response.status).toBe(404);
});

test('a deleted class is gone', async () => {
  const {id} = await writeClass();
  await admin.delete(`/live-classes/${id}`);
  expect(await readClasses()).toEqual([]);
});
