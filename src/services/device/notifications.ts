import type {ClassAlarm} from '../../domain/classAlarms';
import type {ClassNotification} from '../../domain/classNotification';

export interface NotificationPermission {
  isGranted: boolean;
  /** False when Android denies exact alarms, so that a reminder can arrive late. */
  areAlarmsExact: boolean;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission(): Promise<NotificationPermission>;
  openSettings(): Promise<void>;
  openAlarmSettings(): Promise<void>;
  listAlarms(): Promise<{id: string; timestampMs: number}[]>;
  /** Replaces the alarm with the same notification id. `timestampMs` must be in the future. */
  scheduleAlarm(alarm: ClassAlarm): Promise<void>;
  cancelAlarm(id: string): Promise<void>;
  /** Replaces a displayed notification with the same id, without a second sound. */
  display(
    notification: ClassNotification,
    options: {isSilent: boolean},
  ): Promise<void>;
}
