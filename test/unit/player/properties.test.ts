import fc from 'fast-check';
import {
  chaptersExcluded,
  nidraOptionsChanged,
} from '../../../src/redux/slice/playerSlice';
import {PLATFORMS, startPlaying} from '../../support/player/openPlayback';
import {NIDRA} from '../../support/player/sessions';

const ROUNDING_TOLERANCE_SEC = 1e-6;

const ACTIONS = {
  play: playback => playback.send('play'),
  pause: playback => playback.send('pause'),
  advance: (playback, amount) => playback.advance(amount % 20),
  seek: (playback, amount) => playback.send('seekTo', {positionSec: amount}),
  seekWithStaleProgress(playback, amount) {
    playback.media.reportProgress();
    return playback.send('seekBy', {offsetSec: amount % 2 ? 15 : -15});
  },
  seekFromLockScreen(playback, amount) {
    playback.media.positionSec = amount % 1200;
    // With no event at all before the end, a seek is indistinguishable from playing.
    return playback.advance(0.5);
  },
  toggleFromLockScreen: ({media}) =>
    media.setPlayingExternally(!media.isPlaying),
  async stall(playback, amount) {
    playback.media.setBuffering(true);
    await playback.advance(amount % 45);
    playback.media.setBuffering(false);
  },
  retry: playback => playback.getState().failure && playback.send('retry'),
  advanceWithLateEvent(playback, amount) {
    playback.advanceWithoutEvents(amount);
    playback.media.reportProgress();
  },
  changeEnding: (playback, amount) =>
    playback.dispatch(
      nidraOptionsChanged({ending: amount % 2 ? 'sleep' : 'return'}),
    ),
  excludeStage: playback =>
    playback.dispatch(
      chaptersExcluded({sessionId: NIDRA.id, chapterKeys: ['Imagery#0']}),
    ),
};

const stepArbitrary = fc.tuple(
  fc.oneof(
    {arbitrary: fc.constantFrom(...Object.keys(ACTIONS)), weight: 5},
    fc.constant('restartApp'),
  ),
  fc.integer({min: 0, max: NIDRA.durationSec}),
);

// Many runs start on either side of the completion threshold, which few would reach by chance.
const stepsArbitrary = fc
  .tuple(
    fc.constantFrom(0, 1430, 1450),
    fc.array(stepArbitrary, {maxLength: 30, size: 'max'}),
  )
  .map(([initialSec, steps]) => [
    ['advanceWithLateEvent', initialSec],
    ...steps,
  ]);

/** Runs one play-through, which stops at its end or when its resume position lapses. */
async function simulatePlayThrough(platform, steps) {
  jest.setSystemTime(new Date(2027, 0, 7, 1));
  let playback = await startPlaying(NIDRA, {platform});
  const players = new Set([playback.media]);
  let maxExcessSec = 0;
  for (const [name, amount] of steps) {
    if (name === 'restartApp') {
      const {startedAtMs} = playback.getState();
      await playback.store.stop();
      // Clearing the killed app's timers also resets Jest's clock.
      const nowMs = Date.now();
      jest.clearAllTimers();
      jest.setSystemTime(nowMs);
      playback = await startPlaying(NIDRA, {
        platform,
        services: playback.services,
      });
      if (playback.getState().startedAtMs !== startedAtMs) {
        break;
      }
    } else {
      await ACTIONS[name](playback, amount);
      await playback.flush();
    }
    players.add(playback.media);
    const playedSec = [...players].reduce(
      (total, player) => total + player.playedSec,
      0,
    );
    maxExcessSec = Math.max(
      maxExcessSec,
      playback.getState().secondsPlayed - playedSec,
    );
    if (playback.getState().phase === 'ended') {
      break;
    }
  }
  playback.close();
  await playback.store.stop();
  return {
    maxExcessSec,
    state: playback.getState(),
    completions: playback.completions,
  };
}

function assertProperty(checkResult) {
  return fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...PLATFORMS),
      stepsArbitrary,
      async (platform, steps) => {
        checkResult(await simulatePlayThrough(platform, steps));
      },
    ),
    {seed: 20270107, numRuns: 150},
  );
}

test('credit never exceeds the time really played', () =>
  assertProperty(({maxExcessSec}) =>
    expect(maxExcessSec).toBeLessThan(ROUNDING_TOLERANCE_SEC),
  ));

test('a play-through records at most one completion, and one if it ended or reached 80%', () =>
  assertProperty(({state, completions}) => {
    const isComplete = state.phase === 'ended' || state.secondsPlayed >= 1440;
    expect(completions.length).toBeLessThanOrEqual(1);
    expect(completions.length).toBeGreaterThanOrEqual(isComplete ? 1 : 0);
  }));
