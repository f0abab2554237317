import {FieldPath, type Firestore} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {COLLECTIONS} from '../data/references';
import type {PushGateway} from '../PushGateway';
import {
  type Announcement,
  claimRecipients,
  type ClaimResult,
  isClaimConflict,
  recordSendResults,
  type SendResult,
} from './claims';

/** A claim is two writes, so a page is one batch of at most 500. */
export const USERS_PER_PAGE = 250;
const MAX_CLAIM_ATTEMPTS = 5;

export interface AnnouncementDependencies {
  firestore: Firestore;
  pushGateway: PushGateway;
}

interface ClaimedPage extends ClaimResult {
  /** Undefined on the last page. */
  nextCursor: string | undefined;
}

async function claimPage(
  firestore: Firestore,
  announcement: Announcement,
  cursor: string | undefined,
  nowMs: number,
): Promise<ClaimedPage> {
  const firstPage = firestore
    .collection(COLLECTIONS.users)
    .where('notificationsOn', '==', true)
    .orderBy(FieldPath.documentId())
    .select('pushToken')
    .limit(USERS_PER_PAGE);
  const query = cursor ? firstPage.startAfter(cursor) : firstPage;

  for (let attempt = 1; ; attempt++) {
    const {docs: users} = await query.get();
    const userIds = users
      .filter(user => user.get('pushToken'))
      .map(user => user.id);
    try {
      return {
        ...(await claimRecipients(firestore, announcement, userIds, nowMs)),
        nextCursor: users[USERS_PER_PAGE - 1]?.id,
      };
    } catch (error) {
      if (!isClaimConflict(error) || attempt === MAX_CLAIM_ATTEMPTS) {
        throw error;
      }
    }
  }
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
  let cursor: string | undefined;
  do {
    const page = await claimPage(firestore, announcement, cursor, nowMs);
    const results = await sendPushes(
      pushGateway,
      announcement,
      page.claimedUserIds,
    );
    await recordSendResults(firestore, announcement, results, nowMs);
    if (page.hasForeignClaims || results.some(result => !result.isSent)) {
      isComplete = false;
    }
    cursor = page.nextCursor;
  } while (cursor);
  return isComplete;
}
