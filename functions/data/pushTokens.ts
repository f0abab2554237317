import {FieldValue, type Firestore} from 'firebase-admin/firestore';
import {COLLECTIONS, getUserRef} from './references';
import {MissingProfileError} from './userWrites';

/** Assigns `token` to the user alone, and returns the ids of the users it was removed from. */
export function assignPushToken(
  firestore: Firestore,
  userId: string,
  token: string,
): Promise<string[]> {
  return firestore.runTransaction(async transaction => {
    const user = await transaction.get(getUserRef(firestore, userId));
    if (!user.exists) {
      throw new MissingProfileError();
    }
    if (user.get('pushToken') === token) {
      return [];
    }
    const previousOwners = await transaction.get(
      firestore.collection(COLLECTIONS.users).where('pushToken', '==', token),
    );
    for (const owner of previousOwners.docs) {
      transaction.update(owner.ref, {pushToken: FieldValue.delete()});
    }
    transaction.update(user.ref, {pushToken: token});
    return previousOwners.docs.map(owner => owner.id);
  });
}

/** Removes `token` if it is the user's current one, and returns whether it was. */
export function removePushToken(
  firestore: Firestore,
  userId: string,
  token: string,
): Promise<boolean> {
  return firestore.runTransaction(async transaction => {
    const user = await transaction.get(getUserRef(firestore, userId));
    if (user.get('pushToken') !== token) {
      return false;
    }
    transaction.update(user.ref, {pushToken: FieldValue.delete()});
    return true;
  });
}
