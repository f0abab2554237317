import type {Auth} from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import {type CallableRequest, HttpsError} from 'firebase-functions/v2/https';
import {getUserRef} from './data/references';
import type {ServerDependencies} from './dependencies';
import {isTokenRejection, isUserNotFound} from './http/authentication';

/** Deletes every document of a user and unregisters their device. Idempotent. */
export async function deleteUserData(
  {firestore, pushGateway}: ServerDependencies,
  userId: string,
): Promise<void> {
  const userRef = getUserRef(firestore, userId);
  // Every write to a subcollection requires this document, so deleting it first stops them.
  await userRef.delete();
  await firestore.recursiveDelete(userRef);
  await pushGateway?.unregister(userId);
}

/** The callable wrapper does not check for revocation, so the token is verified again. */
async function verifyCaller(
  auth: Auth,
  request: CallableRequest,
): Promise<string> {
  if (!request.auth) {
    throw new HttpsError('unauthenticated', 'A Bearer token is required');
  }
  try {
    await auth.verifyIdToken(request.auth.rawToken, true);
  } catch (error) {
    if (isUserNotFound(error)) {
      // The token is valid, and an earlier call has already deleted its identity.
      return request.auth.uid;
    }
    if (isTokenRejection(error)) {
      throw new HttpsError('unauthenticated', 'The ID token was rejected');
    }
    logger.error('ID token verification failed', error);
    throw new HttpsError('unavailable', 'The ID token could not be verified');
  }
  return request.auth.uid;
}

async function deleteIdentity(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!isUserNotFound(error)) {
      throw error;
    }
  }
}

/** The identity outlives the data, so that an interrupted deletion can be repeated. */
export async function handleDeleteAccount(
  dependencies: ServerDependencies,
  request: CallableRequest,
): Promise<{deleted: true}> {
  const userId = await verifyCaller(dependencies.auth, request);
  await deleteUserData(dependencies, userId);
  await deleteIdentity(dependencies.auth, userId);
  // A concurrent `PUT /profile` may have recreated the user while the identity existed.
  await deleteUserData(dependencies, userId);
  return {deleted: true};
}
