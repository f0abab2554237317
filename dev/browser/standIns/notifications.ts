import type {ClassAlarm} from '../../../src/domain/classAlarms';
import type {
  NotificationPermission,
  Notifications,
} from '../../../src/services/device/notifications';
import {showBanner} from './notificationBanner';

const ALARM_CHECK_INTERVAL_MS = 1000;

/** Draws notifications in the page. Opening the preview with `?notifications=denied` denies the permission. */
export function createBrowserNotifications(): Notifications {
  const alarms = new Map<string, ClassAlarm>();
  const permission: NotificationPermission = {
    isGranted:
      new URLSearchParams(window.location.search).get('notifications') !==
      'denied',
    areAlarmsExact: true,
  };

  async function openSettings(): Promise<void> {
    showBanner({
      id: 'device-settings',
      title: 'Device settings',
      body: "On a phone, this opens the app's settings.",
    });
  }

  setInterval(() => {
    for (const [id, {notification, timestampMs}] of alarms) {
      if (timestampMs <= Date.now()) {
        alarms.delete(id);
        showBanner(notification);
      }
    }
  }, ALARM_CHECK_INTERVAL_MS);

  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings,
    openAlarmSettings: openSettings,
    listAlarms: async () =>
      [...alarms].map(([id, {timestampMs}]) => ({id, timestampMs})),
    async scheduleAlarm(alarm) {
      alarms.set(alarm.notification.id, alarm);
    },
    async cancelAlarm(id) {
      alarms.delete(id);
    },
    display: async notification => showBanner(notification),
  };
}
