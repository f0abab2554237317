import fc from 'fast-check';
import {
  buildCompletion,
  createApiCaller,
  createPractitioner,
  readRegisteredToken,
  readUserDocuments,
} from '../support';
import {
  createMalformedBodies,
  JSON_HEADERS,
  SEED,
} from './harness/malformedBodies';
import {PROFILE_INPUT, READ_ROUTES, WRITE_ROUTES} from './harness/routes';

let user;
let api;
let initialDocuments;

async function expectNoWrite() {
  expect(await readUserDocuments(user.uid)).toEqual(initialDocuments);
  expect(await readRegisteredToken(user.uid)).toBeNull();
}

beforeEach(async () => {
  user = await createPractitioner();
  api = createApiCaller(user);
  initialDocuments = await readUserDocuments(user.uid);
});

test.each(WRITE_ROUTES)(
  '$name answers 400 to malformed bodies and writes nothing',
  async ({request}) => {
    await fc.assert(
      fc.asyncProperty(createMalformedBodies(request.data), async body => {
        expect((await api.request({...request, ...body})).status).toBe(400);
      }),
      {seed: SEED, numRuns: 50},
    );
    await expectNoWrite();
  },
);

test.each(READ_ROUTES)(
  '$name survives malformed bodies and writes nothing',
  async ({request}) => {
    await fc.assert(
      fc.asyncProperty(createMalformedBodies(PROFILE_INPUT), async body => {
        expect((await api.request({...request, ...body})).status).toBeLessThan(
          500,
        );
      }),
      {seed: SEED, numRuns: 8},
    );
    await expectNoWrite();
  },
);

test.each(WRITE_ROUTES)(
  '$name answers 413 to an oversized body and writes nothing',
  async ({request}) => {
    const data = Buffer.from(JSON.stringify(request.data).padEnd(1024 * 1024));
    const response = await api.request({
      ...request,
      data,
      headers: JSON_HEADERS,
    });
    expect(response.status).toBe(413);
    await expectNoWrite();
  },
);

test.each([
  ['timezone', 'PUT', '/profile', {...PROFILE_INPUT, timezone: 'Mars/Olympus'}],
  ['name', 'PUT', '/profile', {...PROFILE_INPUT, name: undefined}],
  ['role', 'PUT', '/profile', {...PROFILE_INPUT, role: 'instructor'}],
  ['entitlements', 'PATCH', '/profile', {entitlements: ['all']}],
  [
    'answers.painAreas',
    'PATCH',
    '/profile',
    {answers: {...PROFILE_INPUT.answers, painAreas: ['none', 'back']}},
  ],
  [
    'localDate',
    'POST',
    '/completions',
    {...buildCompletion(), localDate: '2026-02-30'},
  ],
  ['sessionId', 'POST', '/completions', buildCompletion({sessionId: 'a/b'})],
  ['body', 'POST', '/completions', []],
  ['classId', 'PUT', '/reminders/a%2Fb', {enabled: true}],
  ['token', 'PUT', '/push-token', {token: ''}],
])('a 400 names the invalid field %s', async (field, method, url, data) => {
  const response = await api.request({method, url, data});
  expect(response.status).toBe(400);
  expect(response.data).toEqual({
    error: {field, message: expect.stringContaining(field)},
  });
});
