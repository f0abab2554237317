import {describeCreditedDay} from '../../../src/domain/creditedDay';
import {formatClock, formatMinutes} from '../../../src/domain/duration';
import {getLocalDate, getLocalHour} from '../../../src/domain/localDate';
import {formatBytes} from '../../../src/domain/quantity';

const INSTANT_MS = Date.parse('2027-01-07T23:40:00Z');

test.each([
  ['UTC', '2027-01-07'],
  ['Europe/Berlin', '2027-01-08'],
  ['Pacific/Kiritimati', '2027-01-08'],
  ['Pacific/Pago_Pago', '2027-01-07'],
])('getLocalDate in %s is %s', (timeZone, expected) => {
  expect(getLocalDate(INSTANT_MS, timeZone)).toBe(expected);
});

test.each([
  ['UTC', 23],
  ['Europe/Berlin', 0],
  ['Pacific/Pago_Pago', 12],
  ['Asia/Tokyo', 8],
])('getLocalHour in %s is %i', (timeZone, expected) => {
  expect(getLocalHour(INSTANT_MS, timeZone)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [59.9, '0:59'],
  [600, '10:00'],
  [3723, '1:02:03'],
])('formatClock(%d) is %s', (seconds, expected) => {
  expect(formatClock(seconds)).toBe(expected);
});

test('formatMinutes never shows zero', () => {
  expect(formatMinutes(10)).toBe('1 min');
});

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [1_200_000, '1.2 MB'],
  [345_600_000, '346 MB'],
  [2_500_000_000, '2.5 GB'],
])('formatBytes(%i) is %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});

test('a credited day that is not today is not called today', () => {
  expect(describeCreditedDay('2027-01-07', '2027-01-08')).not.toContain(
    'Today',
  );
});
