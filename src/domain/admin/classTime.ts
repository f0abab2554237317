import {
  parseAbsolute,
  parseDateTime,
  toCalendarDateTime,
  toZoned,
} from '@internationalized/date';
import {z} from 'zod/v3';
import type {ParseResult} from './parseResult';

const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;

const localTimeSchema = z
  .string()
  .length(LOCAL_TIME_LENGTH)
  .datetime({local: true});

/** The UTC timestamp `startsAt` as YYYY-MM-DDTHH:mm in `timeZone`. */
export function formatLocalTime(startsAt: string, timeZone: string): string {
  return parseAbsolute(startsAt, timeZone)
    .toString()
    .slice(0, LOCAL_TIME_LENGTH);
}

/** The UTC timestamp of `localTime` in `timeZone`. Of a time that occurs twice, it is the first. */
export function parseLocalTime(
  localTime: string,
  timeZone: string,
): ParseResult<string> {
  if (!localTimeSchema.safeParse(localTime).success) {
    return {error: 'Choose a date and a time.'};
  }
  const dateTime = parseDateTime(localTime);
  const zoned = toZoned(dateTime, timeZone, 'earlier');
  if (toCalendarDateTime(zoned).compare(dateTime) !== 0) {
    return {
      error:
        "The clocks go forward that day, so that time doesn't exist. Choose another.",
    };
  }
  return {value: zoned.toAbsoluteString()};
}
