import {
  registerPushToken,
  unregisterPushToken,
} from '../../services/api/liveApi';
import {logFailure} from '../../services/logging';
import {runWithTimeout} from '../../services/timing';
import {requireUid} from '../selectors/account';
import type {AppThunk} from '../store';

/** Signing out must work on a connection that hangs. */
const UNREGISTER_TIMEOUT_MS = 3000;

export function registerPush(): AppThunk {
  return async (_dispatch, getState, {api, push}) => {
    if (push) {
      await registerPushToken(
        api,
        requireUid(getState()),
        await push.getToken(),
      );
    }
  };
}

/** Never rejects: the token is also deleted on the device, which stops delivery by itself. */
export function unregisterPush(): AppThunk {
  return async (_dispatch, getState, {api, push}) => {
    if (!push) {
      return;
    }
    try {
      await runWithTimeout(UNREGISTER_TIMEOUT_MS, async () =>
        unregisterPushToken(api, requireUid(getState()), await push.getToken()),
      );
    } catch (error) {
      logFailure('Unregistering the push token', error);
    }
  };
}
