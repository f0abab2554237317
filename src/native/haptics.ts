import {triggerPattern, type HapticEvent} from 'react-native-haptic-feedback';
import type {BreathCue} from '../domain/breathing/run';
import type {Haptics} from '../services/device/haptics';

function createTap(timeMs: number, intensity: number): HapticEvent {
  return {type: 'transient', time: timeMs, intensity, sharpness: 0.5};
}

function createPulse(timeMs: number, durationMs: number): HapticEvent {
  return {
    type: 'continuous',
    time: timeMs,
    duration: durationMs,
    intensity: 0.55,
    sharpness: 0.1,
  };
}

// The rhythms differ as well as the intensities, because many Android motors have one amplitude.
const PATTERNS: Record<BreathCue, HapticEvent[]> = {
  inhale: [createTap(0, 0.5), createTap(150, 0.7), createTap(300, 0.9)],
  hold: [createTap(0, 0.7)],
  exhale: [createPulse(0, 600)],
  finish: [createPulse(0, 300), createPulse(600, 300), createPulse(1200, 300)],
};

export const haptics: Haptics = {
  // The user turned haptics on in the app, so they play with the ringer silenced.
  play: cue =>
    triggerPattern(PATTERNS[cue], {ignoreAndroidSystemSettings: true}),
};
