import fc from 'fast-check';
import {
  buildCompletion,
  createApiCaller,
  createPractitioner,
  readRegisteredToken,
  readUserDocuments,
} from '../support';
import {PROFILE_INPUT, READ_ROUTES, WRITE_ROUTES} from './harness/routes';

const SEED = 20270108;
const JSON_HEADERS = {'Content-Type': 'application/json'};

/** Values that no field of any route accepts. */
const invalidValue = fc.oneof(
  fc.constantFrom(null, [], [[]], 1e300),
  fc.integer({max: -1}),
  fc.nat().map(integer => integer + 0.5),
  fc.string({unit: 'binary'}).map(text => text + '?'.repeat(1100)),
  fc.jsonValue().map(value => ({unexpected: value})),
  fc.jsonValue().map(value => [{unexpected: value}]),
);

const unknownKey = fc.constantFrom(
  'role',
  'entitlements',
  'userId',
  'sentAt',
  'constructor',
  '__proto__',
  'a.b',
  '',
);

/** Copies of `valid` with one value at any depth replaced, or one unknown field added. */
function createCorruptions(valid) {
  if (typeof valid !== 'object' || Array.isArray(valid)) {
    return invalidValue;
  }
  return fc.oneof(
    invalidValue,
    fc
      .tuple(unknownKey, fc.jsonValue())
      .map(([key, value]) => ({...valid, [key]: value})),
    ...Object.entries(valid).map(([key, field]) =>
      createCorruptions(field).map(value => ({...valid, [key]: value})),
    ),
  );
}

function createMalformedBodies(valid) {
  const json = JSON.stringify(valid);
  const jsonText = fc.oneof(
    {
      weight: 6,
      arbitrary: createCorruptions(valid).map(body => JSON.stringify(body)),
    },
    fc
      .integer({min: 1, max: json.length - 1})
      .map(length => json.slice(0, length)),
  );
  const contentType = fc.constantFrom(
    'application/octet-stream',
    'text/plain',
    'multipart/form-data',
  );
  return fc.oneof(
    {
      weight: 7,
      arbitrary: jsonText.map(text => ({
        data: Buffer.from(text),
        headers: JSON_HEADERS,
      })),
    },
    fc.record({
      data: fc.uint8Array({minLength: 1}).map(bytes => Buffer.from(bytes)),
      headers: fc.record({'Content-Type': contentType}),
    }),
  );
}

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
