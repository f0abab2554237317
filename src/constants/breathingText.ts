import type {BreathingOptions, Pace, Rhythm} from '../domain/breathing/options';
import {getPhases, type PhaseKind} from '../domain/breathing/techniques';
import type {SegmentKind} from '../domain/breathing/timeline';
import type {TechniqueId} from '../domain/techniqueIds';

const SEPARATOR = ' · ';

export const COMFORT_TITLE = 'Make it comfortable';

export const PACE_LABELS: Record<Pace, string> = {
  quicker: 'Quicker',
  usual: 'Usual',
  slower: 'Slower',
};

export const SEGMENT_LABELS: Record<SegmentKind, string> = {
  leadIn: 'Settle in',
  inhale: 'Breathe in',
  secondInhale: 'A little more',
  holdFull: 'Hold',
  exhale: 'Breathe out',
  holdEmpty: 'Hold',
  rest: 'Breathe normally',
};

export const TECHNIQUE_INSTRUCTIONS: Record<TechniqueId, string> = {
  box: 'Even and steady, through the nose.',
  '4-7-8': 'In through the nose, out through the mouth.',
  sigh: 'Two breaths in through the nose, then sigh.',
};

const SEGMENT_HINTS: Record<SegmentKind, string> = {
  leadIn: 'Let your shoulders drop',
  inhale: 'Gently, through the nose',
  secondInhale: 'One more sip of air',
  holdFull: 'Softly, without straining',
  exhale: 'Slowly, through the mouth',
  holdEmpty: 'Rest here a moment',
  rest: 'Let it find its own pace',
};

const PHASE_WORDS: Record<PhaseKind, string> = {
  inhale: 'In',
  secondInhale: 'a little more',
  holdFull: 'hold',
  exhale: 'out',
  holdEmpty: 'hold',
};

export function getSegmentHint(
  techniqueId: TechniqueId,
  kind: SegmentKind,
): string {
  return techniqueId === 'box' && kind === 'exhale'
    ? 'Evenly, through the nose'
    : SEGMENT_HINTS[kind];
}

/** "In 4 · hold 7 · out 8". The sigh is followed by feel, so it has no numbers. */
export function describeRhythm(rhythm: Rhythm): string {
  const parts =
    rhythm.techniqueId === 'sigh'
      ? [PHASE_WORDS.inhale, PHASE_WORDS.secondInhale, 'long\u00a0out']
      : getPhases(rhythm).map(
          ({kind, seconds}) => `${PHASE_WORDS[kind]}\u00a0${seconds}`,
        );
  return parts.join(SEPARATOR);
}

/** "Usual pace · haptics on · sound off". */
export function describeComfortOptions(options: BreathingOptions): string {
  return [
    `${PACE_LABELS[options.pace]} pace`,
    ...(options.areHoldsSkipped ? ['no holds'] : []),
    `haptics ${options.areHapticsOn ? 'on' : 'off'}`,
    `sound ${options.areTonesOn ? 'on' : 'off'}`,
  ].join(SEPARATOR);
}
