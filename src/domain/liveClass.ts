import {z} from 'zod/v3';
import {titleSchema} from './session';

const MINUTE_MS = 60_000;

export const REMINDER_LEAD_MS = 15 * MINUTE_MS;
const JOIN_LEAD_MS = 10 * MINUTE_MS;

export const httpsUrlSchema = z
  .string()
  .trim()
  .max(2048)
  .url()
  .regex(/^https:\/\//i, 'Must start with https://');

export const liveClassSchema = z.object({
  id: z.string().uuid(),
  title: titleSchema,
  startsAt: z.string().datetime(),
  durationMin: z.number().int().min(1).max(480),
  streamUrl: httpsUrlSchema,
  status: z.enum(['scheduled', 'live', 'ended', 'cancelled']),
});

export type LiveClass = z.infer<typeof liveClassSchema>;

/** Response of `GET /live-classes`. A reminder is on unless its class id is listed as disabled. */
export const liveScheduleSchema = z.object({
  classes: z.array(liveClassSchema),
  disabledReminderIds: z.array(z.string()),
});

export type LiveSchedule = z.infer<typeof liveScheduleSchema>;

export function getClassEndMs(liveClass: LiveClass): number {
  return Date.parse(liveClass.startsAt) + liveClass.durationMin * MINUTE_MS;
}

/** The status at `nowMs`. Only "cancelled" is read from the record; the others follow the clock. */
export function getClassStatus(
  liveClass: LiveClass,
  nowMs: number,
): LiveClass['status'] {
  if (liveClass.status === 'cancelled') {
    return 'cancelled';
  }
  if (nowMs < Date.parse(liveClass.startsAt)) {
    return 'scheduled';
  }
  return nowMs < getClassEndMs(liveClass) ? 'live' : 'ended';
}

export function canJoinClass(liveClass: LiveClass, nowMs: number): boolean {
  const status = getClassStatus(liveClass, nowMs);
  const opensAtMs = Date.parse(liveClass.startsAt) - JOIN_LEAD_MS;
  return status === 'live' || (status === 'scheduled' && nowMs >= opensAtMs);
}
