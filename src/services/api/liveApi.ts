import {liveScheduleSchema, type LiveSchedule} from '../../domain/liveClass';
import type {ApiClient} from './apiClient';

export async function fetchLiveSchedule(
  api: ApiClient,
  uid: string,
): Promise<LiveSchedule> {
  const response = await api.request({
    uid,
    method: 'GET',
    path: '/api/live-classes',
  });
  return liveScheduleSchema.parse(response.data);
}

export async function putReminder(
  api: ApiClient,
  uid: string,
  classId: string,
  enabled: boolean,
): Promise<void> {
  await api.request({
    uid,
    method: 'PUT',
    path: `/api/reminders/${classId}`,
    body: {enabled},
  });
}

export async function registerPushToken(
  api: ApiClient,
  uid: string,
  token: string,
): Promise<void> {
  await api.request({
    uid,
    method: 'PUT',
    path: '/api/push-token',
    body: {token},
  });
}

export async function unregisterPushToken(
  api: ApiClient,
  uid: string,
  token: string,
): Promise<void> {
  await api.request({
    uid,
    method: 'POST',
    path: '/api/push-token/remove',
    body: {token},
  });
}
