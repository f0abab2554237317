import {
  chaptersExcluded,
  nidraOptionsChanged,
} from '../../../src/redux/slice/playerSlice';
import {openPlayback, PLATFORMS} from '../../support/player/openPlayback';
import {MEDITATION, NIDRA} from '../../support/player/sessions';

describe.each(PLATFORMS)('on %s', platform => {
  async function startNidra(options, chapterKeys = [], session = NIDRA) {
    const playback = await openPlayback(session, {platform});
    await playback.dispatch(nidraOptionsChanged(options));
    await playback.dispatch(
      chaptersExcluded({sessionId: session.id, chapterKeys}),
    );
    await playback.send('play');
    return playback;
  }

  test('"Bring me back" is the default, and plays everything at full volume', async () => {
    const playback = await startNidra({});
    await playback.advance(1799);
    expect(playback.media).toMatchObject({isPlaying: true, volume: 1});
  });

  test('"Let me sleep" fades the voice and the ambient sound together', async () => {
    const {media, ambient, advance} = await startNidra({
      ending: 'sleep',
      ambientVolume: 0.5,
    });
    await advance(1599);
    expect([media.volume, ambient.volume]).toEqual([1, 0.5]);
    await advance(10);
    expect([media.volume, ambient.volume]).toEqual([0.25, 0.125]);
    await advance(10);
    expect([media.volume, ambient.volume]).toEqual([0, 0]);
  });

  test('"Let me sleep" ends in silence before the return stage, and counts once', async () => {
    const playback = await startNidra({ending: 'sleep'});
    await playback.advance(1800);
    expect(playback.media).toMatchObject({isPlaying: false, positionSec: 1620});
    expect(playback.ambient.isPlaying).toBe(false);
    expect(playback.getState()).toMatchObject({
      phase: 'ended',
      secondsPlayed: 1620,
    });
    expect(playback.completions).toHaveLength(1);
  });

  test('an earbud button pressed after the end plays nothing', async () => {
    const playback = await startNidra({ending: 'sleep'});
    await playback.advance(1620);
    playback.media.setPlayingExternally(true);
    await playback.flush();
    expect(playback.media.isPlaying).toBe(false);
  });

  test.each([
    ['return', 'sleep', 1620],
    ['sleep', 'return', 1800],
  ])(
    'changing the ending from %s to %s continues, and moves the native stop',
    async (from, to, expected) => {
      const playback = await startNidra({ending: from});
      await playback.advance(100);
      await playback.dispatch(nidraOptionsChanged({ending: to}));
      expect(playback.media).toMatchObject({isPlaying: true, positionSec: 100});
      playback.advanceWithoutEvents(3600);
      expect(playback.media.positionSec).toBe(expected);
    },
  );

  test('choosing "Let me sleep" during the return stage ends the session', async () => {
    const playback = await startNidra({});
    await playback.send('seekTo', {positionSec: 1700});
    await playback.dispatch(nidraOptionsChanged({ending: 'sleep'}));
    expect(playback.media.isPlaying).toBe(false);
    expect(playback.completions).toHaveLength(1);
  });

  test('the sleep timer fades out and pauses, which is not an end', async () => {
    const playback = await startNidra({sleepTimerMinutes: 10});
    await playback.advance(589);
    expect(playback.media.volume).toBe(0.25);
    await playback.advance(60);
    expect(playback.media).toMatchObject({
      isPlaying: false,
      positionSec: 600,
      volume: 0,
    });
    expect(playback.ambient.isPlaying).toBe(false);
    expect(playback.completions).toEqual([]);
  });

  test('Play after the sleep timer restores the volume and restarts the timer', async () => {
    const playback = await startNidra({sleepTimerMinutes: 5});
    await playback.advance(310);
    await playback.send('play');
    expect(playback.media).toMatchObject({isPlaying: true, volume: 1});
    expect(playback.getState().sleepTimerRemainingSec).toBe(300);
  });

  test('the sleep timer catches up on the first late event', async () => {
    const playback = await startNidra({sleepTimerMinutes: 10});
    playback.advanceWithoutEvents(900);
    await playback.advance(0.5);
    expect([playback.media.isPlaying, playback.ambient.isPlaying]).toEqual([
      false,
      false,
    ]);
  });

  test('the fade catches up on the first late event', async () => {
    const playback = await startNidra({ending: 'sleep', ambientVolume: 1});
    playback.advanceWithoutEvents(1608.5);
    await playback.advance(0.5);
    expect([playback.media.volume, playback.ambient.volume]).toEqual([
      0.25, 0.25,
    ]);
  });

  test('excluded stages are skipped', async () => {
    const playback = await startNidra({}, ['Settling#0', 'Imagery#0']);
    expect(playback.media.positionSec).toBe(300);
    await playback.advance(601);
    expect(playback.media.positionSec).toBeGreaterThan(1200);
  });

  test('not a moment of an excluded stage is heard', async () => {
    const playback = await startNidra({}, ['Imagery#0']);
    await playback.send('seekTo', {positionSec: 898.2});
    await playback.advance(1.5);
    expect(playback.media.positionSec).toBe(1200);
  });

  test('a skip catches up on the first late event', async () => {
    const playback = await startNidra({}, ['Imagery#0']);
    playback.advanceWithoutEvents(1000);
    await playback.advance(0.5);
    expect(playback.media.positionSec).toBe(1200);
  });

  test('nidra options do not apply to other sessions', async () => {
    const playback = await startNidra({sleepTimerMinutes: 5}, [], MEDITATION);
    await playback.advance(400);
    expect(playback.media.isPlaying).toBe(true);
  });
});
