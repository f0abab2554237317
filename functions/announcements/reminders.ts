import {createReminderNotification} from '../../src/domain/classNotification';
import {getClassStatus, REMINDER_LEAD_MS} from '../../src/domain/liveClass';
import {readClassesStarting} from '../data/liveClasses';
import {COLLECTIONS} from '../data/references';
import {
  type AnnouncementDependencies,
  sendAnnouncement,
} from './sendAnnouncement';

/** Reminders are keyed on `startsAt`, so moving a class by any means re-arms them. */
export async function sendDueReminders(
  dependencies: AnnouncementDependencies,
  nowMs: number,
): Promise<void> {
  const {firestore} = dependencies;
  const classes = await readClassesStarting(
    firestore,
    nowMs,
    nowMs + REMINDER_LEAD_MS,
  );
  const dueClasses = classes.filter(
    liveClass => getClassStatus(liveClass, nowMs) === 'scheduled',
  );

  for (const liveClass of dueClasses) {
    const startsAt = new Date(liveClass.startsAt).toISOString();
    // The marker saves the remaining ticks before the class from reading every user again.
    const marker = await firestore
      .collection(COLLECTIONS.remindedClasses)
      .doc(liveClass.id)
      .get();
    if (marker.get('startsAt') === startsAt) {
      continue;
    }
    const announcement = {
      notification: createReminderNotification(liveClass),
      deduplicationKey: startsAt,
    };
    if (await sendAnnouncement(dependencies, announcement, nowMs)) {
      await marker.ref.set({startsAt});
    }
  }
}
