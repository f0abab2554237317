export const ENDINGS = ['return', 'sleep'] as const;
export const AMBIENT_SOUNDS = ['none', 'rain', 'waves'] as const;

/** 0 turns the timer off. */
const SLEEP_TIMER_MINUTES = [0, 5, 10, 15, 20, 30, 45];

export type Ending = (typeof ENDINGS)[number];
export type AmbientSound = (typeof AMBIENT_SOUNDS)[number];

export interface PlaybackOptions {
  excludedChapterKeys: readonly string[];
  ending: Ending;
  sleepTimerMinutes: number;
  ambientSound: AmbientSound;
  /** From 0 to 1. */
  ambientVolume: number;
}

export const DEFAULT_NIDRA_OPTIONS = {
  ending: 'return',
  sleepTimerMinutes: 0,
  ambientSound: 'none',
  ambientVolume: 0.4,
} as const;

export const DEFAULT_OPTIONS: PlaybackOptions = {
  ...DEFAULT_NIDRA_OPTIONS,
  excludedChapterKeys: [],
};

/** The timer lengths that expire within `durationSec`, and the selected one. */
export function listSleepTimerMinutes(
  durationSec: number,
  selectedMinutes: number,
): number[] {
  return SLEEP_TIMER_MINUTES.filter(
    minutes => minutes * 60 < durationSec || minutes === selectedMinutes,
  );
}
