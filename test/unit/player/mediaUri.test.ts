import {
  prefetchMediaUrl,
  resolveMediaUri,
} from '../../../src/redux/thunks/mediaUri';
import {buildListedSession} from '../../support/app/builders';
import {createFakeServices} from '../../support/app/fakeServices';
import {startSignedInStore} from '../../support/app/startStore';
import {advanceWallClock} from '../../support/player/openPlayback';
import {MEDITATION} from '../../support/player/sessions';

/** The fake server numbers the URLs that it signs, from 1. */
async function startWithPrefetchedUrls(sessions = [MEDITATION]) {
  const store = await startSignedInStore(createFakeServices({sessions}));
  await Promise.all(
    sessions.map(session => store.dispatch(prefetchMediaUrl(session))),
  );
  return store;
}

test('a prefetched URL is used', async () => {
  const {dispatch} = await startWithPrefetchedUrls();
  expect(await dispatch(resolveMediaUri(MEDITATION, null))).toMatch(
    /signature=1$/,
  );
});

test('a prefetched URL is not used after a failure', async () => {
  const {dispatch} = await startWithPrefetchedUrls();
  const failedUri = await dispatch(resolveMediaUri(MEDITATION, null));
  expect(await dispatch(resolveMediaUri(MEDITATION, failedUri))).toMatch(
    /signature=2$/,
  );
});

test('a prefetched URL is not used after 6 hours', async () => {
  const {dispatch} = await startWithPrefetchedUrls();
  advanceWallClock(6 * 3600);
  expect(await dispatch(resolveMediaUri(MEDITATION, null))).toMatch(
    /signature=2$/,
  );
});

test('a prefetched URL is not used for new media', async () => {
  const serverSessions = [MEDITATION];
  const {dispatch} = await startWithPrefetchedUrls(serverSessions);
  serverSessions[0] = {...MEDITATION, mediaVersion: 2};
  expect(await dispatch(resolveMediaUri(serverSessions[0], null))).toMatch(
    /signature=2$/,
  );
});

test('a long list prefetches at most 24 URLs', async () => {
  const sessions = Array.from({length: 100}, () => buildListedSession());
  const {dispatch} = await startWithPrefetchedUrls(sessions);
  expect(await dispatch(resolveMediaUri(sessions[99], null))).toMatch(
    /signature=25$/,
  );
});
