import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import {Linking, Platform} from 'react-native';
import type {ClassNotification} from '../domain/classNotification';
import type {
  NotificationPermission,
  Notifications,
} from '../services/device/notifications';
import {gradients} from '../theme/tokens';

// Android fixes a channel's sound when it is created, so silence needs its own channel.
const AUDIBLE_CHANNEL: AndroidChannel = {
  id: 'live-classes',
  name: 'Live classes',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const SILENT_CHANNEL: AndroidChannel = {
  id: 'live-classes-silent',
  name: 'Live classes, during a practice',
  importance: AndroidImportance.LOW,
  lights: false,
  vibration: false,
};

/** Notifee parses a title and a body as HTML on Android. */
function formatText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

/** Creates the channel as well, because Android drops a notification that has none. */
async function prepareNotification(
  {id, title, body}: ClassNotification,
  isSilent: boolean,
): Promise<Notification> {
  const channel = isSilent ? SILENT_CHANNEL : AUDIBLE_CHANNEL;
  await notifee.createChannel(channel);
  return {
    id,
    title: formatText(title),
    body: formatText(body),
    android: {
      channelId: channel.id,
      // Android 7 has no channels, and reads these two from the notification.
      importance: channel.importance,
      sound: channel.sound,
      smallIcon: 'ic_notification',
      color: gradients.day[2],
      onlyAlertOnce: true,
      pressAction: {id: 'default'},
    },
    // A passive notification does not light the screen.
    ios: isSilent ? {interruptionLevel: 'passive'} : {sound: 'default'},
  };
}

async function getPermission(): Promise<NotificationPermission> {
  const settings = await notifee.getNotificationSettings();
  return {
    isGranted:
      settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
      !(await notifee.isChannelBlocked(AUDIBLE_CHANNEL.id)),
    areAlarmsExact:
      settings.android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

export function createNotifications(): Notifications {
  // Notifee requires a background handler. A press only has to open the app.
  notifee.onBackgroundEvent(async () => {});

  return {
    getPermission,
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    cancelAlarm: id => notifee.cancelTriggerNotification(id),

    // openNotificationSettings does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings(),

    async requestPermission() {
      await notifee.requestPermission({badge: false, carPlay: false});
      return getPermission();
    },

    async listAlarms() {
      const alarms = await notifee.getTriggerNotifications();
      return alarms.flatMap(({notification: {id}, trigger}) =>
        id !== undefined && trigger.type === TriggerType.TIMESTAMP
          ? [{id, timestampMs: trigger.timestamp}]
          : [],
      );
    },

    async scheduleAlarm({notification, timestampMs, isSilent}) {
      // Without the permission, Notifee drops an exact alarm and reports no error.
      const {areAlarmsExact} = await getPermission();
      await notifee.createTriggerNotification(
        await prepareNotification(notification, isSilent),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: timestampMs,
          alarmManager: {
            type: areAlarmsExact
              ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
              : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
          },
        },
      );
    },

    async display(notification, {isSilent}) {
      // iOS has no onlyAlertOnce, and plays the sound again for a replacement.
      const isReplacementOnIos =
        Platform.OS === 'ios' &&
        (await notifee.getDisplayedNotifications()).some(
          ({id}) => id === notification.id,
        );
      // An inexact alarm can still be pending when the push for its class arrives.
      await notifee.cancelTriggerNotification(notification.id);
      await notifee.displayNotification(
        await prepareNotification(notification, isSilent || isReplacementOnIos),
      );
    },
  };
}
