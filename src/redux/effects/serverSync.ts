import {AppState} from 'react-native';
import type {Services} from '../../services/createServices';
import {runInBackground} from '../../services/logging';
import {selectAccountPhase, selectUid} from '../selectors/account';
import {selectIsOnline} from '../selectors/runtime';
import {networkChanged, RESOURCES} from '../slice/runtimeSlice';
import type {AppStore} from '../store';
import {
  expireDeletionRequest,
  handleRejectedCredentials,
} from '../thunks/account';
import {loadQueuedCompletions} from '../thunks/completions';
import {readNotificationPermission} from '../thunks/notifications';
import {syncTimeZone} from '../thunks/profile';
import {registerPush} from '../thunks/push';
import {refreshResource} from '../thunks/refresh';
import {observeStore} from './observeStore';

/** Syncs with the server on sign-in, on reconnect and on foreground. Returns the unsubscribe functions. */
export function startServerSync(
  store: AppStore,
  {api, completionQueue, network}: Services,
): (() => void)[] {
  const {dispatch, getState} = store;

  function activateQueue(uid: string | null) {
    completionQueue.setActiveUser(uid);
    if (uid !== null) {
      runInBackground(
        'Loading queued completions',
        dispatch(loadQueuedCompletions(uid)),
      );
    }
  }

  function syncResources() {
    if (selectIsOnline(getState())) {
      completionQueue.flush();
      runInBackground(
        'Checking a deletion request',
        dispatch(expireDeletionRequest()),
      );
      RESOURCES.forEach(resource => dispatch(refreshResource(resource)));
    }
  }

  // These writes need the profile to exist.
  function syncDeviceDetails() {
    if (
      selectIsOnline(getState()) &&
      selectAccountPhase(getState()) === 'ready'
    ) {
      runInBackground('Saving the time zone', dispatch(syncTimeZone()));
      runInBackground('Registering the push token', dispatch(registerPush()));
    }
  }

  function readPermission() {
    runInBackground(
      'Reading the notification permission',
      dispatch(readNotificationPermission()),
    );
  }

  readPermission();
  const appStateSubscription = AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      // iOS delivers no network events to a suspended app.
      runInBackground('Reading the network state', network.refresh());
      readPermission();
      syncResources();
      syncDeviceDetails();
    }
  });

  return [
    () => appStateSubscription.remove(),
    network.subscribe(networkState => dispatch(networkChanged(networkState))),
    api.onCredentialsRejected(uid =>
      runInBackground('Signing out', dispatch(handleRejectedCredentials(uid))),
    ),
    observeStore(store, selectUid, activateQueue),
    observeStore(
      store,
      state => [selectUid(state), selectIsOnline(state)],
      syncResources,
    ),
    observeStore(
      store,
      state => [selectAccountPhase(state), selectIsOnline(state)],
      syncDeviceDetails,
    ),
  ];
}
