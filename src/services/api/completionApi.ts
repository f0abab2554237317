import {z} from 'zod/v3';
import {
  completionSummarySchema,
  type Completion,
  type CompletionSummary,
} from '../../domain/completion';
import type {ApiClient} from './apiClient';

const acknowledgementSchema = z.object({stored: z.boolean()});

/** Resolves only when the server has the completion, as a new record or as a duplicate. */
export async function postCompletion(
  api: ApiClient,
  uid: string,
  completion: Completion,
): Promise<void> {
  const response = await api.request({
    uid,
    method: 'POST',
    path: '/api/completions',
    body: completion,
  });
  acknowledgementSchema.parse(response.data);
}

export async function fetchCompletionSummary(
  api: ApiClient,
  uid: string,
): Promise<CompletionSummary> {
  const response = await api.request({
    uid,
    method: 'GET',
    path: '/api/completions/summary',
  });
  return completionSummarySchema.parse(response.data);
}
