import {planClassAlarms, type ClassAlarm} from '../../domain/classAlarms';
import type {Services} from '../../services/createServices';
import {createSerialTask} from '../../services/serialTask';
import {selectAreNotificationsOn} from '../selectors/account';
import {
  selectIsPractising,
  selectNotificationPermission,
} from '../selectors/runtime';
import type {AppStore, RootState} from '../store';
import {observeStore} from './observeStore';

function selectAlarmInputs(state: RootState) {
  return {
    schedule: state.live.schedule,
    areNotificationsOn: selectAreNotificationsOn(state),
    permission: selectNotificationPermission(state),
    isPractising: selectIsPractising(state),
  };
}

function planAlarms(state: RootState): ClassAlarm[] {
  const {schedule, areNotificationsOn, isPractising} = selectAlarmInputs(state);
  return schedule && areNotificationsOn
    ? planClassAlarms(schedule, Date.now(), isPractising)
    : [];
}

/** Keeps the device's alarms equal to those that the state calls for. */
export function startAlarmSync(
  store: AppStore,
  {notifications}: Services,
): () => void {
  const syncAlarms = createSerialTask('Syncing class alarms', async () => {
    const plannedAlarms = planAlarms(store.getState());
    for (const {id, timestampMs} of await notifications.listAlarms()) {
      if (
        !plannedAlarms.some(
          alarm =>
            alarm.notification.id === id && alarm.timestampMs === timestampMs,
        )
      ) {
        await notifications.cancelAlarm(id);
      }
    }
    if (!selectNotificationPermission(store.getState())?.isGranted) {
      return;
    }
    for (const alarm of plannedAlarms) {
      // An alarm whose time has passed has fired, or is an inexact one that is about to.
      if (alarm.timestampMs > Date.now()) {
        await notifications.scheduleAlarm(alarm);
      }
    }
  });

  return observeStore(store, selectAlarmInputs, syncAlarms);
}
