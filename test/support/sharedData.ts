// Sessions, classes and steps are visible to every test. A browser test that writes
// them belongs in a `*.serial.spec.ts` file, and calls `restoreSeed` afterwards.
import {readFileSync} from 'node:fs';
import {replaceCollection, seedSharedData} from '../../dev/seed/sharedData';
import {readJourneySteps} from '../../functions/data/journeySteps';
import {readClassesStarting} from '../../functions/data/liveClasses';
import {COLLECTIONS} from '../../functions/data/references';
import type {JourneyStep} from '../../src/domain/journey';
import type {LiveClass} from '../../src/domain/liveClass';
import type {Session} from '../../src/domain/session';
import {buildClass, buildSession} from './records';
import {firestore, stack} from './stack';

export const seededSessions: Record<string, Session> = JSON.parse(
  readFileSync(stack.seededSessionsPath, 'utf8'),
);

export function getSeededSession(slug: string): Session {
  const session = seededSessions[slug];
  if (!session) {
    const slugs = Object.keys(seededSessions).join(', ');
    throw new Error(
      `Unknown session slug "${slug}"; expected one of: ${slugs}`,
    );
  }
  return session;
}

/** Creates or overwrites a session. Missing fields come from `buildSession`. */
export async function writeSession(fields: Partial<Session> = {}) {
  const session = buildSession(fields);
  await firestore.collection(COLLECTIONS.sessions).doc(session.id).set(session);
  return session;
}

/** Creates or overwrites a class. Missing fields come from `buildClass`. */
export async function writeClass(fields: Partial<LiveClass> = {}) {
  const liveClass = buildClass(fields);
  await firestore
    .collection(COLLECTIONS.liveClasses)
    .doc(liveClass.id)
    .set(liveClass);
  return liveClass;
}

export function replaceSessions(sessions: readonly Session[]) {
  return replaceCollection(firestore, COLLECTIONS.sessions, sessions);
}

export function replaceClasses(classes: readonly LiveClass[]) {
  return replaceCollection(firestore, COLLECTIONS.liveClasses, classes);
}

export function replaceSteps(steps: readonly JourneyStep[]) {
  return replaceCollection(firestore, COLLECTIONS.journeySteps, steps);
}

/** Every stored class, sorted by start. */
export function readClasses() {
  return readClassesStarting(firestore, 0);
}

export function readSteps() {
  return readJourneySteps(firestore);
}

/** Restores the seeded sessions, steps and classes. Users are left as they are. */
export function restoreSeed() {
  return seedSharedData(firestore, seededSessions);
}
