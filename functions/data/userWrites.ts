import {
  type DocumentReference,
  FieldValue,
  type Firestore,
  GrpcStatus,
  type WriteBatch,
} from 'firebase-admin/firestore';
import {hasErrorCode} from '../errorCodes';
import {getUserRef} from './references';

export class MissingProfileError extends Error {
  constructor() {
    super('The user has no profile');
  }
}

/**
 * Makes `batch` fail with NOT_FOUND unless the user document exists, so that a
 * write that races an account deletion leaves no orphaned document.
 */
export function requireUserDocument(
  batch: WriteBatch,
  userRef: DocumentReference,
): void {
  batch.update(userRef, {lastWriteAt: FieldValue.serverTimestamp()});
}

/** Commits the writes atomically, or throws `MissingProfileError` if the user document does not exist. */
export async function commitUserWrites(
  firestore: Firestore,
  userId: string,
  addWrites: (batch: WriteBatch) => void,
): Promise<void> {
  const batch = firestore.batch();
  requireUserDocument(batch, getUserRef(firestore, userId));
  addWrites(batch);
  try {
    await batch.commit();
  } catch (error) {
    throw hasErrorCode(error, GrpcStatus.NOT_FOUND)
      ? new MissingProfileError()
      : error;
  }
}
