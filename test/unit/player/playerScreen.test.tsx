import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState} from 'react-native';
import {createFakeServices} from '../../support/app/fakeServices';
import {
  advanceApp,
  pressControl,
  renderSignedInApp,
} from '../../support/app/renderApp';
import {mountedPlayers} from '../../support/player/mockVideo';
import {advanceWallClock} from '../../support/player/openPlayback';
import {MEDITATION, NIDRA, PRACTICE} from '../../support/player/sessions';

jest.mock('react-native-video', () =>
  require('../../support/player/mockVideo'),
);

async function openPlayer(session) {
  const services = createFakeServices({sessions: [session]});
  jest.mocked(AppState.addEventListener).mockClear();
  await renderSignedInApp(services);
  await pressControl(/Recommended for you/);
  return services;
}

async function startPlayer(session) {
  const services = await openPlayer(session);
  await pressControl(/^Play ·/);
  await advanceApp(1000);
  return services;
}

/** Plays `seconds` with no events, then delivers one. */
async function playInBackground(seconds) {
  advanceWallClock(seconds);
  mountedPlayers[0].advance(seconds);
  await advanceApp(500);
}

/** The app refreshes the catalogue when it returns to the foreground. */
async function replaceCatalogue(services, sessions) {
  services.api.data.sessions = sessions;
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener('active')));
  await advanceApp();
}

test('the player is set up for a locked screen and the silent switch', async () => {
  await startPlayer(NIDRA);
  expect(mountedPlayers[0].props).toMatchObject({
    playInBackground: true,
    playWhenInactive: true,
    showNotificationControls: true,
    ignoreSilentSwitch: 'ignore',
    preventsDisplaySleepDuringVideoPlayback: false,
    source: {metadata: {title: NIDRA.title, imageUri: undefined}},
  });
});

test('the ambient player loops without taking audio focus', async () => {
  await startPlayer(NIDRA);
  await pressControl(/^Background sound/);
  await pressControl('Rain', 'radio');
  expect(mountedPlayers[1]).toMatchObject({
    isPlaying: true,
    volume: 0.4,
    props: {repeat: true, disableFocus: true},
  });
});

test('"Let me sleep" stops natively, and leaves the phone dark and silent under a screen reader', async () => {
  const services = await startPlayer(NIDRA);
  act(() => services.screenReader.emit(true));
  await pressControl('Let me sleep', 'radio');
  await advanceApp(1000);
  expect(mountedPlayers[0].props.source.cropEnd).toBe(1_620_000);

  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await playInBackground(1500);
  await playInBackground(200);
  expect(mountedPlayers).toEqual([]);
  expect(
    screen.getByRole('button', {name: 'Wake the screen'}),
  ).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
  expect(services.haptics.play).not.toHaveBeenCalled();
});

test('"Well done" names the day credited when a nidra crosses midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 7, 23, 40));
  await startPlayer(NIDRA);
  await playInBackground(1445);
  expect(screen.getByText('Today, Friday, counts.')).toBeOnTheScreen();
});

test('"Well done" waits for the storage write', async () => {
  const services = await startPlayer(MEDITATION);
  services.storage.setItem.mockImplementation(
    () => new Promise(resolve => setTimeout(resolve, 3000)),
  );
  await playInBackground(485);
  expect(screen.queryByText('Well done')).toBeNull();
  await advanceApp(3000);
  expect(screen.getByText('Well done')).toBeOnTheScreen();
});

test('the lead-in lasts 10 s', async () => {
  await startPlayer(PRACTICE);
  await advanceApp(8500);
  expect(mountedPlayers[0].isPlaying).toBe(false);
  await advanceApp(500);
  expect(mountedPlayers[0].isPlaying).toBe(true);
});

test('a paused video keeps the screen awake for 10 minutes', async () => {
  const {keepAwake} = await startPlayer(PRACTICE);
  await pressControl('Pause');
  await advanceApp(599_000);
  expect(keepAwake.isAwake).toBe(true);
  await advanceApp(1000);
  expect(keepAwake.isAwake).toBe(false);
});

test("a screen reader's swipe moves the slider 15 s, and it speaks the time", async () => {
  await startPlayer(MEDITATION);
  const slider = screen.getByRole('adjustable', {name: 'Position'});
  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: {actionName: 'increment'},
  });
  expect(mountedPlayers[0].positionSec).toBe(16);
  expect(slider).toHaveAccessibilityValue({
    text: '0 minutes 16 seconds of 10 minutes',
  });
});

test('the last included chapter cannot be excluded', async () => {
  await openPlayer(PRACTICE);
  for (const name of [/Arriving/, /Kneeling/, /Bridges/]) {
    await pressControl(name, 'checkbox');
  }
  expect(screen.getByRole('checkbox', {name: /Closing rest/})).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Play · 5 min'})).toBeEnabled();
});

test('excluding the return stage selects "Let me sleep"', async () => {
  await openPlayer(NIDRA);
  await pressControl(/Coming back/, 'checkbox');
  expect(screen.getByRole('radio', {name: 'Let me sleep'})).toBeChecked();
});

test('controls that need a missing field are not shown', async () => {
  await startPlayer({...PRACTICE, chapters: undefined, hasCaptions: false});
  expect(
    screen.queryByRole('button', {name: /Chapters|Finish gently/}),
  ).toBeNull();
  expect(screen.queryByRole('switch', {name: 'Captions'})).toBeNull();
});

test('a download that waits for Wi-Fi is shown during playback', async () => {
  const {network} = await startPlayer(MEDITATION);
  act(() => network.emit({isOnline: true, isMetered: true}));
  await pressControl('Download');
  expect(
    screen.getByRole('button', {name: 'Allow mobile data'}),
  ).toBeOnTheScreen();
});

test('a session that leaves the catalogue plays on and counts', async () => {
  const services = await startPlayer(MEDITATION);
  await replaceCatalogue(services, []);
  expect(screen.queryByRole('button', {name: 'Download'})).toBeNull();
  await playInBackground(485);
  expect(services.api.data.completions).toHaveLength(1);
});

test('new media does not interrupt playback, and is adopted after a failure', async () => {
  const services = await startPlayer(MEDITATION);
  const [player] = mountedPlayers;
  await replaceCatalogue(services, [
    {...MEDITATION, mediaVersion: 2, durationSec: 900},
  ]);
  expect(mountedPlayers[0]).toBe(player);
  expect(player.isPlaying).toBe(true);

  player.emit('onError');
  await advanceApp(500);
  expect(screen.getByRole('button', {name: 'Play · 15 min'})).toBeOnTheScreen();
});

test('with timers frozen, the ambient sound stops itself after the voice stalls', async () => {
  await startPlayer(NIDRA);
  await pressControl(/^Background sound/);
  await pressControl('Waves', 'radio');
  const [voice, ambient] = mountedPlayers;
  await act(async () => {
    voice.setBuffering(true);
    voice.flushEvents();
    advanceWallClock(31);
    ambient.reportProgress();
    ambient.flushEvents();
  });
  expect(ambient.isPlaying).toBe(false);
});

test('losing the connection is not announced over a session', async () => {
  const services = await startPlayer(NIDRA);
  jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  await act(async () =>
    services.network.emit({isOnline: false, isMetered: false}),
  );
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();
});

test('media replaced since the last refresh opens with its own record', async () => {
  const services = createFakeServices({sessions: [MEDITATION]});
  await renderSignedInApp(services);
  services.api.data.sessions = [
    {...MEDITATION, mediaVersion: 2, durationSec: 1200},
  ];
  await pressControl(/Recommended for you/);
  await advanceApp();
  expect(screen.getByRole('button', {name: 'Play · 20 min'})).toBeOnTheScreen();
});
