import {selectIsPractising} from '../../../src/redux/selectors/runtime';
import {
  advanceWallClock,
  openPlayback,
  startPlaying,
} from '../../support/player/openPlayback';
import {MEDITATION} from '../../support/player/sessions';

describe('class reminders', () => {
  const areSilenced = playback => selectIsPractising(playback.store.getState());

  test('are audible before Play', async () => {
    expect(areSilenced(await openPlayback(MEDITATION))).toBe(false);
  });

  test('are silent during playback', async () => {
    expect(areSilenced(await startPlaying(MEDITATION))).toBe(true);
  });

  test('are audible again at the end, with the Player still open', async () => {
    const playback = await startPlaying(MEDITATION);
    await playback.advance(601);
    expect(areSilenced(playback)).toBe(false);
  });
});

test.each([
  ['for 5 minutes', 300, ['2027-01-07']],
  ['overnight', 8 * 3600, ['2027-01-07', '2027-01-08']],
])(
  'a session counted just before midnight, paused %s and then finished',
  async (_description, pauseSec, expectedDates) => {
    jest.setSystemTime(new Date(2027, 0, 7, 23, 50));
    const playback = await startPlaying(MEDITATION);
    await playback.advance(500);
    await playback.send('pause');
    advanceWallClock(pauseSec);
    await playback.send('play');
    await playback.advance(101);

    expect(playback.completions.map(({localDate}) => localDate)).toEqual(
      expectedDates,
    );
  },
);
