import {
  type DocumentReference,
  type DocumentSnapshot,
  FieldValue,
  type Firestore,
  GrpcStatus,
} from 'firebase-admin/firestore';
import type {ClassNotification} from '../../src/domain/classNotification';
import {getRemindersRef, getUserRef} from '../data/references';
import {requireUserDocument} from '../data/userWrites';
import {hasErrorCode} from '../errorCodes';

/** An unsent claim older than this belongs to an invocation that crashed. */
export const CLAIM_LEASE_MS = 5 * 60_000;

/** A push to everyone who has a reminder on a class. */
export interface Announcement {
  notification: ClassNotification;
  /** A user gets the notification once for each value of this key. */
  deduplicationKey: string;
}

/** Stored at `claims.<kind>` in a user's Reminder record before their push is sent. */
interface Claim {
  deduplicationKey: string;
  claimedAtMs: number;
  isSent: boolean;
}

export interface ClaimResult {
  claimedUserIds: string[];
  /** Whether others are still owed the push, as when another invocation holds their unsent claim. */
  hasPendingRecipients: boolean;
}

export interface SendResult {
  userId: string;
  isSent: boolean;
}

function getReminderRef(
  firestore: Firestore,
  userId: string,
  {notification}: Announcement,
): DocumentReference {
  return getRemindersRef(firestore, userId).doc(notification.liveClassId);
}

function getClaimPath({notification}: Announcement): string {
  return `claims.${notification.kind}`;
}

function getClaimState(
  reminder: DocumentSnapshot,
  announcement: Announcement,
  nowMs: number,
): 'disabled' | 'unclaimed' | 'claimed' | 'sent' {
  if (reminder.get('enabled') === false) {
    return 'disabled';
  }
  const claim: Claim | undefined = reminder.get(getClaimPath(announcement));
  if (claim?.deduplicationKey !== announcement.deduplicationKey) {
    return 'unclaimed';
  }
  if (claim.isSent) {
    return 'sent';
  }
  return nowMs - claim.claimedAtMs < CLAIM_LEASE_MS ? 'claimed' : 'unclaimed';
}

/** Whether `claimRecipients` failed because a record changed after it was read. */
export function isClaimConflict(error: unknown): boolean {
  return hasErrorCode(
    error,
    GrpcStatus.ABORTED,
    GrpcStatus.ALREADY_EXISTS,
    GrpcStatus.FAILED_PRECONDITION,
    GrpcStatus.NOT_FOUND,
  );
}

/** Atomically claims those of `userIds` who are still owed the announcement. */
export async function claimRecipients(
  firestore: Firestore,
  announcement: Announcement,
  userIds: readonly string[],
  nowMs: number,
): Promise<ClaimResult> {
  const result: ClaimResult = {claimedUserIds: [], hasPendingRecipients: false};
  if (userIds.length === 0) {
    return result;
  }
  const reminders = await firestore.getAll(
    ...userIds.map(userId => getReminderRef(firestore, userId, announcement)),
  );
  const {deduplicationKey, notification} = announcement;
  const claim: Claim = {deduplicationKey, claimedAtMs: nowMs, isSent: false};
  const batch = firestore.batch();

  for (const [index, reminder] of reminders.entries()) {
    const userId = userIds[index];
    const state = getClaimState(reminder, announcement, nowMs);
    result.hasPendingRecipients ||= state === 'claimed';
    if (!userId || state !== 'unclaimed') {
      continue;
    }
    result.claimedUserIds.push(userId);
    requireUserDocument(batch, getUserRef(firestore, userId));
    if (reminder.exists) {
      batch.update(
        reminder.ref,
        {[getClaimPath(announcement)]: claim},
        {lastUpdateTime: reminder.updateTime},
      );
    } else {
      batch.create(reminder.ref, {
        enabled: true,
        claims: {[notification.kind]: claim},
      });
    }
  }
  await batch.commit();
  return result;
}

/** Marks the claim of each sent push as sent, and releases the others for the next tick. */
export async function recordSendResults(
  firestore: Firestore,
  announcement: Announcement,
  results: readonly SendResult[],
  nowMs: number,
): Promise<void> {
  const {deduplicationKey, notification} = announcement;
  const sentClaim: Claim = {deduplicationKey, claimedAtMs: nowMs, isSent: true};
  const sentFields = {
    [getClaimPath(announcement)]: sentClaim,
    ...(notification.kind === 'reminder' && {
      sentAt: new Date(nowMs).toISOString(),
    }),
  };
  const releasedFields = {[getClaimPath(announcement)]: FieldValue.delete()};

  // Not a batch: one account deleted since the claim must not fail the other writes.
  const writer = firestore.bulkWriter({throttling: false});
  const writes = results.map(async ({userId, isSent}) => {
    try {
      await writer.update(
        getReminderRef(firestore, userId, announcement),
        isSent ? sentFields : releasedFields,
      );
    } catch (error) {
      if (!hasErrorCode(error, GrpcStatus.NOT_FOUND)) {
        throw error;
      }
    }
  });
  await Promise.all([...writes, writer.close()]);
}
