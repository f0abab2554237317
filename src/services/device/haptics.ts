export type HapticCue = 'inhale' | 'hold' | 'exhale' | 'finish';

export interface Haptics {
  /** Each cue has a pattern that is recognisable with closed eyes. */
  play(cue: HapticCue): void;
}
