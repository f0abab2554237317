import {createClassFormSchema} from '../../../src/domain/admin/classInput';

const NOW_MS = Date.parse('2027-01-08T12:00:00Z');
const FIELDS = {
  title: 'Evening class',
  durationMin: 45,
  streamUrl: 'https://example.com/live',
};

function parseStart(localTime, timeZone, stored = undefined) {
  const {data, error} = createClassFormSchema(
    stored,
    NOW_MS,
    timeZone,
  ).safeParse({...FIELDS, startsAt: localTime});
  return data?.startsAt ?? error.issues[0].message;
}

test.each([
  ['2027-02-01T18:30', 'Europe/London', '2027-02-01T18:30:00.000Z'],
  ['2027-07-01T18:30', 'Europe/London', '2027-07-01T17:30:00.000Z'],
  ['2027-07-01T05:00', 'Asia/Kathmandu', '2027-06-30T23:15:00.000Z'],
])('%s in %s is %s', (localTime, timeZone, expected) => {
  expect(parseStart(localTime, timeZone)).toBe(expected);
});

test.each([
  ['2027-03-28T01:30', 'Europe/London'],
  ['2027-03-14T02:00', 'America/New_York'],
  ['2027-10-03T02:15', 'Australia/Lord_Howe'],
])(
  '%s is rejected in %s, where daylight saving skips it',
  (localTime, timeZone) => {
    expect(parseStart(localTime, timeZone)).toContain('The clocks go forward');
  },
);

test('a time that occurs twice is its first occurrence', () => {
  expect(parseStart('2027-10-31T01:30', 'Europe/London')).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test.each([
  ['the second occurrence of a time', '2027-10-31T01:30'],
  ['a past time', '2026-12-01T09:00'],
])('an unedited start at %s is kept', (_name, localTime) => {
  const startsAt = `${localTime}:00.000Z`;
  expect(parseStart(localTime, 'Europe/London', {startsAt})).toBe(startsAt);
});

test('a new start in the past is rejected', () => {
  expect(parseStart('2026-01-08T18:00', 'UTC')).toContain('already passed');
});

test.each(['', '2027-02-30T10:00', '20277-02-01T10:00'])(
  'the start %j is rejected',
  localTime => {
    expect(parseStart(localTime, 'UTC')).toBe('Choose a date and a time.');
  },
);
