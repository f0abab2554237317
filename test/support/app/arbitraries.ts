import fc from 'fast-check';

const DAY_MS = 86_400_000;

export const PROPERTY_OPTIONS = {seed: 20270108, numRuns: 300};

/** Date arithmetic that is independent of the code under test. */
export function shiftDate(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** Spans a new year, a leap day and a daylight-saving change. */
export const localDateArbitrary = fc
  .integer({min: 0, max: 110})
  .map(offset => shiftDate('2027-12-20', offset));
