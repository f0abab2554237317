import {advanceTime} from '../../support/app/startStore';
import {
  openPlayback,
  PLATFORMS,
  startPlaying,
} from '../../support/player/openPlayback';
import {NIDRA, PRACTICE} from '../../support/player/sessions';

async function playNidra(platform, seconds) {
  const playback = await startPlaying(NIDRA, {platform});
  await playback.advance(seconds);
  return playback;
}

test.each([
  ['android', 5, true],
  ['android', 180, false],
  ['ios', 5, false],
  ['ios', 180, false],
])(
  '%s after a %i s interruption: playing is %s, and no time is added',
  async (platform, seconds, isPlaying) => {
    const playback = await playNidra(platform, 300);
    if (platform === 'android') {
      await playback.emit('onAudioFocusChanged', {hasAudioFocus: false});
      await playback.advance(seconds);
      await playback.emit('onAudioFocusChanged', {hasAudioFocus: true});
    } else {
      playback.media.setPlayingExternally(false);
      await playback.advance(seconds);
      playback.media.applyModifiers();
    }
    expect(playback.media.isPlaying).toBe(isPlaying);
    expect(playback.getState().secondsPlayed).toBe(300);
  },
);

test('headphones lost during a brief interruption keep playback paused', async () => {
  const playback = await playNidra('android', 10);
  await playback.emit('onAudioFocusChanged', {hasAudioFocus: false});
  await playback.emit('onAudioBecomingNoisy');
  await playback.emit('onAudioFocusChanged', {hasAudioFocus: true});
  expect(playback.media.isPlaying).toBe(false);
});

test('leaving the app during the lead-in cancels it', async () => {
  const playback = await openPlayback(PRACTICE);
  await playback.send('play');
  await playback.send('backgrounded');
  await advanceTime(20_000);
  expect(playback.media.isPlaying).toBe(false);
});

test('a stall that iOS does not report is found by sampling', async () => {
  const playback = await playNidra('ios', 10);
  await advanceTime(35_000);
  expect(playback.getState()).toMatchObject({failure: 'load', positionSec: 10});
});

describe.each(PLATFORMS)('on %s', platform => {
  test('lost headphones pause playback for good, at the same position', async () => {
    const playback = await playNidra(platform, 900);
    await playback.emit('onAudioBecomingNoisy');
    await playback.advance(60);
    playback.media.applyModifiers();
    expect(playback.media).toMatchObject({isPlaying: false, positionSec: 900});
    expect(playback.getState()).toMatchObject({
      phase: 'paused',
      positionSec: 900,
    });
  });

  test('the ambient sound follows lock-screen pause and play', async () => {
    const playback = await playNidra(platform, 10);
    playback.media.setPlayingExternally(false);
    await playback.advance(60);
    expect(playback.ambient.isPlaying).toBe(false);
    playback.media.setPlayingExternally(true);
    await playback.advance(5);
    expect(playback.ambient.isPlaying).toBe(true);
    expect(playback.getState().secondsPlayed).toBe(15);
  });

  test('events from a quick pause and play do not toggle playback', async () => {
    const playback = await playNidra(platform, 10);
    playback.controller.sendEvent({type: 'pause'});
    await playback.send('play');
    expect(playback.media.isPlaying).toBe(true);
  });

  test('a position read before a seek is ignored', async () => {
    const playback = await playNidra(platform, 100);
    playback.media.reportProgress();
    await playback.send('seekBy', {offsetSec: -15});
    expect(playback.getState()).toMatchObject({
      positionSec: 85,
      secondsPlayed: 100,
    });
  });

  test('brief buffering neither pauses nor adds time', async () => {
    const playback = await playNidra(platform, 10);
    playback.media.setBuffering(true);
    await playback.advance(20);
    playback.media.setBuffering(false);
    await playback.advance(5);
    expect(playback.getState()).toMatchObject({
      phase: 'playing',
      secondsPlayed: 15,
    });
  });

  test('a permanent stall fails, and a retry continues from a new URL at the same second', async () => {
    const playback = await playNidra(platform, 600);
    const firstUri = playback.getState().mediaUri;
    playback.media.setBuffering(true);
    await playback.flush();
    await advanceTime(1800_000);
    expect(playback.getState().failure).toBe('load');
    expect(playback.completions).toEqual([]);

    await playback.send('retry');
    expect(playback.getState().mediaUri).not.toBe(firstUri);
    expect(playback.media).toMatchObject({isPlaying: true, positionSec: 600});
  });

  test('a stream that recovers after a long silence stays silent', async () => {
    const playback = await playNidra(platform, 10);
    playback.media.setBuffering(true);
    await playback.advance(1200);
    playback.media.setBuffering(false);
    await playback.flush();
    expect([playback.media.isPlaying, playback.ambient.isPlaying]).toEqual([
      false,
      false,
    ]);
  });

  test('reconnecting reloads a session that needed a download, without playing it', async () => {
    const playback = await playNidra(platform, 10);
    playback.services.network.emit({isOnline: false, isMetered: false});
    await playback.emit('onError');
    await playback.send('retry');
    expect(playback.getState().failure).toBe('offline');

    playback.services.network.emit({isOnline: true, isMetered: false});
    await playback.flush();
    expect(playback.getState().failure).toBeNull();
    expect(playback.media).toMatchObject({isPlaying: false, positionSec: 10});
  });
});

test('a lock-screen start on Android goes through pause and resume, which requests audio focus', async () => {
  const playback = await playNidra('android', 10);
  await playback.emit('onAudioFocusChanged', {hasAudioFocus: false});
  await playback.advance(60);
  const pause = jest.spyOn(playback.media, 'pause');
  playback.media.setPlayingExternally(true);
  await playback.advance(5);

  expect(pause).toHaveBeenCalledTimes(1);
  expect(playback.media).toMatchObject({isPlaying: true, positionSec: 15});
});
