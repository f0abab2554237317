import {getLocalTimeZone} from '@internationalized/date';

/** Class times are entered and listed in the browser's time zone. */
export const TIME_ZONE = getLocalTimeZone();
export const TIME_ZONE_LABEL = TIME_ZONE.replaceAll('_', ' ');

const startFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  hour: 'numeric',
  minute: '2-digit',
  timeZone: TIME_ZONE,
  timeZoneName: 'short',
});

export function formatZonedStart(startsAt: string): string {
  return startFormat.format(Date.parse(startsAt));
}
