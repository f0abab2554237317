import moment from 'moment';
import {z} from 'zod/v3';

/** A calendar date as YYYY-MM-DD. It has no time zone and sorts as a string. */
export type LocalDate = string;

const LOCAL_DATE_FORMAT = 'YYYY-MM-DD';

export const localDateSchema = z.string().date();

// Hermes keeps `Date` in the time zone that the process started in. A new
// Intl.DateTimeFormat reads the current zone, so none of these are cached.

/** The date of `timestampMs` in `timeZone`, which defaults to the device's. */
export function getLocalDate(
  timestampMs: number,
  timeZone?: string,
): LocalDate {
  const formatted = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    timeZone,
  }).format(timestampMs);
  return moment.utc(formatted, 'MM/DD/YYYY').format(LOCAL_DATE_FORMAT);
}

/** The hour (0 to 23) of `timestampMs` in `timeZone`, which defaults to the device's. */
export function getLocalHour(timestampMs: number, timeZone?: string): number {
  const formatted = new Intl.DateTimeFormat('en-US', {
    hour: 'numeric',
    timeZone,
  }).format(timestampMs);
  // iOS applies the user's 24-hour setting to every locale; 'H A' parses both forms.
  return moment.utc(formatted, 'H A').hour();
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return moment.utc(date).add(dayCount, 'days').format(LOCAL_DATE_FORMAT);
}

export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return moment.utc(date).add(monthCount, 'months').format(LOCAL_DATE_FORMAT);
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return moment.utc(date).startOf('isoWeek').format(LOCAL_DATE_FORMAT);
}

export function getMonthStart(date: LocalDate): LocalDate {
  return moment.utc(date).startOf('month').format(LOCAL_DATE_FORMAT);
}

/** Returns a function that labels a `LocalDate` in the device's locale. */
export function createDateFormatter(
  options: Intl.DateTimeFormatOptions,
): (date: LocalDate) => string {
  let format: Intl.DateTimeFormat | undefined;
  return date => {
    // Created on first use, because construction is slow enough to delay start-up.
    format ??= new Intl.DateTimeFormat(undefined, {
      ...options,
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return format.format(Date.parse(date));
  };
}

export const formatLongDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
});

export const formatWeekdayInitial = createDateFormatter({weekday: 'narrow'});
