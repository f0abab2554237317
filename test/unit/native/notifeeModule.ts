// The values of Notifee's enums, as its native code receives them.
export const AUTHORIZATION = {
  notDetermined: -1,
  denied: 0,
  authorized: 1,
  provisional: 2,
};
export const ALARM_TYPE = {inexactWhileIdle: 1, exactWhileIdle: 3};

/** The native module of Notifee, and what each system does with its requests. */
export function createNotifeeModule(platform) {
  const device = {
    authorization: AUTHORIZATION.authorized,
    canScheduleExactAlarms: true,
    areChannelsBlocked: false,
    channels: new Map(),
    pending: new Map(),
    displayed: new Map(),
    soundCount: 0,
    fireAlarms() {
      device.pending.forEach(({notification}) => display(notification));
      device.pending.clear();
    },
  };

  function isAudible({id, android, ios}) {
    if (platform === 'ios') {
      return ios.sound !== undefined;
    }
    const isQuietUpdate = android.onlyAlertOnce && device.displayed.has(id);
    return (
      !isQuietUpdate &&
      device.channels.get(android.channelId).sound !== undefined
    );
  }

  function display(notification) {
    if (
      platform === 'android' &&
      !device.channels.has(notification.android.channelId)
    ) {
      return;
    }
    device.soundCount += isAudible(notification) ? 1 : 0;
    device.displayed.set(notification.id, notification);
  }

  async function getNotificationSettings() {
    const authorizationStatus = device.authorization;
    return platform === 'ios'
      ? {authorizationStatus, ios: {}}
      : {
          authorizationStatus,
          android: {alarm: Number(device.canScheduleExactAlarms)},
        };
  }

  const native = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    getNotificationSettings,
    openNotificationSettings: jest.fn(async () => {}),
    openAlarmPermissionSettings: jest.fn(async () => {}),
    isChannelBlocked: async () => device.areChannelsBlocked,
    createChannel: async channel => device.channels.set(channel.id, channel),
    displayNotification: async notification => display(notification),
    getTriggerNotifications: async () => [...device.pending.values()],
    getDisplayedNotifications: async () =>
      [...device.displayed].map(([id, notification]) => ({id, notification})),
    cancelTriggerNotification: async id => device.pending.delete(id),
    cancelAllNotificationsWithIds: async ids =>
      ids.forEach(id => device.pending.delete(id)),
    requestPermission() {
      if (device.authorization === AUTHORIZATION.notDetermined) {
        device.authorization = AUTHORIZATION.authorized;
      }
      return getNotificationSettings();
    },
    async createTriggerNotification(notification, trigger) {
      const isExact = trigger.alarmManager.type > ALARM_TYPE.inexactWhileIdle;
      if (device.canScheduleExactAlarms || !isExact) {
        device.pending.set(notification.id, {notification, trigger});
      }
    },
  };

  return {device, native};
}
