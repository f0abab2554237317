import {notificationPermissionRead} from '../slice/runtimeSlice';
import type {AppThunk} from '../store';

export function readNotificationPermission(): AppThunk {
  return async (dispatch, _getState, {notifications}) => {
    dispatch(notificationPermissionRead(await notifications.getPermission()));
  };
}

/** Resolves to whether the permission is granted. */
export function requestNotificationPermission(): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, {notifications}) => {
    const permission = await notifications.requestPermission();
    dispatch(notificationPermissionRead(permission));
    return permission.isGranted;
  };
}

/** Asks first: Android reports "denied" before it has asked, and iOS lists an app in Settings only after. */
export function openNotificationSettings(): AppThunk {
  return async (dispatch, _getState, {notifications}) => {
    if (!(await dispatch(requestNotificationPermission()))) {
      await notifications.openSettings();
    }
  };
}
