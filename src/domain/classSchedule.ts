import {
  addDays,
  createDateFormatter,
  getLocalDate,
  type LocalDate,
} from './localDate';
import {getClassEndMs, type LiveClass} from './liveClass';

const formatShortDate = createDateFormatter({
  weekday: 'short',
  day: 'numeric',
  month: 'short',
});

/** `classes` must be sorted by start. Past classes are returned latest first. */
export function groupClasses(
  classes: readonly LiveClass[],
  nowMs: number,
): {upcoming: LiveClass[]; past: LiveClass[]} {
  return {
    upcoming: classes.filter(liveClass => getClassEndMs(liveClass) > nowMs),
    past: classes
      .filter(liveClass => getClassEndMs(liveClass) <= nowMs)
      .reverse(),
  };
}

function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, 1) ? 'Tomorrow' : formatShortDate(date);
}

/** "Tomorrow, 18:30" in `timeZone`, which defaults to the device's. */
export function formatClassStart(
  liveClass: LiveClass,
  today: LocalDate,
  timeZone?: string,
): string {
  const startMs = Date.parse(liveClass.startsAt);
  const time = new Intl.DateTimeFormat(undefined, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone,
  }).format(startMs);
  return `${formatRelativeDate(getLocalDate(startMs, timeZone), today)}, ${time}`;
}
