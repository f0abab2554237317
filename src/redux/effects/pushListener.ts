import type {ClassNotification} from '../../domain/classNotification';
import type {Services} from '../../services/createServices';
import {runInBackground} from '../../services/logging';
import {selectAreNotificationsOn} from '../selectors/account';
import {selectIsReminderOn} from '../selectors/live';
import {selectIsPractising} from '../selectors/runtime';
import type {AppStore} from '../store';
import {refreshResource} from '../thunks/refresh';

export function startPushListener(
  store: AppStore,
  {notifications, push}: Services,
): () => void {
  function handlePush(notification: ClassNotification) {
    const state = store.getState();
    // The server may not have received a toggle that was made offline.
    if (
      selectAreNotificationsOn(state) &&
      selectIsReminderOn(state, notification.liveClassId)
    ) {
      runInBackground(
        'Displaying a push',
        notifications.display(notification, {
          isSilent: selectIsPractising(state),
        }),
      );
    }
    store.dispatch(refreshResource('live'));
  }

  const unsubscribe = push?.subscribe(handlePush);
  return () => unsubscribe?.();
}
