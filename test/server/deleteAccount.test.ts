import {randomUUID} from 'node:crypto';
import {saveProfile} from '../../functions/data/profiles';
import {hasIdentity} from '../../functions/http/authentication';
import {
  auth,
  buildCompletion,
  callDeleteAccount,
  createApiCaller,
  createPractitioner,
  fetchIdToken,
  firestore,
  readRegisteredToken,
  readUserDocuments,
  replaceClasses,
  writeClass,
} from '../support';
import {serveFunction} from '../support/serveFunction';
import {runTickBefore} from './harness/announcements';
import {createTestFunctions} from './harness/dependencies';
import {PROFILE_INPUT, WRITE_ROUTES} from './harness/routes';
import {expireToken, revokeToken} from './harness/tokens';

let user;
let api;

/** The paths of the user's own documents, and of top-level documents that mention the uid. */
async function findDocumentsHolding(uid) {
  const collections = await firestore.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const mentions = snapshots
    .flatMap(snapshot => snapshot.docs)
    .filter(document =>
      JSON.stringify([document.id, document.data()]).includes(uid),
    );
  return [
    ...Object.keys(await readUserDocuments(uid)),
    ...mentions.map(({ref}) => ref.path),
  ];
}

async function expectAccountDeleted() {
  expect(await findDocumentsHolding(user.uid)).toEqual([]);
  expect(await readRegisteredToken(user.uid)).toBeNull();
  expect(await hasIdentity(auth, user.uid)).toBe(false);
}

function deleteWithOverrides(overrides) {
  const {deleteAccount} = createTestFunctions(overrides);
  return serveFunction(deleteAccount, url => callDeleteAccount(user, url));
}

beforeEach(async () => {
  await replaceClasses([]);
  user = await createPractitioner({
    practisedDays: ['2026-01-05', '2026-01-06'],
  });
  api = createApiCaller(user);
  await api.put('/push-token', {token: randomUUID()});
  await api.put(`/reminders/${randomUUID()}`, {enabled: false});
});

test('deletion removes the records, the push token and the identity', async () => {
  const response = await callDeleteAccount(user);
  expect(response.data).toEqual({result: {deleted: true}});
  await expectAccountDeleted();
  await expect(fetchIdToken(user.email, user.password)).rejects.toThrow(
    'INVALID_LOGIN_CREDENTIALS',
  );
});

test("deletion leaves another user's records", async () => {
  const other = await createPractitioner({practisedDays: ['2026-01-05']});
  const documents = await readUserDocuments(other.uid);
  await callDeleteAccount(user);
  expect(await readUserDocuments(other.uid)).toEqual(documents);
});

test('an account without a profile can be deleted', async () => {
  user = await createPractitioner({onboarded: false});
  await callDeleteAccount(user);
  await expectAccountDeleted();
});

test('a call repeated after a lost response succeeds', async () => {
  await callDeleteAccount(user);
  expect((await callDeleteAccount(user)).status).toBe(200);
});

test.each([
  ['missing', () => undefined],
  ['expired', expireToken],
  ['revoked', revokeToken],
])(
  'a token that is %s gets 401 and deletes nothing',
  async (_name, changeToken) => {
    const documents = await readUserDocuments(user.uid);
    expect((await callDeleteAccount(changeToken(user))).status).toBe(401);
    expect(await readUserDocuments(user.uid)).toEqual(documents);
  },
);

const rejectCall = () =>
  Promise.reject(new Error('The service is unavailable'));

test('a token check that fails for a transient reason gets 503', async () => {
  const response = await deleteWithOverrides({
    auth: {verifyIdToken: rejectCall},
  });
  expect(response.status).toBe(503);
});

test.each([
  ['unregistering push', {pushGateway: {unregister: rejectCall}}],
  ['deleting the identity', {auth: {deleteUser: rejectCall}}],
])(
  'a deletion interrupted while %s can be repeated',
  async (_name, overrides) => {
    expect((await deleteWithOverrides(overrides)).status).toBe(500);
    const idToken = await fetchIdToken(user.email, user.password);
    expect((await callDeleteAccount({idToken})).status).toBe(200);
    await expectAccountDeleted();
  },
);

test('a profile recreated before the identity is deleted is removed', async () => {
  async function deleteUser(uid) {
    await saveProfile(firestore, user, PROFILE_INPUT);
    await auth.deleteUser(uid);
  }
  await deleteWithOverrides({auth: {deleteUser}});
  await expectAccountDeleted();
});

test.each(WRITE_ROUTES)(
  '$name, authenticated before the deletion, leaves nothing after it',
  async ({request}) => {
    async function verifyIdToken(idToken) {
      const caller = await auth.verifyIdToken(idToken, true);
      await callDeleteAccount(user);
      return caller;
    }
    const response = await serveFunction(
      createTestFunctions({auth: {verifyIdToken}}).api,
      url => createApiCaller(user, url).request(request),
    );
    expect(response.status).toBeLessThan(500);
    await expectAccountDeleted();
  },
);

test('a reminder being sent during the deletion leaves nothing after it', async () => {
  await runTickBefore(await writeClass(), 15, {
    send: async uid => uid === user.uid && callDeleteAccount(user),
  });
  await expectAccountDeleted();
});

test('no document holds the uid after a deletion under concurrent traffic', async () => {
  const actions = [
    () => api.post('/completions', buildCompletion({sessionId: randomUUID()})),
    () => api.post('/completions', buildCompletion({sessionId: randomUUID()})),
    () => api.put('/profile', PROFILE_INPUT),
    () => api.put('/push-token', {token: randomUUID()}),
    () => api.put(`/reminders/${randomUUID()}`, {enabled: false}),
    async () => runTickBefore(await writeClass(), 15),
  ];
  let isDeleted = false;
  const traffic = actions.map(async action => {
    while (!isDeleted) {
      await action();
    }
    await action();
  });
  const response = await callDeleteAccount(user);
  isDeleted = true;
  await Promise.all(traffic);
  expect(response.status).toBe(200);
  await expectAccountDeleted();
});
