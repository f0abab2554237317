import {runInBackground} from '../../services/logging';
import {
  selectAccountPhase,
  selectAreNotificationsOn,
} from '../selectors/account';
import type {AppStore, RootState} from '../store';
import {requestNotificationPermission} from '../thunks/notifications';
import {observeStore} from './observeStore';

function selectNeedsPermission(state: RootState): boolean {
  return (
    selectAccountPhase(state) === 'ready' && selectAreNotificationsOn(state)
  );
}

/** Asks when reminders become active: after onboarding, a sign-in or the switch in Profile, but not at a start. */
export function startPermissionPrompt(store: AppStore): () => void {
  let wasNeeded = selectNeedsPermission(store.getState());
  return observeStore(store, selectNeedsPermission, isNeeded => {
    if (isNeeded && !wasNeeded) {
      runInBackground(
        'Requesting the notification permission',
        store.dispatch(requestNotificationPermission()),
      );
    }
    wasNeeded = isNeeded;
  });
}
