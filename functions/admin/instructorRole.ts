import type {RequestHandler} from 'express';
import type {Auth} from 'firebase-admin/auth';
import {HttpError} from '../http/errors';

const INSTRUCTOR_ROLE = 'instructor';

/** Reads the role from the user record: an ID token keeps a revoked claim for up to an hour. */
export function requireInstructor(auth: Auth): RequestHandler {
  return async (_request, response, next) => {
    const user = await auth.getUser(response.locals.caller.uid);
    if (user.customClaims?.role !== INSTRUCTOR_ROLE) {
      throw new HttpError(403, 'The instructor role is required');
    }
    next();
  };
}

/** Sets or removes the role claim, and keeps the user's other claims. */
export async function setInstructorRole(
  auth: Auth,
  email: string,
  isInstructor: boolean,
): Promise<void> {
  const {uid, customClaims} = await auth.getUserByEmail(email);
  await auth.setCustomUserClaims(uid, {
    ...customClaims,
    role: isInstructor ? INSTRUCTOR_ROLE : undefined,
  });
}
