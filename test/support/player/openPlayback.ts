import {Platform} from 'react-native';
import {createPlaybackState} from '../../../src/domain/playback/state';
import {startPlaybackSync} from '../../../src/redux/effects/playbackSync';
import {selectPlaybackOptions} from '../../../src/redux/selectors/player';
import {createMediaEventHandlers} from '../../../src/services/playback/mediaEventHandlers';
import {createPlaybackController} from '../../../src/services/playback/playbackController';
import {createFakeServices} from '../app/fakeServices';
import {advanceTime, startSignedInStore} from '../app/startStore';
import {createFakePlayer} from './fakePlayer';

const PROGRESS_INTERVAL_SEC = 0.5;

export const PLATFORMS = ['android', 'ios'];

/** Moves the clock without running any timer, as in Android's background. */
export function advanceWallClock(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** Attaches a fake player for the controller's current URI, as mounting `Video` does. */
function mountFakePlayer(controller, platform, durationSec?) {
  const {plan, loadId, session} = controller.getState();
  const platformProperty = jest.replaceProperty(Platform, 'OS', platform);
  const handlers = createMediaEventHandlers(controller, loadId);
  platformProperty.restore();
  const player = createFakePlayer({
    platform,
    durationSec: durationSec ?? session.durationSec,
    cropEndSec: plan.isCropped ? plan.endSec : undefined,
    getHandlers: () => handlers,
  });
  controller.setMediaPlayer(player);
  return player;
}

/** The controller, store and storage, with no React and no timers. The same `services` again is a restart. */
export async function openPlayback(
  session,
  {
    platform = 'android',
    services = createFakeServices({sessions: [session]}),
    mediaDurationSec = session.durationSec,
  } = {},
) {
  const store = await startSignedInStore(services);
  const options = selectPlaybackOptions(store.getState(), session);
  const controller = createPlaybackController(
    createPlaybackState(session, options, Date.now()),
  );
  const ambient = createFakePlayer({
    platform,
    durationSec: Infinity,
    getHandlers: () => ({}),
  });
  controller.setAmbientPlayer(ambient);
  controller.subscribe((state, previous) => {
    if (state.mediaUri !== null && previous.mediaUri === null) {
      playback.media = mountFakePlayer(controller, platform, mediaDurationSec);
    }
  });

  const playback = {
    store,
    services,
    controller,
    ambient,
    media: undefined,
    completions: services.api.data.completions,
    getState: controller.getState,
    close: startPlaybackSync(store, controller),
    async flush() {
      playback.media?.flushEvents();
      await advanceTime();
      playback.media?.flushEvents();
    },
    async send(type, fields = {}) {
      controller.sendEvent({type, ...fields});
      await playback.flush();
    },
    async emit(name, payload?) {
      playback.media.emit(name, payload);
      await playback.flush();
    },
    async dispatch(action) {
      store.dispatch(action);
      await playback.flush();
    },
    advanceWithoutEvents(seconds) {
      advanceWallClock(seconds);
      playback.media.advance(seconds);
    },
    async advance(seconds) {
      playback.media.flushEvents();
      for (let sec = 0; sec < seconds; sec += PROGRESS_INTERVAL_SEC) {
        playback.advanceWithoutEvents(PROGRESS_INTERVAL_SEC);
        playback.media.reportProgress();
        playback.media.flushEvents();
      }
      await playback.flush();
    },
  };
  await playback.flush();
  return playback;
}

/** Like `openPlayback`, then presses Play and skips any lead-in. */
export async function startPlaying(session, settings?) {
  const playback = await openPlayback(session, settings);
  await playback.send('play');
  await playback.send('play');
  return playback;
}
