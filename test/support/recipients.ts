import {randomUUID} from 'node:crypto';
import {COLLECTIONS, getUserRef} from '../../functions/data/references';
import type {PushGateway} from '../../functions/PushGateway';
import {firestore} from './stack';

export async function setNotificationsOn(
  userIds: readonly string[],
  notificationsOn: boolean,
): Promise<void> {
  const writer = firestore.bulkWriter({throttling: false});
  const writes = userIds.map(userId =>
    writer.update(getUserRef(firestore, userId), {notificationsOn}),
  );
  await Promise.all([...writes, writer.close()]);
}

/** Creates user documents that receive pushes. They have no identity, so thousands are cheap. */
export async function createRecipients(
  pushGateway: PushGateway,
  userCount: number,
): Promise<string[]> {
  const userIds = Array.from({length: userCount}, () => randomUUID()).sort();
  const writer = firestore.bulkWriter({throttling: false});
  const writes = userIds.flatMap(userId => {
    const pushToken = `token-${userId}`;
    return [
      pushGateway.register(userId, pushToken),
      writer.create(getUserRef(firestore, userId), {
        notificationsOn: true,
        pushToken,
      }),
    ];
  });
  await Promise.all([...writes, writer.close()]);
  return userIds;
}

/** Deletes the user document and the reminders of everyone who has a push token. */
export async function deleteRecipients(): Promise<void> {
  const [users, reminders] = await Promise.all([
    firestore.collection(COLLECTIONS.users).orderBy('pushToken').select().get(),
    firestore.collectionGroup('reminders').select().get(),
  ]);
  const userIds = new Set<string | undefined>(users.docs.map(user => user.id));
  const documents = [
    ...users.docs,
    ...reminders.docs.filter(({ref}) => userIds.has(ref.parent.parent?.id)),
  ];
  const writer = firestore.bulkWriter({throttling: false});
  await Promise.all([
    ...documents.map(({ref}) => writer.delete(ref)),
    writer.close(),
  ]);
}
