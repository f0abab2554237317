import {randomUUID} from 'node:crypto';
import {FieldValue, type Firestore, GrpcStatus} from 'firebase-admin/firestore';
import {
  type Completion,
  type CompletionSummary,
  completionSummarySchema,
  summarizeCompletions,
} from '../../src/domain/completion';
import {hasErrorCode} from '../errorCodes';
import {getClientIdsRef, getCompletionsRef, getSummaryRef} from './references';
import {commitUserWrites} from './userWrites';

/**
 * Stores one or more completions and adds them to the summary, atomically. Fails
 * with ALREADY_EXISTS if one repeats a `clientId`, or a session on a `localDate`.
 */
export async function insertCompletions(
  firestore: Firestore,
  userId: string,
  completions: readonly Completion[],
): Promise<void> {
  const {days, sessionIds} = summarizeCompletions(completions);
  await commitUserWrites(firestore, userId, batch => {
    for (const completion of completions) {
      const completionKey = `${completion.sessionId}_${completion.localDate}`;
      batch.create(getCompletionsRef(firestore, userId).doc(completionKey), {
        ...completion,
        id: randomUUID(),
        userId,
      });
      batch.create(
        getClientIdsRef(firestore, userId).doc(completion.clientId),
        {
          completionKey,
        },
      );
    }
    batch.set(
      getSummaryRef(firestore, userId),
      {
        days: FieldValue.arrayUnion(...days),
        sessionIds: FieldValue.arrayUnion(...sessionIds),
      },
      {merge: true},
    );
  });
}

/** Returns false, and writes nothing, if `completion` is a duplicate. */
export async function storeCompletion(
  firestore: Firestore,
  userId: string,
  completion: Completion,
): Promise<boolean> {
  try {
    await insertCompletions(firestore, userId, [completion]);
    return true;
  } catch (error) {
    if (hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      return false;
    }
    throw error;
  }
}

export async function readCompletionSummary(
  firestore: Firestore,
  userId: string,
): Promise<CompletionSummary> {
  const summary = await getSummaryRef(firestore, userId).get();
  return summary.exists
    ? completionSummarySchema.parse(summary.data())
    : {days: [], sessionIds: []};
}
