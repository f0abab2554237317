import {chaptersExcluded} from '../../../src/redux/slice/playerSlice';
import {PLATFORMS, startPlaying} from '../../support/player/openPlayback';
import {MEDITATION, NIDRA, PRACTICE} from '../../support/player/sessions';

describe.each(PLATFORMS)('completion on %s', platform => {
  test('is recorded when 80% has played, and not before', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    await playback.advance(479.5);
    expect(playback.completions).toEqual([]);
    await playback.advance(0.5);
    expect(playback.completions).toMatchObject([
      {sessionId: MEDITATION.id, secondsPlayed: 480},
    ]);
    expect(playback.media.isPlaying).toBe(true);
  });

  test('is not recorded again at the end', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    await playback.advance(600);
    expect(playback.getState().phase).toBe('ended');
    expect(playback.completions).toHaveLength(1);
  });

  test('starts its storage write inside the event handler', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    playback.advanceWithoutEvents(480);
    playback.media.reportProgress();
    playback.media.flushEvents();
    expect(playback.services.storage.setItem).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('clientId'),
    );
  });

  test('gets no credit from a seek', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    await playback.send('seekTo', {positionSec: 500});
    await playback.advance(10);
    expect(playback.getState()).toMatchObject({
      positionSec: 510,
      secondsPlayed: 10,
    });
  });

  test('gets no credit from an unreported lock-screen seek', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    playback.media.positionSec = 500;
    await playback.advance(10);
    expect(playback.getState()).toMatchObject({
      positionSec: 510,
      secondsPlayed: 10,
    });
  });

  test('is recorded at the end, however the end was reached', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    await playback.send('seekTo', {positionSec: 595});
    await playback.advance(5);
    expect(playback.completions).toMatchObject([{secondsPlayed: 5}]);
  });

  test('belongs to the next day when the threshold falls after midnight', async () => {
    jest.setSystemTime(new Date(2027, 0, 7, 23, 40));
    const playback = await startPlaying(NIDRA, {platform});
    await playback.advance(1800);
    expect(playback.completions).toMatchObject([{localDate: '2027-01-08'}]);
  });

  test('is dated at the threshold when only an end event arrives, next morning', async () => {
    jest.setSystemTime(new Date(2027, 0, 7, 22, 0));
    const playback = await startPlaying(NIDRA, {platform});
    await playback.advance(60);
    playback.advanceWithoutEvents(9 * 3600 - 60);
    await playback.emit('onEnd');
    expect(playback.completions).toMatchObject([
      {
        localDate: '2027-01-07',
        completedAt: new Date(2027, 0, 7, 22, 24).toISOString(),
      },
    ]);
  });

  test('is found by sampling the position when no event arrives', async () => {
    const playback = await startPlaying(MEDITATION, {platform});
    playback.advanceWithoutEvents(500);
    playback.controller.samplePosition();
    await playback.flush();
    expect(playback.completions).toMatchObject([{secondsPlayed: 500}]);
  });

  test.each([
    [400, 'load', 0],
    [550, null, 1],
  ])(
    'of media that ends at %i s of 600 gives failure %s',
    async (mediaDurationSec, failure, count) => {
      const playback = await startPlaying(MEDITATION, {
        platform,
        mediaDurationSec,
      });
      await playback.send('seekTo', {positionSec: 300});
      await playback.advance(300);
      expect(playback.getState().failure).toBe(failure);
      expect(playback.completions).toHaveLength(count);
    },
  );

  test.each([[[]], [['Closing rest#0']]])(
    'is recorded after "Finish gently" with exclusions %j',
    async chapterKeys => {
      const playback = await startPlaying(PRACTICE, {platform});
      await playback.dispatch(
        chaptersExcluded({sessionId: PRACTICE.id, chapterKeys}),
      );
      await playback.advance(60);
      await playback.send('finishGently');
      expect(playback.media.positionSec).toBe(2400);
      await playback.advance(300);
      expect(playback.completions).toMatchObject([{secondsPlayed: 360}]);
    },
  );
});
