import type {TechniqueId} from '../techniqueIds';
import type {Pace, Rhythm} from './options';

export type PhaseKind =
  'inhale' | 'secondInhale' | 'holdFull' | 'exhale' | 'holdEmpty';

export interface Phase {
  kind: PhaseKind;
  seconds: number;
  /** The circle's size when the phase ends, from 0 (empty lungs) to 1 (full). */
  endSize: number;
}

interface BreathingTechnique {
  name: string;
  phases: readonly Phase[];
  /** Set if the technique needs ordinary breathing after this many breaths. */
  breathsPerRound?: number;
}

export const TECHNIQUES: Record<TechniqueId, BreathingTechnique> = {
  box: {
    name: 'Box',
    phases: [
      {kind: 'inhale', seconds: 4, endSize: 1},
      {kind: 'holdFull', seconds: 4, endSize: 1},
      {kind: 'exhale', seconds: 4, endSize: 0},
      {kind: 'holdEmpty', seconds: 4, endSize: 0},
    ],
  },
  '4-7-8': {
    name: '4-7-8',
    phases: [
      {kind: 'inhale', seconds: 4, endSize: 1},
      {kind: 'holdFull', seconds: 7, endSize: 1},
      {kind: 'exhale', seconds: 8, endSize: 0},
    ],
    breathsPerRound: 4,
  },
  sigh: {
    name: 'Physiological sigh',
    phases: [
      {kind: 'inhale', seconds: 2.5, endSize: 0.72},
      {kind: 'secondInhale', seconds: 1, endSize: 1},
      {kind: 'exhale', seconds: 6.5, endSize: 0},
    ],
  },
};

const PACE_FACTORS = {quicker: 0.75, slower: 1.25};

/** Scaled durations are rounded to whole seconds, so that they can be counted. */
function applyPace(seconds: number, pace: Pace): number {
  return pace === 'usual' ? seconds : Math.round(seconds * PACE_FACTORS[pace]);
}

function isHold({kind}: Phase): boolean {
  return kind === 'holdFull' || kind === 'holdEmpty';
}

/** The phases of one breath. */
export function getPhases({
  techniqueId,
  pace,
  areHoldsSkipped,
}: Rhythm): Phase[] {
  return TECHNIQUES[techniqueId].phases
    .filter(phase => !(areHoldsSkipped && isHold(phase)))
    .map(phase => ({...phase, seconds: applyPace(phase.seconds, pace)}));
}

export function getBreathSec(rhythm: Rhythm): number {
  return getPhases(rhythm).reduce((total, {seconds}) => total + seconds, 0);
}
