import {getUserRef} from '../../functions/data/references';
import {profileSchema} from '../../src/domain/profile';
import {
  createApiCaller,
  createPractitioner,
  firestore,
  readUserDocuments,
} from '../support';
import {PROFILE_INPUT} from './harness/routes';

let user;
let api;

beforeEach(async () => {
  user = await createPractitioner({onboarded: false});
  api = createApiCaller(user);
});

test('the profile is null before onboarding', async () => {
  expect((await api.get('/profile')).data).toEqual({profile: null});
});

test('PUT creates the profile and completes onboarding', async () => {
  const {data} = await api.put('/profile', PROFILE_INPUT);
  expect(profileSchema.strict().parse(data.profile)).toMatchObject({
    ...PROFILE_INPUT,
    authId: user.uid,
    email: user.email,
    onboardingDone: true,
  });
  expect((await api.get('/profile')).data).toEqual(data);
});

test('concurrent PUTs return the same profile', async () => {
  const [first, ...others] = await Promise.all(
    Array.from({length: 4}, () => api.put('/profile', PROFILE_INPUT)),
  );
  expect(first.status).toBe(200);
  expect(others.map(({data}) => data)).toEqual(Array(3).fill(first.data));
});

test('a repeated PUT keeps the fields that only the server writes', async () => {
  const userRef = getUserRef(firestore, user.uid);
  await api.put('/profile', PROFILE_INPUT);
  await userRef.update({entitlements: ['classes']});
  await api.put('/profile', {...PROFILE_INPUT, name: 'Renamed'});
  expect((await userRef.get()).data()).toMatchObject({
    name: 'Renamed',
    entitlements: ['classes'],
  });
});

test('a name that ends in half an emoji is saved', async () => {
  const {data} = await api.put('/profile', {
    ...PROFILE_INPUT,
    name: 'Yoga \ud83e',
  });
  expect(data.profile.name).toBe('Yoga \ufffd');
});

test.each([
  [{}],
  [{notificationsOn: false}],
  [{timezone: 'Asia/Kolkata'}],
  [{answers: {...PROFILE_INPUT.answers, painAreas: ['none']}}],
])('PATCH %j changes only those fields', async update => {
  const {data: saved} = await api.put('/profile', PROFILE_INPUT);
  const {data: updated} = await api.patch('/profile', update);
  expect(updated.profile).toEqual({...saved.profile, ...update});
});

test('PATCH before onboarding answers 409 and writes nothing', async () => {
  const response = await api.patch('/profile', {
    answers: PROFILE_INPUT.answers,
  });
  expect(response.status).toBe(409);
  expect(await readUserDocuments(user.uid)).toEqual({});
});

test('the profile is not stored in HTTP caches', async () => {
  expect((await api.get('/profile')).headers['cache-control']).toBe('no-store');
});
