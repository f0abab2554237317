import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, AppState, BackHandler, Platform} from 'react-native';
import {TECHNIQUE_SESSION_IDS} from '../../../src/domain/techniqueIds';
import {buildListedSession} from '../../support/app/builders';
import {createFakeServices} from '../../support/app/fakeServices';
import {
  advanceApp,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../../support/app/renderApp';
import {
  beginAndSkipTo,
  beginBreak,
  renderPicker,
} from '../../support/breathing/renderBreak';

beforeEach(() => {
  jest.clearAllMocks();
});

function emitAppState(appState) {
  return act(async () =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener(appState)),
  );
}

describe('recording', () => {
  test('the stored times exclude the lead-in and the last breath', async () => {
    const {api} = await renderPicker();
    await pressControl(/^4-7-8/, 'radio');
    const pressedAtMs = Date.now();
    await beginAndSkipTo(76);
    expect(api.data.completions).toMatchObject([
      {
        sessionId: TECHNIQUE_SESSION_IDS['4-7-8'],
        startedAt: new Date(pressedAtMs + 3000).toISOString(),
        completedAt: new Date(pressedAtMs + 63_000).toISOString(),
        secondsPlayed: 60,
      },
    ]);
  });

  test('nothing is queued while signed out', async () => {
    const services = createFakeServices();
    jest.spyOn(services.completionQueue, 'enqueue');
    await renderApp(services);
    await pressControl('Breathe now');
    await beginAndSkipTo(60);
    expect(screen.getByRole('heading', {name: 'Well done'})).toBeOnTheScreen();
    expect(services.completionQueue.enqueue).not.toHaveBeenCalled();
  });

  test('before the profile has loaded, a break counts but has no calendar link', async () => {
    const services = createFakeServices();
    services.api.handlers['GET /api/profile'] = () => 500;
    await renderSignedInApp(services);
    await pressControl('Breathe now');
    await beginAndSkipTo(60);
    expect(services.api.data.completions).toHaveLength(1);
    expect(screen.queryByText('See calendar')).toBeNull();
  });
});

describe('an animated session', () => {
  const session = buildListedSession({
    title: 'Steady square',
    category: 'breathing',
    mediaType: 'animated',
    techniqueId: 'box',
    durationSec: 180,
  });

  async function openSession() {
    const services = createFakeServices({sessions: [session]});
    await renderSignedInApp(services);
    await pressControl(/Steady square/);
    return services;
  }

  test('selects its technique and length', async () => {
    await openSession();
    expect(screen.getByRole('radio', {name: /^Box/})).toBeChecked();
    expect(screen.getByRole('radio', {name: '3 min'})).toBeChecked();
  });

  test('is completed even if it is unpublished meanwhile', async () => {
    const {api} = await openSession();
    api.data.sessions = [];
    await emitAppState('active');
    await pressControl('1 min', 'radio');
    await beginAndSkipTo(60);
    expect(api.data.completions).toMatchObject([{sessionId: session.id}]);
  });

  test('is not completed by another technique', async () => {
    const {api} = await openSession();
    await pressControl(/^Physiological sigh/, 'radio');
    await pressControl('1 min', 'radio');
    await beginAndSkipTo(60);
    expect(api.data.completions).toMatchObject([
      {sessionId: TECHNIQUE_SESSION_IDS.sigh},
    ]);
  });
});

describe('pausing', () => {
  test.each(['inactive', 'background'])(
    'the app state "%s" pauses until the user resumes',
    async appState => {
      await renderPicker();
      await beginBreak(5);
      await emitAppState(appState);
      await advanceApp(120_000);
      await emitAppState('active');
      await advanceApp(5000);
      expect(screen.getByText('Paused')).toBeOnTheScreen();
      expect(screen.getByText('0:55 left')).toBeOnTheScreen();
    },
  );

  test('the screen may sleep while paused', async () => {
    const {keepAwake} = await renderPicker();
    await beginBreak();
    expect(keepAwake.isAwake).toBe(true);
    await pressControl('Pause');
    expect(keepAwake.isAwake).toBe(false);
  });

  test('options changed during a pause apply on resuming', async () => {
    await renderPicker();
    await pressControl(/^Box/, 'radio');
    await beginBreak(5);
    await pressControl('Pause');
    await pressControl('Make it comfortable');
    await pressControl('Quicker', 'radio');
    await pressControl('Skip the holds', 'switch');
    await pressControl('Dismiss');
    await pressControl('Resume');
    await advanceApp(6000);
    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  test('"Change technique" returns to the picker', async () => {
    await renderPicker();
    await beginBreak();
    await pressControl('Pause');
    await pressControl('Change technique');
    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  });
});

test('"Another minute" lasts one minute and keeps the stored length', async () => {
  await renderPicker();
  await pressControl('3 min', 'radio');
  await beginAndSkipTo(180);
  await pressControl('Another minute');
  expect(screen.getByText('1:00 left')).toBeOnTheScreen();
  expect(screen.queryByText('Well done')).toBeNull();
  await pressControl('Pause');
  await pressControl('Change technique');
  expect(screen.getByRole('radio', {name: '3 min'})).toBeChecked();
});

test('the picker explains the rounds of 4-7-8', async () => {
  await renderPicker();
  await pressControl(/^4-7-8/, 'radio');
  expect(
    screen.getByText(/rounds of four breaths, with about 30 seconds/),
  ).toBeOnTheScreen();
});

test('VoiceOver announces each phase once, and no count', async () => {
  await renderPicker();
  await pressControl(/^Box/, 'radio');
  AccessibilityInfo.announceForAccessibility.mockClear();
  await pressControl('Begin');
  for (let second = 0; second < 20; second++) {
    await advanceApp(1000);
  }
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual([
    'Settle in',
    'Breathe in',
    'Hold',
    'Breathe out',
    'Hold',
    'Breathe in',
  ]);
});

describe('on Android', () => {
  let platform;
  beforeEach(() => {
    platform = jest.replaceProperty(Platform, 'OS', 'android');
  });
  afterEach(() => platform.restore());

  test('the back button returns from a break to the picker', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderPicker();
    await beginBreak();
    const [, pressBack] = addListener.mock.lastCall;
    await act(async () => pressBack());
    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  });
});
