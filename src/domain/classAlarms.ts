import {
  createReminderNotification,
  type ClassNotification,
} from './classNotification';
import {getClassStatus, REMINDER_LEAD_MS, type LiveSchedule} from './liveClass';
import {MAX_DURATION_SEC} from './session';

/** Android's Notifee holds 50 pending triggers and iOS holds 64. */
const MAX_ALARM_COUNT = 50;

export interface ClassAlarm {
  notification: ClassNotification;
  timestampMs: number;
  isSilent: boolean;
}

/** One alarm per class that has not started and has its reminder on, earliest first. */
export function planClassAlarms(
  schedule: LiveSchedule,
  nowMs: number,
  isPractising: boolean,
): ClassAlarm[] {
  return schedule.classes
    .filter(liveClass => getClassStatus(liveClass, nowMs) === 'scheduled')
    .filter(liveClass => !schedule.disabledReminderIds.includes(liveClass.id))
    .map(liveClass => {
      const timestampMs = Date.parse(liveClass.startsAt) - REMINDER_LEAD_MS;
      // Later alarms keep their sound, in case the app is killed during the practice.
      const isSilent =
        isPractising && timestampMs < nowMs + MAX_DURATION_SEC * 1000;
      return {
        notification: createReminderNotification(liveClass),
        timestampMs,
        isSilent,
      };
    })
    .sort((first, second) => first.timestampMs - second.timestampMs)
    .slice(0, MAX_ALARM_COUNT);
}
