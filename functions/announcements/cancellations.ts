import {
  type DocumentSnapshot,
  GrpcStatus,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import {createCancellationNotification} from '../../src/domain/classNotification';
import {liveClassSchema} from '../../src/domain/liveClass';
import {parseDocuments} from '../data/parseDocuments';
import {COLLECTIONS} from '../data/references';
import type {ServerDependencies} from '../dependencies';
import {hasErrorCode} from '../errorCodes';
import {
  type AnnouncementDependencies,
  sendAnnouncement,
} from './sendAnnouncement';

/** Returns true once nobody is owed the push, as when the class has started or was reinstated. */
async function sendCancellation(
  dependencies: AnnouncementDependencies,
  pending: DocumentSnapshot,
  nowMs: number,
): Promise<boolean> {
  const current = await dependencies.firestore
    .collection(COLLECTIONS.liveClasses)
    .doc(pending.id)
    .get();
  // The pending record is a copy of the class, which may be deleted right after it is cancelled.
  const [liveClass] = parseDocuments(liveClassSchema, [
    current.exists ? current : pending,
  ]);
  if (
    liveClass?.status !== 'cancelled' ||
    Date.parse(liveClass.startsAt) <= nowMs
  ) {
    return true;
  }
  const announcement = {
    notification: createCancellationNotification(liveClass),
    deduplicationKey: pending.get('cancelledAt'),
  };
  return sendAnnouncement(dependencies, announcement, nowMs);
}

export async function sendPendingCancellations(
  dependencies: AnnouncementDependencies,
  nowMs: number,
): Promise<void> {
  const snapshot = await dependencies.firestore
    .collection(COLLECTIONS.pendingCancellations)
    .get();
  for (const pending of snapshot.docs) {
    if (await sendCancellation(dependencies, pending, nowMs)) {
      await deleteIfUnchanged(pending);
    }
  }
}

async function deleteIfUnchanged(document: QueryDocumentSnapshot) {
  try {
    await document.ref.delete({lastUpdateTime: document.updateTime});
  } catch (error) {
    if (
      !hasErrorCode(error, GrpcStatus.FAILED_PRECONDITION, GrpcStatus.NOT_FOUND)
    ) {
      throw error;
    }
  }
}

/** Announces a cancellation. It is recorded first, so that the minute tick retries failed sends. */
export async function handleClassUpdate(
  {firestore, pushGateway}: ServerDependencies,
  {before, after}: Record<'before' | 'after', QueryDocumentSnapshot>,
  nowMs: number,
): Promise<void> {
  const isNewlyCancelled =
    before.get('status') !== 'cancelled' && after.get('status') === 'cancelled';
  if (!pushGateway || !isNewlyCancelled) {
    return;
  }
  await firestore
    .collection(COLLECTIONS.pendingCancellations)
    .doc(after.id)
    .set({
      ...after.data(),
      cancelledAt: after.updateTime.toDate().toISOString(),
    });
  await sendPendingCancellations({firestore, pushGateway}, nowMs);
}
