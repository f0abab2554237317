import {auth, createApiCaller, createPractitioner} from '../support';
import {serveFunction} from '../support/serveFunction';
import {createTestFunctions} from './harness/dependencies';
import {ALL_ROUTES} from './harness/routes';
import {expireToken, replaceClaims, revokeToken} from './harness/tokens';

test.each(ALL_ROUTES)(
  '$name answers 401 without a token',
  async ({request}) => {
    const response = await createApiCaller().request(request);
    expect(response.status).toBe(401);
    expect(response.data).toEqual({
      error: {message: 'A Bearer token is required'},
    });
  },
);

test.each([
  ['malformed', () => ({idToken: 'not-a-jwt'})],
  ['expired', expireToken],
  ['revoked', revokeToken],
  ['for another project', user => replaceClaims(user, {aud: 'demo-other'})],
])('a token that is %s gets 401', async (_name, changeToken) => {
  const api = createApiCaller(changeToken(await createPractitioner()));
  expect((await api.get('/profile')).status).toBe(401);
});

test("a deleted user's token gets 401", async () => {
  const user = await createPractitioner();
  await auth.deleteUser(user.uid);
  expect((await createApiCaller(user).get('/profile')).status).toBe(401);
});

test("a disabled user's token gets 401", async () => {
  const user = await createPractitioner();
  await auth.updateUser(user.uid, {disabled: true});
  expect((await createApiCaller(user).get('/profile')).status).toBe(401);
});

test.each([
  ['app/network-error', 'Error while making request: socket hang up'],
  ['auth/internal-error', 'An internal error has occurred.'],
  ['auth/quota-exceeded', 'The project quota has been exceeded.'],
  ['auth/argument-error', 'Error fetching public keys for Google certs: 503'],
  ['auth/argument-error', 'Error while making request: timeout'],
])('a token check that fails with %s (%s) gets 503', async (code, message) => {
  const verifyIdToken = () =>
    Promise.reject(Object.assign(new Error(message), {code}));
  const {api} = createTestFunctions({auth: {verifyIdToken}});
  const response = await serveFunction(api, url =>
    createApiCaller({idToken: 'token'}, url).get('/profile'),
  );
  expect(response.status).toBe(503);
});

test('a preflight needs no token and can be cached', async () => {
  const response = await createApiCaller().options('/profile', {
    headers: {
      Origin: 'https://example.com',
      'Access-Control-Request-Method': 'PATCH',
      'Access-Control-Request-Headers': 'authorization,if-none-match',
    },
  });
  expect(response.status).toBe(204);
  expect({...response.headers}).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringContaining('PATCH'),
    'access-control-allow-headers': 'authorization,if-none-match',
    'access-control-max-age': '7200',
  });
});
