import {DELETION_TIMEOUT_SECONDS} from '../../domain/accountDeletion';
import type {SignInValues, SignUpValues} from '../../domain/credentials';
import {callDeleteAccount, fetchProfile} from '../../services/api/profileApi';
import {
  CredentialsRejectedError,
  type AuthUser,
} from '../../services/auth/authService';
import {removeKeys, USER_DATA_KEY_PREFIX} from '../../services/device/storage';
import {runInBackground} from '../../services/logging';
import {userDataCleared} from '../persistence';
import {requireUid, selectUid} from '../selectors/account';
import {
  credentialsRejected,
  deletionExpired,
  deletionRequested,
  signedIn,
} from '../slice/accountSlice';
import type {AppThunk} from '../store';
import {unregisterPush} from './push';
import {refreshResource} from './refresh';

/** Downloaded files and alarms follow the state, so their effects remove them. */
function clearUserData(): AppThunk {
  return async (dispatch, _getState, {storage, push, flushStoredState}) => {
    dispatch(userDataCleared());
    runInBackground(
      'Removing user data',
      removeKeys(storage, USER_DATA_KEY_PREFIX),
    );
    if (push) {
      runInBackground('Deleting the push token', push.deleteToken());
    }
    await flushStoredState();
  };
}

function activateUser(user: AuthUser, isNewAccount: boolean): AppThunk {
  return async (dispatch, getState) => {
    if (getState().account.user?.uid !== user.uid) {
      await dispatch(clearUserData());
    }
    dispatch(signedIn({user, isNewAccount}));
  };
}

export function signUp(values: SignUpValues): AppThunk {
  return async (dispatch, _getState, {auth}) =>
    dispatch(activateUser(await auth.signUp(values), true));
}

export function signIn(values: SignInValues): AppThunk {
  return async (dispatch, _getState, {auth}) =>
    dispatch(activateUser(await auth.signIn(values), false));
}

/** A sign-out that the user asked for. Unsent completions stay under their uid. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, {auth}) => {
    await dispatch(unregisterPush());
    await dispatch(clearUserData());
    await auth.signOut();
  };
}

function clearDeletedAccount(uid: string): AppThunk {
  return async (dispatch, _getState, {auth, completionQueue}) => {
    // First, because `deletionRequestedAtMs` is what resumes this after a kill.
    await completionQueue.clear(uid);
    await dispatch(clearUserData());
    await auth.signOut();
  };
}

/** A sign-out that the user did not ask for clears nothing, unless it confirms a deletion. */
export function handleRejectedCredentials(uid: string): AppThunk {
  return async (dispatch, getState, {auth}) => {
    if (selectUid(getState()) !== uid) {
      return;
    }
    if (getState().account.deletionRequestedAtMs !== null) {
      await dispatch(clearDeletedAccount(uid));
    } else {
      dispatch(credentialsRejected());
      await auth.signOut();
    }
  };
}

/** A profile that outlives the function's timeout shows that a requested deletion never happened. */
export function expireDeletionRequest(): AppThunk {
  return async (dispatch, getState, {api}) => {
    const uid = selectUid(getState());
    const requestedAtMs = getState().account.deletionRequestedAtMs;
    if (
      uid === null ||
      requestedAtMs === null ||
      Date.now() - requestedAtMs <= DELETION_TIMEOUT_SECONDS * 1000
    ) {
      return;
    }
    const profile = await fetchProfile(api, uid);
    if (profile && getState().account.deletionRequestedAtMs === requestedAtMs) {
      dispatch(deletionExpired());
    }
  };
}

export function deleteAccount(): AppThunk {
  return async (dispatch, getState, {api, flushStoredState}) => {
    const uid = requireUid(getState());
    // Proves the credentials first, so that a later rejection can only mean "deleted".
    await fetchProfile(api, uid);
    dispatch(deletionRequested(Date.now()));
    await flushStoredState();
    try {
      await callDeleteAccount(api, uid);
    } catch (error) {
      if (!(error instanceof CredentialsRejectedError)) {
        // If only the reply was lost, this request is rejected, which clears the device.
        await dispatch(refreshResource('profile'));
        throw error;
      }
    }
    await dispatch(clearDeletedAccount(uid));
  };
}
