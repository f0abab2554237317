import {spawnSync} from 'node:child_process';
import {auth, createInstructor, createPractitioner} from '../../support';
import {ADMIN_ROUTES} from '../harness/routes';
import {createAdminCaller} from './support';

let practitioner;

beforeAll(async () => {
  practitioner = await createPractitioner();
});

test.each(ADMIN_ROUTES)(
  '$name answers 401 to a signed-out caller',
  async ({request}) => {
    expect((await createAdminCaller().request(request)).status).toBe(401);
  },
);

test.each(ADMIN_ROUTES)(
  '$name answers 403 to a practitioner',
  async ({request}) => {
    expect(
      (await createAdminCaller(practitioner).request(request)).status,
    ).toBe(403);
  },
);

describe('npm run role', () => {
  // The stack's variables in process.env point the script at the Auth emulator.
  function runRoleScript(...args: string[]) {
    return spawnSync('npm', ['run', '--silent', 'role', '--', ...args], {
      encoding: 'utf8',
      env: process.env,
    });
  }

  async function fetchAccessStatus(user) {
    return (await createAdminCaller(user).get('/access')).status;
  }

  test('grant admits a token that was issued earlier', async () => {
    const user = await createPractitioner();
    expect(runRoleScript('grant', user.email.toUpperCase()).status).toBe(0);
    expect(await fetchAccessStatus(user)).toBe(204);
  });

  test('revoke refuses a token that still carries the role', async () => {
    const user = await createInstructor();
    expect(runRoleScript('revoke', user.email).status).toBe(0);
    expect(await fetchAccessStatus(user)).toBe(403);
  });

  test("revoke keeps the user's other claims", async () => {
    const {uid, email} = await createPractitioner();
    await auth.setCustomUserClaims(uid, {role: 'instructor', plan: 'annual'});
    runRoleScript('revoke', email);
    expect((await auth.getUser(uid)).customClaims).toEqual({plan: 'annual'});
  });

  test.each([
    ['grant', 'No account in'],
    ['promote', 'Usage:'],
  ])('%s for an unknown email fails with "%s"', (action, message) => {
    expect(runRoleScript(action, 'nobody@medical-yoga.test')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(message),
    });
  });
});
