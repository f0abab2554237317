import type {Firestore} from 'firebase-admin/firestore';

export const COLLECTIONS = {
  users: 'users',
  sessions: 'sessions',
  journeySteps: 'journeySteps',
  liveClasses: 'liveClasses',
  remindedClasses: 'remindedClasses',
  pendingCancellations: 'pendingCancellations',
} as const;

export function getSessionRef(firestore: Firestore, sessionId: string) {
  return firestore.collection(COLLECTIONS.sessions).doc(sessionId);
}

/** Everything stored about a user is in this document or below it. */
export function getUserRef(firestore: Firestore, userId: string) {
  return firestore.collection(COLLECTIONS.users).doc(userId);
}

export function getAnswersRef(firestore: Firestore, userId: string) {
  return getUserRef(firestore, userId).collection('answers').doc('current');
}

export function getRemindersRef(firestore: Firestore, userId: string) {
  return getUserRef(firestore, userId).collection('reminders');
}

export function getCompletionsRef(firestore: Firestore, userId: string) {
  return getUserRef(firestore, userId).collection('completions');
}

export function getClientIdsRef(firestore: Firestore, userId: string) {
  return getUserRef(firestore, userId).collection('clientIds');
}

export function getSummaryRef(firestore: Firestore, userId: string) {
  return getUserRef(firestore, userId).collection('summary').doc('current');
}
