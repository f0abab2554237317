import type {BreathCue} from '../../domain/breathing/run';

export interface Haptics {
  /** Each cue has a pattern that is recognisable with closed eyes. */
  play(cue: BreathCue): void;
}
