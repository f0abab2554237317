import {planClassAlarms} from '../../../src/domain/classAlarms';
import {formatClassStart} from '../../../src/domain/classSchedule';
import {canJoinClass} from '../../../src/domain/liveClass';
import {buildClass, MINUTE_MS} from '../../support/records';

const LIVE_CLASS = buildClass({
  startsAt: '2027-01-08T18:00:00.000Z',
  durationMin: 45,
});
const START_MS = Date.parse(LIVE_CLASS.startsAt);

test.each([
  [-10 * MINUTE_MS - 1, false],
  [-10 * MINUTE_MS, true],
  [45 * MINUTE_MS - 1, true],
  [45 * MINUTE_MS, false],
])('canJoinClass at %i ms from the start is %s', (offsetMs, expected) => {
  expect(canJoinClass(LIVE_CLASS, START_MS + offsetMs)).toBe(expected);
});

test('a cancelled class cannot be joined', () => {
  expect(canJoinClass({...LIVE_CLASS, status: 'cancelled'}, START_MS)).toBe(
    false,
  );
});

test.each([
  ['America/Los_Angeles', /^Today, 10.00/],
  ['Asia/Tokyo', /^Tomorrow, 0?3.00/],
])('the start is shown in the time zone %s', (timeZone, expected) => {
  expect(formatClassStart(LIVE_CLASS, '2027-01-08', timeZone)).toMatch(
    expected,
  );
});

test('only the earliest 50 alarms are planned', () => {
  const classes = Array.from({length: 70}, (_, index) =>
    buildClass({
      startsAt: new Date(START_MS + index * MINUTE_MS).toISOString(),
    }),
  );
  const alarms = planClassAlarms(
    {classes: [...classes].reverse(), disabledReminderIds: []},
    0,
    false,
  );
  expect(alarms.map(alarm => alarm.notification.liveClassId)).toEqual(
    classes.slice(0, 50).map(({id}) => id),
  );
});
