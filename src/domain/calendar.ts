import {addDays, addMonths, getWeekStart, type LocalDate} from './localDate';

/** Monday to Sunday of the week that contains `date`. */
export function listWeekDates(date: LocalDate): LocalDate[] {
  const weekStart = getWeekStart(date);
  return Array.from({length: 7}, (_, index) => addDays(weekStart, index));
}

/** The rows of a month grid. A cell outside the month is null. */
export function listMonthWeeks(monthStart: LocalDate): (LocalDate | null)[][] {
  const nextMonthStart = addMonths(monthStart, 1);
  const weeks = [];
  for (
    let weekStart = getWeekStart(monthStart);
    weekStart < nextMonthStart;
    weekStart = addDays(weekStart, 7)
  ) {
    weeks.push(
      listWeekDates(weekStart).map(date =>
        date >= monthStart && date < nextMonthStart ? date : null,
      ),
    );
  }
  return weeks;
}
