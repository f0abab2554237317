import type {RootState} from '../store';

export const selectIsOnline = (state: RootState) => state.runtime.isOnline;

export const selectIsPractising = (state: RootState) =>
  state.runtime.isPractising;

export const selectNotificationPermission = (state: RootState) =>
  state.runtime.notificationPermission;
