import {z} from 'zod/v3';
import {TECHNIQUE_IDS} from '../techniqueIds';

export const BREAK_LENGTHS_SEC = [60, 180, 300] as const;
export const PACES = ['quicker', 'usual', 'slower'] as const;

export const breathingOptionsSchema = z.object({
  techniqueId: z.enum(TECHNIQUE_IDS),
  lengthSec: z.union([z.literal(60), z.literal(180), z.literal(300)]),
  pace: z.enum(PACES),
  areHoldsSkipped: z.boolean(),
  areHapticsOn: z.boolean(),
  areTonesOn: z.boolean(),
});

export type BreathingOptions = z.infer<typeof breathingOptionsSchema>;
export type BreakLengthSec = BreathingOptions['lengthSec'];
export type Pace = BreathingOptions['pace'];

/** The options that determine the phases of one breath. */
export type Rhythm = Pick<
  BreathingOptions,
  'techniqueId' | 'pace' | 'areHoldsSkipped'
>;

export const DEFAULT_BREATHING_OPTIONS: BreathingOptions = {
  techniqueId: 'sigh',
  lengthSec: 60,
  pace: 'usual',
  areHoldsSkipped: false,
  areHapticsOn: true,
  areTonesOn: false,
};

/** A tie resolves to the shorter length. */
export function getNearestLengthSec(durationSec: number): BreakLengthSec {
  return BREAK_LENGTHS_SEC.reduce((nearestSec, lengthSec) =>
    Math.abs(lengthSec - durationSec) < Math.abs(nearestSec - durationSec)
      ? lengthSec
      : nearestSec,
  );
}
