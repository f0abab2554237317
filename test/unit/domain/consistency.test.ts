import fc from 'fast-check';
import {listMonthWeeks, listWeekDates} from '../../../src/domain/calendar';
import {summarizeConsistency} from '../../../src/domain/consistency';
import {
  localDateArbitrary,
  PROPERTY_OPTIONS,
  shiftDate,
} from '../../support/app/arbitraries';

const THREE_DAYS = ['2027-01-04', '2027-01-05', '2027-01-06'];

function assertForAnyHistory(check) {
  const daysArbitrary = fc.array(localDateArbitrary, {
    maxLength: 250,
    size: 'max',
  });
  fc.assert(
    fc.property(daysArbitrary, localDateArbitrary, check),
    PROPERTY_OPTIONS,
  );
}

describe('summarizeConsistency', () => {
  test('no days give zero counts', () => {
    expect(summarizeConsistency([], '2027-01-07')).toEqual({
      daysThisWeek: 0,
      daysThisMonth: 0,
      currentStreak: 0,
      longestStreak: 0,
    });
  });

  test('the streak ends yesterday while today has no completion', () => {
    expect(summarizeConsistency(THREE_DAYS, '2027-01-07').currentStreak).toBe(
      3,
    );
  });

  test('a completion today extends the streak', () => {
    expect(
      summarizeConsistency([...THREE_DAYS, '2027-01-07'], '2027-01-07')
        .currentStreak,
    ).toBe(4);
  });

  test('a missed day resets the current streak and keeps the longest', () => {
    expect(summarizeConsistency(THREE_DAYS, '2027-01-08')).toMatchObject({
      currentStreak: 0,
      longestStreak: 3,
    });
  });

  test('a Sunday belongs to the week of the Monday before it', () => {
    const days = ['2026-12-27', '2026-12-28', '2027-01-03'];
    expect(summarizeConsistency(days, '2027-01-03')).toMatchObject({
      daysThisWeek: 2,
      daysThisMonth: 1,
    });
  });

  test('a day after today, from travelling west, is not part of the current streak', () => {
    expect(summarizeConsistency(THREE_DAYS, '2027-01-05').currentStreak).toBe(
      2,
    );
  });

  test('order and duplicates do not affect the result', () => {
    assertForAnyHistory((days, today) => {
      expect(summarizeConsistency([...days, ...days].reverse(), today)).toEqual(
        summarizeConsistency(days, today),
      );
    });
  });

  test('daysThisMonth counts the distinct days with the prefix of today', () => {
    assertForAnyHistory((days, today) => {
      const expected = new Set(
        days.filter(day => day.startsWith(today.slice(0, 7))),
      ).size;
      expect(summarizeConsistency(days, today).daysThisMonth).toBe(expected);
    });
  });

  test('longestStreak is the longest run in a day-by-day scan', () => {
    assertForAnyHistory((days, today) => {
      const marks = Array.from({length: 111}, (_, index) =>
        days.includes(shiftDate('2027-12-20', index)) ? 'x' : ' ',
      );
      const runLengths = marks
        .join('')
        .split(' ')
        .map(run => run.length);
      expect(summarizeConsistency(days, today).longestStreak).toBe(
        Math.max(...runLengths),
      );
    });
  });

  test('the first completion of today raises each current count by one', () => {
    assertForAnyHistory((days, today) => {
      const before = summarizeConsistency(
        days.filter(day => day !== today),
        today,
      );
      expect(summarizeConsistency([...days, today], today)).toMatchObject({
        daysThisWeek: before.daysThisWeek + 1,
        daysThisMonth: before.daysThisMonth + 1,
        currentStreak: before.currentStreak + 1,
      });
    });
  });
});

describe('calendar', () => {
  test('a week starts on Monday and contains its date', () => {
    fc.assert(
      fc.property(localDateArbitrary, date => {
        const week = listWeekDates(date);
        expect(new Date(week[0]).getUTCDay()).toBe(1);
        expect(week).toContain(date);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['2027-01-01', 4, 31],
    ['2027-02-01', 0, 28],
    ['2027-08-01', 6, 31],
    ['2028-02-01', 1, 29],
  ])(
    'the grid of %s starts in column %i and has %i days',
    (monthStart, columnIndex, dayCount) => {
      const cells = listMonthWeeks(monthStart).flat();
      expect(cells.indexOf(monthStart)).toBe(columnIndex);
      expect(cells.filter(Boolean)).toHaveLength(dayCount);
    },
  );
});
