import {randomUUID} from 'node:crypto';
import {createSessionInput} from '../../../src/domain/admin/sessionInput';
import {
  createApiCaller,
  createInstructor,
  createPractitioner,
  getSeededSession,
  seededSessions,
  writeSession,
} from '../../support';
import {
  buildSessionInput,
  createAdminCaller,
  readStoredSession,
} from './support';

const DRAFT = {published: false, publishedAt: null};

let admin;
let api;

async function listIds(caller) {
  const {data} = await caller.get('/sessions');
  return data.sessions.map(({id}) => id);
}

function editSession(session, changes) {
  return admin.put(`/sessions/${session.id}`, {
    ...createSessionInput(session),
    ...changes,
  });
}

beforeAll(async () => {
  admin = createAdminCaller(await createInstructor());
  api = createApiCaller(await createPractitioner());
});

test('a new session is a draft that only the admin lists', async () => {
  const id = randomUUID();
  await admin.put(`/sessions/${id}`, buildSessionInput());
  expect(await listIds(admin)).toContain(id);
  expect(await listIds(api)).not.toContain(id);
});

test("a draft's media is served to the instructor and refused to a practitioner", async () => {
  const {mediaUrl} = getSeededSession('meditation-5');
  const {id} = await writeSession({...DRAFT, mediaUrl});
  const {data} = await admin.get(`/sessions/${id}/media`);
  expect((await fetch(data.url, {method: 'HEAD'})).status).toBe(200);
  expect((await api.get(`/sessions/${id}/media`)).status).toBe(404);
});

test('publishing lists the session in the app', async () => {
  const {id} = await writeSession(DRAFT);
  await admin.patch(`/sessions/${id}`, {published: true});
  expect(await listIds(api)).toContain(id);
});

test('unpublishing removes the session from the app', async () => {
  const {id} = await writeSession();
  await admin.patch(`/sessions/${id}`, {published: false});
  expect(await listIds(api)).not.toContain(id);
});

test('publishing again keeps the first publishedAt', async () => {
  const {id, publishedAt} = await writeSession({published: false});
  await admin.patch(`/sessions/${id}`, {published: true});
  expect(await readStoredSession(id)).toMatchObject({
    published: true,
    publishedAt,
  });
});

test.each([
  ['recording', 'audio'],
  ['technique', 'animated'],
])('a session without a %s cannot be published', async (cause, mediaType) => {
  const {id} = await writeSession({...DRAFT, mediaType, mediaUrl: ''});
  const response = await admin.patch(`/sessions/${id}`, {published: true});
  expect(response.status).toBe(409);
  expect(response.data.error.message).toContain(`needs a ${cause}`);
});

test('a published session cannot lose its media', async () => {
  const response = await editSession(await writeSession(), {mediaUrl: ''});
  expect(response.data.error.field).toBe('mediaUrl');
});

test('editing the title of any seeded session changes nothing else', async () => {
  expect.hasAssertions();
  for (const session of Object.values(seededSessions)) {
    await editSession(session, {title: 'Renamed'});
    expect(await readStoredSession(session.id)).toEqual({
      ...session,
      title: 'Renamed',
    });
  }
});

test('replacing media with a link raises mediaVersion and clears mediaBytes', async () => {
  const session = await writeSession({mediaVersion: 3, mediaBytes: 1000});
  await editSession(session, {mediaUrl: 'https://example.com/new.m4a'});
  const stored = await readStoredSession(session.id);
  expect([stored.mediaVersion, stored.mediaBytes]).toEqual([4, undefined]);
});

test('a title that ends in half an emoji is saved', async () => {
  const session = await writeSession();
  await editSession(session, {title: 'Rest \ud83e'});
  expect((await readStoredSession(session.id)).title).toBe('Rest \ufffd');
});

test('the largest captions that the schema accepts are saved', async () => {
  const session = await writeSession();
  const captions = Array(5000).fill({
    startSec: 100.125,
    endSec: 200.125,
    text: '息'.repeat(30),
  });
  expect((await editSession(session, {captions})).status).toBe(204);
});

test('a deleted session is gone', async () => {
  const {id} = await writeSession();
  await admin.delete(`/sessions/${id}`);
  expect((await admin.get(`/sessions/${id}`)).status).toBe(404);
});

test.each([
  ['PATCH', {published: false}],
  ['DELETE', undefined],
])(
  '%s of a session in the Journey is refused, naming the step',
  async (method, data) => {
    const {id} = getSeededSession('meditation-10');
    const response = await admin.request({
      method,
      url: `/sessions/${id}`,
      data,
    });
    expect(response.data.error.message).toContain('step 2 of Presence');
    expect(await listIds(api)).toContain(id);
  },
);
