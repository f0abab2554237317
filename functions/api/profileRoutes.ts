import {Router} from 'express';
import {
  type Profile,
  profileInputSchema,
  profileUpdateSchema,
} from '../../src/domain/profile';
import {readProfile, saveProfile, updateProfile} from '../data/profiles';
import {MissingProfileError} from '../data/userWrites';
import {deleteUserData} from '../deleteAccount';
import type {ServerDependencies} from '../dependencies';
import {hasIdentity} from '../http/authentication';
import {HttpError} from '../http/errors';
import {parseInput} from '../http/validation';

export function createProfileRoutes(dependencies: ServerDependencies): Router {
  const {auth, firestore} = dependencies;
  const router = Router();

  async function readSavedProfile(userId: string): Promise<Profile> {
    const profile = await readProfile(firestore, userId);
    if (!profile) {
      throw new MissingProfileError();
    }
    return profile;
  }

  router.get('/profile', async (_request, response) => {
    const {uid} = response.locals.caller;
    response.json({profile: await readProfile(firestore, uid)});
  });

  router.put('/profile', async (request, response) => {
    const {caller} = response.locals;
    const input = parseInput(profileInputSchema, request.body);
    await saveProfile(firestore, caller, input);
    // Only this write can recreate a deleted user. While the identity exists, a
    // concurrent deletion still has its last sweep to run; otherwise undo it here.
    if (!(await hasIdentity(auth, caller.uid))) {
      await deleteUserData(dependencies, caller.uid);
      throw new HttpError(401, 'The account was deleted');
    }
    response.json({profile: await readSavedProfile(caller.uid)});
  });

  router.patch('/profile', async (request, response) => {
    const {uid} = response.locals.caller;
    const update = parseInput(profileUpdateSchema, request.body);
    await updateProfile(firestore, uid, update);
    response.json({profile: await readSavedProfile(uid)});
  });

  return router;
}
