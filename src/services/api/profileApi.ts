import {z} from 'zod/v3';
import {
  profileSchema,
  type Profile,
  type ProfileInput,
  type ProfileUpdate,
} from '../../domain/profile';
import type {ApiClient} from './apiClient';

const PROFILE_PATH = '/api/profile';
const DELETION_TIMEOUT_MS = 60_000;

const savedProfileSchema = z.object({profile: profileSchema});
const optionalProfileSchema = z.object({profile: profileSchema.nullable()});

/** Resolves to null before onboarding. */
export async function fetchProfile(
  api: ApiClient,
  uid: string,
): Promise<Profile | null> {
  const response = await api.request({uid, method: 'GET', path: PROFILE_PATH});
  return optionalProfileSchema.parse(response.data).profile;
}

export async function putProfile(
  api: ApiClient,
  uid: string,
  body: ProfileInput,
): Promise<Profile> {
  const response = await api.request({
    uid,
    method: 'PUT',
    path: PROFILE_PATH,
    body,
  });
  return savedProfileSchema.parse(response.data).profile;
}

export async function patchProfile(
  api: ApiClient,
  uid: string,
  body: ProfileUpdate,
): Promise<Profile> {
  const response = await api.request({
    uid,
    method: 'PATCH',
    path: PROFILE_PATH,
    body,
  });
  return savedProfileSchema.parse(response.data).profile;
}

/** Uses the HTTP protocol of callable functions, so that it shares the client's token handling. */
export async function callDeleteAccount(
  api: ApiClient,
  uid: string,
): Promise<void> {
  await api.request({
    uid,
    method: 'POST',
    path: '/deleteAccount',
    body: {data: {}},
    timeoutMs: DELETION_TIMEOUT_MS,
    // A callable also answers 401 when it cannot fetch Google's keys, which must not pass for "deleted".
    isRepeated401Transient: true,
  });
}
