import {execFileSync} from 'node:child_process';
import path from 'node:path';
import {getFirestore} from 'firebase-admin/firestore';
import {getRemindersRef} from '../../functions/data/references';
import {
  buildCompletion,
  callDeleteAccount,
  createApiCaller,
  createInstructor,
  createPractitioner,
  firestore,
  MINUTE_MS,
  readUserDocuments,
  stack,
  writeClass,
  writeSession,
} from '../support';
import {deleteRecipients} from '../support/recipients';
import {serveFunction} from '../support/serveFunction';
import {createTestFunctions} from './harness/dependencies';
import {ADMIN_UPLOAD_ROUTE, PROFILE_INPUT} from './harness/routes';

const outputDirectory = path.join(stack.runDirectory, 'production-functions');

let production;
let user;

function callApi(method, url, data = undefined) {
  return serveFunction(production.api, baseUrl =>
    createApiCaller(user, baseUrl).request({method, url, data}),
  );
}

beforeAll(() => {
  execFileSync('npm', ['run', 'build:functions', '--', outputDirectory]);
  production = require(path.join(outputDirectory, 'index.js'));
});

beforeEach(async () => {
  user = await createPractitioner();
});

afterEach(deleteRecipients);
afterAll(() => getFirestore().terminate());

test('the entry exports every function of the factory and nothing else', () => {
  expect(Object.keys(production).sort()).toEqual(
    Object.keys(createTestFunctions()).sort(),
  );
});

test('the deployed package installs no React Native library', () => {
  const {dependencies} = require(path.join(outputDirectory, 'package.json'));
  expect(dependencies).toHaveProperty('firebase-functions');
  expect(
    Object.keys(dependencies).filter(name => name.includes('react')),
  ).toEqual([]);
});

test('a new user completes onboarding and records a completion', async () => {
  user = await createPractitioner({onboarded: false});
  const completion = buildCompletion();
  await callApi('PUT', '/profile', PROFILE_INPUT);
  await callApi('POST', '/completions', completion);
  expect((await callApi('GET', '/completions/summary')).data.days).toEqual([
    completion.localDate,
  ]);
});

test('a session with an https mediaUrl plays from it', async () => {
  const session = await writeSession();
  expect((await callApi('GET', `/sessions/${session.id}/media`)).data.url).toBe(
    session.mediaUrl,
  );
});

test('a session with a store reference answers 503 and names the cause', async () => {
  const session = await writeSession({mediaUrl: 'upload.m4a'});
  const response = await callApi('GET', `/sessions/${session.id}/media`);
  expect(response.status).toBe(503);
  expect(response.data.error.message).toContain('MediaStore');
});

test('a push token can be registered and removed', async () => {
  const body = {token: 'device'};
  expect((await callApi('PUT', '/push-token', body)).status).toBe(204);
  expect((await callApi('POST', '/push-token/remove', body)).status).toBe(204);
});

test('the schedule records no reminder as sent', async () => {
  await callApi('PUT', '/push-token', {token: 'device'});
  await writeClass({
    startsAt: new Date(Date.now() + 10 * MINUTE_MS).toISOString(),
  });
  await production.sendReminders.run({scheduleTime: new Date().toISOString()});
  expect((await getRemindersRef(firestore, user.uid).get()).size).toBe(0);
});

test('an account can be deleted', async () => {
  const response = await serveFunction(production.deleteAccount, url =>
    callDeleteAccount(user, url),
  );
  expect(response.status).toBe(200);
  expect(await readUserDocuments(user.uid)).toEqual({});
});

describe('the admin function', () => {
  const PARAMETERS = {
    WEB_API_KEY: 'web-api-key',
    FUNCTIONS_URL: 'https://functions.example.com',
  };

  function callAdmin(method, url, data = undefined) {
    return serveFunction(production.admin, baseUrl =>
      createApiCaller(user, baseUrl).request({method, url, data}),
    );
  }

  beforeEach(async () => {
    Object.assign(process.env, PARAMETERS);
    user = await createInstructor();
  });

  test.each(['/', '/delete-account'])(
    'serves %s with its parameters and no address of the stack',
    async url => {
      const {data, headers} = await callAdmin('GET', url);
      expect(data).toContain(
        JSON.stringify({
          apiKey: PARAMETERS.WEB_API_KEY,
          functionsUrl: PARAMETERS.FUNCTIONS_URL,
          hasMediaStore: false,
        }),
      );
      expect(data + headers['content-security-policy']).not.toContain(
        stack.authEmulatorUrl,
      );
    },
  );

  test.each(Object.keys(PARAMETERS))('names a missing %s', async name => {
    delete process.env[name];
    const response = await callAdmin('GET', '/');
    expect(response.status).toBe(503);
    expect(response.data.error.message).toContain(name);
  });

  test('refuses an upload and names the cause', async () => {
    const response = await callAdmin(
      'PUT',
      `/api${ADMIN_UPLOAD_ROUTE.request.url}`,
    );
    expect(response.data.error.message).toContain('needs a media store');
  });

  test.each([
    ['https://example.com/session.m4a', 204],
    ['upload.m4a', 409],
  ])('answers the publishing of %s with %d', async (mediaUrl, status) => {
    const {id} = await writeSession({mediaUrl, published: false});
    const response = await callAdmin('PATCH', `/api/sessions/${id}`, {
      published: true,
    });
    expect(response.status).toBe(status);
  });
});
