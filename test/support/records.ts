import {randomUUID} from 'node:crypto';
import {createSampleCompletion} from '../../dev/seed/accounts';
import type {Completion} from '../../src/domain/completion';
import type {LiveClass} from '../../src/domain/liveClass';
import {getLocalDate} from '../../src/domain/localDate';
import type {Session} from '../../src/domain/session';

export const MINUTE_MS = 60_000;

/** A published audio session. To make it play, pass the `mediaUrl` of a seeded one. */
export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    id: randomUUID(),
    title: 'Test session',
    category: 'meditation',
    mediaType: 'audio',
    mediaUrl: 'https://example.com/session.m4a',
    durationSec: 600,
    focusTags: [],
    published: true,
    publishedAt: new Date().toISOString(),
    mediaVersion: 1,
    ...overrides,
  };
}

/** A class that starts in 20 minutes. */
export function buildClass(overrides: Partial<LiveClass> = {}): LiveClass {
  return {
    id: randomUUID(),
    title: 'Test class',
    startsAt: new Date(Date.now() + 20 * MINUTE_MS).toISOString(),
    durationMin: 45,
    streamUrl: 'https://example.com/live/test',
    status: 'scheduled',
    ...overrides,
  };
}

/** A completion of box breathing, today. */
export function buildCompletion(
  overrides: Partial<Completion> = {},
): Completion {
  const localDate = overrides.localDate ?? getLocalDate(Date.now());
  return {...createSampleCompletion(localDate), ...overrides};
}
