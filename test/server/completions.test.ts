import {randomUUID} from 'node:crypto';
import {addDays} from '../../src/domain/localDate';
import {
  buildCompletion,
  createApiCaller,
  createPractitioner,
  readCompletions,
  readUserDocuments,
} from '../support';
import {countDocumentReads} from '../support/documentReads';
import {serveFunction} from '../support/serveFunction';
import {createTestFunctions} from './harness/dependencies';

const completion = buildCompletion({localDate: '2026-01-05'});

let user;
let api;

beforeEach(async () => {
  user = await createPractitioner();
  api = createApiCaller(user);
});

test('a completion is stored', async () => {
  expect((await api.post('/completions', completion)).data).toEqual({
    stored: true,
  });
  expect(await readCompletions(user.uid)).toMatchObject([completion]);
});

test('an old completion of an unknown session is stored', async () => {
  const old = buildCompletion({
    localDate: '2001-02-03',
    sessionId: randomUUID(),
  });
  expect((await api.post('/completions', old)).data).toEqual({stored: true});
});

test.each([
  ['clientId', {localDate: '2026-01-06', sessionId: randomUUID()}],
  ['session and date', {clientId: randomUUID(), secondsPlayed: 1}],
])(
  'a second completion with the same %s changes nothing',
  async (_name, changes) => {
    await api.post('/completions', completion);
    const documents = await readUserDocuments(user.uid);
    const response = await api.post('/completions', {
      ...completion,
      ...changes,
    });
    expect([response.status, response.data]).toEqual([200, {stored: false}]);
    expect(await readUserDocuments(user.uid)).toEqual(documents);
  },
);

test('50 concurrent copies of a completion store one', async () => {
  // In this process, since the emulator runs only four requests at a time.
  const responses = await serveFunction(createTestFunctions().api, url =>
    Promise.all(
      Array.from({length: 50}, () =>
        createApiCaller(user, url).post('/completions', completion),
      ),
    ),
  );
  expect(responses.map(({status}) => status)).toEqual(Array(50).fill(200));
  expect(responses.filter(({data}) => data.stored)).toHaveLength(1);
  expect(await readCompletions(user.uid)).toHaveLength(1);
});

test('concurrent completions of different days all reach the summary', async () => {
  const days = Array.from({length: 12}, (_, index) =>
    addDays('2026-01-01', index),
  );
  await Promise.all(
    days.map(localDate =>
      api.post('/completions', buildCompletion({localDate})),
    ),
  );
  expect((await api.get('/completions/summary')).data.days.sort()).toEqual(
    days,
  );
});

test("one user's clientId does not block another's", async () => {
  await api.post('/completions', completion);
  const otherApi = createApiCaller(await createPractitioner());
  expect((await otherApi.post('/completions', completion)).data).toEqual({
    stored: true,
  });
});

test('a completion before onboarding answers 409 and writes nothing', async () => {
  const newUser = await createPractitioner({onboarded: false});
  const response = await createApiCaller(newUser).post(
    '/completions',
    completion,
  );
  expect(response.status).toBe(409);
  expect(await readUserDocuments(newUser.uid)).toEqual({});
});

test('the summary is empty without completions', async () => {
  expect((await api.get('/completions/summary')).data).toEqual({
    days: [],
    sessionIds: [],
  });
});

test('the summary lists each day and each session once', async () => {
  const sessionId = randomUUID();
  await api.post('/completions', completion);
  await api.post(
    '/completions',
    buildCompletion({localDate: '2026-01-05', sessionId}),
  );
  await api.post(
    '/completions',
    buildCompletion({localDate: '2026-01-06', sessionId}),
  );
  expect((await api.get('/completions/summary')).data).toEqual({
    days: ['2026-01-05', '2026-01-06'],
    sessionIds: [completion.sessionId, sessionId],
  });
});

test('the summary of 100 days takes one document read', async () => {
  const practisedDays = Array.from({length: 100}, (_, index) =>
    addDays('2025-01-01', index),
  );
  const regularUser = await createPractitioner({practisedDays});
  const readCount = await serveFunction(createTestFunctions().api, url =>
    countDocumentReads(() =>
      createApiCaller(regularUser, url).get('/completions/summary'),
    ),
  );
  expect(readCount).toBe(1);
});
