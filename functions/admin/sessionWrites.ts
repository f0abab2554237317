import type {Firestore, Transaction} from 'firebase-admin/firestore';
import {isHttpsUrl} from '../../src/domain/admin/link';
import {
  clearUnusedFields,
  createSessionInputSchema,
  findMissingContent,
  MISSING_CONTENT_MESSAGES,
} from '../../src/domain/admin/sessionInput';
import {createSessionRecord} from '../../src/domain/admin/sessionRecord';
import {describeStep} from '../../src/domain/admin/stepInput';
import type {Session} from '../../src/domain/session';
import {readJourneySteps} from '../data/journeySteps';
import {getSessionRef} from '../data/references';
import {readSession} from '../data/sessions';
import type {ServerDependencies} from '../dependencies';
import {HttpError} from '../http/errors';
import {parseInput} from '../http/validation';
import type {MediaStore} from '../MediaStore';
import {convertToDocument, requireRecord} from './documents';
import {openUpload} from './uploadRoutes';

async function assertNotInJourney(
  firestore: Firestore,
  sessionId: string,
  transaction: Transaction,
): Promise<void> {
  const steps = await readJourneySteps(firestore, transaction);
  const step = steps.find(candidate => candidate.sessionId === sessionId);
  if (step) {
    throw new HttpError(
      409,
      `This session is ${describeStep(step)}. Remove that step from the Journey first.`,
    );
  }
}

function assertPlayable(session: Session, mediaStore?: MediaStore): void {
  const missingField = findMissingContent(session);
  if (missingField) {
    throw new HttpError(409, MISSING_CONTENT_MESSAGES[missingField]);
  }
  if (session.mediaUrl && !isHttpsUrl(session.mediaUrl) && !mediaStore) {
    throw new HttpError(
      409,
      "This recording can't play without a media store. Replace it with a link.",
    );
  }
}

/** Validates `body` against the stored session, then creates a draft or updates the session. */
export function saveSession(
  {firestore, mediaStore}: ServerDependencies,
  sessionId: string,
  body: unknown,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const stored = await readSession(firestore, sessionId, transaction);
    const input = clearUnusedFields(
      parseInput(createSessionInputSchema(stored), body),
    );
    if (input.upload) {
      // `complete` is idempotent, so a retry of the transaction is safe.
      const upload = await openUpload(mediaStore, input.upload);
      input.mediaUrl = await upload.complete();
    }
    transaction.set(
      getSessionRef(firestore, sessionId),
      convertToDocument(createSessionRecord(sessionId, input, stored)),
    );
  });
}

export function publishSession(
  {firestore, mediaStore}: ServerDependencies,
  sessionId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    const session = requireRecord(
      await readSession(firestore, sessionId, transaction),
    );
    assertPlayable(session, mediaStore);
    transaction.update(getSessionRef(firestore, sessionId), {
      published: true,
      publishedAt: session.publishedAt ?? new Date().toISOString(),
    });
  });
}

export function unpublishSession(
  {firestore}: ServerDependencies,
  sessionId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    requireRecord(await readSession(firestore, sessionId, transaction));
    await assertNotInJourney(firestore, sessionId, transaction);
    transaction.update(getSessionRef(firestore, sessionId), {published: false});
  });
}

export function deleteSession(
  {firestore}: ServerDependencies,
  sessionId: string,
): Promise<void> {
  return firestore.runTransaction(async transaction => {
    await assertNotInJourney(firestore, sessionId, transaction);
    transaction.delete(getSessionRef(firestore, sessionId));
  });
}
