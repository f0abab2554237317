import {
  addDays,
  addMonths,
  getMonthStart,
  getWeekStart,
  type LocalDate,
} from './localDate';

const DAY_MS = 86_400_000;
const DAYS_PER_WEEK = 7;

export interface ConsistencySummary {
  daysThisWeek: number;
  daysThisMonth: number;
  currentStreak: number;
  longestStreak: number;
}

/** Days since the epoch. A date-only ISO string parses as UTC, so daylight saving has no effect. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

function countRunEndingOn(
  dayNumbers: ReadonlySet<number>,
  lastDayNumber: number,
): number {
  let runLength = 0;
  while (dayNumbers.has(lastDayNumber - runLength)) {
    runLength += 1;
  }
  return runLength;
}

function countLongestRun(dayNumbers: ReadonlySet<number>): number {
  let longestRun = 0;
  for (const dayNumber of dayNumbers) {
    if (!dayNumbers.has(dayNumber + 1)) {
      longestRun = Math.max(
        longestRun,
        countRunEndingOn(dayNumbers, dayNumber),
      );
    }
  }
  return longestRun;
}

function countDaysInRange(
  dayNumbers: ReadonlySet<number>,
  start: LocalDate,
  exclusiveEnd: LocalDate,
): number {
  const endDayNumber = toDayNumber(exclusiveEnd);
  let dayCount = 0;
  for (
    let dayNumber = toDayNumber(start);
    dayNumber < endDayNumber;
    dayNumber += 1
  ) {
    dayCount += dayNumbers.has(dayNumber) ? 1 : 0;
  }
  return dayCount;
}

/** `days` may be unsorted and may contain duplicates. */
export function summarizeConsistency(
  days: readonly LocalDate[],
  today: LocalDate,
): ConsistencySummary {
  const dayNumbers = new Set(days.map(toDayNumber));
  const todayNumber = toDayNumber(today);
  const weekStart = getWeekStart(today);
  const monthStart = getMonthStart(today);
  // The streak does not break until today is over.
  const streakEnd = dayNumbers.has(todayNumber) ? todayNumber : todayNumber - 1;
  return {
    daysThisWeek: countDaysInRange(
      dayNumbers,
      weekStart,
      addDays(weekStart, DAYS_PER_WEEK),
    ),
    daysThisMonth: countDaysInRange(
      dayNumbers,
      monthStart,
      addMonths(monthStart, 1),
    ),
    currentStreak: countRunEndingOn(dayNumbers, streakEnd),
    longestStreak: countLongestRun(dayNumbers),
  };
}
