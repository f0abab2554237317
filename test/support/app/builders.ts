import {randomUUID} from 'node:crypto';
import type {Answers} from '../../../src/domain/answers';
import type {Profile} from '../../../src/domain/profile';
import type {ListedSession} from '../../../src/domain/session';

export function buildAnswers(overrides: Partial<Answers> = {}): Answers {
  return {
    reasons: ['pain'],
    painAreas: ['back'],
    minutesAvailable: 15,
    level: 'beginner',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: randomUUID(),
    authId: 'first',
    name: 'Practitioner',
    email: 'first@example.com',
    createdAt: '2027-01-01T09:00:00.000Z',
    onboardingDone: true,
    timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    notificationsOn: true,
    answers: buildAnswers(),
    ...overrides,
  };
}

export function buildListedSession(
  overrides: Partial<ListedSession> = {},
): ListedSession {
  return {
    id: randomUUID(),
    title: 'Listed session',
    mediaType: 'audio',
    category: 'meditation',
    durationSec: 600,
    mediaVersion: 1,
    focusTags: [],
    hasCaptions: false,
    publishedAt: '2026-06-01T00:00:00.000Z',
    ...overrides,
  };
}
