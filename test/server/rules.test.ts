import {randomUUID} from 'node:crypto';
import {
  assertFails,
  assertSucceeds,
  initializeTestEnvironment,
} from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import {SAMPLE_ANSWERS} from '../../dev/seed/accounts';
import {COLLECTIONS} from '../../functions/data/references';
import {
  AVAILABLE_MINUTES,
  LEVELS,
  PAIN_AREAS,
  REASONS,
} from '../../src/domain/answers';
import {firestore, stack} from '../support';

const OWNER_ID = randomUUID();
const USER_PATH = `users/${OWNER_ID}`;
const ANSWERS_PATH = `${USER_PATH}/answers/current`;
const REMINDER_PATH = `${USER_PATH}/reminders/class`;

const SETTINGS = {
  timezone: 'America/Argentina/Buenos_Aires',
  notificationsOn: false,
};
const ANSWERS = {...SAMPLE_ANSWERS, updatedAt: serverTimestamp()};

/** Each path, valid data for it, and the operations that its owner may perform. */
const PATHS = [
  ['users/{uid}', SETTINGS, ['get', 'update']],
  ['users/{uid}/answers/current', ANSWERS, ['create', 'get', 'update']],
  ['users/{uid}/answers/other', ANSWERS, []],
  [
    'users/{uid}/reminders/class',
    {enabled: false},
    ['create', 'get', 'list', 'update'],
  ],
  ['users/{uid}/completions/key', {secondsPlayed: 1}, ['get', 'list']],
  ['users/{uid}/clientIds/id', {completionKey: 'key'}, ['get', 'list']],
  ['users/{uid}/summary/current', {days: []}, ['get']],
  ['users/{uid}/entitlements/paid', {active: true}, []],
  ...[...Object.values(COLLECTIONS), 'journeyModules', 'unknown']
    .filter(name => name !== COLLECTIONS.users)
    .map(name => [`${name}/{uid}`, {published: true}, []]),
];

let environment;
let clients;

/** Attempts every operation on `path`, and returns the names of those that the rules allow. */
async function listAllowedOperations(client, path, data) {
  const reference = doc(client, path);
  const allowed = [];
  async function attemptOperation(name, operation) {
    try {
      await operation;
      allowed.push(name);
    } catch (error) {
      expect(error.code).toBe('permission-denied');
    }
  }
  await firestore.doc(path).delete();
  await attemptOperation('create', setDoc(reference, data));
  await firestore.doc(path).set({});
  await attemptOperation('get', getDoc(reference));
  await attemptOperation(
    'list',
    getDocs(collection(client, reference.parent.path)),
  );
  await attemptOperation('update', updateDoc(reference, data));
  await attemptOperation('delete', deleteDoc(reference));
  await firestore.doc(path).delete();
  return allowed;
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({projectId: stack.projectId});
  clients = {
    owner: environment.authenticatedContext(OWNER_ID).firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    instructor: environment
      .authenticatedContext('instructor', {role: 'instructor'})
      .firestore(),
    'signed-out client': environment.unauthenticatedContext().firestore(),
  };
});

beforeEach(() =>
  firestore
    .doc(USER_PATH)
    .set({timezone: 'UTC', notificationsOn: true, role: 'practitioner'}),
);
afterEach(() => firestore.recursiveDelete(firestore.doc(USER_PATH)));
afterAll(() => environment.cleanup());

describe.each(PATHS)('%s', (pathTemplate, data, ownerOperations) => {
  const path = pathTemplate.replace('{uid}', OWNER_ID);

  test(`the owner may: ${ownerOperations.join(', ') || 'nothing'}`, async () => {
    expect(await listAllowedOperations(clients.owner, path, data)).toEqual(
      ownerOperations,
    );
  });

  test.each(['stranger', 'instructor', 'signed-out client'])(
    'the %s has no access',
    async role => {
      expect(await listAllowedOperations(clients[role], path, data)).toEqual(
        [],
      );
    },
  );
});

describe('the owner', () => {
  const getRef = path => doc(clients.owner, path);

  test.each([
    {role: 'instructor'},
    {entitlements: ['paid']},
    {pushToken: 'token'},
    {onboardingDone: true},
    {email: 'other@medical-yoga.test'},
    {notificationsOn: 'yes'},
    {timezone: 5},
    {timezone: 'not a time zone'},
  ])('cannot update their user with %j', fields =>
    assertFails(updateDoc(getRef(USER_PATH), {...SETTINGS, ...fields})),
  );

  test.each(['role', 'timezone'])('cannot remove the field %s', field =>
    assertFails(updateDoc(getRef(USER_PATH), {[field]: deleteField()})),
  );

  test.each([
    {reasons: [...REASONS]},
    {painAreas: [...PAIN_AREAS]},
    {painAreas: ['none']},
    ...AVAILABLE_MINUTES.map(minutesAvailable => ({minutesAvailable})),
    ...LEVELS.map(level => ({level})),
  ])('can answer %j', fields =>
    assertSucceeds(setDoc(getRef(ANSWERS_PATH), {...ANSWERS, ...fields})),
  );

  test.each([
    {reasons: []},
    {reasons: ['pain', 'pain']},
    {reasons: ['other']},
    {reasons: 'pain'},
    {painAreas: ['none', 'back']},
    {minutesAvailable: 10},
    {level: 'expert'},
    {updatedAt: 'yesterday'},
    {role: 'instructor'},
  ])('cannot answer %j', fields =>
    assertFails(setDoc(getRef(ANSWERS_PATH), {...ANSWERS, ...fields})),
  );

  describe.each([{sentAt: 'now'}, {claims: {}}, {enabled: 'yes'}])(
    'with %j',
    fields => {
      test('cannot create a reminder', () =>
        assertFails(setDoc(getRef(REMINDER_PATH), {enabled: true, ...fields})));

      test('cannot update a reminder', async () => {
        await firestore.doc(REMINDER_PATH).set({enabled: true});
        await assertFails(updateDoc(getRef(REMINDER_PATH), fields));
      });
    },
  );

  test('cannot erase sentAt by overwriting a reminder', async () => {
    await firestore
      .doc(REMINDER_PATH)
      .set({enabled: true, sentAt: '2026-01-05T10:00:00.000Z'});
    await assertFails(setDoc(getRef(REMINDER_PATH), {enabled: true}));
  });

  test.each([
    ['answers', ANSWERS_PATH, ANSWERS],
    ['a reminder', REMINDER_PATH, {enabled: true}],
  ])(
    'cannot write %s after the account is deleted',
    async (_name, path, data) => {
      await firestore.doc(USER_PATH).delete();
      await assertFails(setDoc(getRef(path), data));
    },
  );

  test.each(['answers', 'completions', 'reminders'])(
    "cannot query every user's %s",
    name => assertFails(getDocs(collectionGroup(clients.owner, name))),
  );
});
