import {randomUUID} from 'node:crypto';
import {FieldValue, type Firestore, GrpcStatus} from 'firebase-admin/firestore';
import type {Answers} from '../../src/domain/answers';
import {
  type Profile,
  type ProfileInput,
  profileSchema,
} from '../../src/domain/profile';
import {hasErrorCode} from '../errorCodes';
import {getAnswersRef, getUserRef} from './references';
import {commitUserWrites} from './userWrites';

function createAnswersRecord(answers: Answers) {
  return {...answers, updatedAt: FieldValue.serverTimestamp()};
}

export async function readProfile(
  firestore: Firestore,
  userId: string,
): Promise<Profile | null> {
  const [user, answers] = await firestore.getAll(
    getUserRef(firestore, userId),
    getAnswersRef(firestore, userId),
  );
  if (!user?.exists || !answers?.exists) {
    return null;
  }
  return profileSchema.parse({...user.data(), answers: answers.data()});
}

export async function updateProfile(
  firestore: Firestore,
  userId: string,
  {answers, ...userFields}: Partial<Profile>,
): Promise<void> {
  await commitUserWrites(firestore, userId, batch => {
    batch.set(getUserRef(firestore, userId), userFields, {merge: true});
    if (answers) {
      batch.set(getAnswersRef(firestore, userId), createAnswersRecord(answers));
    }
  });
}

/** Creates the profile, or updates it and keeps its `id` and `createdAt`. */
export async function saveProfile(
  firestore: Firestore,
  identity: {uid: string; email?: string},
  {answers, name, ...settings}: ProfileInput,
): Promise<void> {
  const {uid, email = ''} = identity;
  const userFields = {
    ...settings,
    // Firestore rejects the lone surrogate of a truncated emoji; encoding replaces it.
    name: Buffer.from(name).toString(),
    email,
    onboardingDone: true,
  };
  try {
    await firestore
      .batch()
      .create(getUserRef(firestore, uid), {
        ...userFields,
        id: randomUUID(),
        authId: uid,
        createdAt: new Date().toISOString(),
      })
      .set(getAnswersRef(firestore, uid), createAnswersRecord(answers))
      .commit();
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.ALREADY_EXISTS)) {
      throw error;
    }
    await updateProfile(firestore, uid, {...userFields, answers});
  }
}
