import {ALARM_TYPE, AUTHORIZATION, createNotifeeModule} from './notifeeModule';
import {setUpPlatform} from './platform';

const REMINDER = {
  id: 'class-reminder-1',
  kind: 'reminder',
  liveClassId: '1',
  title: 'Class starts soon',
  body: 'Slow evening class',
};
const ALARM = {
  notification: REMINDER,
  timestampMs: Date.now() + 3_600_000,
  isSilent: false,
};

let device;
let native;
let Linking;
let notifications;

function setUpNotifications(platform) {
  ({device, native} = createNotifeeModule(platform));
  ({Linking} = setUpPlatform(platform, {NotifeeApiModule: native}));
  notifications =
    require('../../../src/native/notifications').createNotifications();
}

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => setUpNotifications(platform));

  test.each([
    ['notDetermined', false],
    ['denied', false],
    ['authorized', true],
    ['provisional', true],
  ])('the status %s gives isGranted %s', async (status, isGranted) => {
    device.authorization = AUTHORIZATION[status];
    expect(await notifications.getPermission()).toEqual({
      isGranted,
      areAlarmsExact: true,
    });
  });

  test("a request resolves to the user's answer", async () => {
    device.authorization = AUTHORIZATION.notDetermined;
    expect((await notifications.requestPermission()).isGranted).toBe(true);
  });

  test('an alarm replaces the one with the same id', async () => {
    const timestampMs = ALARM.timestampMs + 60_000;
    await notifications.scheduleAlarm(ALARM);
    await notifications.scheduleAlarm({...ALARM, timestampMs});
    expect(await notifications.listAlarms()).toEqual([
      {id: REMINDER.id, timestampMs},
    ]);
  });

  test('a cancelled alarm is not listed', async () => {
    await notifications.scheduleAlarm(ALARM);
    await notifications.cancelAlarm(REMINDER.id);
    expect(await notifications.listAlarms()).toEqual([]);
  });

  test.each([
    [false, 1],
    [true, 0],
  ])(
    'an alarm with isSilent %s is shown with %i sounds',
    async (isSilent, soundCount) => {
      await notifications.scheduleAlarm({...ALARM, isSilent});
      device.fireAlarms();
      expect(device.displayed.get(REMINDER.id)).toMatchObject({
        title: REMINDER.title,
        body: REMINDER.body,
      });
      expect(device.soundCount).toBe(soundCount);
    },
  );

  test('a push after the alarm makes no second sound', async () => {
    await notifications.scheduleAlarm(ALARM);
    device.fireAlarms();
    await notifications.display(REMINDER, {isSilent: false});
    expect(device.soundCount).toBe(1);
  });

  test('a push before the alarm cancels it', async () => {
    await notifications.scheduleAlarm(ALARM);
    await notifications.display(REMINDER, {isSilent: false});
    expect(await notifications.listAlarms()).toEqual([]);
  });
});

describe('on android only', () => {
  beforeEach(() => setUpNotifications('android'));

  test.each([
    [true, 'exactWhileIdle'],
    [false, 'inexactWhileIdle'],
  ])(
    'with the exact alarm permission %s, an alarm is %s',
    async (isAllowed, type) => {
      device.canScheduleExactAlarms = isAllowed;
      await notifications.scheduleAlarm(ALARM);
      expect(device.pending.get(REMINDER.id).trigger.alarmManager).toEqual({
        type: ALARM_TYPE[type],
      });
    },
  );

  test('a blocked channel counts as a denied permission', async () => {
    device.areChannelsBlocked = true;
    expect((await notifications.getPermission()).isGranted).toBe(false);
  });

  test('a silent notification does not vibrate', async () => {
    await notifications.display(REMINDER, {isSilent: true});
    const {channelId} = device.displayed.get(REMINDER.id).android;
    expect(device.channels.get(channelId).vibration).toBe(false);
  });

  test('a press launches the app', async () => {
    await notifications.display(REMINDER, {isSilent: false});
    const {pressAction} = device.displayed.get(REMINDER.id).android;
    expect(pressAction.launchActivity).toBe('default');
  });

  test('markup in a class title is escaped', async () => {
    await notifications.display(
      {...REMINDER, body: '<b>Hips & knees'},
      {isSilent: false},
    );
    expect(device.displayed.get(REMINDER.id).body).toBe(
      '&lt;b&gt;Hips &amp; knees',
    );
  });

  test('openSettings opens the notification settings', async () => {
    await notifications.openSettings();
    expect(native.openNotificationSettings).toHaveBeenCalled();
  });

  test('openAlarmSettings opens the exact alarm setting', async () => {
    await notifications.openAlarmSettings();
    expect(native.openAlarmPermissionSettings).toHaveBeenCalled();
  });
});

describe('on ios only', () => {
  beforeEach(() => setUpNotifications('ios'));

  test('a silent notification does not light the screen', async () => {
    await notifications.display(REMINDER, {isSilent: true});
    expect(device.displayed.get(REMINDER.id).ios.interruptionLevel).toBe(
      'passive',
    );
  });

  test('a class title is not escaped', async () => {
    await notifications.display(
      {...REMINDER, body: 'Hips & knees'},
      {isSilent: false},
    );
    expect(device.displayed.get(REMINDER.id).body).toBe('Hips & knees');
  });

  test("openSettings opens the app's settings", async () => {
    await notifications.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
