import {z} from 'zod/v3';
import {journeyStepSchema, type JourneyStep} from '../../domain/journey';
import {
  captionSchema,
  listedSessionSchema,
  type Caption,
  type ListedSession,
} from '../../domain/session';
import type {ApiClient} from './apiClient';

const sessionListSchema = z.object({sessions: z.array(listedSessionSchema)});
const mediaAddressSchema = z.object({
  url: z.string().url(),
  mediaVersion: z.number(),
});
const captionListSchema = z.object({captions: z.array(captionSchema)});
const stepListSchema = z.object({steps: z.array(journeyStepSchema)});

export type MediaAddress = z.infer<typeof mediaAddressSchema>;

export interface Catalogue {
  sessions: ListedSession[];
  etag: string | null;
}

/** Resolves to null if the catalogue still matches `etag`. */
export async function fetchCatalogue(
  api: ApiClient,
  uid: string,
  etag: string | null,
): Promise<Catalogue | null> {
  const response = await api.request({
    uid,
    method: 'GET',
    path: '/api/sessions',
    headers: etag ? {'If-None-Match': etag} : {},
  });
  if (response.status === 304) {
    return null;
  }
  return {
    sessions: sessionListSchema.parse(response.data).sessions,
    etag: response.headers.etag ?? null,
  };
}

/** The address is valid for at least 12 hours and answers Range requests. */
export async function fetchMediaAddress(
  api: ApiClient,
  uid: string,
  sessionId: string,
): Promise<MediaAddress> {
  const response = await api.request({
    uid,
    method: 'GET',
    path: `/api/sessions/${sessionId}/media`,
  });
  return mediaAddressSchema.parse(response.data);
}

export async function fetchCaptions(
  api: ApiClient,
  uid: string,
  sessionId: string,
): Promise<Caption[]> {
  const response = await api.request({
    uid,
    method: 'GET',
    path: `/api/sessions/${sessionId}/captions`,
  });
  return captionListSchema.parse(response.data).captions;
}

export async function fetchJourneySteps(
  api: ApiClient,
  uid: string,
): Promise<JourneyStep[]> {
  const response = await api.request({
    uid,
    method: 'GET',
    path: '/api/journey',
  });
  return stepListSchema.parse(response.data).steps;
}
