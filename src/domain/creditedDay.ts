import {createDateFormatter, formatLongDate, type LocalDate} from './localDate';

const formatWeekday = createDateFormatter({weekday: 'long'});

/** Always names the weekday, since a late session can cross midnight. */
export function describeCreditedDay(
  localDate: LocalDate,
  today: LocalDate,
): string {
  return localDate === today
    ? `Today, ${formatWeekday(localDate)}, counts.`
    : `${formatLongDate(localDate)} counts.`;
}
