import {signOut} from '../../../src/redux/thunks/account';
import {
  advanceWallClock,
  openPlayback,
  startPlaying,
} from '../../support/player/openPlayback';
import {MEDITATION, NIDRA, PRACTICE} from '../../support/player/sessions';

function findResumeKey({storage}) {
  return [...storage.values.keys()].find(key =>
    key.includes('resume-position'),
  );
}

async function playAndClose(session, seconds) {
  const playback = await startPlaying(session);
  await playback.advance(seconds);
  playback.close();
  return playback.services;
}

beforeEach(() => {
  jest.setSystemTime(new Date(2027, 0, 7, 12));
});

test('time played before a kill counts towards one completion after it', async () => {
  const first = await startPlaying(PRACTICE);
  await first.advance(1380);
  expect(first.completions).toEqual([]);

  const second = await startPlaying(PRACTICE, {services: first.services});
  expect(second.media.positionSec).toBe(1370);
  await second.advance(780);
  expect(second.completions).toMatchObject([{secondsPlayed: 2160}]);
});

test('"Start again" discards the position and the time played', async () => {
  const services = await playAndClose(MEDITATION, 300);
  const playback = await openPlayback(MEDITATION, {services});
  await playback.send('restart');
  await playback.advance(5);
  expect(playback.getState()).toMatchObject({positionSec: 5, secondsPlayed: 5});
});

test('a finished session starts afresh', async () => {
  const services = await playAndClose(MEDITATION, 600);
  const playback = await openPlayback(MEDITATION, {services});
  expect(playback.getState()).toMatchObject({
    positionSec: 0,
    completedAtMs: null,
  });
});

test('a resumed play-through that already counts records nothing more', async () => {
  const services = await playAndClose(MEDITATION, 500);
  const playback = await startPlaying(MEDITATION, {services});
  await playback.advance(110);
  expect(playback.getState()).toMatchObject({
    phase: 'ended',
    creditedDate: '2027-01-07',
  });
  expect(playback.completions).toHaveLength(1);
});

test('a play-through that counted yesterday starts afresh, so that today can count', async () => {
  const services = await playAndClose(MEDITATION, 500);
  advanceWallClock(20 * 3600);
  const playback = await openPlayback(MEDITATION, {services});
  expect(playback.getState().positionSec).toBe(0);
});

test.each([
  ['meditation', 86_399, 90, MEDITATION],
  ['meditation', 86_400, 0, MEDITATION],
  ['nidra', 3599, 90, NIDRA],
  ['nidra', 3600, 0, NIDRA],
])(
  'a %s reopened after %i s starts at %i s',
  async (_name, delaySec, expected, session) => {
    const services = await playAndClose(session, 100);
    advanceWallClock(delaySec);
    const playback = await openPlayback(session, {services});
    expect(playback.media.positionSec).toBe(expected);
  },
);

test('opening and closing without playing does not rewind further', async () => {
  const services = await playAndClose(MEDITATION, 100);
  (await openPlayback(MEDITATION, {services})).close();
  const playback = await openPlayback(MEDITATION, {services});
  expect(playback.media.positionSec).toBe(90);
});

test.each([
  {uid: 'second'},
  {formatVersion: 2},
  {mediaVersion: 0},
  {positionSec: 'text'},
])('a stored position with %j is ignored', async overrides => {
  const services = await playAndClose(MEDITATION, 100);
  const {values} = services.storage;
  const key = findResumeKey(services);
  values.set(
    key,
    JSON.stringify({...JSON.parse(values.get(key)), ...overrides}),
  );
  const playback = await openPlayback(MEDITATION, {services});
  expect(playback.media.positionSec).toBe(0);
});

test('closing after a sign-out writes nothing', async () => {
  const playback = await startPlaying(MEDITATION);
  await playback.advance(100);
  expect(findResumeKey(playback.services)).toBeDefined();
  await playback.dispatch(signOut());
  playback.close();
  await playback.flush();
  expect(findResumeKey(playback.services)).toBeUndefined();
});
