import type {Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import type {PushGateway} from '../PushGateway';
import {
  type Announcement,
  claimRecipients,
  type ClaimResult,
  isClaimConflict,
  recordSendResults,
  type SendResult,
} from './claims';
import {listRecipientBatches, refreshRecipients} from './recipients';

const MAX_CLAIM_ATTEMPTS = 5;

export interface AnnouncementDependencies {
  firestore: Firestore;
  pushGateway: PushGateway;
}

async function claimWithRetries(
  firestore: Firestore,
  announcement: Announcement,
  candidateIds: readonly string[],
  nowMs: number,
): Promise<ClaimResult> {
  let userIds = candidateIds;
  for (let attempt = 1; attempt <= MAX_CLAIM_ATTEMPTS; attempt++) {
    try {
      return await claimRecipients(firestore, announcement, userIds, nowMs);
    } catch (error) {
      if (!isClaimConflict(error)) {
        throw error;
      }
    }
    userIds = await refreshRecipients(firestore, userIds);
  }
  // Leaves a contended batch to the next tick, so that it does not delay the others.
  return {claimedUserIds: [], hasPendingRecipients: true};
}

async function sendPushes(
  pushGateway: PushGateway,
  {notification}: Announcement,
  userIds: readonly string[],
): Promise<SendResult[]> {
  const errors: unknown[] = [];
  const results = await Promise.all(
    userIds.map(async userId => {
      try {
        await pushGateway.send(userId, notification);
        return {userId, isSent: true};
      } catch (error) {
        errors.push(error);
        return {userId, isSent: false};
      }
    }),
  );
  if (errors.length > 0) {
    logger.warn(
      `${errors.length} of ${userIds.length} sends of ${notification.id} failed: ${errors[0]}`,
    );
  }
  return results;
}

/**
 * Sends the announcement to each recipient who has not had it. Safe to run
 * concurrently. Returns true once nobody is owed it, and false if it must run again.
 */
export async function sendAnnouncement(
  {firestore, pushGateway}: AnnouncementDependencies,
  announcement: Announcement,
  nowMs: number,
): Promise<boolean> {
  let isComplete = true;
  for await (const userIds of listRecipientBatches(firestore)) {
    const {claimedUserIds, hasPendingRecipients} = await claimWithRetries(
      firestore,
      announcement,
      userIds,
      nowMs,
    );
    const results = await sendPushes(pushGateway, announcement, claimedUserIds);
    await recordSendResults(firestore, announcement, results, nowMs);
    if (hasPendingRecipients || results.some(result => !result.isSent)) {
      isComplete = false;
    }
  }
  return isComplete;
}
