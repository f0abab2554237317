import fc from 'fast-check';
import {
  BREAK_LENGTHS_SEC,
  PACES,
  type Rhythm,
} from '../../../src/domain/breathing/options';
import {
  TECHNIQUE_IDS,
  type TechniqueId,
} from '../../../src/domain/techniqueIds';

export function buildRhythm(
  techniqueId: TechniqueId,
  overrides: Partial<Rhythm> = {},
): Rhythm {
  return {techniqueId, pace: 'usual', areHoldsSkipped: false, ...overrides};
}

export const rhythmArbitrary = fc.record({
  techniqueId: fc.constantFrom(...TECHNIQUE_IDS),
  pace: fc.constantFrom(...PACES),
  areHoldsSkipped: fc.boolean(),
});

export const lengthArbitrary = fc.constantFrom(...BREAK_LENGTHS_SEC);
