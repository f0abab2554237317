import {spawnSync} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {TEST_LOGINS, TEST_PASSWORD} from '../../dev/seed/accounts';
import {callAccountsApi} from '../../dev/stack/authEmulator';
import {DEV_PORTS} from '../../dev/stack/ports';
import {createReminderNotification} from '../../src/domain/classNotification';
import {JOURNEY_MODULES} from '../../src/domain/journey';
import {getClassStatus} from '../../src/domain/liveClass';
import {
  auth,
  buildClass,
  createApiCaller,
  createPractitioner,
  fetchIdToken,
  readClasses,
  readPushes,
  readResetLinks,
  readSteps,
  seededSessions,
  stack,
} from '../support';
import {pushGateway} from './harness/dependencies';

describe('the seed', () => {
  async function signIn({email}) {
    return createApiCaller({idToken: await fetchIdToken(email, TEST_PASSWORD)});
  }

  test('serves the poster of every session without a signature', async () => {
    expect.hasAssertions();
    for (const {posterUrl} of Object.values(seededSessions)) {
      const response = await fetch(posterUrl, {method: 'HEAD'});
      expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    }
  });

  test('serves the media of every audio and video session', async () => {
    expect.hasAssertions();
    const api = await signIn(TEST_LOGINS.returningPractitioner);
    const sessions = Object.values(seededSessions).filter(
      ({mediaType}) => mediaType !== 'animated',
    );
    for (const {id, mediaType} of sessions) {
      const {data} = await api.get(`/sessions/${id}/media`);
      const response = await fetch(data.url, {method: 'HEAD'});
      expect(response.headers.get('Content-Type')).toContain(`${mediaType}/`);
    }
  });

  test('gives each Journey module at least two steps', async () => {
    const steps = await readSteps();
    const shortModules = JOURNEY_MODULES.filter(
      ({id}) => steps.filter(step => step.moduleId === id).length < 2,
    );
    expect(shortModules.map(({theme}) => theme)).toEqual([]);
  });

  test('has past, cancelled and upcoming classes', async () => {
    const statuses = (await readClasses()).map(liveClass =>
      getClassStatus(liveClass, Date.now()),
    );
    expect(new Set(statuses)).toEqual(
      new Set(['ended', 'cancelled', 'scheduled']),
    );
  });

  test('has a practitioner who has not completed onboarding', async () => {
    const api = await signIn(TEST_LOGINS.newPractitioner);
    expect((await api.get('/profile')).data.profile).toBeNull();
  });

  test('has a practitioner with history', async () => {
    const api = await signIn(TEST_LOGINS.returningPractitioner);
    expect(
      (await api.get('/completions/summary')).data.days.length,
    ).toBeGreaterThan(10);
  });

  test('has an instructor', async () => {
    const {customClaims} = await auth.getUserByEmail(
      TEST_LOGINS.instructor.email,
    );
    expect(customClaims).toEqual({role: 'instructor'});
  });
});

describe('the inbox', () => {
  let email;
  let link;

  function submitPassword(password) {
    return fetch(link, {method: 'POST', body: new URLSearchParams({password})});
  }

  beforeEach(async () => {
    ({email} = await createPractitioner());
    await callAccountsApi(stack, 'sendOobCode', {
      requestType: 'PASSWORD_RESET',
      email,
    });
    [link] = await readResetLinks(email);
  });

  test('lists a reset email', async () => {
    const response = await fetch(`${stack.devServerUrl}/inbox`);
    expect(await response.text()).toContain(link);
  });

  test('completes a password reset', async () => {
    await submitPassword('a new password');
    await expect(fetchIdToken(email, 'a new password')).resolves.toEqual(
      expect.any(String),
    );
  });

  test('refuses a link that has been used', async () => {
    await submitPassword('a new password');
    expect((await submitPassword('another password')).status).toBe(404);
  });
});

test('pushes are filtered by token and sequence', async () => {
  const [userId, otherId, token] = [randomUUID(), randomUUID(), randomUUID()];
  const payload = createReminderNotification(buildClass());
  await pushGateway.register(userId, token);
  await pushGateway.register(otherId, randomUUID());
  for (const recipientId of [userId, otherId, userId]) {
    await pushGateway.send(recipientId, payload);
  }
  const [{sequence}] = await readPushes({token});
  expect(await readPushes({token, after: sequence})).toEqual([
    {sequence: sequence + 2, userId, payload},
  ]);
});

describe('npm run dev exits with one line', () => {
  function runDev(args, env = process.env) {
    const {status, stderr} = spawnSync(
      process.execPath,
      ['--import', 'tsx', 'dev/stack/runDev.ts', ...args],
      {encoding: 'utf8', env, timeout: 100_000},
    );
    return {status, lines: stderr.trim().split('\n')};
  }

  test('when a port is in use', () => {
    const port = Number(new URL(stack.devServerUrl).port);
    expect(runDev(['--port-offset', String(port - DEV_PORTS.web)])).toEqual({
      status: 1,
      lines: [expect.stringContaining(`Port ${port} is in use`)],
    });
  });

  test('when the Firebase CLI is missing', () => {
    expect(runDev([], {...process.env, PATH: stack.uploadDirectory})).toEqual({
      status: 1,
      lines: [expect.stringContaining('Firebase CLI')],
    });
  });
});
