import {setUpPlatform} from './platform';

const CUES = ['inhale', 'hold', 'exhale', 'finish'];
const ANDROID_TAP_DURATION_MS = 50;

/** The [start, end] times of the vibrations on a silenced Android phone whose motor has one amplitude. */
function recordVibrations(cue) {
  let vibrations = [];
  setUpPlatform('android', {
    RNHapticFeedback: {
      triggerPattern(events, options) {
        if (options.ignoreAndroidSystemSettings) {
          vibrations = events.map(
            ({time, duration = ANDROID_TAP_DURATION_MS}) => [
              time,
              time + duration,
            ],
          );
        }
      },
    },
  });
  require('../../../src/native/haptics').haptics.play(cue);
  return vibrations;
}

test.each(CUES)('%s vibrates with the ringer silenced', cue => {
  expect(recordVibrations(cue)).not.toEqual([]);
});

test('each cue has its own rhythm', () => {
  const rhythms = CUES.map(cue => JSON.stringify(recordVibrations(cue)));
  expect(new Set(rhythms).size).toBe(CUES.length);
});

test.each(['inhale', 'finish'])(
  'the vibrations of %s are at least 100 ms apart',
  cue => {
    const vibrations = recordVibrations(cue);
    const gapsMs = vibrations
      .slice(1)
      .map(([startMs], index) => startMs - vibrations[index][1]);
    expect(Math.min(...gapsMs)).toBeGreaterThanOrEqual(100);
  },
);
