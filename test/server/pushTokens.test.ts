import {randomUUID} from 'node:crypto';
import {getUserRef} from '../../functions/data/references';
import {
  createApiCaller,
  createPractitioner,
  firestore,
  readRegisteredToken,
} from '../support';

const NO_TOKEN = {stored: null, registered: null};

let user;
let token;

async function readTokens({uid}) {
  const document = await getUserRef(firestore, uid).get();
  return {
    stored: document.get('pushToken') ?? null,
    registered: await readRegisteredToken(uid),
  };
}

beforeEach(async () => {
  user = await createPractitioner();
  token = `device:${randomUUID()}`;
});

test('a token is stored and registered with the gateway', async () => {
  expect((await createApiCaller(user).put('/push-token', {token})).status).toBe(
    204,
  );
  expect(await readTokens(user)).toEqual({stored: token, registered: token});
});

test('registering the same token again keeps it', async () => {
  await createApiCaller(user).put('/push-token', {token});
  await createApiCaller(user).put('/push-token', {token});
  expect(await readTokens(user)).toEqual({stored: token, registered: token});
});

test('a token registered by a second user is removed from the first', async () => {
  const secondUser = await createPractitioner();
  await createApiCaller(user).put('/push-token', {token});
  await createApiCaller(secondUser).put('/push-token', {token});
  expect(await readTokens(user)).toEqual(NO_TOKEN);
  expect(await readTokens(secondUser)).toEqual({
    stored: token,
    registered: token,
  });
});

test('removing the current token unregisters it', async () => {
  const api = createApiCaller(user);
  await api.put('/push-token', {token});
  expect((await api.post('/push-token/remove', {token})).status).toBe(204);
  expect(await readTokens(user)).toEqual(NO_TOKEN);
});

test("removing an earlier device's token keeps the current one", async () => {
  const api = createApiCaller(user);
  await api.put('/push-token', {token: 'earlier-device'});
  await api.put('/push-token', {token});
  expect(
    (await api.post('/push-token/remove', {token: 'earlier-device'})).status,
  ).toBe(204);
  expect(await readTokens(user)).toEqual({stored: token, registered: token});
});

test('a token before onboarding answers 409 and is not registered', async () => {
  const newUser = await createPractitioner({onboarded: false});
  expect(
    (await createApiCaller(newUser).put('/push-token', {token})).status,
  ).toBe(409);
  expect(await readTokens(newUser)).toEqual(NO_TOKEN);
});
