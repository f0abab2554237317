import {z} from 'zod/v3';
import {localDateSchema} from './localDate';

const MAX_SECONDS_PLAYED = 24 * 60 * 60;

/** Body of `POST /completions`, and an item of the device's queue. */
export const completionSchema = z
  .object({
    clientId: z.string().uuid(),
    sessionId: z.string().uuid(),
    startedAt: z.string().datetime(),
    completedAt: z.string().datetime(),
    localDate: localDateSchema,
    secondsPlayed: z.number().int().min(0).max(MAX_SECONDS_PLAYED),
  })
  .strict();

/** Every practised day and every session completed at least once. */
export const completionSummarySchema = z.object({
  days: z.array(z.string()),
  sessionIds: z.array(z.string()),
});

export type Completion = z.infer<typeof completionSchema>;
export type CompletionSummary = z.infer<typeof completionSummarySchema>;

export function summarizeCompletions(
  completions: readonly Completion[],
): CompletionSummary {
  return {
    days: completions.map(completion => completion.localDate),
    sessionIds: completions.map(completion => completion.sessionId),
  };
}

/** The union of two summaries, without duplicates. */
export function mergeSummaries(
  first: CompletionSummary,
  second: CompletionSummary,
): CompletionSummary {
  return {
    days: [...new Set([...first.days, ...second.days])],
    sessionIds: [...new Set([...first.sessionIds, ...second.sessionIds])],
  };
}
