import type {RequestHandler} from 'express';
import type {Auth, DecodedIdToken} from 'firebase-admin/auth';
import {hasErrorCode} from '../errorCodes';
import {HttpError} from './errors';

declare global {
  namespace Express {
    interface Locals {
      /** Set by `requireIdToken`. */
      caller: DecodedIdToken;
    }
  }
}

export function isUserNotFound(error: unknown): boolean {
  return hasErrorCode(error, 'auth/user-not-found');
}

/** Whether `verifyIdToken` found the token invalid, as opposed to failing to check it. */
export function isTokenRejection(error: unknown): boolean {
  if (hasErrorCode(error, 'auth/argument-error')) {
    // The SDK also gives this code to a failed download of Google's signing keys.
    // Only its messages about an invalid token mention the ID token.
    return String(error).includes('ID token');
  }
  return hasErrorCode(
    error,
    'auth/id-token-expired',
    'auth/id-token-revoked',
    'auth/user-disabled',
    'auth/user-not-found',
  );
}

export async function hasIdentity(
  auth: Auth,
  userId: string,
): Promise<boolean> {
  const {users} = await auth.getUsers([{uid: userId}]);
  return users.length > 0;
}

/** Verifies the Bearer token, including revocation, and sets `response.locals.caller`. */
export function requireIdToken(auth: Auth): RequestHandler {
  return async (request, response, next) => {
    const idToken = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    if (!idToken) {
      throw new HttpError(401, 'A Bearer token is required');
    }
    try {
      response.locals.caller = await auth.verifyIdToken(idToken, true);
    } catch (cause) {
      // The app signs out on a 401, so an outage must not produce one.
      throw isTokenRejection(cause)
        ? new HttpError(401, 'The ID token was rejected')
        : new HttpError(503, 'The ID token could not be verified', {cause});
    }
    next();
  };
}
