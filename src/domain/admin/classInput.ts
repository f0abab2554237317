import {z} from 'zod/v3';
import {type LiveClass, liveClassSchema} from '../liveClass';
import {formatLocalTime, parseLocalTime} from './classTime';
import {createLinkSchema} from './link';

/** Allows adding a class that has only just begun. */
const LATE_START_TOLERANCE_MS = 15 * 60_000;

/** The body of `PUT /live-classes/:id`. `stored` is undefined for a new class. */
export function createClassInputSchema(
  stored: LiveClass | undefined,
  nowMs: number,
) {
  return liveClassSchema
    .pick({title: true, durationMin: true})
    .extend({
      streamUrl: createLinkSchema(),
      startsAt: liveClassSchema.shape.startsAt.refine(
        startsAt =>
          startsAt === stored?.startsAt ||
          Date.parse(startsAt) >= nowMs - LATE_START_TOLERANCE_MS,
        'That time has already passed.',
      ),
    })
    .strict();
}

export type ClassInput = z.infer<ReturnType<typeof createClassInputSchema>>;

/** The class form, whose `startsAt` is a local time in `timeZone`. Its output is a `ClassInput`. */
export function createClassFormSchema(
  stored: LiveClass | undefined,
  nowMs: number,
  timeZone: string,
) {
  const inputSchema = createClassInputSchema(stored, nowMs);
  const localTimeSchema = z.string().transform((localTime, context) => {
    // An unedited time may be the second of two when the clocks go back, and must not move.
    if (stored && localTime === formatLocalTime(stored.startsAt, timeZone)) {
      return stored.startsAt;
    }
    const {value, error} = parseLocalTime(localTime, timeZone);
    if (error) {
      context.addIssue({code: 'custom', message: error});
    }
    return value ?? z.NEVER;
  });
  return inputSchema.extend({
    startsAt: localTimeSchema.pipe(inputSchema.shape.startsAt),
  });
}
