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
  /** While true, class reminders make no sound. */
  isPractising: boolean;
  /** Progress of the one running download, from 0 to 100. */
  downloadPercent: number;
  requestStatuses: Partial<Record<Resource, RequestStatus>>;
}

const initialState: RuntimeState = {
  isOnline: true,
  // Assumed until NetInfo reports, so that no download starts on mobile data.
  isMetered: true,
  notificationPermission: null,
  isPractising: false,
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
    practisingChanged(state, {payload}: PayloadAction<boolean>) {
      state.isPractising = payload;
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
  practisingChanged,
  downloadProgressed,
  requestStatusChanged,
} = runtimeSlice.actions;
