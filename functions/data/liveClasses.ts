import type {Firestore} from 'firebase-admin/firestore';
import {
  type LiveClass,
  liveClassSchema,
  type LiveSchedule,
} from '../../src/domain/liveClass';
import {parseDocuments} from './parseDocuments';
import {COLLECTIONS, getRemindersRef} from './references';
import {commitUserWrites} from './userWrites';

const MINUTE_MS = 60_000;
const SCHEDULE_HISTORY_MS = 7 * 24 * 60 * MINUTE_MS;

/** The classes that start from `fromMs` to `toMs` inclusive, sorted by start. */
export async function readClassesStarting(
  firestore: Firestore,
  fromMs: number,
  toMs = Infinity,
): Promise<LiveClass[]> {
  const laterClasses = firestore
    .collection(COLLECTIONS.liveClasses)
    .orderBy('startsAt')
    .startAt(new Date(fromMs).toISOString());
  // "10:00:00Z" sorts after "10:00:00.000Z", so the query has a margin and the filter is exact.
  const query = Number.isFinite(toMs)
    ? laterClasses.endAt(new Date(toMs + MINUTE_MS).toISOString())
    : laterClasses;
  const snapshot = await query.get();
  return parseDocuments(liveClassSchema, snapshot.docs).filter(liveClass => {
    const startMs = Date.parse(liveClass.startsAt);
    return startMs >= fromMs && startMs <= toMs;
  });
}

export async function readLiveSchedule(
  firestore: Firestore,
  userId: string,
  nowMs: number,
): Promise<LiveSchedule> {
  const [classes, disabledReminders] = await Promise.all([
    readClassesStarting(firestore, nowMs - SCHEDULE_HISTORY_MS),
    getRemindersRef(firestore, userId).where('enabled', '==', false).get(),
  ]);
  const listedIds = new Set(classes.map(liveClass => liveClass.id));
  return {
    classes,
    disabledReminderIds: disabledReminders.docs
      .map(reminder => reminder.id)
      .filter(classId => listedIds.has(classId)),
  };
}

export async function saveReminderEnabled(
  firestore: Firestore,
  userId: string,
  classId: string,
  enabled: boolean,
): Promise<void> {
  const reminderRef = getRemindersRef(firestore, userId).doc(classId);
  await commitUserWrites(firestore, userId, batch => {
    batch.set(reminderRef, {enabled}, {merge: true});
  });
}
