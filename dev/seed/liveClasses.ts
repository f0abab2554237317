import {randomUUID} from 'node:crypto';
import moment from 'moment';
import type {LiveClass} from '../../src/domain/liveClass';

export function createSampleClasses(nowMs: number): LiveClass[] {
  const getStart = (dayOffset: number, hour: number) =>
    moment(nowMs).add(dayOffset, 'days').hour(hour).startOf('hour');
  const soon = moment(nowMs).add(21, 'minutes').startOf('minute');

  const rows: [string, moment.Moment, number, LiveClass['status']][] = [
    ['Easing into the morning', getStart(-2, 8), 30, 'ended'],
    ['Gentle movement for the back', soon, 45, 'scheduled'],
    ['Chair yoga at lunchtime', getStart(1, 12), 20, 'cancelled'],
    ['Evening yoga nidra', getStart(2, 20), 40, 'scheduled'],
    ['Unwinding the neck and shoulders', getStart(5, 18), 45, 'scheduled'],
  ];
  return rows.map(([title, start, durationMin, status], index) => ({
    id: randomUUID(),
    title,
    startsAt: start.toISOString(),
    durationMin,
    streamUrl: `https://example.com/live/${index + 1}`,
    status,
  }));
}
