import {randomUUID} from 'node:crypto';
import {
  JOURNEY_MODULES,
  type JourneyStep,
  type JourneyTheme,
} from '../../src/domain/journey';
import type {Session} from '../../src/domain/session';

const SLUGS_BY_THEME: Record<JourneyTheme, string[]> = {
  presence: ['meditation-5', 'meditation-10'],
  breath: ['technique-box', 'breathing-3', 'technique-4-7-8'],
  body: ['hard-day-neck', 'hard-day-back', 'lower-back'],
  fascia: ['neck-and-shoulders', 'hips'],
  nervous: ['technique-sigh', 'nidra-10', 'nidra-20', 'nidra-30'],
};

export function createSampleSteps(
  sessionsBySlug: Record<string, Session>,
): JourneyStep[] {
  return JOURNEY_MODULES.flatMap(({id: moduleId, theme}) =>
    SLUGS_BY_THEME[theme]
      .flatMap(slug => sessionsBySlug[slug] ?? [])
      .map((session, index) => ({
        id: randomUUID(),
        moduleId,
        order: index + 1,
        sessionId: session.id,
      })),
  );
}
