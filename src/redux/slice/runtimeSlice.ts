import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {NetworkState} from '../../services/device/network';
import type {NotificationPermission} from '../../services/device/notifications';

export const RESOURCES = [
  'profile',
  'catalogue',
  'history',
  'journey',
  'live',
] as const;

export type Resource = (typeof RESOURCES)[number];
export type RequestStatus = 'loading' | 'succeeded' | 'failed';

interface RuntimeState extends NetworkState {
  /** Null until it has been read. */
  notificationPermission: NotificationPermission | null;
  /** The number of mounted screens that have silenced the app's alerts. */
  activePracticeCount: number;
  /** Progress of the one running download, from 0 to 100. */
  downloadPercent: number;
  requestStatuses: Partial<Record<Resource, RequestStatus>>;
}

const initialState: RuntimeState = {
  isOnline: true,
  // Assumed until NetInfo reports, so that no download starts on mobile data.
  isMetered: true,
  notificationPermission: null,
  activePracticeCount: 0,
  downloadPercent: 0,
  requestStatuses: {},
};

/** State of this run of the app. It is not stored. */
export const runtimeSlice = createSlice({
  name: 'runtime',
  initialState,
  reducers: {
    networkChanged(state, {payload}: PayloadAction<NetworkState>) {
      state.isOnline = payload.isOnline;
      state.isMetered = payload.isMetered;
    },
    notificationPermissionRead(
      state,
      {payload}: PayloadAction<NotificationPermission>,
    ) {
      state.notificationPermission = payload;
    },
    practiceStarted(state) {
      state.activePracticeCount += 1;
    },
    practiceEnded(state) {
      state.activePracticeCount -= 1;
    },
    downloadProgressed(state, {payload: fraction}: PayloadAction<number>) {
      state.downloadPercent = Math.floor(fraction * 100);
    },
    requestStatusChanged(
      state,
      {payload}: PayloadAction<{resource: Resource; status: RequestStatus}>,
    ) {
      state.requestStatuses[payload.resource] = payload.status;
    },
  },
});

export const {
  networkChanged,
  notificationPermissionRead,
  practiceStarted,
  practiceEnded,
  downloadProgressed,
  requestStatusChanged,
} = runtimeSlice.actions;
