import {
  type DocumentSnapshot,
  FieldPath,
  type Firestore,
} from 'firebase-admin/firestore';
import {COLLECTIONS, getUserRef} from '../data/references';

/** A claim is two writes, so a batch has at most 500. */
export const USERS_PER_BATCH = 250;
export const USERS_PER_QUERY = 2000;

const RECIPIENT_FIELDS = ['notificationsOn', 'pushToken'];

function selectRecipientIds(users: readonly DocumentSnapshot[]): string[] {
  return users
    .filter(user => user.get('notificationsOn') && user.get('pushToken'))
    .map(user => user.id);
}

/** Yields the ids of the users who can receive a push, at most `USERS_PER_BATCH` at a time. */
export async function* listRecipientBatches(
  firestore: Firestore,
): AsyncGenerator<string[]> {
  let query = firestore
    .collection(COLLECTIONS.users)
    .where('notificationsOn', '==', true)
    .orderBy(FieldPath.documentId())
    .select(...RECIPIENT_FIELDS)
    .limit(USERS_PER_QUERY);

  while (true) {
    const {docs: users} = await query.get();
    const userIds = selectRecipientIds(users);
    for (let start = 0; start < userIds.length; start += USERS_PER_BATCH) {
      yield userIds.slice(start, start + USERS_PER_BATCH);
    }
    const cursor = users[USERS_PER_QUERY - 1]?.id;
    if (!cursor) {
      return;
    }
    query = query.startAfter(cursor);
  }
}

/** Those of `userIds` who still exist and can still receive a push. */
export async function refreshRecipients(
  firestore: Firestore,
  userIds: readonly string[],
): Promise<string[]> {
  const users = await firestore.getAll(
    ...userIds.map(userId => getUserRef(firestore, userId)),
    {fieldMask: RECIPIENT_FIELDS},
  );
  return selectRecipientIds(users);
}
